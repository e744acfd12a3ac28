// What a recipe holds, by its English ingredient lines. These rules are model-labelled, and share nothing with the
// catalogue that they check.

const anyOf = (words: string): RegExp => new RegExp(`\\b(?:${words.replace(/,\s*/g, '|')})(?:e?s)?\\b`, 'i');

const RULES = {
  'onion-garlic': {
    holds: anyOf('onion, garlic, leek, shallot, scallion'),
    unless: anyOf('infused'),
    mayHold: anyOf(`salsa, pesto, ranch, hummus, condensed .*soup, (?:taco|cajun|creole) seasoning,
      (?:pasta|spaghetti|marinara|pizza|enchilada|barbe[cq]ue|picante) sauce`),
  },
  wheat: {
    holds:
      anyOf(`flour, wheat, rye, barley, spelt, semolina, couscous, bulgur, farro, bread, breadcrumb, panko, bun,
      roll, baguette, bagel, pita, naan, ciabatta, brioche, croissant, muffin, crouton, stuffing, matzo, toast, pasta,
      spaghetti, macaroni, noodle, penne, linguin[ei], fettucc?in[ei], rotini, rigatoni, ziti, orzo, tortellini,
      capellini, pappardelle, tagliatelle, orecchiette, fusilli, farfalle, bucatini, gemelli, ditalini, udon, soba,
      focaccia, pumpernickel, flatbread, breadstick, shortbread, challah, sourdough, phyllo, filo, saltine, matzoh,
      ravioli, gnocchi, wrapper, cracker, pretzel, cookie, wafer, gingersnap, ladyfinger, biscuit, pastry, dough,
      crust, (?:pie|tart|manicotti) shell, cake, (?:baking|brownie|pancake|cornbread) mix`),
    unless: anyOf(`gluten.free, squash, whiske?y, (?:pasta|spaghetti) sauce, rice (?:noodle|cake),
      (?:rice|almond|coconut|corn|oat|tapioca|potato|sorghum|buckwheat|soy|bean|chickpea|millet|quinoa) flour`),
    mayHold: anyOf('tortilla, cereal'),
  },
  lactose: {
    holds: anyOf(
      'milk, buttermilk, yogh?urt, kefir, ice cream, ricotta, cottage cheese, half.and.half, eggnog',
    ),
    unless: anyOf('(?:coconut|almond|soy|rice|oat|cashew|hemp) (?:milk|yogurt), lactose.free, non.?dairy'),
    mayHold: anyOf('cream(?! of tartar), creme fraiche, mascarpone, whipped topping, white chocolate'),
  },
};

export type CheckedContent = keyof typeof RULES;

export const CHECKED_CONTENTS = Object.keys(RULES) as CheckedContent[];

/** Null when that depends on a brand or an amount, as with salsa or cream. */
export function recipeHolds(lines: readonly string[], content: CheckedContent): boolean | null {
  const { holds, unless, mayHold } = RULES[content];
  if (lines.some((line) => holds.test(line) && !unless.test(line))) return true;
  return lines.some((line) => mayHold.test(line)) ? null : false;
}
