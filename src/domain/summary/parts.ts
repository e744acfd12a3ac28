import type { Day } from '../diary/days';
import { SYMPTOM_TAGS, SYMPTOMS, type SymptomTag } from '../diary/entries';
import { LEAST_DAYS, WEEK } from '../insights/progress';
import { LEAST_LOOSE_FORM } from '../patterns/mealOutcomes';
import { mean } from '../statistics';
import { isWithin, type DayRange } from './dayRange';
import type { KeptDay } from './keptDays';

export const PART_MEASURES = ['symptoms', ...SYMPTOMS, 'stress'] as const;
/** Without a change of diet, the first and the last part have at most this many days. */
const MOST_DAYS = 2 * WEEK;
const HIGHEST_HARD_FORM = 2;
/** Fewer days say too little of a week. */
const LEAST_DAYS_FOR_RATE = 5;

export interface Stools {
  count: number;
  /** Shares from 0 to 1. */
  hard: number;
  loose: number;
}

/** The figures of some days. */
export interface Part extends DayRange {
  keptDays: number;
  ratedDays: number;
  /** Days with a score above zero. For someone who rates only when it hurts, this moves and the means don't. */
  daysWithSymptoms: number;
  taggedDays: Record<SymptomTag, number>;
  /** Means of the days' means, so that a bad day with many ratings counts once. */
  means: Record<(typeof PART_MEASURES)[number], number | null>;
  /** Null when none was logged. */
  stools: Stools | null;
  /** Over the days on which stools were being logged. Null with too few of those. */
  stoolRate: { perWeek: number; days: number } | null;
}

export interface Comparison {
  /** The changes of diet between the parts. Without any, the parts are the first and the last days. */
  dietChanges: Day[];
  /** Two or three, oldest first. */
  parts: Part[];
}

function stoolsOn(days: readonly KeptDay[]): Stools | null {
  const forms = days.flatMap(({ stoolForms }) => stoolForms);
  if (forms.length === 0) return null;
  return {
    count: forms.length,
    hard: forms.filter((form) => form <= HIGHEST_HARD_FORM).length / forms.length,
    loose: forms.filter((form) => form >= LEAST_LOOSE_FORM).length / forms.length,
  };
}

function stoolRateOn(days: readonly KeptDay[]): Part['stoolRate'] {
  const counts = days.filter(({ countsStools }) => countsStools).map(({ stoolForms }) => stoolForms.length);
  return counts.length < LEAST_DAYS_FOR_RATE ? null : { perWeek: WEEK * mean(counts)!, days: counts.length };
}

export function partOf(range: DayRange, keptDays: readonly KeptDay[]): Part {
  const days = keptDays.filter(({ day }) => isWithin(range, day));
  const means = PART_MEASURES.map((measure) => [measure, mean(days.flatMap((day) => day[measure] ?? []))]);
  const tagged = SYMPTOM_TAGS.map((tag) => [tag, days.filter((day) => day.symptomTags.includes(tag)).length]);
  return {
    ...range,
    keptDays: days.length,
    ratedDays: days.filter(({ symptoms }) => symptoms !== null).length,
    daysWithSymptoms: days.filter(({ symptoms }) => (symptoms ?? 0) > 0).length,
    taggedDays: Object.fromEntries(tagged) as Part['taggedDays'],
    means: Object.fromEntries(means) as Part['means'],
    stools: stoolsOn(days),
    stoolRate: stoolRateOn(days),
  };
}

/** The first change and the latest, as far as they leave enough days in every part. */
function changesToCompare(changes: readonly Day[], days: readonly Day[]): Day[] {
  const hasEnough = (from: Day, until: Day): boolean =>
    days.filter((day) => day >= from && day < until).length >= LEAST_DAYS;
  const [first, ...others] = changes.filter((day) => hasEnough(-Infinity, day) && hasEnough(day, Infinity));
  return first === undefined ? [] : [first, ...others.filter((day) => hasEnough(first, day)).slice(-1)];
}

/** Before and after a change of diet, or else the first and last days. Null with too few days. */
export function comparisonOf(keptDays: readonly KeptDay[], changes: readonly Day[]): Comparison | null {
  const days = keptDays.map(({ day }) => day);
  const size = Math.min(MOST_DAYS, Math.floor(days.length / 2));
  if (size < LEAST_DAYS) return null;

  const dietChanges = changesToCompare(changes, days);
  const starts = [days[0]!, ...(dietChanges.length > 0 ? dietChanges : [days.at(-size)!])];
  const ends = [
    ...(dietChanges.length > 0 ? dietChanges.map((day) => day - 1) : [days[size - 1]!]),
    days.at(-1)!,
  ];
  return {
    dietChanges,
    parts: starts.map((first, index) => partOf({ first, last: ends[index]! }, keptDays)),
  };
}
