import type { Day } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import { WEEK } from '../insights/progress';
import { type Change, changesBetween } from '../summary/changes';
import type { DayRange } from '../summary/dayRange';
import { keptDaysOf, withoutTestDays } from '../summary/keptDays';
import { type Part, partOf } from '../summary/parts';
import { daysFrom, isPausedOn, type Plan } from './plan';

export const BASELINE_DAYS = 2 * WEEK;
/** Trials of IBS treatments count a fall of 30% as a response. */
const RESPONSE = 0.3;

export interface Period extends DayRange {
  kind: 'baseline' | 'leavingOut' | 'testing' | 'ownDiet' | 'stopped';
  figures: Part;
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
  const kept = keptDaysOf(entries, { first: firstDay - BASELINE_DAYS, last: lastDay });
  const counted = withoutTestDays(kept, portionDays).filter(({ day }) => !isPausedOn(plan, day));
  return starts.flatMap(({ kind, first }, index) => {
    const last = Math.min(lastDay, (starts[index + 1]?.first ?? Infinity) - 1);
    if (last < first) return [];
    const unpaused = daysFrom(first, last).filter((day) => !isPausedOn(plan, day));
    const from = (kind === 'leavingOut' && unpaused.at(-BASELINE_DAYS)) || first;
    return { kind, first, last, figures: partOf({ first: from, last }, counted) };
  });
}

export interface Effect {
  /** `fewerDays` may be the improvement of someone who rates only when it hurts, or only less logging. */
  kind: 'fewerSymptoms' | 'betterStools' | 'fewerDays' | 'noFewer' | 'unknown';
  /** What that rests on. */
  change: Change | undefined;
}

/** Did leaving out help? */
export function effectOf([before, after]: readonly Period[]): Effect {
  if (!before || after?.kind !== 'leavingOut') return { kind: 'unknown', change: undefined };
  const changes = changesBetween(before.figures, after.figures, ['score', 'loose', 'hard', 'symptomDays']);
  const score = changes.find(({ measure }) => measure === 'score');
  const clear = changes.filter(({ size }) => size >= RESPONSE);
  const hasFallen = (change: Change): boolean => change.after < change.before;
  const [change] = clear;
  if (change && change === score && hasFallen(change)) return { kind: 'fewerSymptoms', change };
  if (change && clear.every(hasFallen))
    return { kind: change.measure === 'symptomDays' ? 'fewerDays' : 'betterStools', change };
  return { kind: score ? 'noFewer' : 'unknown', change: score };
}
