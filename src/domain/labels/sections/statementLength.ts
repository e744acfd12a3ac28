import { TRACE_WEIGHT } from '../../foods/catalogue';
import { MIN_REPAIR_LENGTH } from '../../words/slips';
import { keysOf } from '../../words/term';
import type { Piece } from '../tokens/piece';
import {
  ALLERGEN_FOODS,
  ALLERGEN_WORDS,
  AND_OR,
  CLOSING_VERBS,
  EVERYDAY_NAMES,
  LIST_STAPLES,
  OR,
  SERVED_WITH,
  SERVING_UNITS,
  TABLE_ROWS,
  WITH,
} from './vocabulary';

// A statement opens with a cue and runs to the end of its sentence at most. Full stops get lost, so each kind
// of statement also ends at the first word that does not fit it. Otherwise it could hide the ingredients after it.

/** The pieces from a cue up to the end of its sentence, its bracket or the next cue. */
interface Sentence {
  pieces: readonly Piece[];
  /** False when the cue stands in the middle of a list. */
  standsAlone: boolean;
}

let allergenKeys: Set<string> | undefined;

export function isOtherThanAllergen({ term, isGuess }: Piece): boolean {
  if (!term?.isNoun || (isGuess && !term.trigger)) return false;
  allergenKeys ??= new Set(keysOf(ALLERGEN_WORDS).flatMap((key) => [key, `${key}s`]));
  return !ALLERGEN_FOODS.includes(term.id) && !allergenKeys.has(term.key);
}

const isBreak = ({ type }: Piece): boolean =>
  type === 'comma' || type === 'lineBreak' || type === 'dash' || type === 'minorList';

function firstBreak(pieces: readonly Piece[]): number {
  const at = pieces.findIndex(isBreak);
  return at < 0 ? pieces.length : at;
}

/** Where the ingredient begins that the piece at `at` is part of: "wheat" for the "flour" of "wheat flour". */
function ingredientStart(pieces: readonly Piece[], at: number): number {
  const isNameStart = pieces[at]?.term?.role !== 'form' && pieces[at]?.term?.role !== 'generic';
  let start = isNameStart || !pieces[at - 1]?.term?.isNoun ? at : at - 1;
  while (start > 1 && pieces[start - 1]?.start === pieces[start]?.start) start--;
  while (start > 1 && pieces[start - 1]?.term?.role === 'descriptor') start--;
  return start;
}

/** A lone sentence that names nothing but trigger foods and allergens is a statement to its end. */
const namesOnlyTriggers = ({ pieces, standsAlone }: Sentence): boolean =>
  standsAlone && pieces.every((piece) => !isOtherThanAllergen(piece) || piece.term?.role === 'trigger');

/** "May contain nuts and milk": up to the first thing that is no allergen. */
function tracesLength(sentence: Sentence): number {
  const { pieces, standsAlone } = sentence;
  if (pieces.some((piece) => piece.type === 'minorList')) return 0;
  const other = pieces.findIndex(isOtherThanAllergen);
  if (other < 0) return pieces.length;
  // "May contain garlic, onion" and "may contain nuts, milk and honey", but not "may contain nuts, garlic".
  const isClosed = CLOSING_VERBS.has(pieces.at(-1)?.text ?? '') || pieces.at(-2)?.term?.role === 'and';
  if ((other < firstBreak(pieces) || isClosed) && namesOnlyTriggers(sentence)) return pieces.length;
  const length = ingredientStart(pieces, other);
  if (standsAlone) return length;
  // In a list it ends at the first comma, unless "and" shows where its allergens end.
  const and = pieces.slice(0, length - 1).findIndex((piece) => piece.term?.role === 'and');
  return Math.min(length, Math.max(firstBreak(pieces), and + 2));
}

/** "Contains: milk, wheat" is an allergen line only if it names nothing else. */
function allergenLineLength({ pieces }: Sentence): number {
  return pieces.some((piece) => piece.type === 'minorList' || isOtherThanAllergen(piece)) ? 0 : pieces.length;
}

/** "Zonder ui en knoflook": the next food, and those tied to it with "and". */
function freeFromLength(sentence: Sentence): number {
  const { pieces } = sentence;
  // "Red no. 40"
  if (pieces[1]?.type !== 'word' && pieces[1]?.type !== 'colon') return 0;
  const hasWith = pieces.some((piece) => WITH.has(piece.text));
  if (namesOnlyTriggers(sentence) && !hasWith) return pieces.length;
  // In a list, "olijven zonder pit en knoflook" has garlic in it.
  const first = pieces.find(({ term }) => term?.isNoun || term?.role === 'and');
  const tying = sentence.standsAlone || first?.term?.trigger || first?.term?.id === 'gluten' ? AND_OR : OR;
  let awaitsFood = true;
  const length = pieces.findIndex((piece, at) => {
    if (piece.type !== 'word') return piece.type !== 'colon' && piece.type !== 'openHyphen';
    if (at === 0 || piece.start === pieces[at - 1]?.start) return false;
    const ties = tying.has(piece.text);
    if (!ties && !awaitsFood && piece.term?.role !== 'form') return true;
    awaitsFood = ties || piece.term?.role === 'descriptor' || piece.term?.role === 'glue';
    return false;
  });
  return length < 0 ? pieces.length : length;
}

/** Serving advice names foods freely, so only staples such as salt and sugar show that a list follows it. */
function servingLength({ pieces, standsAlone }: Sentence): number {
  const rest = firstBreak(pieces);
  const turnsIntoList = pieces.slice(rest).some((piece) => LIST_STAPLES.includes(piece.term?.id ?? ''));
  return standsAlone && !turnsIntoList ? pieces.length : rest;
}

/** Whether a word of a notice names a trigger as an ingredient would, and not as a table's row or serving. */
export function namesIngredient(
  { term, text, isGuess }: Piece,
  at: number,
  pieces: readonly Piece[],
): boolean {
  if (!term?.trigger || term.trigger.weight <= TRACE_WEIGHT || EVERYDAY_NAMES.has(text)) return false;
  if (isGuess && term.trigger.class !== 'potent' && term.key.length <= MIN_REPAIR_LENGTH) return false;
  if (SERVED_WITH.includes(term.id))
    return !pieces.slice(Math.max(0, at - 4), at).some((near) => SERVING_UNITS.has(near.text));
  if (TABLE_ROWS.includes(term.id))
    return !pieces.slice(Math.max(0, at - 2), at + 3).some((near) => near.type === 'number');
  return true;
}

/** Storage advice, addresses and nutrition tables have no cause to name a trigger, except with its grams. */
function noticeLength({ pieces, standsAlone }: Sentence): number {
  const trigger = pieces.findIndex(namesIngredient);
  const length = trigger < 0 ? pieces.length : ingredientStart(pieces, trigger);
  return standsAlone ? length : Math.min(length, firstBreak(pieces));
}

/** How many pieces of its sentence each kind of cue takes, by the id of its word list. */
export const STATEMENT_LENGTH: Readonly<Record<string, (sentence: Sentence) => number>> = {
  traces: tracesLength,
  contains: allergenLineLength,
  without: freeFromLength,
  serving: servingLength,
  notice: noticeLength,
};
