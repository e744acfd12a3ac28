import { knownParts } from '../../words/readWord';
import { readWords } from '../../words/readWords';
import { PAIRED_NAME } from '../../words/spelling';
import type { Term } from '../../words/term';
import { labelDictionary } from '../labelDictionary';
import { createPiece, type Piece } from './piece';
import { readInContext } from './wordsInContext';

const MAX_BROKEN_WORD_LENGTH = 30;
const MAX_SHARING_PIECES = 12;
const MIN_ENDING_LENGTH = 4;
const MAX_ENDING_LENGTH = 10;

function isAsSpelled(word: string): boolean {
  const term = labelDictionary().find(word);
  if (term) return term.role !== 'glue' && term.role !== 'other';
  return knownParts(labelDictionary(), word) !== undefined;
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

/** Where commas part the ingredients, a dash in "druiven - suiker" is more likely the end of a printed line. */
function isPartedByCommas(pieces: readonly Piece[]): boolean {
  const count = (wanted: Piece['type']): number => pieces.filter(({ type }) => type === wanted).length;
  return count('comma') > count('dash');
}

/** "knof - look" is one word, as one half means nothing and the whole does. "garlic - oil" is two. */
function mendedWord(hasCommas: boolean, before?: Piece, gap?: Piece, after?: Piece): Piece | undefined {
  if (before?.type !== 'word' || !gap || after?.type !== 'word') return undefined;
  if (isPairedName(before, gap, after))
    return createPiece('word', before.text + after.text, before.start, after.end);
  const missing = missingLetters(before, gap, after);
  if (missing === undefined) return undefined;
  const text = before.text + missing + after.text;
  const firstPart =
    text.length > MAX_BROKEN_WORD_LENGTH ? undefined : knownParts(labelDictionary(), text)?.[0];
  if (!firstPart) return undefined;
  // A description is no ingredient by itself: "zonne - bloemolie" holds no flour.
  const completesName =
    labelDictionary().find(before.text)?.role === 'descriptor' && firstPart.text.length > before.text.length;
  if (completesName || !isAsSpelled(before.text) || !isAsSpelled(after.text))
    return createPiece('word', text, before.start, after.end, null, missing !== '');
  // Both halves are words too, so the whole is only a guess, and must not hide a potent food.
  const isCompound =
    hasCommas &&
    gap.type === 'dash' &&
    labelDictionary().find(text)?.language === 'nl' &&
    labelDictionary().find(before.text)?.trigger?.class !== 'potent';
  return isCompound ? createPiece('word', text, before.start, after.end, null, true) : undefined;
}

const mayBreakWord = ({ type, text }: Piece): boolean =>
  type === 'dash' || type === 'hyphen' || (type === 'comma' && (text === '/' || text === '\\'));

function joinBrokenWords(pieces: readonly Piece[]): Piece[] {
  const joined: Piece[] = [];
  const hasCommas = isPartedByCommas(pieces);
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    const mended = mayBreakWord(piece)
      ? mendedWord(hasCommas, joined.at(-1), piece, pieces[at + 1])
      : undefined;
    if (mended) {
      joined[joined.length - 1] = mended;
      at++;
    } else joined.push(piece);
  }
  return joined;
}

function withEndingOf(start: string, other: Piece | undefined): Term | undefined {
  const text = other?.type === 'word' ? other.text : '';
  for (let length = Math.min(MAX_ENDING_LENGTH, text.length); length >= MIN_ENDING_LENGTH; length--) {
    const term = labelDictionary().find(start + text.slice(-length));
    if (term) return term;
  }
  return undefined;
}

/** The name that a word makes with the ending it shares: "melk- en citroenzuur", "melk- en pure chocolade". */
function withSharedEnding(pieces: readonly Piece[], at: number): Term | undefined {
  const { text } = pieces[at] as Piece;
  const after = pieces.slice(at + 2, at + MAX_SHARING_PIECES);
  const last = after.findIndex(
    (piece, index) => piece.text.length > 3 && after[index + 1]?.type !== 'openHyphen',
  );
  return last < 0 ? undefined : (withEndingOf(text, after[last]) ?? withEndingOf(text, after[last + 1]));
}

/** Gives each word of a label its term, once the words that print or recognition broke are whole again. */
export function recogniseWords(scanned: Piece[]): Piece[] {
  const hasBreaks = scanned.some(mayBreakWord);
  const whole = hasBreaks ? joinBrokenWords(scanned) : scanned;
  for (let at = 1; at < whole.length; at++)
    if ((whole[at] as Piece).type === 'openHyphen' && whole[at - 1]?.type === 'word')
      (whole[at - 1] as Piece).term = withSharedEnding(whole, at - 1) ?? null;
  const pieces = readWords(labelDictionary(), whole);
  const words = hasBreaks ? pieces.filter(({ type }) => type !== 'hyphen') : pieces;
  readInContext(words);
  return words;
}
