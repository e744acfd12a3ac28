import { splitAt } from '../../words/splitAt';
import type { Ingredient } from '../ingredients/groupIngredients';
import { isRunningText } from '../sections/directions';
import { hasTable, isNutrient } from '../sections/nutritionTables';
import { TABLE_ROW_NAMES } from '../sections/tableWords';
import { isNoun, type Piece, type PieceType } from '../tokens/piece';
import { isPackFront } from './packFront';

/** A front names a product. Anything else is a table, directions or noise. */
export type TextShape = 'list' | 'front' | 'other';

const MIN_RECIPE_LINES = 2;
const SEPARATORS: readonly PieceType[] = ['comma', 'open', 'dash', 'lineBreak'];

const isListed = ({ zone, term, text, isGuess }: Piece): boolean =>
  zone === 'list' && !!term?.isNoun && !isGuess && !TABLE_ROW_NAMES.has(text);

/** Foods with separators between them, or a food with its percentage. */
function enumerates(sentence: readonly Piece[], isFood: (word: Piece) => boolean): boolean {
  const first = sentence.findIndex(isFood);
  if (first < 0) return false;
  const between = sentence.slice(first, sentence.findLastIndex(isFood));
  return (
    between.some(({ type }) => SEPARATORS.includes(type)) ||
    sentence.some(({ type, zone }) => type === 'percentage' && zone === 'list')
  );
}

/** Beside a table, salt and iron are ingredients only where a comma ties them to another food. */
function foodsBesideTable(pieces: readonly Piece[]): Set<Piece> {
  const isFood = (word?: Piece): boolean => !!word && isListed(word) && !isNutrient(word);
  return new Set(
    pieces.filter(
      (word, at) =>
        isFood(word) || (isListed(word) && pieces[at - 1]?.type === 'comma' && isFood(pieces[at - 2])),
    ),
  );
}

const isRecipeLine = (line: readonly Piece[]): boolean =>
  line[0]?.type === 'number' && line.some(isNoun) && !isRunningText(line, false);

/** What a text is that has no heading to say so. */
export function shapeOf(pieces: readonly Piece[], list: readonly Ingredient[]): TextShape {
  const foods = hasTable(pieces) ? foodsBesideTable(pieces) : null;
  if (!foods && isPackFront(pieces, list)) return 'front';
  const isFood = foods ? (word: Piece) => foods.has(word) : isListed;
  const sentences = splitAt(pieces, ({ type }) => type === 'stop');
  let hasProse = false;
  for (const sentence of sentences) {
    if (isRunningText(sentence, hasProse)) hasProse = true;
    else if (enumerates(sentence, isFood)) return 'list';
  }
  if (splitAt(pieces, ({ type }) => type === 'lineBreak').filter(isRecipeLine).length >= MIN_RECIPE_LINES)
    return 'list';
  // A name by itself is a list of one, but beside a table or directions it is the product's title.
  const opensText = pieces.find(({ type }) => type === 'word')?.zone === 'list';
  return opensText && !foods && !hasProse ? 'list' : 'other';
}
