import { z } from 'zod';
import { FODMAP_GROUPS, type FodmapGroup } from '../fodmapGroups';
import { instantSchema } from '../instant';

export const TOLERANCE_LEVELS = ['unknown', 'tolerates', 'limited', 'avoid'] as const;

export type ToleranceLevel = (typeof TOLERANCE_LEVELS)[number];

/** A level that the user chose. A group without one is unknown. */
export const toleranceSchema = z.object({
  group: z.enum(FODMAP_GROUPS),
  level: z.enum(TOLERANCE_LEVELS),
  updatedAt: instantSchema,
});

export type Tolerance = z.infer<typeof toleranceSchema>;

/** An exception to a food's groups. An id that this version's lexicon lacks is kept, and has no effect. */
export const foodToleranceSchema = z.object({
  foodId: z.string().regex(/^[a-z][a-z0-9-]{0,59}$/),
  level: z.enum(TOLERANCE_LEVELS).exclude(['unknown']),
  updatedAt: instantSchema,
});

export type FoodTolerance = z.infer<typeof foodToleranceSchema>;

export interface ToleranceLevels extends Record<FodmapGroup, ToleranceLevel> {
  /** By food id. A food's own level replaces that of its groups. */
  foods: Readonly<Partial<Record<string, ToleranceLevel>>>;
}

export function levelsOf(
  tolerances: readonly Pick<Tolerance, 'group' | 'level'>[],
  foodTolerances: readonly { foodId: string; level: ToleranceLevel }[] = [],
): ToleranceLevels {
  const chosen = new Map(tolerances.map(({ group, level }) => [group, level]));
  const groups = Object.fromEntries(FODMAP_GROUPS.map((group) => [group, chosen.get(group) ?? 'unknown']));
  return {
    ...(groups as Record<FodmapGroup, ToleranceLevel>),
    foods: Object.fromEntries(foodTolerances.map(({ foodId, level }) => [foodId, level])),
  };
}
