import type { Language } from '../language';
import { ACCENTED_HEADINGS, FOREIGN_LETTERS, INTERNATIONAL_WORDS, LANGUAGE_CODES } from '../lexicon/grammar';
import type { TermLanguage } from '../lexicon/terms';
import type { Piece } from './piece';

type SectionLanguage = Language | 'foreign';

/** A sentence, or the stretch from one heading to the next. */
interface Segment {
  pieces: Piece[];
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
  const { term, isGuess, start, end } = piece;
  if (term?.role === 'heading' && !ACCENTED_HEADINGS.has(term.key)) return term.language;
  if (term && term.role !== 'heading' && !isGuess)
    return term.language === 'shared' || INTERNATIONAL_WORDS.has(piece.text) ? 'shared' : term.language;
  if (FOREIGN_LETTERS.test(text.slice(start, end).normalize('NFC'))) return 'foreign';
  return term?.role === 'heading' || term?.language === 'foreign' ? term.language : null;
}

function languageOf(text: string, pieces: readonly Piece[]): SectionLanguage | null {
  const votes = { nl: 0, en: 0, foreign: 0, shared: 0 };
  let unknown = 0;
  let heading: TermLanguage | null = null;
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    if (piece.type !== 'word' || piece.start === pieces[at - 1]?.start) continue;
    const language = languageOfWord(text, piece);
    if (piece.term?.role === 'heading') heading = language;
    if (language) votes[language] += piece.term?.role === 'heading' ? MIN_VOTES : 1;
    else unknown++;
  }
  const own = votes.nl >= votes.en ? 'nl' : 'en';
  const others = votes.foreign + unknown;
  if (heading === 'foreign' && votes[own] <= (others - MIN_VOTES) * OWN_WORDS_AGAINST_HEADING)
    return 'foreign';
  // With no word of our own, one foreign word is enough.
  if (votes[own] === 0 && votes.foreign > 0 && others >= MIN_VOTES) return 'foreign';
  const language = votes.foreign > votes[own] ? 'foreign' : own;
  return votes[language] >= MIN_VOTES ? language : null;
}

/** "FR:", "(NL)" */
const isLanguageCode = ({ text }: Piece, next?: Piece): boolean =>
  (next?.type === 'colon' || next?.type === 'close' || next?.type === 'dash') && LANGUAGE_CODES.has(text);

function segmentsOf(text: string, pieces: readonly Piece[]): Segment[] {
  const segments: Segment[] = [];
  let segment: Segment | undefined;
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    if (!segment || piece.term?.role === 'heading' || isLanguageCode(piece, pieces[at + 1])) {
      segment = { pieces: [], language: null, size: 0 };
      segments.push(segment);
    }
    segment.pieces.push(piece);
    if (piece.type === 'word' && piece.zone === 'list') segment.size++;
    if (piece.type === 'stop') segment = undefined;
  }
  let language: SectionLanguage | null = null;
  for (const each of segments) {
    const isNewList = each.pieces[0]?.term?.role === 'heading';
    language = languageOf(text, each.pieces) ?? (isNewList ? null : language);
    each.language = language;
  }
  return segments;
}

/** Keeps the fuller of the Dutch and English sections as the list. False if a foreign text has none. */
function chooseLanguage(text: string, pieces: readonly Piece[]): boolean {
  const segments = segmentsOf(text, pieces);
  const size = { nl: 0, en: 0, foreign: 0 };
  for (const segment of segments) {
    if (segment.language === 'foreign') size.foreign = Math.max(size.foreign, segment.size);
    else if (segment.language) size[segment.language] += segment.size;
  }
  const chosen = size.nl >= size.en ? 'nl' : 'en';
  const isAnnounced = segments.some(
    ({ language, pieces: words }) =>
      language === chosen && words[0]?.term?.role === 'heading' && words.some(({ term }) => term?.isNoun),
  );
  if (!isAnnounced && size[chosen] < size.foreign * MIN_SHARE_OF_FOREIGN) return false;

  for (const segment of segments) {
    if (segment.language === null || segment.language === chosen) continue;
    const zone = segment.language === 'foreign' ? 'foreignSection' : 'otherSection';
    for (const piece of segment.pieces) if (piece.zone === 'list') piece.zone = zone;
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
export function leaveOutOtherSections(text: string, pieces: readonly Piece[]): { isForeign: boolean } {
  const isForeign = !chooseLanguage(text, pieces);
  for (const piece of pieces.slice(0, Math.max(0, headingIndex(pieces)))) {
    if (piece.zone === 'list') piece.zone = 'title';
  }
  return { isForeign };
}
