import { CONTENTS, FRUCTAN_CONTENTS, type Chances, type Content } from '../foods/contents';

const LEAST_GUESS = 0.01;
export const MOST_GUESS = 0.99;

/** In hundredths. Rounding never makes a guess certain. */
const rounded = (chance: number): number =>
  chance === 0 || chance === 1
    ? chance
    : Math.min(MOST_GUESS, Math.max(LEAST_GUESS, Math.round(100 * chance) / 100));

/** The chance of at least one of two independent things. */
export const either = (a: number, b: number): number => (a === 1 || b === 1 ? 1 : rounded(a + b - a * b));

export function scaled(holds: Partial<Chances>, share: number): Partial<Chances> {
  return Object.fromEntries(Object.entries(holds).map(([content, chance]) => [content, chance * share]));
}

/**
 * What several words or foods hold together: for each content, the highest of their chances. One pan has one
 * onion, so many small guesses don't make a large one.
 */
export function combined(parts: readonly Partial<Chances>[]): Chances {
  const chances = { fructans: 0 } as Record<keyof Chances, number>;
  for (const content of CONTENTS) chances[content] = 0;
  for (const part of parts) {
    for (const content of Object.keys(part) as Content[])
      if (part[content]! > chances[content]) chances[content] = rounded(part[content]!);
  }
  chances.fructans = Math.max(...FRUCTAN_CONTENTS.map((content) => chances[content]));
  return chances;
}
