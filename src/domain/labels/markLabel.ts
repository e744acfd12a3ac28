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
    const trigger = triggers.get(piece);
    if (trigger) return trigger;
    if (piece.zone !== 'list') return 'leftOut';
    if (unexplained.has(piece)) return 'unknown';
    return piece.isGuess ? 'guess' : undefined;
  };

  const marks: LabelMark[] = [];
  let previous: MarkKind | undefined;
  for (let at = 0; at < pieces.length;) {
    const { start } = pieces[at] as Piece;
    let end = start + 1;
    let rank = -1;
    for (let part = pieces[at]; part && part.start < end; part = pieces[++at]) {
      if (part.end > end) end = part.end;
      const kind = kindOf(part);
      if (kind) rank = Math.max(rank, PRECEDENCE.indexOf(kind));
    }
    const kind = rank < 0 ? undefined : PRECEDENCE[rank];
    const last = marks[marks.length - 1];
    if (kind && last && kind === previous) last.end = end;
    else if (kind) marks.push({ kind, start, end });
    previous = kind;
  }
  return marks;
}
