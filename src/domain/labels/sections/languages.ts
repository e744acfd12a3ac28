import type { Language } from '../../language';
import type { TermLanguage } from '../../words/term';
import type { Piece } from '../tokens/piece';
import { ACCENTED_HEADINGS, FOREIGN_LETTERS, INTERNATIONAL_WORDS, LANGUAGE_CODES } from './vocabulary';

type SectionLanguage = Language | 'foreign';

/** A sentence, or the stretch from one heading to the next. */
interface Segment {
  /** Its first piece, and the one after its last. */
  from: number;
  to: number;
  language: SectionLanguage | null;
  /** Its words outside statements. */
  size: number;
}

/** One word of another language, such as a product name, does not make a section. */
const MIN_VOTES = 2;
/** A Dutch or English section much shorter than a foreign one is a fragment, unless it has its own heading. */
const MIN_SHARE_OF_FOREIGN = 1 / 3;

/** Under a foreign heading, a list is Dutch or English only when it has this many such words for each other one. */
const OWN_WORDS_AGAINST_HEADING = 3;

function languageOfWord(text: string, piece: Piece): TermLanguage | null {
  const { term } = piece;
  if (term && term.role !== 'heading' && !piece.isGuess)
    return term.language === 'shared' || term.id === 'dish' || INTERNATIONAL_WORDS.has(piece.text)
      ? 'shared'
      : term.language;
  if (term?.role === 'heading' && !ACCENTED_HEADINGS.has(term.key)) return term.language;
  if (FOREIGN_LETTERS.test(text.slice(piece.start, piece.end).normalize('NFC'))) return 'foreign';
  return term?.role === 'heading' || term?.language === 'foreign' ? term.language : null;
}

/** How many words of each language a segment has. */
type Votes = Record<TermLanguage | 'unknown', number>;

function languageOf(votes: Votes, heading: TermLanguage | null): SectionLanguage | null {
  const own = votes.nl >= votes.en ? 'nl' : 'en';
  const others = votes.foreign + votes.unknown;
  if (heading === 'foreign' && votes[own] <= (others - MIN_VOTES) * OWN_WORDS_AGAINST_HEADING)
    return 'foreign';
  // Without any Dutch or English word, one foreign word makes the segment foreign.
  if (votes[own] === 0 && votes.foreign > 0 && others >= MIN_VOTES) return 'foreign';
  const language = votes.foreign > votes[own] ? 'foreign' : own;
  return votes[language] >= MIN_VOTES ? language : null;
}

/** "FR:", "(NL)" */
const isLanguageCode = ({ text }: Piece, next?: Piece): boolean =>
  (next?.type === 'colon' || next?.type === 'close' || next?.type === 'dash') && LANGUAGE_CODES.has(text);

function segmentFrom(text: string, pieces: readonly Piece[], from: number): Segment {
  const votes: Votes = { nl: 0, en: 0, foreign: 0, shared: 0, unknown: 0 };
  let heading: TermLanguage | null = null;
  let size = 0;
  let wordStart = -1;
  let to = from;
  for (; to < pieces.length; to++) {
    const piece = pieces[to] as Piece;
    if (piece.type === 'stop') return { from, to: to + 1, size, language: languageOf(votes, heading) };
    if (piece.type !== 'word') continue;
    const isHeading = piece.term?.role === 'heading';
    if (to > from && (isHeading || isLanguageCode(piece, pieces[to + 1]))) break;
    if (piece.zone === 'list') size++;
    // The parts of a compound count as one word.
    if (piece.start === wordStart) continue;
    wordStart = piece.start;
    const language = languageOfWord(text, piece);
    if (isHeading) heading = language;
    votes[language ?? 'unknown'] += isHeading ? MIN_VOTES : 1;
  }
  return { from, to, size, language: languageOf(votes, heading) };
}

/** A segment that shows no language takes the language of the one before it, unless it opens a new list. */
function segmentsOf(text: string, pieces: readonly Piece[]): Segment[] {
  const segments: Segment[] = [];
  let language: SectionLanguage | null = null;
  for (let from = 0; from < pieces.length;) {
    const segment = segmentFrom(text, pieces, from);
    language = segment.language ??= pieces[from]?.term?.role === 'heading' ? null : language;
    segments.push(segment);
    from = segment.to;
  }
  return segments;
}

const isAnnounced = (words: readonly Piece[]): boolean =>
  words[0]?.term?.role === 'heading' && words.some(({ term }) => term?.isNoun);

/** Keeps the fuller of the Dutch and English sections as the list. False if a foreign text has none. */
function chooseLanguage(text: string, pieces: readonly Piece[]): boolean {
  const segments = segmentsOf(text, pieces);
  const size = { nl: 0, en: 0, foreign: 0 };
  for (const segment of segments) {
    if (segment.language === 'foreign') size.foreign = Math.max(size.foreign, segment.size);
    else if (segment.language) size[segment.language] += segment.size;
  }
  const chosen = size.nl >= size.en ? 'nl' : 'en';
  const isFragment =
    size[chosen] < size.foreign * MIN_SHARE_OF_FOREIGN &&
    !segments.some(
      (segment) => segment.language === chosen && isAnnounced(pieces.slice(segment.from, segment.to)),
    );
  if (isFragment) return false;

  for (const { from, to, language } of segments) {
    if (language === null || language === chosen) continue;
    const zone = language === 'foreign' ? 'foreignSection' : 'otherSection';
    for (const piece of pieces.slice(from, to)) if (piece.zone === 'list') piece.zone = zone;
  }
  return true;
}

const isIngredient = ({ zone, term }: Piece): boolean => zone === 'list' && !!term?.isNoun;

/** The word "ingredients" that opens the list, not one inside brackets or in a footnote after it. */
function headingIndex(pieces: readonly Piece[]): number {
  if (!pieces.some(({ term }) => term?.role === 'heading')) return -1;
  let after = pieces.filter(isIngredient).length;
  let before = 0;
  let depth = 0;
  return pieces.findIndex((piece, at) => {
    const { type, term, zone } = piece;
    if (isIngredient(piece)) {
      before++;
      after--;
    }
    if (type === 'open') depth++;
    else if (type === 'close' || type === 'stop') depth = type === 'stop' ? 0 : Math.max(0, depth - 1);
    if (term?.role !== 'heading' || zone !== 'list' || depth > 0 || after === 0) return false;
    return pieces[at + 1]?.type === 'colon' || (after >= before && pieces[at + 1]?.term?.role !== 'glue');
  });
}

/** Moves other languages, and what stands before the heading, out of the list. A foreign text stays whole. */
export function leaveOutOtherSections(
  text: string,
  pieces: readonly Piece[],
): { isForeign: boolean; heading: Piece | undefined } {
  const isForeign = !chooseLanguage(text, pieces);
  const heading = headingIndex(pieces);
  for (const piece of pieces.slice(0, Math.max(0, heading))) {
    if (piece.zone === 'list') piece.zone = 'title';
  }
  return { isForeign, heading: pieces[heading] };
}
