import type { DailyMean } from '../diary/dailyMeans';
import { dayOf, type Day } from '../diary/days';
import { SYMPTOMS } from '../diary/entries';
import { LEAST_DAYS, WEEK } from '../insights/progress';
import { LEAST_LOOSE_FORM } from '../patterns/mealOutcomes';
import type { Timeline } from '../patterns/timeline';
import { mean } from '../statistics';
import type { DayRange } from './dayRange';

export const PART_MEASURES = ['symptoms', ...SYMPTOMS, 'stress'] as const;
/** Without a change of diet, the first and the last part have at most this many rated days. */
const MOST_DAYS = 2 * WEEK;
const HIGHEST_HARD_FORM = 2;

export interface Stools {
  count: number;
  perWeek: number;
  /** Shares from 0 to 1. */
  hard: number;
  loose: number;
}

/** The figures of some days. */
export interface Part extends DayRange {
  ratedDays: number;
  /** Means of the days' means, so that a bad day with many ratings counts once. */
  means: Record<(typeof PART_MEASURES)[number], number | null>;
  /** Null when none was logged. */
  stools: Stools | null;
  medicationDays: number;
}

export interface Comparison {
  /** The changes of diet between the parts. Without any, the parts are the first and the last days. */
  dietChanges: Day[];
  /** Two or three, oldest first. */
  parts: Part[];
}

const isRated = ({ symptoms }: DailyMean): boolean => symptoms !== null;

function stoolsOn(days: readonly Day[], { stools }: Timeline): Stools | null {
  const forms = stools.filter((stool) => days.includes(dayOf(stool))).map(({ form }) => form);
  if (forms.length === 0) return null;
  // Far from any logged stool, the user was not logging them. That must not read as constipation.
  const stoolDays = stools.map(dayOf);
  const counted = days.filter((day) => stoolDays.some((stoolDay) => Math.abs(stoolDay - day) < WEEK));
  return {
    count: forms.length,
    perWeek: (forms.length * WEEK) / counted.length,
    hard: forms.filter((form) => form <= HIGHEST_HARD_FORM).length / forms.length,
    loose: forms.filter((form) => form >= LEAST_LOOSE_FORM).length / forms.length,
  };
}

/** `loggedDays` are those on which the diary was kept; only they count. */
export function partOf(range: DayRange, loggedDays: readonly DailyMean[], timeline: Timeline): Part {
  const days = loggedDays.filter(({ day }) => day >= range.first && day <= range.last);
  const dates = days.map(({ day }) => day);
  const means = PART_MEASURES.map((measure) => [measure, mean(days.flatMap((day) => day[measure] ?? []))]);
  return {
    ...range,
    ratedDays: days.filter(isRated).length,
    means: Object.fromEntries(means) as Part['means'],
    stools: stoolsOn(dates, timeline),
    medicationDays: dates.filter((date) =>
      timeline.tags.some(({ day, tag }) => day === date && tag === 'medication'),
    ).length,
  };
}

/** The first change and the latest, as far as they leave enough rated days in every part. */
function changesToCompare(changes: readonly Day[], rated: readonly Day[]): Day[] {
  const hasEnough = (from: Day, until: Day): boolean =>
    rated.filter((day) => day >= from && day < until).length >= LEAST_DAYS;
  const [first, ...others] = changes.filter((day) => hasEnough(-Infinity, day) && hasEnough(day, Infinity));
  return first === undefined ? [] : [first, ...others.filter((day) => hasEnough(first, day)).slice(-1)];
}

/** Before and after a change of diet, or else the first and last days. Null with too few rated days. */
export function comparisonOf(
  loggedDays: readonly DailyMean[],
  changes: readonly Day[],
  timeline: Timeline,
): Comparison | null {
  const rated = loggedDays.filter(isRated).map(({ day }) => day);
  const size = Math.min(MOST_DAYS, Math.floor(rated.length / 2));
  if (size < LEAST_DAYS) return null;

  const dietChanges = changesToCompare(changes, rated);
  const starts = [rated[0]!, ...(dietChanges.length > 0 ? dietChanges : [rated.at(-size)!])];
  const ends = [
    ...(dietChanges.length > 0 ? dietChanges.map((day) => day - 1) : [rated[size - 1]!]),
    rated.at(-1)!,
  ];
  return {
    dietChanges,
    parts: starts.map((first, index) => partOf({ first, last: ends[index]! }, loggedDays, timeline)),
  };
}
