import { isNoun, type Piece } from '../tokens/piece';
import { namesIngredient } from './statementLength';
import {
  EVERYDAY_ROWS,
  TABLE_ROW_NAMES,
  TABLE_SIGNS,
  TABLE_UNITS,
  VITAMINS_AND_MINERALS,
} from './tableWords';

/** A row in several languages has this many words between two figures at most. */
const MAX_ROW_WORDS = 16;
const MIN_FIGURES = 2;

const isRowName = ({ text, term }: Piece): boolean =>
  TABLE_ROW_NAMES.has(text) || VITAMINS_AND_MINERALS.has(term?.key ?? text);

/** Whether a table can have the word in a row. */
export const isNutrient = (word: Piece): boolean => isRowName(word) || EVERYDAY_ROWS.has(word.text);

/** Text recognition reads the g of "3.1g" as a 9, so after a nutrient a number needs no unit. */
function isFigure(pieces: readonly Piece[], at: number): boolean {
  if (pieces[at]?.type !== 'number') return false;
  const before = pieces[at - 1];
  return TABLE_UNITS.has(pieces[at + 1]?.text ?? '') || (!!before && isNutrient(before));
}

/** "Fat 20 g" and "vetten: 3 g", but not "palm fat 20 g". */
function opensTable(pieces: readonly Piece[], at: number): boolean {
  if (!isFigure(pieces, pieces[at + 1]?.type === 'colon' ? at + 2 : at + 1)) return false;
  const before = pieces[at - 1];
  if (before?.term?.isNoun && !TABLE_ROW_NAMES.has(before.text)) return false;
  return TABLE_ROW_NAMES.has((pieces[at] as Piece).text);
}

/** The table's heading is the rest of its first sentence, unless an ingredient stands there. */
function tableStart(pieces: readonly Piece[], row: number): number {
  for (let at = row - 1; at >= 0; at--) {
    const { type, term, text, isGuess } = pieces[at] as Piece;
    if (type === 'stop') return at + 1;
    if (term?.role === 'heading' || term?.trigger) return row;
    if (term?.isNoun && !isGuess && !TABLE_ROW_NAMES.has(text)) return row;
  }
  return 0;
}

/** A table runs while its figures keep coming, and never past a heading or a trigger that is no row. */
function tableEnd(pieces: readonly Piece[], row: number): number | undefined {
  let end = row;
  let figures = 0;
  let words = 0;
  for (let at = row; at < pieces.length && words <= MAX_ROW_WORDS; at++) {
    const piece = pieces[at] as Piece;
    if (piece.term?.role === 'heading' || namesIngredient(piece, at, pieces)) break;
    if (piece.type === 'word') words++;
    if (!isFigure(pieces, at)) continue;
    end = TABLE_UNITS.has(pieces[at + 1]?.text ?? '') ? at + 2 : at + 1;
    figures++;
    words = 0;
  }
  return figures >= MIN_FIGURES ? end : undefined;
}

/** Whether the text holds a table, or a part of one. Its figures may be lost, or stand in a column of their own. */
export function hasTable(pieces: readonly Piece[]): boolean {
  if (pieces.some(({ text }) => TABLE_SIGNS.has(text))) return true;
  const lastNumber = pieces.findLastIndex(({ type, text }) => type === 'number' || TABLE_UNITS.has(text));
  if (lastNumber < 0) return false;
  return (
    pieces.filter(isNoun).every(isNutrient) || pieces.some((piece, at) => at < lastNumber && isRowName(piece))
  );
}

/** Moves nutrition tables out of the list, whatever their language and punctuation. */
export function leaveOutTables(pieces: readonly Piece[]): void {
  if (!pieces.some(({ type }) => type === 'number')) return;
  for (let at = 0; at < pieces.length; at++) {
    const end = opensTable(pieces, at) ? tableEnd(pieces, at) : undefined;
    if (end === undefined) continue;
    for (const piece of pieces.slice(tableStart(pieces, at), end)) piece.zone = 'statement';
    at = end - 1;
  }
}
