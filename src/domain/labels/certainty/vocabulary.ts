import { wordSet } from '../../words/term';

// The words and ids that steer this stage, whatever else they mean in the dictionary.

/** A pack's front gives its contents in these. */
export const PACK_UNITS = wordSet('g, gr, gram, kg, ml, cl, l, liter, litre, oz, lb, fl, ge, mle');

/** General names that only say what kind of thing the word before them is: "citrus fruit", "kemirinoten". */
export const CLASS_NAMES = wordSet(
  'nut, fruit, berries, cereal, noot, noten, vrucht, vruchten, graan, granen, bar, reep, salad',
);

/** Forms that hide their source when they stand alone: "plant extracts", "juice". */
export const MADE_OF_ANYTHING =
  wordSet(`base, blend, compote, concentrate, extract, glaze, jam, juice, marmalade, mix,
  paste, powder, preparation, puree, spread, syrup, basis, bereiding, concentraat, concentraten, confituur, glazuur,
  mengsel, moes, poeder, preparaat, sap, sappen, siroop, stroop`);

/** With one of these, such a form hides its source in a sub-list too. */
export const UNNAMED_SOURCES = wordSet('vegetable');

/** Additive functions that polyols have, so that one without a name may be a polyol. */
export const POLYOL_FUNCTIONS = wordSet(
  'sweetener, humectant, zoetstof, zoetstoffen, zoetmiddel, bevochtigingsmiddel, bulkmiddel, vulstof',
);

/** No food is mostly one of these. */
export const MINOR_KINDS: readonly string[] = ['function', 'colour', 'flavouring', 'lecithin', 'additive'];

/** In these forms a food with a portion limit only gives its taste. */
export const SEASONING_FORMS = wordSet(
  'seed, extract, oil, peel, flavour, flavouring, flavor, zaad, zaden, olie, schil, aroma',
);
