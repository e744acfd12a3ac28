import { foldText } from '../text/foldText';
import { minuteOfDay } from './days';
import type { MealEntry } from './entries';

const SAME_TIME_WITHIN_MINUTES = 150;
const SAME_TIME_WEIGHT = 6;
/** A meal counts half as much as the one that was logged this many meals later. */
const HALVING_MEALS = 30;

function minutesApart(a: number, b: number): number {
  const gap = Math.abs(a - b);
  return Math.min(gap, 24 * 60 - gap);
}

/**
 * The dishes most likely to be eaten again at `minute` of the day, each as its latest meal: those eaten often,
 * lately and around that time. The very last meal is always among them, for leftovers.
 */
export function usualMeals(newestFirst: readonly MealEntry[], minute: number, count: number): MealEntry[] {
  const dishes = new Map<string, { meal: MealEntry; weight: number }>();
  newestFirst.forEach((meal, age) => {
    const key = foldText(meal.mealName);
    const dish = dishes.get(key) ?? { meal, weight: 0 };
    const sameTime = minutesApart(minuteOfDay(meal), minute) <= SAME_TIME_WITHIN_MINUTES;
    dish.weight += (sameTime ? SAME_TIME_WEIGHT : 1) * 0.5 ** (age / HALVING_MEALS);
    dishes.set(key, dish);
  });
  const likeliest = [...dishes.values()]
    .sort((a, b) => b.weight - a.weight)
    .slice(0, count)
    .map(({ meal }) => meal);
  const [last] = newestFirst;
  return !last || likeliest.includes(last) ? likeliest : [...likeliest.slice(0, -1), last];
}
