import { CONTENTS, FRUCTAN_CONTENTS, type Chances } from '../foods/contents';

const LEAST_GUESS = 0.01;
export const MOST_GUESS = 0.99;

/** The chance of at least one of two independent things, in hundredths. Guesses never add up to a certainty. */
export function either(a: number, b: number): number {
  if (a === 1 || b === 1) return 1;
  if (a === 0 && b === 0) return 0;
  return Math.min(MOST_GUESS, Math.max(LEAST_GUESS, Math.round(100 * (a + b - a * b)) / 100));
}

/** What several words or foods hold together. */
export function combined(parts: readonly Partial<Chances>[]): Chances {
  const chances = { fructans: 0 } as Record<keyof Chances, number>;
  for (const content of CONTENTS) chances[content] = 0;
  for (const part of parts) {
    for (const content of CONTENTS) {
      const chance = part[content];
      if (chance) chances[content] = either(chances[content], chance);
    }
  }
  for (const content of FRUCTAN_CONTENTS) chances.fructans = either(chances.fructans, chances[content]);
  return chances;
}
