import { z } from 'zod';
import { type Day, dayOf } from '../diary/days';
import type { Moment } from '../diary/entries';
import { idSchema } from '../id';
import { WEEK } from '../insights/progress';
import { daySchema, instantSchema } from '../instant';
import { foodToleranceSchema, toleranceSchema } from '../scoring/tolerances';

/** How long leaving out can last. */
export const WEEKS = [2, 3, 4, 5, 6] as const;
export const USUAL_WEEKS = 4;
export const MOST_DAYS_BACK = 365;

/** What the plan tests. Dietitians call each a challenge. */
export const CHALLENGES = [
  'lactose',
  'fructose',
  'sorbitol',
  'mannitol',
  'GOS',
  'wheat',
  'onion',
  'garlic',
  'otherFructans',
] as const;

export type Challenge = (typeof CHALLENGES)[number];

/** The FODMAP diet: leave out, test, bring back. Its tests are the food tests that fall within it. */
export const planSchema = z.object({
  id: idSchema,
  startedAt: instantSchema,
  /** The first day of leaving out. */
  firstDay: daySchema,
  weeks: z.literal(WEEKS),
  /** The tolerances that the plan replaced, which come back when it ends. */
  setAside: z.object({
    tolerances: z.array(toleranceSchema).readonly(),
    foodTolerances: z.array(foodToleranceSchema).readonly(),
  }),
  /** `until` is the day on which the plan went on, and null while the pause lasts. */
  pauses: z.array(z.object({ from: daySchema, until: daySchema.nullable() })).readonly(),
  warnedOfLength: z.boolean(),
  testingFrom: daySchema.nullable(),
  skipped: z.array(z.enum(CHALLENGES)).readonly(),
  end: z.object({ kind: z.enum(['ownDiet', 'stopped']), day: daySchema, at: instantSchema }).nullable(),
});

export type Plan = z.infer<typeof planSchema>;
export type PlanEnd = NonNullable<Plan['end']>['kind'];
export type Phase = 'leavingOut' | 'testing' | PlanEnd;

export const newPlan = (
  choices: Pick<Plan, 'id' | 'startedAt' | 'firstDay' | 'weeks' | 'setAside'>,
): Plan => ({
  ...choices,
  pauses: [],
  warnedOfLength: false,
  testingFrom: null,
  skipped: [],
  end: null,
});

export const phaseOf = ({ end, testingFrom }: Plan): Phase =>
  end?.kind ?? (testingFrom === null ? 'leavingOut' : 'testing');

export const isPaused = ({ pauses }: Plan): boolean => pauses.some(({ until }) => until === null);

export const daysFrom = (first: Day, last: Day): Day[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

export const isPausedOn = ({ pauses }: Plan, day: Day): boolean =>
  pauses.some(({ from, until }) => day >= from && day < (until ?? Infinity));

/** The whole days so far. A pause does not count. */
const daysLeftOut = (plan: Plan, today: Day): Day[] =>
  daysFrom(plan.firstDay, today - 1).filter((day) => !isPausedOn(plan, day));

/** From 1. It runs on past the weeks that were planned. */
export const weekOf = (plan: Plan, today: Day): number =>
  Math.floor(daysLeftOut(plan, today).length / WEEK) + 1;

export const areWeeksOver = (plan: Plan, today: Day): boolean => weekOf(plan, today) > plan.weeks;

export const needsWarningOfLength = (plan: Plan, today: Day): boolean =>
  phaseOf(plan) === 'leavingOut' && !plan.warnedOfLength && weekOf(plan, today) > Math.max(...WEEKS);

export const paused = (plan: Plan, today: Day): Plan =>
  isPaused(plan) ? plan : { ...plan, pauses: [...plan.pauses, { from: today, until: null }] };

export const resumed = (plan: Plan, today: Day): Plan => ({
  ...plan,
  pauses: plan.pauses
    .map(({ from, until }) => ({ from, until: until ?? today }))
    .filter(({ from, until }) => until > from),
});

export const testing = (plan: Plan, today: Day): Plan => ({
  ...resumed(plan, today),
  testingFrom: plan.testingFrom ?? today,
});

export const withSkipped = (plan: Plan, challenge: Challenge): Plan => ({
  ...plan,
  skipped: [...new Set([...plan.skipped, challenge])],
});

export const ended = (plan: Plan, kind: PlanEnd, now: Moment): Plan => ({
  ...resumed(plan, dayOf(now)),
  end: { kind, day: dayOf(now), at: now.at },
});
