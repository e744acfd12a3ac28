import { wordSet } from '../../words/term';

// The words and ids that steer this stage, whatever else they mean in the dictionary.

/** Dutch trigger names that are everyday English words. */
export const ENGLISH_HOMONYMS = wordSet('look, room, peer, fond');

/** Small English words that show no language: units, and a misread stroke. */
export const NO_LANGUAGE = wordSet('i, e, g, gr, gram, kg, ml, cl, dl, l, cup, x, pot, per');
