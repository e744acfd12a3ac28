import { percentageOf, type Piece } from '../tokens/piece';
import { FAT_NAMES, OPENS_MINOR_LIST } from './vocabulary';

export const SMALL_UP_TO = 2;

/** "Contains 2% or less of", but not "less than 2% silicon dioxide", which is about one thing. */
function opensMinorList(pieces: readonly Piece[], at: number): boolean {
  const next = pieces[at + 1];
  if (next?.type === 'colon' || OPENS_MINOR_LIST.has(next?.text ?? '')) return true;
  return pieces[at - 1]?.term?.id === 'contains' && !FAT_NAMES.has(next?.text ?? '');
}

/** A new sentence, or the heading of a further list: "Filling: milk". */
function endsMinorList(pieces: readonly Piece[], at: number): boolean {
  const { type, term } = pieces[at] as Piece;
  if (type !== 'colon') return type === 'stop' || term?.role === 'heading';
  const before = pieces[at - 1];
  return before?.type === 'word' && before.term?.role !== 'glue' && before.term?.role !== 'plain';
}

/** The words that stand under "2% or less of", or before "(less than 2%)". */
export function minorWords(pieces: readonly Piece[], paired: ReadonlySet<Piece>): Set<Piece> {
  const minor = new Set<Piece>();
  if (!pieces.some(({ type }) => type === 'minorList')) return minor;
  let depth = 0;
  /** How deep in brackets the phrase stood, while its list lasts. */
  let minorDepth: number | null = null;
  /** Nothing shows where a list ends whose closing bracket is lost. */
  let isEndLost = false;
  pieces.forEach((piece, at) => {
    const { type, zone } = piece;
    if (type === 'open' && paired.has(piece)) depth++;
    else if (type === 'open') isEndLost = true;
    else if (type === 'close') {
      if (minorDepth === depth) minorDepth = null;
      if (paired.has(piece)) depth--;
    } else if (endsMinorList(pieces, at)) minorDepth = null;
    else if (type === 'minorList' && zone === 'list' && percentageOf(piece) <= SMALL_UP_TO) {
      const named = pieces[at - 2];
      if (named && pieces[at - 1]?.type === 'open' && pieces[at + 1]?.type === 'close') minor.add(named);
      else if (!isEndLost && opensMinorList(pieces, at)) minorDepth ??= depth;
    } else if (minorDepth !== null) minor.add(piece);
  });
  return minor;
}
