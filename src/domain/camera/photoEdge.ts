import type { Point, Size } from './framing';

/** A row of print that was recognised in a photo. */
export interface PhotoRow {
  text: string;
  /** Whether more print could lie beside, above or below it, outside the photo. */
  isAtEdge: boolean;
}

/** In heights of the line: room for a space and a letter, and for the gap and most of another line. */
const CLEAR = { along: 1, across: 1.5 };

/** `angle` is that of the writing, in radians. */
export function isAtEdge(corners: readonly Point[], angle: number, { width, height }: Size): boolean {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const down = corners.map(({ x, y }) => y * cos - x * sin);
  const lineHeight = Math.max(...down) - Math.min(...down);
  const reach = (along: number, across: number): number =>
    lineHeight * Math.max(Math.abs(along) * CLEAR.along, Math.abs(across) * CLEAR.across);
  return corners.some(
    ({ x, y }) => Math.min(x, width - x) < reach(cos, sin) || Math.min(y, height - y) < reach(sin, cos),
  );
}
