import { MAY_HIDE_ONION } from './families';
import { wordSet } from './wordList';

// What decides how much of a food a label shows.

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
  ...MAY_HIDE_ONION,
];

/** These make a concentrate of any food. */
export const CONCENTRATED_FORMS = wordSet(
  'syrup, concentrate, concentrated, stroop, siroop, concentraat, concentraten, geconcentreerd, diksap',
);

/** These make a concentrate of a lactose food. */
export const DRIED_FORMS = wordSet('powder, powdered, dried, solid, poeder, gedroogd');

/** The first ingredient after these is the main one. */
export const WATER_NAMES = wordSet('water, bronwater, mineraalwater');

/** After a dairy food, these show that its percentage is a fat content. */
export const FAT_NAMES = wordSet('fat, milkfat, butterfat, vet, vetgehalte, melkvet');

/** Before one, these show the same of a low percentage. */
export const FAT_GRADES = wordSet('fat, lowfat, skim, skimmed, whole, halfvol, halfvolle, mager, vol, volle');

/** Free foods that are low only up to a small portion. */
export const LOW_IN_SMALL_PORTIONS =
  wordSet(`broccoli, fennel, grapefruit, courgette, zucchini, capsicum, bimi,
  venkel, pompelmoes, puntpaprika`);

/** Free foods that are low up to about 75 g, which only a main ingredient exceeds. */
export const LOW_IN_USUAL_PORTIONS = wordSet(`aubergine, eggplant, cabbage, greenbean, finebean, frenchbean,
  runnerbean, stringbean, kool, rodekool, wittekool, spitskool, sperziebonen, sperzieboon, snijbonen, groenebonen,
  haricotsverts, prinsessenbonen`);

/** In these forms such a food only gives its taste. */
export const SEASONING_FORMS = wordSet(
  'seed, extract, oil, peel, flavour, flavouring, flavor, zaad, zaden, olie, schil, aroma',
);
