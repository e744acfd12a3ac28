import type { Language } from '../language';
import type { Content } from './contents';
import { KINDS, type FoodKind } from './kinds';

/** Something that is often used in place of a food or a product. */
export interface Swap {
  /** In lower case, to stand inside a sentence. Left out where that of its food will do. */
  name?: Record<Language, string>;
  /** The food that it is, or is a low form or portion of. Who avoids that food is not offered it. */
  foodId?: string;
  /** All that it differs in. It is no help where something else is the trouble. */
  lacks?: Content;
}

const plain = (...foodIds: string[]): Swap[] => foodIds.map((foodId) => ({ foodId }));
const swap = (en: string, nl: string, foodId?: string): Swap => ({ name: { en, nl }, foodId });

const lactoseFree = (en: string, nl: string): Swap => ({ name: { en, nl }, lacks: 'lactose' });
const wheatFree = (en: string, nl: string): Swap => ({ name: { en, nl }, lacks: 'wheat' });
const onionFree = (en: string, nl: string): Swap => ({
  name: { en: `${en} without onion or garlic`, nl: `${nl} zonder ui of knoflook` },
  lacks: 'onion-garlic',
});

const CANNED_LENTILS = swap(
  'a small portion of canned lentils',
  'een kleine portie linzen uit blik',
  'lentil',
);
const RICE_CAKES = swap('plain rice cakes', 'naturel rijstwafels', 'rice-cake');

/** The sets that records name. Model-labelled, from public lists of foods that are low in FODMAPs. */
export const SWAPS = {
  onion: [swap('the green of spring onion', 'het groen van bosui', 'onion-greens'), ...plain('chive')],
  garlic: [
    swap('shop-bought garlic oil', 'knoflookolie uit de winkel', 'infused-oil'),
    ...plain('asafoetida'),
  ],
  leek: [swap('its green leaves', 'het groene blad ervan', 'leek-leaves')],
  stock: [onionFree('stock', 'bouillon')],
  soup: [onionFree('soup', 'soep')],
  tomatoSauce: [swap('plain passata with herbs', 'gezeefde tomaten met kruiden', 'tomato')],
  dressing: [swap('oil and vinegar', 'olie en azijn', 'vinegar')],
  milk: [lactoseFree('lactose-free milk', 'lactosevrije melk'), ...plain('almond-drink')],
  yoghurt: [lactoseFree('lactose-free yoghurt', 'lactosevrije yoghurt')],
  quark: [lactoseFree('lactose-free quark', 'lactosevrije kwark')],
  cream: [lactoseFree('lactose-free cream', 'lactosevrije room')],
  custard: [lactoseFree('lactose-free custard', 'lactosevrije vla')],
  iceCream: [
    lactoseFree('lactose-free ice cream', 'lactosevrij ijs'),
    swap('lemon sorbet', 'citroensorbet', 'lemon'),
  ],
  milkChocolate: [{ foodId: 'dark-chocolate', lacks: 'lactose' }],
  freshCheese: plain('feta', 'hard-cheese'),
  soyDrink: plain('almond-drink', 'rice-drink'),
  pasta: [wheatFree('rice or corn pasta', 'rijst- of maïspasta')],
  noodles: plain('rice-noodles'),
  couscous: plain('quinoa', 'rice'),
  bread: [wheatFree('gluten-free bread', 'glutenvrij brood'), { foodId: 'spelt-sourdough', lacks: 'wheat' }],
  flatbread: plain('corn-tortilla'),
  cracker: [RICE_CAKES],
  biscuit: [wheatFree('gluten-free biscuits', 'glutenvrije koekjes')],
  glutenFree: [wheatFree('a gluten-free kind', 'een glutenvrije soort')],
  cereal: [...plain('cornflakes'), swap('a small portion of oats', 'een kleine portie havermout', 'oats')],
  flour: [swap('rice flour', 'rijstmeel', 'rice'), swap('buckwheat flour', 'boekweitmeel', 'buckwheat')],
  grain: plain('rice', 'buckwheat', 'quinoa'),
  crisps: [
    swap('salted crisps', 'naturel chips', 'potato'),
    swap('salted popcorn', 'zoute popcorn', 'popcorn'),
  ],
  apple: plain('orange', 'kiwi'),
  pear: plain('pineapple', 'firm-banana'),
  mango: plain('papaya', 'pineapple'),
  watermelon: [swap('cantaloupe', 'cantaloupemeloen', 'melon')],
  stoneFruit: plain('raspberry', 'rhubarb'),
  driedFruit: [swap('a spoonful of dried cranberries', 'een lepel gedroogde cranberry’s', 'dried-cranberry')],
  honey: plain('maple-syrup', 'sugar'),
  polyol: [swap('a kind sweetened with sugar', 'een soort met gewone suiker', 'sugar')],
  beans: [...plain('tofu'), CANNED_LENTILS],
  soy: plain('tofu', 'tempeh'),
  nuts: plain('peanut', 'walnut', 'macadamia'),
  mushroom: [
    ...plain('oyster-mushroom'),
    swap('canned button mushrooms', 'champignons uit blik', 'mushroom'),
  ],
  cauliflower: plain('broccoli', 'celeriac'),
  greenVegetable: plain('green-bean', 'spinach'),
  cabbage: plain('kale', 'endive'),
  beetroot: plain('carrot', 'parsnip'),
  herbalTea: [swap('peppermint tea', 'pepermuntthee', 'mint-tea')],
} as const;

const BY_KIND: Partial<Record<FoodKind, readonly Swap[]>> = {
  soup: SWAPS.soup,
  bread: SWAPS.bread,
  biscuit: SWAPS.biscuit,
  // A set of its own, since records that share a set can stand in for each other.
  cake: [...SWAPS.glutenFree],
  flour: SWAPS.flour,
  pasta: SWAPS.pasta,
  noodles: SWAPS.noodles,
  cocoa: SWAPS.milkChocolate,
  iceCream: SWAPS.iceCream,
};

/** For a record that names no set of its own. A lasagne is more than its pasta, and gets none. */
export const swapsOfKind = (kind: FoodKind, isDish: boolean): readonly Swap[] | undefined =>
  isDish && KINDS[kind].course === 'staple' ? undefined : BY_KIND[kind];
