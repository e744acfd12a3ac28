import type { Mention } from './findFoods';
import type { LabelMark } from './labelReading';
import type { Piece } from './piece';

type MarkKind = LabelMark['kind'];

/** The parts of a compound word share one mark: the last of these that any of them has. */
const PRECEDENCE: readonly MarkKind[] = ['leftOut', 'unknown', 'trigger', 'guess'];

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
    if (triggers.has(piece)) return triggers.get(piece);
    if (piece.zone !== 'list') return 'leftOut';
    if (unexplained.has(piece)) return 'unknown';
    return piece.isGuess ? 'guess' : undefined;
  };

  const marks: LabelMark[] = [];
  let previous: MarkKind | undefined;
  for (const piece of pieces) {
    const kind = kindOf(piece);
    const last = marks[marks.length - 1];
    if (last && piece.start < last.end) {
      if (kind && last.start >= piece.start && PRECEDENCE.indexOf(kind) > PRECEDENCE.indexOf(last.kind)) {
        last.kind = kind;
      } else if (kind && kind !== last.kind && last.kind === 'leftOut') {
        last.end = piece.start;
        marks.push({ kind, start: piece.start, end: piece.end });
      }
      const open = marks[marks.length - 1] as LabelMark;
      open.end = Math.max(open.end, piece.end);
      previous = open.kind;
      continue;
    }
    if (kind && last && kind === previous) last.end = piece.end;
    else if (kind) marks.push({ kind, start: piece.start, end: piece.end });
    previous = kind;
  }
  return marks;
}
