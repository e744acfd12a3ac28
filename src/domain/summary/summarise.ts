import { dailyMeans, type DailyMean } from '../diary/dailyMeans';
import { dayOf, type Day } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import { findingsBesideTests } from '../foodTests/findingsBesideTests';
import type { FoodTest } from '../foodTests/foodTest';
import type { TestOutcome } from '../foodTests/outcome';
import { portionsOf } from '../foodTests/testDays';
import { dietChanges } from '../insights/progress';
import type { DiaryFindings, Pattern } from '../patterns/findings';
import { findPatternsInSlices } from '../patterns/findPatterns';
import { outcomesOnTimeline, withFollowUps } from '../patterns/mealOutcomes';
import type { Sliced } from '../patterns/slices';
import { buildTimeline } from '../patterns/timeline';
import type { PlanReport } from '../plan/report';
import { isWithin, type DayRange } from './dayRange';
import { diaryDaysOf, keptDaysOf, withoutTestDays, type DiaryDay } from './keptDays';
import { comparisonOf, partOf, type Comparison, type Part } from './parts';
import { peaksOf, type Peak } from './peaks';
import { remedyUsesOf, type RemedyUse } from './remedyUses';
import { topPatternsOf } from './topPatterns';

/** The outcome of a range's last meal can lie this many days after it, across a change of time zone. */
export const FOLLOW_UP_DAYS = 2;

/** What the diary shows over a range of days. */
export interface Summary {
  range: DayRange;
  diary: DiaryDay[];
  daysWithEntries: number;
  dailyMeans: DailyMean[];
  whole: Part;
  dietChanges: Day[];
  comparison: Comparison | null;
  plan: PlanReport | null;
  /** Those of the plan, and those with a portion in the range. Newest first. */
  tests: TestOutcome[];
  /** The test that has no result yet, if it began by the end of the range. */
  runningTest: Pick<TestOutcome, 'test' | 'portionDays'> | null;
  /** Whether the comparisons leave out days, because a test may have provoked symptoms on them. */
  skipsTestDays: boolean;
  remedies: RemedyUse[];
  findings: DiaryFindings;
  topPatterns: Pattern[];
  peaks: Peak[];
  /** Entries of any type that hold text, oldest first. */
  notes: DiaryEntry[];
}

/** `stored` reaches from `LEAD_IN_DAYS` before the range to `FOLLOW_UP_DAYS` after it. `outcomes` come newest first. */
export function* summarise(
  stored: readonly DiaryEntry[],
  outcomes: readonly TestOutcome[],
  range: DayRange,
  openTest: FoodTest | null = null,
): Sliced<Summary> {
  const diary = diaryDaysOf(stored, range);
  const entries = diary.flatMap((logged) => logged.entries);
  const later = stored.filter((entry) => dayOf(entry) > range.last);
  yield;

  const allTests = [...outcomes.map(({ test }) => test), ...(openTest ? [openTest] : [])];
  const findings = findingsBesideTests(yield* findPatternsInSlices(entries, later), allTests, outcomes);
  const timeline = yield* buildTimeline(entries);
  const peaks = peaksOf(yield* outcomesOnTimeline(yield* withFollowUps(timeline, later)));
  yield;

  const isRunning =
    openTest && openTest.firstDay <= range.last && !outcomes.some(({ test }) => test.id === openTest.id);
  const runningTest = isRunning
    ? { test: openTest, portionDays: portionsOf(openTest, stored).map(dayOf) }
    : null;
  const keptDays = keptDaysOf(stored, range);
  const usualDays = withoutTestDays(
    keptDays,
    [...outcomes, runningTest].flatMap((each) => each?.portionDays ?? []),
  );
  const changes = dietChanges(stored).filter((day) => isWithin(range, day));

  return {
    range,
    diary,
    daysWithEntries: keptDays.length,
    dailyMeans: dailyMeans(entries, range.first, range.last),
    whole: partOf(range, keptDays),
    dietChanges: changes,
    comparison: comparisonOf(usualDays, changes),
    tests: outcomes.filter(({ portionDays }) => portionDays.some((day) => isWithin(range, day))),
    plan: null,
    runningTest,
    skipsTestDays: usualDays.length < keptDays.length,
    remedies: yield* remedyUsesOf(stored, usualDays, range),
    findings,
    topPatterns: topPatternsOf(findings.patterns),
    peaks,
    notes: entries.filter(({ text }) => text.trim() !== ''),
  };
}

/** A plan is shown whole, also where it began before the range. */
export function withPlan(summary: Summary, plan: PlanReport): Summary {
  const earlier = plan.outcomes.filter(
    ({ test, portionDays }) =>
      portionDays.some((day) => day <= summary.range.last) &&
      !summary.tests.some((shown) => shown.test.id === test.id),
  );
  return { ...summary, plan, tests: [...summary.tests, ...earlier] };
}
