import { dayOf } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import { WEEK } from '../insights/progress';
import { forEachInSlices, type Sliced } from '../patterns/slices';
import { remediesTaken, type TakenRemedy } from '../remedies/remediesTaken';
import { remediesIn } from '../remedies/remedy';
import { changesBetween, STOOL_MEASURES, SYMPTOM_MEASURES, type Change } from './changes';
import { isWithin, rangeEnding, type DayRange } from './dayRange';
import type { KeptDay } from './keptDays';
import { partOf } from './parts';

const DAYS_BEFORE = 2 * WEEK;
const ENTRIES_PER_SLICE = 40;

/** A remedy within a range of days. Its course may have begun before that range. */
export interface RemedyUse extends TakenRemedy {
  /** Whether its course reaches the end of the range. The last day's dose may be still to come. */
  isOngoing: boolean;
  /** From the two weeks before its course to the course itself. Empty when the range has too few days before. */
  changes: Change[];
}

/** `entries` start `LEAD_IN_DAYS` before the range, so that a course is not dated from the range's first day. */
export function* remedyUsesOf(
  entries: readonly DiaryEntry[],
  usualDays: readonly KeptDay[],
  range: DayRange,
): Sliced<RemedyUse[]> {
  const doses: DiaryEntry[] = [];
  yield* forEachInSlices(
    entries,
    (entry) => dayOf(entry) <= range.last && remediesIn(entry).length > 0 && doses.push(entry),
    ENTRIES_PER_SLICE,
  );
  return remediesTaken(doses).flatMap((remedy) => {
    const days = remedy.days.filter((day) => isWithin(range, day));
    if (days.length === 0) return [];
    const { course } = remedy;
    if (!course || course.last < range.first)
      return { ...remedy, days, course: null, isOngoing: false, changes: [] };
    const before = partOf(rangeEnding(course.first - 1, DAYS_BEFORE), usualDays);
    return {
      ...remedy,
      days,
      isOngoing: course.last >= range.last - 1,
      changes: changesBetween(before, partOf(course, usualDays), [...SYMPTOM_MEASURES, ...STOOL_MEASURES]),
    };
  });
}
