import { dishes, type FoodEntry } from '../food';

export const MIXED_DRINKS: readonly FoodEntry[] = [
  ...dishes('coffee', [
    {
      id: 'cappuccino',
      en: `cappuccino, latte, flat white, mocha, frappuccino, frappé, café au lait, café latte,
        caffè latte, latte macchiato, white coffee`,
      nl: 'cappu, koffie verkeerd, lait russe, Wiener melange',
      variants: 'cappuchino, coffee white',
      holds: { coffee: 100, lactose: 95 },
    },
    {
      id: 'macchiato',
      en: 'macchiato, cortado, iced coffee, affogato',
      nl: 'ijskoffie',
      holds: { coffee: 100, lactose: 60 },
    },
    { id: 'starbucks', en: 'Starbucks, Costa', holds: { coffee: 85, lactose: 65 }, isBought: true },
    { id: 'irish-coffee', en: 'Irish coffee, espresso martini', holds: { coffee: 100, alcohol: 100 } },
  ]),
  ...dishes('wine', [
    {
      id: 'sangria',
      en: 'sangria, mulled wine, glühwein, mojito, piña colada, daiquiri, Pimm’s, cocktail, Breezer',
      nl: 'baco',
      variants: '🍹',
      holds: { alcohol: 100, fructose: 50 },
    },
    {
      id: 'gin-and-tonic',
      en: `G&T, gin tonic, margarita, martini, negroni, spritz, hard seltzer, Bloody Mary, Moscow mule,
        cosmopolitan, caipirinha`,
      nl: 'aperitief, apero',
      variants: '🍸',
      holds: { alcohol: 100 },
    },
    { id: 'baileys', en: 'Baileys', holds: { alcohol: 100, lactose: 60 } },
    { id: 'eggnog', en: 'eggnog', holds: { alcohol: 65, lactose: 94 } },
    {
      id: 'drinks',
      en: 'drinks, night out, shots, punch',
      nl: 'borrel, vrijmibo, drankjes',
      holds: { alcohol: 82 },
    },
  ]),
  ...dishes('drink', [
    {
      id: 'smoothie',
      en: 'smoothie, smoothie bowl, açaí bowl',
      holds: { fructose: 50, sorbitol: 30, lactose: 38, 'other-fructans': 25 },
    },
    {
      id: 'milkshake',
      en: 'milkshake, chocolate milk, lassi, ayran, Yakult, Actimel',
      nl: 'chocolademelk, chocomelk, Chocomel, Cécémel, Fristi, Optimel, anijsmelk',
      holds: { lactose: 94 },
    },
    {
      id: 'hot-chocolate',
      en: 'hot chocolate, hot choc, hot cocoa, Horlicks, Ovaltine',
      nl: 'warme chocolade, warme choco, warme cacao',
      variants: 'mug of cocoa, kop cacao, beker cacao',
      holds: { lactose: 94 },
    },
    { id: 'shake', en: 'shake, protein shake', nl: 'eiwitshake, proteïneshake', holds: { lactose: 55 } },
    { id: 'huel', en: 'Huel', holds: { GOS: 35, 'other-fructans': 25 }, isBought: true },
  ]),
  ...dishes('tea', [
    { id: 'cuppa', en: 'cuppa, brew, builder’s tea, Yorkshire tea, PG Tips, chai', holds: { lactose: 35 } },
    {
      id: 'chai-latte',
      en: 'chai latte, matcha latte, turmeric latte, golden milk, bubble tea',
      variants: '🧋',
      holds: { lactose: 92 },
    },
  ]),
];
