import { wordSet } from '../wordList';

// Words that mean more in the name of a meal than on a label.

/** What takes the place of a drink's milk: "cappuccino met havermelk", "soy latte". */
export const MILK_SUBSTITUTE =
  /^(?:(?:oat|haver|soy|soja|almond|amandel|coconut|kokos|rice|rijst)a?(?:milk|melk|drink)|oat|haver|soya?|soja)$/;

/** On a label a mere description, but a creamy meal is usually made with cream. */
export const CREAMY = /^(?:creamy|creamed|romig)/;
export const CREAMY_RECIPE = { holds: [], mayHold: ['cream'] };

/** Plain on a label, but as a meal chocolate may be the milk kind, chilli a stew and liquorice made with flour. */
export const OPEN_NAMES = wordSet(
  'chocolate, chocolade, chocola, choco, chili, chilli, drop, liquorice, licorice',
);

/** The foods that "gluten-free" takes out of a recipe. */
export const GLUTEN_GRAINS: readonly string[] = ['wheat', 'rye'];
