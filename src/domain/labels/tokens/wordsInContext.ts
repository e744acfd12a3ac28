import { knownParts } from '../../words/readWord';
import { labelDictionary } from '../labelDictionary';
import { VITAMINS_AND_MINERALS } from '../sections/tableWords';
import { LETTER_NAMES, NUMBERED_KINDS, UNITS } from '../vocabulary';
import type { Piece, PieceType } from './piece';
import { ENGLISH_HOMONYMS, NO_LANGUAGE } from './vocabulary';

const MAX_STUMP_LENGTH = 2;
const ENDS_INGREDIENT: readonly PieceType[] = ['open', 'stop', 'lineBreak'];

const isNumberedKind = (piece: Piece | undefined): boolean => NUMBERED_KINDS.includes(piece?.term?.id ?? '');

/** Turns the numbers of "humectant (420)" and "sweeteners (965, 967)" into E-numbers. */
function nameBareNumber(number: Piece, lastWord: Piece | undefined, next: Piece | undefined): void {
  const followsAdditive = isNumberedKind(lastWord) || lastWord?.term?.trigger?.class === 'potent';
  if (
    !followsAdditive ||
    VITAMINS_AND_MINERALS.has(lastWord?.term?.key ?? '') ||
    UNITS.has(next?.text ?? '') ||
    !/^\d{3,4}$/.test(number.text)
  )
    return;
  const term = knownParts(labelDictionary(), `e${number.text}`)?.[0]?.term;
  if (term) Object.assign(number, { type: 'word', text: term.key, term });
}

const isEnglishSmallWord = (piece: Piece | undefined): boolean =>
  piece?.term?.role === 'glue' && piece.term.language === 'en' && !NO_LANGUAGE.has(piece.text);

/** "Look for the logo" names no Flemish garlic. */
const isEnglishHomonym = (pieces: readonly Piece[], at: number): boolean =>
  ENGLISH_HOMONYMS.has((pieces[at] as Piece).text) &&
  (isEnglishSmallWord(pieces[at - 1]) || isEnglishSmallWord(pieces[at + 1]));

/** A small word that ends an ingredient is the stump of a longer one ("cheese & on"), but for "vitamin A, C" or "5 g". */
function isStump(pieces: readonly Piece[], at: number, lastName: Piece | undefined): boolean {
  const { text } = pieces[at] as Piece;
  const next = pieces[at + 1];
  const before = pieces[at - 1]?.type;
  if (text.length > MAX_STUMP_LENGTH || before === 'number' || before === 'minorList') return false;
  const endsIngredient = !next || next.text === ',' || ENDS_INGREDIENT.includes(next.type);
  return endsIngredient && !(LETTER_NAMES.has(text) && isNumberedKind(lastName));
}

/** Puts right the words and numbers that mean something else beside their neighbours. */
export function readInContext(pieces: readonly Piece[]): void {
  let lastWord: Piece | undefined;
  /** The last word that is no small one. */
  let lastName: Piece | undefined;
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    if (piece.type === 'number') nameBareNumber(piece, lastWord, pieces[at + 1]);
    else if (piece.type === 'stop') lastWord = undefined;
    else if (piece.type === 'word' && piece.term?.role !== 'and') {
      lastWord = piece;
      if (piece.term?.trigger && isEnglishHomonym(pieces, at)) piece.term = null;
      if (piece.term?.role !== 'glue') lastName = piece;
      else if (isStump(pieces, at, lastName)) piece.term = null;
    }
  }
}
