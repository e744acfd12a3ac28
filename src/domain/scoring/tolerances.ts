import { FODMAP_GROUPS, type FodmapGroup } from '../fodmapGroups';

export const TOLERANCE_LEVELS = ['unknown', 'tolerates', 'limited', 'avoid'] as const;

export type ToleranceLevel = (typeof TOLERANCE_LEVELS)[number];

/** A level that the user chose. A group without one is unknown. */
export interface Tolerance {
  group: FodmapGroup;
  level: ToleranceLevel;
  /** Milliseconds since the epoch. */
  updatedAt: number;
}

export type ToleranceLevels = Record<FodmapGroup, ToleranceLevel>;

export function levelsOf(tolerances: readonly Pick<Tolerance, 'group' | 'level'>[]): ToleranceLevels {
  const chosen = new Map(tolerances.map(({ group, level }) => [group, level]));
  return Object.fromEntries(
    FODMAP_GROUPS.map((group) => [group, chosen.get(group) ?? 'unknown']),
  ) as ToleranceLevels;
}
