import { highlightsOf } from '../labels/highlights';
import type { LabelMark } from '../labels/labelReading';
import type { Mention } from '../labels/matches/findTriggers';
import { createPiece, printedToken, type Piece } from '../labels/tokens/piece';
import type { Item } from './items';
import type { Line } from './layout';

const NAMING_INGREDIENTS = 3;

export function nameOf(text: string, [first]: readonly Line[], items: readonly Item[]): string {
  if (first?.role === 'title' || first?.role === 'announcedTitle')
    return text.slice(first.start + first.text.search(/\S/), first.start + first.text.search(/[ (),:.-]*$/));
  return items
    .slice(0, NAMING_INGREDIENTS)
    .map(({ name }) => printedToken(text, name))
    .join(', ');
}

const leftOut = ({ start, text }: Line): Piece => ({
  ...createPiece('word', '', start, start + text.trimEnd().length),
  zone: 'statement',
});

/** A line around the list is marked as left out, unless a word of it counts. */
export function marksOf(
  layout: readonly Line[],
  pieces: readonly Piece[],
  listed: readonly Mention[],
  outside: readonly Mention[],
  unexplained: ReadonlySet<Piece>,
): LabelMark[] {
  const counted = outside.flatMap(({ words }) => words);
  const silent = layout
    .filter(({ role }) => role !== 'ingredient')
    .map(leftOut)
    .filter(({ start, end }) => !counted.some((word) => word.start >= start && word.start < end));
  const all = [...pieces, ...counted, ...silent].sort((a, b) => a.start - b.start);
  return highlightsOf(all, [...listed, ...outside], unexplained);
}
