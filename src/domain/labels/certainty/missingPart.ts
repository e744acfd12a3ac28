import { shareOf } from '../ingredients/amounts';
import type { Ingredient } from '../ingredients/groupIngredients';
import { isFood } from '../ingredients/severalFoods';
import { isUnknown, type Piece, type PieceType } from '../tokens/piece';
import { LETTER_NAMES, SUGAR_SUBSTITUTES } from '../vocabulary';
import { warnsOfUnlisted } from './allergenLines';
import { endsInPartOfTrigger } from './cutWord';
import { MINOR_KINDS } from './vocabulary';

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

/** "salt,", "pepper and", "zout, gedroogde" and "zout, 2%" all stop before their last ingredient is complete. "1 egg, beaten" is complete. */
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

const OPEN_STARTS = [',', ';', ':', 'of'];

/** ", sugar", "and salt", "(5%), sugar", "(sunflower), salt", and the "ten," that is left of "tomaten,". */
function opensInMidSentence(pieces: readonly Piece[]): boolean {
  const [first] = pieces;
  if (first?.zone !== 'list') return false;
  if (OPEN_STARTS.includes(first.text) || first.type === 'minorList' || first.term?.role === 'and')
    return true;
  const comma = pieces.findIndex(({ text }) => text === ',' || text === ';');
  if (comma < 0) return false;
  const opening = pieces.slice(0, comma);
  if (first.type === 'open' && opening.findIndex(({ type }) => type === 'close') === comma - 1) return true;
  return opening.every(({ type, term }) => type !== 'word' || term?.role === 'glue');
}

/** In percent. Drying and rounding leave real lists well short of 100. */
const MIN_TOTAL = 60;
const PRINTED = /\n|\.$/;

const hasKind = ({ words }: Ingredient, kinds: readonly string[]): boolean =>
  words.some(({ term }) => kinds.includes(term?.id ?? ''));

/**
 * Whether the text starts too far down a list. A list runs from most to least, so it can't start with an additive,
 * or with a share so small that all its ingredients together would stay under `MIN_TOTAL`.
 */
function opensWithItsTail(text: string, list: readonly Ingredient[]): boolean {
  const [first] = list;
  if (!first || first.siblings.length === 1) return false;
  const share = shareOf(first);
  if (share !== null)
    return (
      share * first.siblings.length < MIN_TOTAL &&
      first.siblings.every((each) => (shareOf(each) ?? 0) <= share)
    );
  // A typed list has no order.
  if (!PRINTED.test(text.trim())) return false;
  const isAdditive =
    hasKind(first, MINOR_KINDS) &&
    first.words.every((word) => !isFood(word) || MINOR_KINDS.includes(word.term?.id ?? ''));
  // Without sugar, little but additives is left of a gum or a drink powder.
  return isAdditive && !list.some((each) => hasKind(each, SUGAR_SUBSTITUTES));
}

/** Whether the text shows that a part of its list is missing. */
export const looksCut = (
  text: string,
  pieces: readonly Piece[],
  list: readonly Ingredient[],
  hasHeading: boolean,
): boolean =>
  (!hasHeading && (opensInMidSentence(pieces) || opensWithItsTail(text, list))) ||
  warnsOfUnlisted(pieces) ||
  hasUnpairedBracket(pieces) ||
  endsOpen(pieces) ||
  breaksOff(text, pieces) ||
  endsInPartOfTrigger(text, pieces);
