import type { FodmapGroup } from '../fodmapGroups';
import { familyOf, MAY_HIDE_ONION } from '../lexicon/families';
import type { Food } from '../lexicon/food';
import { TRACE_WEIGHT } from '../lexicon/foods';
import { CONSTITUENTS, FRUCTAN_CONSTITUENTS, type Chances, type Constituent, type Holds } from './contents';

const LEAST_GUESS = 0.01;
export const MOST_GUESS = 0.99;
/** A doubtful food matters in some portions only, and a trace hardly ever. */
const DOUBTFUL_CHANCE = 0.35;
const TRACE_CHANCE = 0.05;

/** The constituent that a food brings for one of its groups. */
export function constituentOf(foodId: string, group: FodmapGroup): Constituent {
  if (group !== 'fructans') return group;
  return familyOf(foodId) ?? (MAY_HIDE_ONION.includes(foodId) ? 'onion-garlic' : 'other-fructans');
}

export function holdsOfFood({ id, groups, class: foodClass, weight }: Food): Holds {
  const doubtful = weight <= TRACE_WEIGHT ? TRACE_CHANCE : DOUBTFUL_CHANCE;
  return Object.fromEntries(
    groups.map((group) => [constituentOf(id, group), foodClass === 'doubtful' ? doubtful : 1]),
  );
}

/** The chance of at least one of two independent things, in hundredths. Guesses never add up to a certainty. */
export function either(a: number, b: number): number {
  if (a === 1 || b === 1) return 1;
  if (a === 0 && b === 0) return 0;
  return Math.min(MOST_GUESS, Math.max(LEAST_GUESS, Math.round(100 * (a + b - a * b)) / 100));
}

/** What several words or foods hold together. */
export function combined(parts: readonly Holds[]): Chances {
  const chances = { fructans: 0 } as Record<keyof Chances, number>;
  for (const constituent of CONSTITUENTS) chances[constituent] = 0;
  for (const part of parts) {
    for (const constituent of CONSTITUENTS) {
      const chance = part[constituent];
      if (chance) chances[constituent] = either(chances[constituent], chance);
    }
  }
  for (const constituent of FRUCTAN_CONSTITUENTS)
    chances.fructans = either(chances.fructans, chances[constituent]);
  return chances;
}
