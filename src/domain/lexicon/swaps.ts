import type { Language } from '../language';

/** Something that is often used in place of a trigger food. */
export interface Swap {
  /** In lower case, to stand inside a sentence. */
  name: Record<Language, string>;
  /** The trigger food that it is made of, in a low form or portion. Who avoids that food is not offered it. */
  madeOf?: string;
}

export interface SwapEntry {
  foodIds: readonly string[];
  /** Only where the food is named with one of these word parts: wheat as pasta, not as bread. */
  namedWith?: readonly string[];
  swaps: readonly Swap[];
}

const swap = (en: string, nl: string, madeOf?: string): Swap => ({ name: { en, nl }, madeOf });

const RICE = swap('rice', 'rijst');
const QUINOA = swap('quinoa', 'quinoa');
const OATS = swap('a small portion of oats', 'een kleine portie havermout', 'oats');
const ALMOND_DRINK = swap('almond drink', 'amandeldrink', 'almond');
const RICE_DRINK = swap('rice drink', 'rijstdrink');
const ORANGE = swap('orange', 'sinaasappel');
const PINEAPPLE = swap('pineapple', 'ananas');
const SUGAR = swap('sugar', 'suiker');
const GREEN_BEANS = swap('green beans', 'sperziebonen');
const TOFU = swap('firm tofu', 'stevige tofu');
const CANNED_LENTILS = swap(
  'a small portion of canned lentils',
  'een kleine portie linzen uit blik',
  'lentil',
);

/** Model-labelled, from public lists of foods that are low in FODMAPs. A food takes the first entry that fits. */
export const SWAPS: readonly SwapEntry[] = [
  {
    foodIds: ['onion', 'shallot', 'spring-onion'],
    swaps: [
      swap('the green of spring onion', 'het groen van bosui'),
      swap('chives', 'bieslook'),
      swap('asafoetida', 'asafoetida'),
    ],
  },
  {
    foodIds: ['garlic'],
    swaps: [swap('shop-bought garlic oil', 'knoflookolie uit de winkel'), swap('chives', 'bieslook')],
  },
  { foodIds: ['leek'], swaps: [swap('its green leaves', 'het groene blad ervan')] },
  { foodIds: ['stock'], swaps: [swap('stock without onion or garlic', 'bouillon zonder ui of knoflook')] },
  {
    foodIds: ['milk', 'buttermilk', 'condensed-milk'],
    swaps: [swap('lactose-free milk', 'lactosevrije melk'), ALMOND_DRINK],
  },
  { foodIds: ['yoghurt'], swaps: [swap('lactose-free yoghurt', 'lactosevrije yoghurt')] },
  { foodIds: ['quark'], swaps: [swap('lactose-free quark', 'lactosevrije kwark')] },
  { foodIds: ['cream'], swaps: [swap('lactose-free cream', 'lactosevrije room')] },
  { foodIds: ['custard'], swaps: [swap('lactose-free custard', 'lactosevrije vla')] },
  {
    foodIds: ['ice-cream'],
    swaps: [swap('lactose-free ice cream', 'lactosevrij ijs'), swap('lemon sorbet', 'citroensorbet')],
  },
  { foodIds: ['milk-chocolate'], swaps: [swap('dark chocolate', 'pure chocolade')] },
  { foodIds: ['fresh-cheese'], swaps: [swap('feta', 'feta'), swap('hard cheese', 'harde kaas')] },
  { foodIds: ['soy-drink'], swaps: [ALMOND_DRINK, RICE_DRINK] },
  {
    foodIds: ['wheat'],
    namedWith: ['pasta', 'spaghetti', 'macaroni', 'penne', 'tagliatelle', 'noodle', 'noedel', 'mie', 'durum'],
    swaps: [
      swap('pasta or noodles made of rice, corn or quinoa', 'pasta of noedels van rijst, maïs of quinoa'),
    ],
  },
  { foodIds: ['wheat'], namedWith: ['couscous', 'bulgur'], swaps: [QUINOA, RICE] },
  {
    foodIds: ['wheat'],
    namedWith: ['bread', 'brood', 'boterham', 'toast', 'baguette'],
    swaps: [
      swap('spelt sourdough', 'speltzuurdesem', 'spelt'),
      swap('gluten-free bread (check its label)', 'glutenvrij brood (kijk op het etiket)'),
    ],
  },
  { foodIds: ['wheat', 'barley', 'kamut', 'spelt'], swaps: [RICE, swap('corn', 'maïs'), QUINOA, OATS] },
  { foodIds: ['rye'], swaps: [swap('rice cakes', 'rijstwafels')] },
  { foodIds: ['apple'], swaps: [ORANGE, swap('kiwi', 'kiwi')] },
  { foodIds: ['pear'], swaps: [PINEAPPLE, swap('firm banana', 'een stevige banaan', 'banana')] },
  { foodIds: ['mango'], swaps: [swap('papaya', 'papaja'), PINEAPPLE] },
  { foodIds: ['watermelon'], swaps: [swap('cantaloupe', 'cantaloupemeloen')] },
  {
    foodIds: ['plum', 'cherry', 'peach', 'nectarine', 'apricot', 'blackberry'],
    swaps: [swap('raspberries', 'frambozen'), swap('rhubarb', 'rabarber')],
  },
  {
    foodIds: ['date', 'raisin', 'dried-fig', 'prune'],
    swaps: [swap('a spoonful of dried cranberries', 'een lepel gedroogde cranberry’s', 'dried-cranberry')],
  },
  { foodIds: ['honey', 'agave'], swaps: [swap('maple syrup', 'ahornsiroop'), SUGAR] },
  {
    foodIds: ['sorbitol', 'mannitol', 'isomalt', 'maltitol', 'lactitol', 'xylitol', 'polyols'],
    swaps: [swap('a kind sweetened with sugar', 'een soort met gewone suiker')],
  },
  {
    foodIds: ['beans', 'split-pea', 'soybean'],
    swaps: [
      TOFU,
      CANNED_LENTILS,
      swap('a small portion of canned chickpeas', 'een kleine portie kikkererwten uit blik', 'chickpea'),
    ],
  },
  { foodIds: ['lentil', 'chickpea'], swaps: [TOFU, CANNED_LENTILS] },
  {
    foodIds: ['cashew', 'pistachio'],
    swaps: [swap('peanuts', 'pinda’s'), swap('walnuts', 'walnoten'), swap('macadamias', 'macadamia’s')],
  },
  {
    foodIds: ['mushroom'],
    swaps: [
      swap('oyster mushrooms', 'oesterzwammen'),
      swap('canned button mushrooms', 'champignons uit blik', 'mushroom'),
    ],
  },
  { foodIds: ['cauliflower'], swaps: [swap('broccoli', 'broccoli'), swap('celeriac', 'knolselderij')] },
  { foodIds: ['pea', 'asparagus', 'snow-pea', 'sugar-snap'], swaps: [GREEN_BEANS] },
  {
    foodIds: ['brussels-sprouts', 'savoy-cabbage'],
    swaps: [swap('kale', 'boerenkool'), swap('endive', 'andijvie')],
  },
  { foodIds: ['beetroot'], swaps: [swap('carrot', 'wortel'), swap('parsnip', 'pastinaak')] },
  { foodIds: ['herbal-tea'], swaps: [swap('peppermint tea', 'pepermuntthee')] },
];
