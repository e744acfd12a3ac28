import type { Language } from '../language';

/** Something that is often used in place of a trigger food. */
export interface Swap {
  /** In lower case, to stand inside a sentence. */
  name: Record<Language, string>;
  /** The trigger food that it is made of, in a low form or portion. Who avoids that food is not offered it. */
  madeOf?: string;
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

/** The sets that records name. Model-labelled, from public lists of foods that are low in FODMAPs. */
export const SWAPS = {
  onion: [
    swap('the green of spring onion', 'het groen van bosui'),
    swap('chives', 'bieslook'),
    swap('asafoetida', 'asafoetida'),
  ],
  garlic: [swap('shop-bought garlic oil', 'knoflookolie uit de winkel'), swap('chives', 'bieslook')],
  leek: [swap('its green leaves', 'het groene blad ervan')],
  stock: [swap('stock without onion or garlic', 'bouillon zonder ui of knoflook')],
  milk: [swap('lactose-free milk', 'lactosevrije melk'), ALMOND_DRINK],
  yoghurt: [swap('lactose-free yoghurt', 'lactosevrije yoghurt')],
  quark: [swap('lactose-free quark', 'lactosevrije kwark')],
  cream: [swap('lactose-free cream', 'lactosevrije room')],
  custard: [swap('lactose-free custard', 'lactosevrije vla')],
  iceCream: [swap('lactose-free ice cream', 'lactosevrij ijs'), swap('lemon sorbet', 'citroensorbet')],
  milkChocolate: [swap('dark chocolate', 'pure chocolade')],
  freshCheese: [swap('feta', 'feta'), swap('hard cheese', 'harde kaas')],
  soyDrink: [ALMOND_DRINK, RICE_DRINK],
  pasta: [
    swap('pasta or noodles made of rice, corn or quinoa', 'pasta of noedels van rijst, maïs of quinoa'),
  ],
  couscous: [QUINOA, RICE],
  bread: [
    swap('spelt sourdough', 'speltzuurdesem', 'spelt'),
    swap('gluten-free bread (check its label)', 'glutenvrij brood (kijk op het etiket)'),
  ],
  grain: [RICE, swap('corn', 'maïs'), QUINOA, OATS],
  rye: [swap('rice cakes', 'rijstwafels')],
  apple: [ORANGE, swap('kiwi', 'kiwi')],
  pear: [PINEAPPLE, swap('firm banana', 'een stevige banaan', 'banana')],
  mango: [swap('papaya', 'papaja'), PINEAPPLE],
  watermelon: [swap('cantaloupe', 'cantaloupemeloen')],
  stoneFruit: [swap('raspberries', 'frambozen'), swap('rhubarb', 'rabarber')],
  driedFruit: [swap('a spoonful of dried cranberries', 'een lepel gedroogde cranberry’s', 'dried-cranberry')],
  honey: [swap('maple syrup', 'ahornsiroop'), SUGAR],
  polyol: [swap('a kind sweetened with sugar', 'een soort met gewone suiker')],
  beans: [
    TOFU,
    CANNED_LENTILS,
    swap('a small portion of canned chickpeas', 'een kleine portie kikkererwten uit blik', 'chickpea'),
  ],
  lentils: [TOFU, CANNED_LENTILS],
  nuts: [swap('peanuts', 'pinda’s'), swap('walnuts', 'walnoten'), swap('macadamias', 'macadamia’s')],
  mushroom: [
    swap('oyster mushrooms', 'oesterzwammen'),
    swap('canned button mushrooms', 'champignons uit blik', 'mushroom'),
  ],
  cauliflower: [swap('broccoli', 'broccoli'), swap('celeriac', 'knolselderij')],
  greenVegetable: [GREEN_BEANS],
  cabbage: [swap('kale', 'boerenkool'), swap('endive', 'andijvie')],
  beetroot: [swap('carrot', 'wortel'), swap('parsnip', 'pastinaak')],
  herbalTea: [swap('peppermint tea', 'pepermuntthee')],
} as const;
