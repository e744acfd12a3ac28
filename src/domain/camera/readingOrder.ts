import { sum } from '../statistics';
import type { Point, Size } from './framing';
import { isAtEdge, type PhotoRow } from './photoEdge';

export interface RecognisedLine {
  text: string;
  corners: readonly Point[];
  /** The middle of each word, in the order of the text. */
  wordCentres: readonly Point[];
}

/** Measured along the writing and down the page, however the photo is turned. */
interface Extent {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

type Line = Extent & PhotoRow;
type Paragraph = Extent & { lines: Line[] };

/** In line heights: wider than a space, narrower than the gutter between columns. */
const WIDEST_SPACE = 0.7;

const heightOf = ({ top, bottom }: Extent): number => bottom - top;
const middleOf = ({ top, bottom }: Extent): number => (top + bottom) / 2;
const overlapAcross = (a: Extent, b: Extent): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);
const overlapDown = (a: Extent, b: Extent): number => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

function angleOfWriting(lines: readonly RecognisedLine[]): number {
  const run = (axis: keyof Point): number =>
    sum(lines.map(({ wordCentres }) => (wordCentres.at(-1)?.[axis] ?? 0) - (wordCentres[0]?.[axis] ?? 0)));
  return Math.atan2(run('y'), run('x'));
}

function straightened({ text, corners }: RecognisedLine, angle: number, photo: Size): Line {
  const along = corners.map(({ x, y }) => x * Math.cos(angle) + y * Math.sin(angle));
  const down = corners.map(({ x, y }) => y * Math.cos(angle) - x * Math.sin(angle));
  return {
    text,
    isAtEdge: isAtEdge(corners, angle, photo),
    left: Math.min(...along),
    right: Math.max(...along),
    top: Math.min(...down),
    bottom: Math.max(...down),
  };
}

const paragraphOf = (lines: Line[]): Paragraph => ({
  lines,
  left: Math.min(...lines.map((line) => line.left)),
  right: Math.max(...lines.map((line) => line.right)),
  top: Math.min(...lines.map((line) => line.top)),
  bottom: Math.max(...lines.map((line) => line.bottom)),
});

const onOneRow = (a: Line, b: Line): boolean => overlapDown(a, b) > Math.min(heightOf(a), heightOf(b)) / 2;

const continues = (a: Line, b: Line): boolean =>
  onOneRow(a, b) && -overlapAcross(a, b) < WIDEST_SPACE * Math.min(heightOf(a), heightOf(b));

/** Bold allergens and curved packs break one paragraph into several blocks that share rows. */
function joinBlocks(blocks: readonly Line[][]): Paragraph[] {
  let joined: Line[][] = [];
  for (const block of blocks) {
    const touching = joined.filter((lines) => lines.some((a) => block.some((b) => continues(a, b))));
    joined = [...joined.filter((lines) => !touching.includes(lines)), [...touching.flat(), ...block]];
  }
  return joined.map(paragraphOf);
}

const comesBefore = (a: Paragraph, b: Paragraph): boolean =>
  overlapAcross(a, b) > 0 ? a.top < b.top : a.left < b.left && overlapDown(a, b) > 0;

/** A column is read to its end before the one at its right. */
function inColumnOrder(paragraphs: readonly Paragraph[]): Paragraph[] {
  const free = paragraphs.filter((each) => !paragraphs.some((other) => comesBefore(other, each)));
  const [next] = [...(free.length > 0 ? free : paragraphs)].sort((a, b) => a.top - b.top);
  return next ? [next, ...inColumnOrder(paragraphs.filter((each) => each !== next))] : [];
}

function rowsOf({ lines }: Paragraph): PhotoRow[] {
  const rows: Line[][] = [];
  for (const line of [...lines].sort((a, b) => middleOf(a) - middleOf(b))) {
    const row = rows.at(-1);
    const isBeside = (other: Line): boolean =>
      onOneRow(other, line) && overlapAcross(other, line) < heightOf(line);
    if (row?.every(isBeside)) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => ({
    text: row
      .sort((a, b) => a.left - b.left)
      .map((line) => line.text)
      .join(' '),
    isAtEdge: row.some((line) => line.isAtEdge),
  }));
}

/** The rows of recognised blocks as a person reads them. Recognisers give blocks in any order. */
export function inReadingOrder(blocks: readonly (readonly RecognisedLine[])[], photo: Size): PhotoRow[] {
  const lines = blocks.flat();
  if (lines.some(({ corners }) => corners.length === 0))
    return lines.map(({ text }) => ({ text, isAtEdge: false }));

  const angle = angleOfWriting(lines);
  const paragraphs = joinBlocks(blocks.map((block) => block.map((line) => straightened(line, angle, photo))));
  return inColumnOrder(paragraphs).flatMap(rowsOf);
}
