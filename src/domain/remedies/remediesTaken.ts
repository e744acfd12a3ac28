import { dayOf, type Day } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import { runsOf } from '../diary/runs';
import { lengthOf, type DayRange } from '../summary/dayRange';
import { remediesIn, UNNAMED, type Remedy } from './remedy';

/** A longer pause ends a course. */
const LONGEST_PAUSE_DAYS = 7;
/** People forget to log a daily remedy. One for bad moments must show more, or a bad week would pass for a course. */
const COURSE_FROM = { daily: { days: 5, daysAWeek: 4 }, occasional: { days: 14, daysAWeek: 6 } };

export interface TakenRemedy extends Remedy {
  /** Oldest first. */
  days: Day[];
  /** The latest stretch in which it was taken about daily. Null for what is taken now and then. */
  course: DayRange | null;
}

/** A lone dose this many days before or after the others is no part of their course. */
const STRAY_BEYOND_DAYS = 3;

function withoutStrayDoses(days: readonly Day[]): Day[] {
  const runs = runsOf(days, STRAY_BEYOND_DAYS);
  const isRepeated = (run: readonly Day[]): boolean => run.length > 1;
  return runs.slice(runs.findIndex(isRepeated), runs.findLastIndex(isRepeated) + 1).flat();
}

function courseOf({ key, known }: Remedy, days: readonly Day[]): DayRange | null {
  if (key === UNNAMED.key) return null;
  const least = known?.isOccasional ? COURSE_FROM.occasional : COURSE_FROM.daily;
  const spanOf = (run: readonly Day[]): DayRange => ({ first: run[0]!, last: run.at(-1)! });
  const run = runsOf(days, LONGEST_PAUSE_DAYS)
    .map(withoutStrayDoses)
    .findLast(
      (each) => each.length >= least.days && each.length * 7 >= least.daysAWeek * lengthOf(spanOf(each)),
    );
  return run ? spanOf(run) : null;
}

/** Each remedy once, under its latest name. The most taken comes first, and medication without a name last. */
export function remediesTaken(entries: readonly DiaryEntry[]): TakenRemedy[] {
  const doses = entries
    .flatMap((entry) => remediesIn(entry).map((remedy) => ({ remedy, at: entry.at, day: dayOf(entry) })))
    .sort((a, b) => a.day - b.day || a.at - b.at);
  const namedDays = new Set(doses.filter(({ remedy }) => remedy !== UNNAMED).map(({ day }) => day));
  const byKey = new Map<string, { remedy: Remedy; days: Set<Day> }>();
  for (const { remedy, day } of doses) {
    // The bare tag beside a named remedy is most likely about that remedy.
    if (remedy === UNNAMED && namedDays.has(day)) continue;
    byKey.set(remedy.key, { remedy, days: (byKey.get(remedy.key)?.days ?? new Set<Day>()).add(day) });
  }
  return [...byKey.values()]
    .map(({ remedy, days }) => ({ ...remedy, days: [...days], course: courseOf(remedy, [...days]) }))
    .sort((a, b) => Number(!a.name) - Number(!b.name) || b.days.length - a.days.length);
}
