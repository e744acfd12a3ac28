import { UNITS } from '../lexicon/grammar';
import { MEATS, PRODUCT_KINDS, PRODUCT_WORDS, UNPREPARED } from '../lexicon/products';
import type { Ingredient } from './ingredients';
import { hasWordOf, isNoun, type Piece } from './piece';
import { isFood, namesSeveralFoods } from './severalFoods';

/** A front has room for a few words in large print. */
const MAX_FRONT_PIECES = 14;
const MAX_FRONT_INGREDIENTS = 5;
/** With this many figures it is a recipe, or a list with shares. */
const LIST_FIGURES = 2;

const isProductWord = ({ term }: Piece): boolean =>
  !!term && (PRODUCT_WORDS.has(term.key) || PRODUCT_KINDS.includes(term.id));

const isPreparedMeat = (words: readonly Piece[]): boolean =>
  hasWordOf(MEATS, words) &&
  words.some(
    ({ term }) => !!term && term.role !== 'glue' && !MEATS.has(term.key) && !UNPREPARED.has(term.key),
  );

/** A heading, a sub-list, commas, or figures all through it. */
function isLaidOutAsList(listed: readonly Piece[], list: readonly Ingredient[]): boolean {
  if (listed.length > MAX_FRONT_PIECES || listed.some(({ term }) => term?.role === 'heading')) return true;
  if (list.some(({ parent, words }) => parent && words.some(isFood))) return true;
  return (
    listed
      .slice(listed.findIndex(isNoun), listed.findLastIndex(isNoun))
      .some(({ type }) => type === 'comma') ||
    listed.filter(({ type }) => type === 'number' || type === 'percentage').length >= LIST_FIGURES
  );
}

/** Whether a text reads as the name of a made product, which says little of what is in it: "Sea salt & vinegar". */
export function isProductName(pieces: readonly Piece[], list: readonly Ingredient[]): boolean {
  if (list.length > MAX_FRONT_INGREDIENTS) return false;
  const listed = pieces.filter(({ zone }) => zone === 'list');
  if (isLaidOutAsList(listed, list)) return false;
  if (!listed.some((word) => isFood(word) || word.term?.food)) return true;
  if (
    listed.some(isProductWord) ||
    list.some(({ words }) => namesSeveralFoods(words) || isPreparedMeat(words))
  )
    return true;
  const hasSeveralFoods = list.filter(({ words }) => words.some(isNoun)).length > 1;
  const endsInWeight = listed.at(-2)?.type === 'number' && UNITS.has(listed.at(-1)?.text ?? '');
  return hasSeveralFoods && (endsInWeight || listed.some(({ term }) => term?.role === 'and'));
}
