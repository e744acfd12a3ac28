import { wordSet } from './wordList';

// What tells a made product from a plain food, where only its name is given.

/** Free foods that are made to a recipe, and the words for a taste, a mix or a made shape. */
export const PRODUCT_WORDS =
  wordSet(`bacon, biltong, butterscotch, caramel, chips, choc, chocolate, cornchips,
  cornflakes, crisps, fries, gammon, gherkin, ham, honeycomb, jellybean, jerky, licorice, liquorice, margarine, mayo,
  mayonnaise, mustard, pancetta, popcorn, prosciutto, quorn, ricecake, ricecracker, surimi, tortillachips,
  darkchocolate, achterham, augurk, beenham, choco, chocola, chocolade, coppa, drop, friet, frietjes, frites,
  fricandeau, halvarine, hesp, karamel, katenspek, kipfilet, kroepoek, mayonaise, mosterd, ontbijtspek, purechocolade,
  rookspek, rookvlees, rosbief, sambal, schouderham, spek, spekjes,
  ball, beverage, bit, chip, cluster, crisp, crispies, crumble, crunch, cube, curd, drink, drizzle, jam, jelly,
  marmalade, mix, paste, puff, spread, confituur, drank, gelei, hagel, marmelade, melange,
  creamy, crispy, diet, hint, iced, pickled, sour, stewed, style, tasty, vegan, vegetarian, zero,
  ingelegd, krokant, romig, veganistisch, vegetarisch, zoetzure, zoetzuur`);

/** The word lists of which every word does so. */
export const PRODUCT_KINDS: readonly string[] = ['flavoured', 'flavouring', 'protein'];

/** Once cut or cooked, these are often sold seasoned. */
export const MEATS =
  wordSet(`beef, chicken, duck, fish, lamb, meat, pork, turkey, eend, gehakt, kalkoen, kip, kippen,
  lam, lams, rund, runder, varken, varkens, vis, vlees`);

/** These leave a meat as it was. */
export const UNPREPARED = wordSet('fresh, organic, raw, bio, biologisch, rauw, vers');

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

/** The word lists of salt and sugar, of which none of those is made. */
export const NO_SOURCE: readonly string[] = ['water', 'sugar'];
