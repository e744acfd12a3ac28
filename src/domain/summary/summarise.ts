import { dailyMeans, type DailyMean } from '../diary/dailyMeans';
import { dayOf, type Day } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import type { TestOutcome } from '../foodTests/outcome';
import { dietChanges } from '../insights/progress';
import type { DiaryFindings, Pattern } from '../patterns/findings';
import { findPatternsInSlices } from '../patterns/findPatterns';
import { outcomesOnTimeline, withFollowUps } from '../patterns/mealOutcomes';
import { mapInSlices, type Sliced } from '../patterns/slices';
import { buildTimeline } from '../patterns/timeline';
import { isWithin, type DayRange } from './dayRange';
import { comparisonOf, partOf, type Comparison, type Part } from './parts';
import { peaksOf, type Peak } from './peaks';
import { withMedicineHidden } from './privacy';
import { topPatternsOf } from './topPatterns';

/** The outcome of a range's last meal can lie this many days after it, across a change of time zone. */
export const FOLLOW_UP_DAYS = 2;

/** What the diary shows over a range of days. */
export interface Summary {
  range: DayRange;
  /** Without them, no meal names a medicine. */
  withNotes: boolean;
  /** Every day of the range, with its entries oldest first. */
  diary: { day: Day; entries: DiaryEntry[] }[];
  daysWithEntries: number;
  dailyMeans: DailyMean[];
  whole: Part;
  dietChanges: Day[];
  comparison: Comparison | null;
  /** Those with a portion in the range, newest first. */
  tests: TestOutcome[];
  findings: DiaryFindings;
  topPatterns: Pattern[];
  peaks: Peak[];
  /** Entries of any type that hold text, oldest first. */
  notes: DiaryEntry[];
}

/** Outside the range, only what follows its last meals counts. `outcomes` come newest first. */
export function* summarise(
  stored: readonly DiaryEntry[],
  outcomes: readonly TestOutcome[],
  range: DayRange,
  withNotes: boolean = true,
): Sliced<Summary> {
  const allEntries = withNotes ? stored : yield* mapInSlices(stored, withMedicineHidden);
  const entries = allEntries.filter((entry) => isWithin(range, dayOf(entry))).sort((a, b) => a.at - b.at);
  const later = allEntries.filter((entry) => dayOf(entry) > range.last);
  const means = dailyMeans(entries, range.first, range.last);
  const diary = means.map(({ day }) => ({ day, entries: [] as DiaryEntry[] }));
  for (const entry of entries) diary[dayOf(entry) - range.first]?.entries.push(entry);
  yield;

  const findings = yield* findPatternsInSlices(entries, later);
  const timeline = yield* buildTimeline(entries);
  const peaks = peaksOf(yield* outcomesOnTimeline(yield* withFollowUps(timeline, later)));
  yield;

  const loggedDays = means.filter((_, index) => diary[index]!.entries.length > 0);
  const tests = outcomes.filter(({ portionDays }) => portionDays.some((day) => isWithin(range, day)));
  // A reaction that was provoked says nothing of how the diet is going.
  const provoked = new Set(tests.flatMap(({ portionDays }) => portionDays.flatMap((day) => [day, day + 1])));
  const usualDays = loggedDays.filter(({ day }) => !provoked.has(day));
  const changes = dietChanges(entries);

  return {
    range,
    withNotes,
    diary,
    daysWithEntries: loggedDays.length,
    dailyMeans: means,
    whole: partOf(range, loggedDays, timeline),
    dietChanges: changes,
    comparison: comparisonOf(usualDays, changes, timeline),
    tests,
    findings,
    topPatterns: topPatternsOf(findings.patterns),
    peaks,
    notes: entries.filter(({ text }) => text.trim() !== ''),
  };
}
