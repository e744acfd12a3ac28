import type { PhotoRow } from '../camera/photoEdge';
import { readLabel } from '../labels/readLabel';

export interface PhotoText {
  text: string;
  /** Whether the list runs to the photo's edge. Other print, such as a table beside it, may. */
  runsToEdge: boolean;
}

export function textOfPhoto(rows: readonly PhotoRow[]): PhotoText {
  const text = rows.map((row) => row.text).join('\n');
  const leftOut = readLabel(text).marks.filter(({ kind }) => kind === 'leftOut');
  const isListed = (at: number): boolean => !leftOut.some(({ start, end }) => start <= at && at < end);
  let next = 0;
  const runsToEdge = rows.some((row) => {
    const start = next;
    next += row.text.length + 1;
    return row.isAtEdge && [...row.text.matchAll(/\p{L}{2,}/gu)].some(({ index }) => isListed(start + index));
  });
  return { text, runsToEdge };
}
