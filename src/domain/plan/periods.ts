import { dailyMeans } from '../diary/dailyMeans';
import type { Day } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import { LEAST_DAYS, WEEK } from '../insights/progress';
import { LEAST_LOOSE_FORM } from '../patterns/mealOutcomes';
import { mean } from '../statistics';
import { daysFrom, type Plan, withoutPauses } from './plan';

export const BASELINE_DAYS = 2 * WEEK;
/** Trials of IBS treatments count a fall of 30% as a response. */
const RESPONSE = 0.3;
/** Under this many points, no one would notice the difference. */
const LEAST_FALL = 1;

export interface Figures {
  /** The mean of the days' mean totals; null with too few rated days. */
  score: number | null;
  days: number;
  ratedDays: number;
  /** The days with a logged stool, and those of them with a loose one. */
  stoolDays: number;
  looseDays: number;
}

export interface Period extends Figures {
  kind: 'baseline' | 'leavingOut' | 'testing' | 'ownDiet' | 'stopped';
  first: Day;
  last: Day;
}

function figuresOn(days: readonly Day[], entries: readonly DiaryEntry[]): Figures {
  const means = dailyMeans(entries, days[0] ?? 0, days.at(-1) ?? 0).filter(({ day }) => days.includes(day));
  const scores = means.flatMap(({ symptoms }) => symptoms ?? []);
  const stools = means.flatMap((day) => day.stools ?? []);
  return {
    score: scores.length >= LEAST_DAYS ? mean(scores) : null,
    days: days.length,
    ratedDays: scores.length,
    stoolDays: stools.length,
    looseDays: stools.filter((form) => form >= LEAST_LOOSE_FORM).length,
  };
}

/**
 * The baseline, and each phase that had begun by `lastDay`. No figure counts a pause, or a test's portions and the
 * day after them. Leaving out takes time to work, so its figure is that of its last two weeks.
 */
export function periodsOf(
  plan: Plan,
  entries: readonly DiaryEntry[],
  portionDays: readonly Day[],
  lastDay: Day,
): Period[] {
  const { firstDay, testingFrom, end } = plan;
  const starts: Pick<Period, 'kind' | 'first'>[] = [
    { kind: 'baseline', first: firstDay - BASELINE_DAYS },
    { kind: 'leavingOut', first: firstDay },
  ];
  if (testingFrom !== null) starts.push({ kind: 'testing', first: testingFrom });
  if (end) starts.push({ kind: end.kind, first: end.day });
  return starts.flatMap(({ kind, first }, index) => {
    const last = Math.min(lastDay, (starts[index + 1]?.first ?? Infinity) - 1);
    const days = withoutPauses(plan, daysFrom(first, last)).filter(
      (day) => !portionDays.includes(day) && !portionDays.includes(day - 1),
    );
    const counted = kind === 'leavingOut' ? days.slice(-BASELINE_DAYS) : days;
    return last < first ? [] : { kind, first, last, ...figuresOn(counted, entries) };
  });
}

export type Effect = 'fewerSymptoms' | 'firmerStools' | 'noFewer' | 'unknown';

const hasFallen = (before: number, after: number): boolean => after <= (1 - RESPONSE) * before;

/** Did leaving out help? */
export function effectOf(periods: readonly Period[]): Effect {
  const [before, after] = periods;
  if (!before || after?.kind !== 'leavingOut') return 'unknown';
  const isComparable = before.score !== null && after.score !== null;
  const fall = isComparable ? before.score! - after.score! : 0;
  if (fall >= LEAST_FALL && hasFallen(before.score!, after.score!)) return 'fewerSymptoms';
  const wereLoose = before.looseDays >= LEAST_DAYS && after.stoolDays >= LEAST_DAYS;
  if (
    wereLoose &&
    fall > -LEAST_FALL &&
    hasFallen(before.looseDays / before.stoolDays, after.looseDays / after.stoolDays)
  )
    return 'firmerStools';
  // For someone who rates only when it hurts, fewer rated days may be the very improvement.
  return isComparable && !hasFallen(before.ratedDays / before.days, after.ratedDays / after.days)
    ? 'noFewer'
    : 'unknown';
}
