import { PACK_UNITS } from '../lexicon/grammar';
import { LIKE_AN_ENDING, PAIRED_NAME } from '../lexicon/spelling';
import { findTerm, longestNameLike, type Term } from '../lexicon/terms';
import { createPiece, type Piece } from './piece';
import { readInContext } from './readInContext';
import { knownParts, readWord } from './readWord';
import { MIN_REPAIR_LENGTH } from './repairSpelling';

const MAX_PLURAL_LENGTH = 2;
const MAX_BROKEN_WORD_LENGTH = 30;
const MAX_SHARING_PIECES = 12;
const MIN_ENDING_LENGTH = 4;
const MAX_ENDING_LENGTH = 10;

const isSmallWord = (piece?: Piece): boolean => findTerm(piece?.text ?? '')?.role === 'glue';

interface Phrase {
  key: string;
  term: Term;
  /** The index of its last word. */
  last: number;
}

/** The longest name that starts at a piece and spans several words. */
function longestPhrase(pieces: readonly Piece[], from: number): Phrase | undefined {
  let found: Phrase | undefined;
  let key = (pieces[from] as Piece).text;
  let limit = longestNameLike(key);
  for (let at = from + 1; key.length < (limit ?? Infinity); at++) {
    if (pieces[at]?.type === 'hyphen') at++;
    const piece = pieces[at];
    if (piece?.type !== 'word') break;
    key += piece.text;
    limit ??= longestNameLike(key);
    // Shorter names put together from fragments are chance.
    if (limit === undefined || key.length > limit + MAX_PLURAL_LENGTH) continue;
    const term = findTerm(key);
    if (!term) continue;
    if (LIKE_AN_ENDING.has((pieces[from + 1] as Piece).text)) break;
    // Small words can make a food by chance, but not letter by letter: "G A R L I C".
    const isChance =
      !!term.food && key.length > at - from + 1 && isSmallWord(pieces[from]) && isSmallWord(piece);
    // "200 g oats" are no groats.
    const isQuantity =
      pieces[from - 1]?.type === 'number' &&
      PACK_UNITS.has((pieces[from] as Piece).text) &&
      !!findTerm(piece.text)?.isNoun &&
      !term.food;
    if (!isChance && !isQuantity) found = { key, term, last: at };
  }
  return found;
}

/** Lets the longest known phrase claim its words, from left to right. */
function joinPhrases(pieces: Piece[]): Piece[] {
  for (let at = 0; at < pieces.length - 1; at++) {
    const first = pieces[at] as Piece;
    if (first.type !== 'word') continue;
    const next = (pieces[at + 1] as Piece).type;
    const phrase = next === 'word' || next === 'hyphen' ? longestPhrase(pieces, at) : undefined;
    if (!phrase) continue;
    const { key, term, last } = phrase;
    const { end } = pieces[last] as Piece;
    const isGuess = pieces.splice(at + 1, last - at).some((word) => word.isGuess) || first.isGuess;
    pieces[at] = createPiece('word', key, first.start, end, term, isGuess);
  }
  return pieces;
}

function isAsSpelled(word: string): boolean {
  const term = findTerm(word);
  if (term) return term.role !== 'glue' && term.role !== 'other';
  return knownParts(word) !== undefined;
}

/** What stood where a word seems broken: nothing for a hyphen, and an l for the stroke in "gar/ic". */
function missingLetters(before: Piece, gap: Piece, after: Piece): string | undefined {
  if (gap.type === 'dash' || gap.type === 'hyphen') return '';
  const isInsideWord = before.end === gap.start && gap.end === after.start;
  return isInsideWord ? 'l' : undefined;
}

function isPairedName(before: Piece, gap: Piece, after: Piece): boolean {
  if (before.text !== PAIRED_NAME.first) return false;
  if (gap.text === '/') return PAIRED_NAME.afterSlash.test(after.text);
  return gap.type === 'dash' && PAIRED_NAME.afterDash.test(after.text);
}

