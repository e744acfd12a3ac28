import { LETTER_NAMES } from '../lexicon/grammar';
import { TABLE_ROW_NAMES } from '../lexicon/words/tableWords';
import { endsInPartOfTrigger } from './lastWord';
import { isUnknown, type Piece, type PieceType } from './piece';
import { isRunningText } from './prose';
import { hasTable } from './tables';

/** Whether a sentence passes the test. The ones after it are not looked at. */
function hasSentence(pieces: readonly Piece[], test: (sentence: readonly Piece[]) => boolean): boolean {
  for (let from = 0, at = 0; at <= pieces.length; at++) {
    if (at < pieces.length && (pieces[at] as Piece).type !== 'stop') continue;
    if (test(pieces.slice(from, at))) return true;
    from = at + 1;
  }
  return false;
}

const isListed = ({ zone, term, text, isGuess }: Piece): boolean =>
  zone === 'list' && !!term?.isNoun && !isGuess && !TABLE_ROW_NAMES.has(text);

const SEPARATORS: readonly PieceType[] = ['comma', 'open', 'dash', 'lineBreak'];

/** Foods with separators between them, or a food with its percentage. */
function enumerates(sentence: readonly Piece[]): boolean {
  const first = sentence.findIndex(isListed);
  if (first < 0) return false;
  const between = sentence.slice(first, sentence.findLastIndex(isListed));
  return (
    between.some(({ type }) => SEPARATORS.includes(type)) ||
    sentence.some(({ type, zone }) => type === 'percentage' && zone === 'list')
  );
}

const isIngredientList = (sentence: readonly Piece[]): boolean =>
  enumerates(sentence) && !isRunningText(sentence);

/** Whether the text holds a list, and is not just a pack's front, its table or its directions. */
export function hasListShape(pieces: readonly Piece[]): boolean {
  if (hasSentence(pieces, isIngredientList)) return true;
  if (pieces.some(({ term, zone }) => term?.role === 'heading' && zone === 'list')) return true;
  // A name by itself is a list of one, but beside a table or directions it is the product's title.
  const opensText = pieces.find(({ type }) => type === 'word')?.zone === 'list';
  return opensText && !hasTable(pieces) && !hasSentence(pieces, isRunningText);
}

function hasUnpairedBracket(pieces: readonly Piece[]): boolean {
  const opened: Piece[] = [];
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    if (piece.type === 'open') opened.push(piece);
    else if (piece.type === 'close' && !opened.pop() && piece.zone === 'list') return true;
  }
  return opened.some(({ zone }) => zone === 'list');
}

const OPEN_ENDS: readonly PieceType[] = ['comma', 'colon', 'dash', 'openHyphen', 'minorList'];
const FILLERS: readonly PieceType[] = ['word', 'number', 'percentage'];

/** "salt,", "pepper and", "zout, gedroogde" and "zout, 2%" all wait for more. In a recipe, "1 egg, beaten" does not. */
function endsOpen(pieces: readonly Piece[]): boolean {
  const last = pieces.findLast(({ type }) => type !== 'lineBreak' && type !== 'stop');
  const end = pieces.findLast(({ type }) => type !== 'lineBreak');
  if (last?.zone !== 'list' || !end) return false;
  // "vanilla+." ends in a footnote's mark.
  if (last.text === '+' && last !== end) return false;
  if (OPEN_ENDS.includes(last.type) || last.term?.role === 'and') return true;
  const beforeRest = pieces.findLast(
    (piece) => piece.term?.isNoun || isUnknown(piece) || !FILLERS.includes(piece.type),
  );
  if (beforeRest?.type !== 'comma') return false;
  const isRecipe = pieces.some(({ type }) => type === 'lineBreak');
  // "Yellow 5" and the last of "vitamin A, C" are names.
  const isName = end.type === 'number' ? pieces.at(-2)?.type === 'word' : LETTER_NAMES.has(end.text);
  return !isRecipe && !isName;
}

const ELLIPSIS = /[…⋯]|\. ?\. ?\./;
/** Text recognition prints the hyphen at a line's end as ¬ or ~ too. */
const HYPHEN_AFTER_WORD = /^\**[-‐-―−\u00ad¬~](?!\s*\d)/;

const isWord = ({ type }: Piece): boolean => type === 'word';
const isListWord = ({ type, zone }: Piece): boolean => type === 'word' && zone === 'list';

/** A hyphen after its last word, as in "citroen-", or an ellipsis anywhere in it. */
function breaksOff(text: string, pieces: readonly Piece[]): boolean {
  const first = pieces.findIndex(isListWord);
  const last = pieces.findLastIndex(isListWord);
  const from = pieces.slice(0, first).some(isWord) ? pieces[first]?.start : 0;
  const to = pieces.slice(last + 1).find(isWord)?.start;
  const end = pieces[last]?.end ?? 0;
  // A soft hyphen is invisible, so it ended up inside the word.
  const after = text.slice(text[end - 1] === '\u00ad' ? end - 1 : end, to);
  return HYPHEN_AFTER_WORD.test(after) || ELLIPSIS.test(text.slice(from, to));
}

/** Whether the signs of a list show that a part of it is missing. */
export const looksCut = (text: string, pieces: readonly Piece[]): boolean =>
  hasUnpairedBracket(pieces) ||
  endsOpen(pieces) ||
  breaksOff(text, pieces) ||
  endsInPartOfTrigger(text, pieces);
