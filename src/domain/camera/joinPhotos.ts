import { comparable, overlapOf, type Comparable, type Overlap } from './overlap';

/** Fewer characters than this agree by chance, in one line and in all lines together. */
const LEAST_IN_A_LINE = 4;
const LEAST_IN_ALL = 10;

/** Two views of the same rows agree in most of them. A few rows that agree are words that recur. */
const LEAST_SHARE_OF_ROWS = 0.6;

/** Lines of both photos that are the same line of print. */
interface Pairing {
  score: number;
  pairs: readonly (Overlap & { row: number; otherRow: number })[];
}

const NO_PAIRS: Pairing = { score: 0, pairs: [] };

const linesOf = (text: string): Comparable[] =>
  text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => comparable(line.trim()));

/** The most that agrees with the lines kept in order. Either photo may have lost a line. */
function pairLines(lines: readonly Comparable[], others: readonly Comparable[]): Pairing {
  let above: Pairing[] = [];
  lines.forEach((line, row) => {
    const bests: Pairing[] = [];
    others.forEach((other, otherRow) => {
      const options = [above[otherRow] ?? NO_PAIRS, bests[otherRow - 1] ?? NO_PAIRS];
      const overlap = overlapOf(line, other);
      if (overlap && overlap.score >= LEAST_IN_A_LINE) {
        const { score, pairs } = above[otherRow - 1] ?? NO_PAIRS;
        options.push({ score: score + overlap.score, pairs: [...pairs, { ...overlap, row, otherRow }] });
      }
      bests.push(options.reduce((best, each) => (each.score > best.score ? each : best)));
    });
    above = bests;
  });
  return above.at(-1) ?? NO_PAIRS;
}

function isConvincing({ score, pairs }: Pairing, rows: number, otherRows: number): boolean {
  const [first, last] = [pairs[0], pairs.at(-1)];
  if (!first || !last || score < LEAST_IN_ALL) return false;
  const above = Math.min(first.row, first.otherRow);
  const between = Math.max(last.row - first.row, last.otherRow - first.otherRow);
  const below = Math.min(rows - last.row, otherRows - last.otherRow);
  return pairs.length >= (above + between + below) * LEAST_SHARE_OF_ROWS;
}

/** Rows that share too little to be paired are still each other's left and right. */
const interleaved = (left: readonly string[], right: readonly string[]): string[] =>
  Array.from({ length: Math.max(left.length, right.length) }, (_, row) =>
    [left[row], right[row]].filter((line) => line !== undefined),
  ).flat();

function joinLines(lines: readonly Comparable[], others: readonly Comparable[], { pairs }: Pairing): string {
  const isReversed = pairs.filter((pair) => pair.isReversed).length > pairs.length / 2;
  const unpaired = (from?: Pairing['pairs'][number], to?: Pairing['pairs'][number]): string[] => {
    const own = lines.slice((from?.row ?? -1) + 1, to?.row).map(({ text }) => text);
    const other = others.slice((from?.otherRow ?? -1) + 1, to?.otherRow).map(({ text }) => text);
    return isReversed ? interleaved(other, own) : interleaved(own, other);
  };
  const rows = pairs.flatMap((pair, at) => [...unpaired(pairs[at - 1], pair), pair.joined]);
  // The end of a short line is too little to be paired, and is there already.
  return [...rows, ...unpaired(pairs.at(-1))]
    .filter((row, at, all) => !all[at - 1]?.endsWith(row))
    .join('\n');
}

/**
 * One list from the texts of two photos, taken in either order: one below the other, or side by side as round
 * a can. What both show appears once. When they share nothing, the second follows the first.
 */
export function joinPhotos(first: string, second: string): string {
  const [lines, others] = [linesOf(first), linesOf(second)];
  const paired = pairLines(lines, others);
  const pairing = isConvincing(paired, lines.length, others.length) ? paired : NO_PAIRS;
  // A text that was typed or corrected has lost the print's line breaks.
  const running = overlapOf(comparable(first.trim()), comparable(second.trim()));
  if (running && running.score >= Math.max(LEAST_IN_ALL, pairing.score)) return running.joined;
  return pairing.score > 0 ? joinLines(lines, others, pairing) : `${first.trim()}\n${second.trim()}`.trim();
}
