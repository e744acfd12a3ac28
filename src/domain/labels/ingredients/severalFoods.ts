import type { Piece } from '../tokens/piece';
import { MADE_OF_A_FOOD, NO_SOURCE } from './vocabulary';

/** Additives have names of several words, and a function stands before any ingredient. */
const NO_FOOD = ['additive', 'function', 'sweetener'];

export const isFood = ({ term }: Piece): boolean =>
  (term?.role === 'plain' || term?.role === 'trigger') && !NO_FOOD.includes(term.id);

/** "Chilli pepper" and "rapeseed oil" are one name, and so are the parts of a compound. */
function continues(before: Piece, word: Piece): boolean {
  const [first, second] = [before.term?.id ?? '', word.term?.id ?? ''];
  if (word.start === before.start) return true;
  return !NO_SOURCE.includes(first) && (first === second || MADE_OF_A_FOOD.includes(second));
}

/** Whether words that no sign separates name more than one food: "salt sugar", but not "oil from olives". */
export function namesSeveralFoods(words: readonly Piece[]): boolean {
  let before: Piece | undefined;
  for (let at = 0; at < words.length; at++) {
    const word = words[at] as Piece;
    if (word.term?.id === 'from') return false;
    if (!isFood(word)) continue;
    if (before && !continues(before, word)) return true;
    before = word;
  }
  return false;
}
