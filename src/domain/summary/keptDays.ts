import { dailyMeans, type DailyMean } from '../diary/dailyMeans';
import { dayOf, type Day } from '../diary/days';
import type { DiaryEntry, SymptomTag } from '../diary/entries';
import { runsOf } from '../diary/runs';
import { stoolFormsOn, symptomTagsOn } from '../diary/tags';
import { WEEK } from '../insights/progress';
import { isWithin, lengthOf, type DayRange } from './dayRange';

/** A gap between stools of this many times the usual one, within these bounds in days, is a pause in logging them. */
const PAUSE = { timesUsual: 3, from: WEEK, to: 2 * WEEK };
const LEAST_KEPT_SHARE = 0.75;

/** With many days missing, the diary may have been opened only for a stool or for pain, which would then seem daily. */
export const isMostlyKept = (range: DayRange, keptDays: number): boolean =>
  keptDays >= LEAST_KEPT_SHARE * lengthOf(range);

/** These days before a range tell whether a diet, a remedy or the logging of stools had already begun. */
export const LEAD_IN_DAYS = PAUSE.to;

export interface DiaryDay {
  day: Day;
  /** Oldest first. */
  entries: DiaryEntry[];
}

/** A day with an entry. Nothing is known of any other day, so no figure counts it. */
export interface KeptDay extends DailyMean {
  stoolForms: number[];
  symptomTags: SymptomTag[];
  /** Whether stools were being logged, so that none in the diary means none that day. */
  countsStools: boolean;
}

/** Every day of the range. */
export function diaryDaysOf(entries: readonly DiaryEntry[], range: DayRange): DiaryDay[] {
  const days = Array.from({ length: lengthOf(range) }, (_, index): DiaryDay => ({
    day: range.first + index,
    entries: [],
  }));
  for (const entry of [...entries].sort((a, b) => a.at - b.at))
    days[dayOf(entry) - range.first]?.entries.push(entry);
  return days;
}

/** From a first stool or "no stool" until the one after the last would usually have come. */
function spellsOfLoggingStools(told: readonly Day[], lastDay: Day): DayRange[] {
  const gaps = told.slice(1).map((day, index) => day - told[index]!);
  const usualGap = gaps.sort((a, b) => a - b)[Math.floor(gaps.length / 2)] ?? 1;
  const longestGap = Math.min(PAUSE.to, Math.max(PAUSE.from, PAUSE.timesUsual * usualGap));
  return runsOf(told, longestGap)
    .filter((run) => run.length > 1)
    .map((run) => ({ first: run[0]!, last: Math.min(lastDay, run.at(-1)! + Math.min(usualGap, WEEK) - 1) }));
}

/** `entries` start `LEAD_IN_DAYS` before the range. */
export function keptDaysOf(entries: readonly DiaryEntry[], range: DayRange): KeptDay[] {
  const first = range.first - LEAD_IN_DAYS;
  const means = dailyMeans(entries, first, range.last);
  const kept = diaryDaysOf(entries, { ...range, first })
    .filter((logged) => logged.entries.length > 0)
    .map(({ day, entries: ofDay }) => ({
      ...means[day - first]!,
      stoolForms: stoolFormsOn(ofDay, day),
      symptomTags: symptomTagsOn(ofDay, day),
    }));
  const told = kept.filter(
    ({ stoolForms, symptomTags }) => stoolForms.length > 0 || symptomTags.includes('no-stool'),
  );
  const spells = spellsOfLoggingStools(
    told.map(({ day }) => day),
    range.last,
  ).filter((spell) => isMostlyKept(spell, kept.filter(({ day }) => isWithin(spell, day)).length));
  return kept
    .filter(({ day }) => isWithin(range, day))
    .map((each) => ({ ...each, countsStools: spells.some((spell) => isWithin(spell, each.day)) }));
}

/** A reaction that a test provoked says nothing of how a diet or a remedy is going. */
export const withoutTestDays = (days: readonly KeptDay[], portionDays: readonly Day[]): KeptDay[] =>
  days.filter(({ day }) => !portionDays.includes(day) && !portionDays.includes(day - 1));
