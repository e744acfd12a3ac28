import { wordSet } from '../words/term';

// The words and ids that steer several stages, whatever else they mean in the dictionary.

/** A number before one of these is a quantity. */
export const UNITS = wordSet('g, kg, mg, mcg, μg, ml, kj, kcal, iu, ie');

/** Small words that name a vitamin or a kind of additive. */
export const LETTER_NAMES = wordSet('a, b, c, d, e, k, i, ii, iv, l');

/** Brackets that name one of these, water and salt included, hold a recipe and are no source note. */
export const RECIPE_STAPLES: readonly string[] = ['water', 'salt', 'sugar'];

export const SUGAR_SUBSTITUTES: readonly string[] = [
  'sweetener',
  'sorbitol',
  'maltitol',
  'isomalt',
  'xylitol',
];

/** A bare number after one of these is an E-number: humectant (420). */
export const NUMBERED_KINDS: readonly string[] = ['function', 'sweetener', 'colour', 'additive'];