/** "knof - look" is one word, as one half means nothing and the whole does. "garlic - oil" is two. */
function mendedWord(before?: Piece, gap?: Piece, after?: Piece): Piece | undefined {
  if (before?.type !== 'word' || !gap || after?.type !== 'word') return undefined;
  if (isPairedName(before, gap, after))
    return createPiece('word', before.text + after.text, before.start, after.end);
  const missing = missingLetters(before, gap, after);
  if (missing === undefined) return undefined;
  const text = before.text + missing + after.text;
  const firstPart = text.length > MAX_BROKEN_WORD_LENGTH ? undefined : knownParts(text)?.[0];
  if (!firstPart) return undefined;
  // A description is no ingredient by itself: "zonne - bloemolie" holds no flour.
  const completesName =
    findTerm(before.text)?.role === 'descriptor' && firstPart.text.length > before.text.length;
  if (!completesName && isAsSpelled(before.text) && isAsSpelled(after.text)) return undefined;
  return createPiece('word', text, before.start, after.end, null, missing !== '');
}

const mayBreakWord = ({ type, text }: Piece): boolean =>
  type === 'dash' || type === 'hyphen' || (type === 'comma' && (text === '/' || text === '\\'));

function joinBrokenWords(pieces: readonly Piece[]): Piece[] {
  const joined: Piece[] = [];
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    const mended = mayBreakWord(piece) ? mendedWord(joined.at(-1), piece, pieces[at + 1]) : undefined;
    if (mended) {
      joined[joined.length - 1] = mended;
      at++;
    } else joined.push(piece);
  }
  return joined;
}

/** The name that a word makes with the ending it shares: "melkzuur" in "melk- en citroenzuur". */
function withSharedEnding(pieces: readonly Piece[], at: number): Term | undefined {
  const last = pieces
    .slice(at + 2, at + MAX_SHARING_PIECES)
    .find((piece, index) => piece.text.length > 3 && pieces[at + index + 3]?.type !== 'openHyphen');
  const text = last?.text ?? '';
  for (let length = Math.min(MAX_ENDING_LENGTH, text.length - 2); length >= MIN_ENDING_LENGTH; length--) {
    const term = findTerm(pieces[at]?.text + text.slice(-length));
    if (term) return term;
  }
  return undefined;
}

/** The "mle" of "350mle" is no misread "mie". */
const isGarbledUnit = ({ text, start }: Piece, before?: Piece): boolean =>
  before?.type === 'number' && before.end === start && text.length < MIN_REPAIR_LENGTH;

/** The parts of a word that is no name by itself. Undefined if it stays unknown. */
function partsOf(word: Piece, before?: Piece): Piece[] | undefined {
  const reading = isGarbledUnit(word, before) ? null : readWord(word.text);
  const isGuess = word.isGuess || !!reading?.isGuess;
  // A slip, or a stray ending as in "potatoe", must not keep a word out of a phrase.
  const isRespelled = isGuess || reading?.parts.length === 1;
  return reading?.parts.map(({ text, term }) =>
    createPiece('word', isRespelled && term ? term.key : text, word.start, word.end, term, isGuess),
  );
}

/** Gives each word its term: whole names and phrases first, then compounds and repaired slips. */
export function recogniseWords(scanned: Piece[]): Piece[] {
  const hasBreaks = scanned.some(mayBreakWord);
  const phrases = joinPhrases(hasBreaks ? joinBrokenWords(scanned) : scanned);
  const pieces: Piece[] = [];
  /** Where the words since the last sign begin. */
  let runStart = 0;
  let hasNewWords = false;
  for (let at = 0; at <= phrases.length; at++) {
    const piece = phrases[at];
    if (piece?.type === 'word') {
      if (phrases[at + 1]?.type === 'openHyphen') piece.term = withSharedEnding(phrases, at) ?? piece.term;
      piece.term ??= findTerm(piece.text) ?? null;
      const parts = piece.term ? undefined : partsOf(piece, pieces.at(-1));
      if (parts) {
        pieces.push(...parts);
        hasNewWords = true;
        continue;
      }
    } else if (piece?.type !== 'hyphen') {
      // Parts and repairs can complete a phrase: "zoete aardappel|puree", "coconut rnilk".
      if (hasNewWords) pieces.push(...joinPhrases(pieces.splice(runStart)));
      runStart = pieces.length;
      hasNewWords = false;
    }
    if (piece) pieces.push(piece);
  }
  const words = hasBreaks ? pieces.filter(({ type }) => type !== 'hyphen') : pieces;
  readInContext(words);
  return words;
}
