import { namesMadeProduct } from '../../words/madeProduct';
import type { Ingredient } from '../ingredients/groupIngredients';
import { isFood, namesSeveralFoods } from '../ingredients/severalFoods';
import { isNoun, type Piece } from '../tokens/piece';
import { RECIPE_STAPLES } from '../vocabulary';
import { PACK_UNITS } from './vocabulary';

/** A front has room for a few words in large print. */
const MAX_FRONT_PIECES = 14;
const MAX_FRONT_INGREDIENTS = 5;
/** With this many of water, salt and sugar it is a list that lost its commas. */
const LIST_STAPLES = 2;
/** With this many figures it is a recipe, or a list with shares. */
const LIST_FIGURES = 2;

/** A sub-list, commas, or figures all through it. */
function isLaidOutAsList(listed: readonly Piece[], list: readonly Ingredient[]): boolean {
  if (listed.length > MAX_FRONT_PIECES) return true;
  if (listed.filter(({ term }) => RECIPE_STAPLES.includes(term?.id ?? '')).length >= LIST_STAPLES)
    return true;
  if (list.some(({ parent, words }) => parent && words.some(isFood))) return true;
  return (
    listed
      .slice(listed.findIndex(isNoun), listed.findLastIndex(isNoun))
      .some(({ type }) => type === 'comma') ||
    listed.filter(({ type }) => type === 'number' || type === 'percentage').length >= LIST_FIGURES
  );
}

/** "Ginger nut 300 g" and "tomato, basil 6 x 25 g": its only quantity follows all its foods, in the same sentence. */
function endsInNetWeight(pieces: readonly Piece[]): boolean {
  const weight = pieces.findIndex(
    ({ type }, at) => type === 'number' && PACK_UNITS.has(pieces[at + 1]?.text ?? ''),
  );
  if (weight < 0 || pieces.slice(weight).some((piece) => piece.zone === 'list' && isFood(piece)))
    return false;
  const name = pieces.slice(0, weight);
  return name.length <= MAX_FRONT_PIECES && !name.some(({ type }) => type === 'stop');
}

/** "300 g" on a line of its own, above the name. */
const opensWithNetWeight = ([figure, unit, after]: readonly Piece[]): boolean =>
  figure?.type === 'number' && PACK_UNITS.has(unit?.text ?? '') && after?.type === 'lineBreak';

/** Whether a text reads as the name of a made product, which says little of what is in it: "Sea salt & vinegar". */
export function isPackFront(pieces: readonly Piece[], list: readonly Ingredient[]): boolean {
  if (list.length > MAX_FRONT_INGREDIENTS) return false;
  const listed = pieces.filter(({ zone }) => zone === 'list');
  if (endsInNetWeight(pieces)) return true;
  if (isLaidOutAsList(listed, list)) return false;
  if (opensWithNetWeight(pieces)) return true;
  if (!listed.some((word) => isFood(word) || word.term?.trigger)) return true;
  if (list.some(({ words }) => namesSeveralFoods(words) || namesMadeProduct(words))) return true;
  const hasSeveralFoods = list.filter(({ words }) => words.some(isNoun)).length > 1;
  return hasSeveralFoods && listed.some(({ term }) => term?.role === 'and');
}
