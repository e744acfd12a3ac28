import { type Day, dayOf } from '../diary/days';
import {
  type DiaryEntry,
  isRating,
  type MealEntry,
  type Portion,
  type Symptom,
  type SymptomEntry,
  symptomTotal,
} from '../diary/entries';
import { LEAST_LOOSE_FORM } from '../patterns/mealOutcomes';
import { DAYS_WITHOUT } from './foodTest';

/** What the bars of a chart can show. */
export type Measure = 'total' | Symptom;

/** A column of a test's chart. A result may say nothing that these don't show. */
export interface TestDay {
  day: Day;
  /** `after` is a day without a portion that follows one. */
  phase: 'without' | 'with' | 'after';
  portion: Portion | null;
  /** Another meal of that day probably held the food. */
  slipped: boolean;
  ratings: SymptomEntry[];
  stools: SymptomEntry[];
}

export const valueOf = (rating: SymptomEntry, measure: Measure): number =>
  (measure === 'total' ? symptomTotal(rating) : rating[measure]) ?? 0;

/** Null without a rating. A day's mean would hide one bad hour among calm check-ins. */
export const worstOf = (ratings: readonly SymptomEntry[], measure: Measure): number | null =>
  ratings.length > 0 ? Math.max(...ratings.map((rating) => valueOf(rating, measure))) : null;

export const looseStoolsOf = ({ stools }: Pick<TestDay, 'stools'>): SymptomEntry[] =>
  stools.filter(({ stoolForm }) => stoolForm! >= LEAST_LOOSE_FORM);

export const isLogged = ({ ratings, stools }: TestDay): boolean => ratings.length + stools.length > 0;

/** Four days without, each portion's day and the day after it, so that a test with a pause fits a small chart. */
export function chartDays(
  entries: readonly DiaryEntry[],
  firstDay: Day,
  portions: readonly MealEntry[],
  slipDays: readonly Day[],
): TestDay[] {
  const start = Math.min(...portions.map(dayOf));
  const checkIns = entries.filter((entry) => entry.type === 'symptom').sort((a, b) => a.at - b.at);
  const column = (day: Day): TestDay => {
    const portion = portions.findLast((food) => dayOf(food) === day)?.portion ?? null;
    const logged = checkIns.filter((entry) => dayOf(entry) === day);
    return {
      day,
      phase: day < start ? 'without' : portion ? 'with' : 'after',
      portion,
      slipped: slipDays.includes(day),
      ratings: logged.filter(isRating),
      stools: logged.filter(({ stoolForm }) => stoolForm !== null),
    };
  };
  // After a late first portion, the last days that were logged stand for the days without.
  const without = Array.from({ length: start - firstDay }, (_, index) => column(firstDay + index))
    .sort((a, b) => Number(isLogged(a)) - Number(isLogged(b)) || a.day - b.day)
    .slice(-DAYS_WITHOUT);
  const withFood = new Set(portions.flatMap((food) => [dayOf(food), dayOf(food) + 1]));
  return [...without, ...[...withFood].map(column)].sort((a, b) => a.day - b.day);
}
