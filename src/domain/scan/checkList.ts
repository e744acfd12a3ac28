import type { LabelMark, LabelReading } from '../labels/labelReading';

/** A photo that missed a side of the list breaks a word in about every other line. */
const BROKEN_LINES_FROM = 1 / 3;

/** What the user should compare with the pack: words that are unknown, or were read as another. */
export const marksToCheck = ({ marks }: LabelReading): LabelMark[] =>
  marks.filter(({ kind }) => kind === 'unknown' || kind === 'guess');

/** Whether the list seems to go on round the pack. */
export function missesASide(reading: LabelReading): boolean {
  const { text } = reading;
  const breaks = [...text.matchAll(/\n/g)].map(({ index }) => index);
  const marks = marksToCheck(reading);
  const broken = marks.filter(({ start, end }) => breaks.some((at) => start === at + 1 || end === at));
  // A blurred photo breaks words everywhere, and a photo of the rest is no help with that.
  return broken.length >= Math.max(2, breaks.length * BROKEN_LINES_FROM, marks.length / 2);
}
