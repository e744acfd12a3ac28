import { ENGLISH_HOMONYMS, LETTER_NAMES, NO_LANGUAGE, UNITS } from '../lexicon/grammar';
import { NUMBERED_KINDS } from '../lexicon/relations';
import { LIKE_AN_ENDING, PAIRED_NAME } from '../lexicon/spelling';
import { findTerm, longestNameLike, NAME_START_LENGTH, type Term } from '../lexicon/terms';
import { createPiece, type Piece } from './piece';
import { knownParts, readWord } from './readWord';
import { MIN_REPAIR_LENGTH } from './repairSpelling';

const MAX_PLURAL_LENGTH = 2;
const MAX_BROKEN_WORD_LENGTH = 30;
const MAX_STUMP_LENGTH = 2;
const MAX_SHARING_PIECES = 12;
const MIN_ENDING_LENGTH = 4;
const MAX_ENDING_LENGTH = 10;

const isSmallWord = (piece?: Piece): boolean => findTerm(piece?.text ?? '')?.role === 'glue';

/** The longest name that starts at a piece and spans several words, with the index of its last one. */
function longestPhrase(pieces: readonly Piece[], from: number): { term: Term; last: number } | undefined {
  let found: { term: Term; last: number } | undefined;
  let key = pieces[from]?.text ?? '';
  let limit = key.length < NAME_START_LENGTH ? undefined : longestNameLike(key);
  for (let at = from + 1; key.length < (limit ?? Infinity); at++) {
    if (pieces[at]?.type === 'hyphen') at++;
    const piece = pieces[at];
    if (piece?.type !== 'word' || (at === from + 1 && LIKE_AN_ENDING.has(piece.text))) break;
    key += piece.text;
    // Shorter names put together from fragments are chance.
    if (key.length < NAME_START_LENGTH) continue;
    limit ??= longestNameLike(key);
    const term = key.length > limit + MAX_PLURAL_LENGTH ? undefined : findTerm(key);
    // Small words can make a food by chance, but not letter by letter: "G A R L I C".
    const isChance =
      !!term?.food && key.length > at - from + 1 && isSmallWord(pieces[from]) && isSmallWord(piece);
    if (term && !isChance) found = { term, last: at };
  }
  return found;
}

/** Lets the longest known phrase claim its words, from left to right. */
function joinPhrases(pieces: readonly Piece[]): Piece[] {
  const joined: Piece[] = [];
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    const phrase = piece.type === 'word' ? longestPhrase(pieces, at) : undefined;
    if (!phrase) {
      joined.push(piece);
      continue;
    }
    const words = pieces.slice(at, phrase.last + 1).filter((word) => word.type === 'word');
    const text = words.map((word) => word.text).join('');
    const end = words[words.length - 1]?.end ?? piece.end;
    const isGuess = words.some((word) => word.isGuess);
    joined.push(createPiece('word', text, piece.start, end, phrase.term, isGuess));
    at = phrase.last;
  }
  return joined;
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
  return isInsideWord && (gap.text === '/' || gap.text === '\\') ? 'l' : undefined;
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

function joinBrokenWords(pieces: readonly Piece[]): Piece[] {
  const joined: Piece[] = [];
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    const mended =
      piece.type === 'word' ? undefined : mendedWord(joined[joined.length - 1], piece, pieces[at + 1]);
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

/** Turns the numbers of "humectant (420)" and "sweeteners (965, 967)" into E-numbers. */
function nameBareNumbers(pieces: readonly Piece[]): void {
  let followsAdditive = false;
  pieces.forEach((piece, at) => {
    if (piece.type === 'number' && followsAdditive && !UNITS.has(pieces[at + 1]?.text ?? '')) {
      const term = /^\d{3,4}$/.test(piece.text) ? knownParts(`e${piece.text}`)?.[0]?.term : null;
      if (term) Object.assign(piece, { type: 'word', text: term.key, term });
    } else if (piece.type === 'stop') followsAdditive = false;
    else if (piece.type === 'word' && piece.term?.role !== 'and') {
      followsAdditive = NUMBERED_KINDS.includes(piece.term?.id ?? '') || piece.term?.food?.class === 'potent';
    }
  });
}

/** "Look for the logo" names no Flemish garlic. */
function dropEnglishHomonyms(pieces: readonly Piece[]): void {
  const isEnglishSmallWord = (piece?: Piece): boolean =>
    piece?.term?.role === 'glue' && piece.term.language === 'en' && !NO_LANGUAGE.has(piece.text);
  pieces.forEach((piece, at) => {
    if (!ENGLISH_HOMONYMS.has(piece.text)) return;
    if (isEnglishSmallWord(pieces[at - 1]) || isEnglishSmallWord(pieces[at + 1])) piece.term = null;
  });
}

/** A small word that ends an ingredient is the stump of a longer one ("cheese & on"), but for "vitamin A, C" or "5 g". */
function dropStumps(pieces: readonly Piece[]): void {
  let followsAdditive = false;
  pieces.forEach((piece, at) => {
    const { type, term, text } = piece;
    if (type === 'word' && term?.role !== 'glue' && term?.role !== 'and')
      followsAdditive = NUMBERED_KINDS.includes(term?.id ?? '');
    if (term?.role !== 'glue' || piece.end - piece.start > MAX_STUMP_LENGTH) return;
    const next = pieces[at + 1];
    const endsIngredient = !next || next.text === ',' || ['open', 'stop', 'lineBreak'].includes(next.type);
    const isExplained = pieces[at - 1]?.type === 'number' || (followsAdditive && LETTER_NAMES.has(text));
    if (endsIngredient && !isExplained && pieces[at - 1]?.type !== 'minorList') piece.term = null;
  });
}

/** The "mle" of "350mle" is no misread "mie". */
const isGarbledUnit = ({ text, start }: Piece, before?: Piece): boolean =>
  before?.type === 'number' && before.end === start && text.length < MIN_REPAIR_LENGTH;

/** Gives each word its term: whole names and phrases first, then compounds and repaired slips. */
export function recogniseWords(scanned: readonly Piece[]): Piece[] {
  const pieces: Piece[] = [];
  let hasNewWords = false;
  const phrases = joinPhrases(joinBrokenWords(scanned));
  for (let at = 0; at < phrases.length; at++) {
    const piece = phrases[at] as Piece;
    if (phrases[at + 1]?.type === 'openHyphen') piece.term = withSharedEnding(phrases, at) ?? piece.term;
    if (piece.type === 'word') piece.term ??= findTerm(piece.text) ?? null;
    if (piece.type !== 'word' || piece.term) {
      pieces.push(piece);
      continue;
    }
    const reading = isGarbledUnit(piece, phrases[at - 1]) ? null : readWord(piece.text);
    if (!reading) {
      pieces.push(piece);
      continue;
    }
    const isGuess = reading.isGuess || piece.isGuess;
    hasNewWords = true;
    for (const { text, term } of reading.parts) {
      pieces.push(
        createPiece('word', isGuess && term ? term.key : text, piece.start, piece.end, term, isGuess),
      );
    }
  }
  // Parts and repairs can complete a phrase: "zoete aardappel|puree", "coconut rnilk".
  const words = (hasNewWords ? joinPhrases(pieces) : pieces).filter((piece) => piece.type !== 'hyphen');
  nameBareNumbers(words);
  dropEnglishHomonyms(words);
  dropStumps(words);
  return words;
}
