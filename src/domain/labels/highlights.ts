import type { LabelMark } from './labelReading';
import type { Mention } from './matches/findTriggers';
import type { Piece } from './tokens/piece';

type MarkKind = LabelMark['kind'];

/** The parts of a compound word share one mark: the last of these that any of them has. */
const PRECEDENCE: readonly MarkKind[] = ['leftOut', 'unknown', 'trigger', 'guess'];

function kindOf(piece: Piece, unexplained: ReadonlySet<Piece>): MarkKind | undefined {
  if (piece.zone !== 'list') return 'leftOut';
  if (piece.type === 'word' && unexplained.has(piece)) return 'unknown';
  return piece.isGuess ? 'guess' : undefined;
}

/** The stretches of a label to highlight. */
export function highlightsOf(
  pieces: readonly Piece[],
  mentions: readonly Mention[],
  unexplained: ReadonlySet<Piece>,
): LabelMark[] {
  const triggers = new Map<Piece, MarkKind>();
  for (const { words, doubt } of mentions) {
    for (const word of words) triggers.set(word, doubt === 'guessedSpelling' ? 'guess' : 'trigger');
  }

  const marks: LabelMark[] = [];
  let previous: LabelMark | undefined;
  for (let at = 0; at < pieces.length;) {
    const { start } = pieces[at] as Piece;
    let end = start;
    let kind: MarkKind | undefined;
    // Pieces that overlap are one printed word.
    for (let piece = pieces[at]; piece && (piece.start < end || end === start); piece = pieces[++at]) {
      const own = triggers.get(piece) ?? kindOf(piece, unexplained);
      if (own && (!kind || PRECEDENCE.indexOf(own) > PRECEDENCE.indexOf(kind))) kind = own;
      if (piece.end > end) end = piece.end;
    }

    if (!kind) previous = undefined;
    else if (kind === previous?.kind) previous.end = end;
    else marks.push((previous = { kind, start, end }));
  }
  return marks;
}
