import { dailyMeans } from '../diary/dailyMeans';
import { type Day, dayOf } from '../diary/days';
import { type DiaryEntry, isNormalStool } from '../diary/entries';
import { mean } from '../statistics';
import type { GutMeasure } from './dailySeries';

export const WEEK = 7;
/** Fewer rated days than this make no week to compare. */
export const LEAST_DAYS = 3;
/** A new diet is judged for some weeks, against the last weeks of the old one. */
const DIET = { newFor: 8 * WEEK, daysBefore: 2 * WEEK };
/** No entry that is more days old bears on the progress. */
export const DAYS_BEHIND_PROGRESS = DIET.newFor + DIET.daysBefore;

/** Each rated day counts once. The score is the mean of their means, or for stools their share with a hard or loose one. */
interface Period {
  score: number;
  ratedDays: number;
}

/** How the last seven days went, by one measure. */
export interface Progress extends Period {
  /** Null when either side has too few rated days. */
  earlier: (Period & { when: 'weekBefore' | 'beforeDiet' }) | null;
}

/** The days on which the diet changed, oldest first. Tagging the days after it too makes no new change. */
export function dietChanges(entries: readonly DiaryEntry[]): Day[] {
  return entries
    .filter((entry) => entry.type === 'note' && entry.tags.includes('diet-change'))
    .map(dayOf)
    .sort((a, b) => a - b)
    .filter((day, index, days) => day - (days[index - 1] ?? -Infinity) >= WEEK);
}

/** Null when the last seven days have no rating. */
export function progressOf(entries: readonly DiaryEntry[], today: Day, measure: GutMeasure): Progress | null {
  const days = dailyMeans(entries, today - DAYS_BEHIND_PROGRESS, today);
  const scoresIn = (first: Day, length: number): number[] =>
    days
      .flatMap(({ day, [measure]: value }) => (day >= first && day < first + length ? (value ?? []) : []))
      .map((value) => (measure === 'stools' ? Number(!isNormalStool(value)) : value));

  const weekStart = today - WEEK + 1;
  const week = scoresIn(weekStart, WEEK);
  const score = mean(week);
  if (score === null) return null;

  const change = dietChanges(entries)
    .filter((day) => day <= weekStart && day >= today - DIET.newFor)
    .at(-1);
  const beforeDiet = change === undefined ? [] : scoresIn(change - DIET.daysBefore, DIET.daysBefore);
  const when = beforeDiet.length >= LEAST_DAYS ? 'beforeDiet' : 'weekBefore';
  const before = when === 'beforeDiet' ? beforeDiet : scoresIn(weekStart - WEEK, WEEK);
  const isComparable = Math.min(week.length, before.length) >= LEAST_DAYS;
  return {
    score,
    ratedDays: week.length,
    earlier: isComparable ? { score: mean(before)!, ratedDays: before.length, when } : null,
  };
}
