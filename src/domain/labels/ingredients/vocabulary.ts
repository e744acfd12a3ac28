import { MAY_HIDE_ONION } from '../../foods/families';
import { wordSet } from '../../words/term';

// The words and ids that steer this stage, whatever else they mean in the dictionary.

/** After "less than 2%", these open a list that it is said of. */
export const OPENS_MINOR_LIST = wordSet('of, van, each');

/** English leaves a shared ending without a hyphen after these: soybean and palm oil. */
export const SHARES_ENDING = wordSet('and, or');

/** Even 2% of these is a portion's worth. */
export const CONCENTRATES: readonly string[] = [
  'milk-powder',
  'whey',
  'whey-protein',
  'lactose',
  'fructose',
  'fructose-syrup',
  'glucose-fructose-syrup',
  'agave',
  'apple-syrup',
  ...MAY_HIDE_ONION,
];

/** These make a concentrate of any food. */
export const CONCENTRATED_FORMS =
  wordSet(`syrup, concentrate, concentrated, fruitjuiceconcentrate, stroop, siroop,
  concentraat, concentraten, geconcentreerd, diksap, vruchtensapconcentraat`);

export const JUICES = wordSet(
  'juice, fruitjuice, fruitjuiceconcentrate, sap, sappen, vruchtensap, vruchtensapconcentraat',
);

/** A food in these forms has lost its water. Milk and leek are then concentrates. */
export const DRIED_FORMS = wordSet(`powder, powdered, dried, dehydrated, solid, driedfruit, driedvegetables,
  poeder, gedroogd, gevriesdroogd, gedroogdfruit, gedroogdevruchten, gedroogdegroenten`);

/** After a dairy food, these show that its percentage is a fat content. */
export const FAT_NAMES = wordSet('fat, milkfat, butterfat, vet, vetgehalte, melkvet');

/** Before one, these show the same of a low percentage. */
export const FAT_GRADES = wordSet('fat, lowfat, skim, skimmed, whole, halfvol, halfvolle, mager, vol, volle');

/** The foods that a bare fat content is printed with: "milk 1.5%". */
export const SOLD_BY_FAT: readonly string[] = ['milk', 'yoghurt'];

/** Parts of a product, which a label lists one after the other whatever they weigh. */
export const PART_NAMES = wordSet('sauce, filling, dough, pastry, saus, vulling, deeg');

/** What follows these belongs to the ingredient before them. */
export const JOINS_A_PART = wordSet('with, met');

/** After a food, these name what was made of it, and no second food: sunflower oil, wine vinegar. */
export const MADE_OF_A_FOOD: readonly string[] = [
  'oil',
  'starch',
  'vinegar',
  'butter',
  'cheese',
  'lecithin',
  'protein',
  'gluten',
  'glucose',
  'pectin',
  'yeast',
  'culture',
  'enzyme',
  'rennet',
  'colour',
  'flavouring',
  'sugar',
];

/** The kinds of salt and sugar, of which none of those is made. */
export const NO_SOURCE: readonly string[] = ['water', 'salt', 'sugar'];
