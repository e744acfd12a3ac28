import { products, type FoodEntry } from '../food';
import { SWAPS } from '../swaps';

export const SNACKS: readonly FoodEntry[] = [
  ...products('snack', [
    {
      id: 'crisps',
      en: 'crisps, chips, Walkers, Kettle, ready salted',
      nl: 'chips, ribbelchips, naturel chips, chips naturel, zoute chips, Lay’s, Croky',
      holds: { fatty: 85 },
      swaps: SWAPS.crisps,
    },
    {
      id: 'tortilla-chips',
      en: 'tortilla chips, corn chips',
      nl: 'tortillachips',
      holds: { fatty: 85 },
      swaps: SWAPS.crisps,
    },
    {
      id: 'flavoured-crisps',
      en: 'Doritos, Pringles, Monster Munch, Wotsits, Quavers, Hula Hoops, Cheetos, Bugles, Bombay mix',
      nl: 'paprikachips, chips paprika, bolognesechips, Wokkels, Nibbit, Hamka’s, borrelnoot',
      taste: 'savoury',
      holds: { 'onion-garlic': 80, fatty: 85, wheat: 25, lactose: 15 },
      swaps: SWAPS.crisps,
    },
    { id: 'popcorn', en: 'popcorn', nl: 'popcorn', variants: '🍿', holds: { fatty: 25 } },
    {
      id: 'prawn-cracker',
      en: 'prawn cracker, pork scratchings',
      nl: 'kroepoek',
      holds: { 'onion-garlic': 25, fatty: 70 },
    },
    { id: 'poppadom', en: 'poppadom, papadum', holds: { GOS: 70, fatty: 45 }, madeOf: ['lentil'] },
  ]),
  ...products('fastFood', [
    {
      id: 'fries',
      en: 'fries, French fries, pommes frites',
      nl: 'friet, frietjes, frieten, frites, patat',
      variants: '🍟, frit',
      holds: { fatty: 92 },
    },
    {
      id: 'oven-chips',
      en: 'oven chips, roast potato, roasties',
      nl: 'ovenfriet, ovenpatat, gebakken aardappel',
      holds: { fatty: 55 },
    },
  ]),
];
