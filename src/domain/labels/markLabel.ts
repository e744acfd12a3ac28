import type { Mention } from './findFoods';
import type { LabelMark } from './labelReading';
import type { Piece } from './piece';

type MarkKind = LabelMark['kind'];

/** The parts of a compound word share one mark: the last of these that any of them has. */
const PRECEDENCE: readonly MarkKind[] = ['leftOut', 'unknown', 'trigger', 'guess'];

type Stretch = Omit<LabelMark, 'kind'> & { kind: MarkKind | undefined };

const rankOf = (kind: MarkKind | undefined): number => (kind ? PRECEDENCE.indexOf(kind) : -1);

/** The words and signs as printed: pieces that overlap are one. */
function printedStretches(
  pieces: readonly Piece[],
  kindOf: (piece: Piece) => MarkKind | undefined,
): Stretch[] {
  const stretches: Stretch[] = [];
  for (const piece of pieces) {
    const kind = kindOf(piece);
    const last = stretches[stretches.length - 1];
    if (last && piece.start < last.end) {
      last.end = Math.max(last.end, piece.end);
      if (rankOf(kind) > rankOf(last.kind)) last.kind = kind;
    } else stretches.push({ start: piece.start, end: piece.end, kind });
  }
  return stretches;
}

/** The stretches of a label to highlight. */
export function markLabel(
  pieces: readonly Piece[],
  mentions: readonly Mention[],
  unexplained: ReadonlySet<Piece>,
): LabelMark[] {
  const triggers = new Map<Piece, MarkKind>();
  for (const { words, doubt } of mentions) {
    for (const word of words) triggers.set(word, doubt === 'guessedSpelling' ? 'guess' : 'trigger');
  }
  const kindOf = (piece: Piece): MarkKind | undefined => {
    const trigger = triggers.get(piece);
    if (trigger) return trigger;
    if (piece.zone !== 'list') return 'leftOut';
    if (unexplained.has(piece)) return 'unknown';
    return piece.isGuess ? 'guess' : undefined;
  };

  const marks: LabelMark[] = [];
  let previous: MarkKind | undefined;
  for (const { start, end, kind } of printedStretches(pieces, kindOf)) {
    const last = marks[marks.length - 1];
    if (kind && last && kind === previous) last.end = end;
    else if (kind) marks.push({ kind, start, end });
    previous = kind;
  }
  return marks;
}
