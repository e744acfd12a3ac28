import { foldText } from '../text/foldText';

/** Two readings of one stretch of print, made into one. */
export interface Overlap {
  /** About the number of characters that both have. */
  score: number;
  joined: string;
  /** Whether the second reading starts further to the left. */
  isReversed: boolean;
}

/** Recognition slips are few, so a difference outweighs two characters that agree. */
const DIFFERENCE = -2;
/** The least score for each character that agrees. Under it, these are other words that look alike. */
const LEAST_AGREEMENT = 0.6;
/** A photo's edge garbles about this many characters, which then needn't agree. */
const FRAYED = 2;

/** The characters that two photos are compared by, and where each stands. */
export interface Comparable {
  text: string;
  letters: string[];
  places: number[];
}

export function comparable(text: string): Comparable {
  const found = [...text.matchAll(/[\p{L}\p{N},(]/gu)];
  return {
    text,
    letters: found.map(([letter]) => foldText(letter)),
    places: found.map(({ index }) => index),
  };
}

/** The best alignment that runs from the start of either text to the end of either, give or take frayed edges. */
function align(
  one: readonly string[],
  other: readonly string[],
): { score: number; path: [number, number][] } {
  const width = other.length + 1;
  const scores = new Int16Array((one.length + 1) * width);
  const scoreAt = (i: number, j: number): number => scores[i * width + j] as number;
  const viaPair = (i: number, j: number): number =>
    scoreAt(i - 1, j - 1) + (one[i - 1] === other[j - 1] ? 1 : DIFFERENCE);
  const mayStart = (i: number, j: number): boolean => i <= FRAYED || j <= FRAYED;

  let best = { score: 0, i: 0, j: 0 };
  for (let i = 1; i <= one.length; i += 1)
    for (let j = 1; j <= other.length; j += 1) {
      const reached = Math.max(viaPair(i, j), scoreAt(i - 1, j) + DIFFERENCE, scoreAt(i, j - 1) + DIFFERENCE);
      const score = mayStart(i, j) ? Math.max(0, reached) : reached;
      scores[i * width + j] = score;
      if (score > best.score && Math.min(one.length - i, other.length - j) <= FRAYED) best = { score, i, j };
    }

  const path: [number, number][] = [];
  for (let { i, j } = best; !mayStart(i, j) || scoreAt(i, j) > 0;) {
    if (scoreAt(i, j) === viaPair(i, j)) {
      [i, j] = [i - 1, j - 1];
      if (one[i] === other[j]) path.unshift([i, j]);
    } else if (scoreAt(i, j) === scoreAt(i - 1, j) + DIFFERENCE) i -= 1;
    else j -= 1;
  }
  return { score: best.score, path };
}

/** The text changes over in the middle of what both have, since each photo is worst at its edge. */
export function overlapOf(one: Comparable, other: Comparable): Overlap | null {
  const { score, path } = align(one.letters, other.letters);
  const middle = path[path.length >> 1];
  if (!middle || score < path.length * LEAST_AGREEMENT) return null;

  const [i, j] = middle;
  const [cut, otherCut] = [one.places[i], other.places[j]];
  const isReversed = j > i;
  const start = isReversed ? other.text.slice(0, otherCut) : one.text.slice(0, cut);
  const goesFurther = one.letters.length - i > other.letters.length - j;
  return {
    score,
    isReversed,
    joined: start + (goesFurther ? one.text.slice(cut) : other.text.slice(otherCut)),
  };
}
