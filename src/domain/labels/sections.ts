import type { Language } from '../language';
import { LANGUAGE_CODES } from '../lexicon/grammar';
import { isNoun } from '../lexicon/terms';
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
/** A Dutch or English section much shorter than a foreign one is a fragment, and cannot stand for the pack. */
const MIN_SHARE_OF_FOREIGN = 1 / 3;

function languageOf(pieces: readonly Piece[]): SectionLanguage | null {
  const votes = { nl: 0, en: 0, foreign: 0, shared: 0 };
  let lastStart = -1;
  for (const { term, isGuess, start } of pieces) {
    const isHeading = term?.role === 'heading';
    if (term && (isHeading || !isGuess) && start !== lastStart)
      votes[term.language] += isHeading ? MIN_VOTES : 1;
    lastStart = start;
  }
  const own = votes.nl >= votes.en ? 'nl' : 'en';
  const language = votes.foreign > votes[own] ? 'foreign' : own;
  return votes[language] >= MIN_VOTES ? language : null;
}

/** "FR:", "(NL)" */
const isLanguageCode = ({ text }: Piece, next?: Piece): boolean =>
  LANGUAGE_CODES.has(text) && (next?.type === 'colon' || next?.type === 'close' || next?.type === 'dash');

function segmentsOf(pieces: readonly Piece[]): Segment[] {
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
    language = languageOf(each.pieces) ?? (isNewList ? null : language);
    each.language = language;
  }
  return segments;
}

/** Keeps the fuller of the Dutch and English sections as the list. False if a foreign text has none. */
function chooseLanguage(pieces: readonly Piece[]): boolean {
  const segments = segmentsOf(pieces);
  const size = { nl: 0, en: 0, foreign: 0 };
  for (const segment of segments) {
    if (segment.language === 'foreign') size.foreign = Math.max(size.foreign, segment.size);
    else if (segment.language) size[segment.language] += segment.size;
  }
  const chosen = size.nl >= size.en ? 'nl' : 'en';
  if (size[chosen] < size.foreign * MIN_SHARE_OF_FOREIGN) return false;

  for (const segment of segments) {
    if (segment.language === null || segment.language === chosen) continue;
    const zone = segment.language === 'foreign' ? 'foreignSection' : 'otherSection';
    for (const piece of segment.pieces) if (piece.zone === 'list') piece.zone = zone;
  }
  return true;
}

/** The word "ingredients" that opens the list, not one inside brackets or in a footnote after it. */
function headingIndex(pieces: readonly Piece[]): number {
  const isIngredient = ({ zone, term }: Piece): boolean => zone === 'list' && isNoun(term);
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
export function leaveOutOtherSections(pieces: readonly Piece[]): { isForeign: boolean } {
  const isForeign = !chooseLanguage(pieces);
  for (const piece of pieces.slice(0, Math.max(0, headingIndex(pieces)))) {
    if (piece.zone === 'list') piece.zone = 'title';
  }
  return { isForeign };
}
