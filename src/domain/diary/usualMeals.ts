import { minuteOfDay, MINUTES_IN_DAY } from './days';
import type { Meal } from './meals';
import { menuOf } from './menus';

const SAME_TIME_WITHIN_MINUTES = 150;
const SAME_TIME_WEIGHT = 6;
/** A meal counts half as much as the one that was logged this many meals later. */
const HALVING_MEALS = 30;

function minutesApart(a: number, b: number): number {
  const gap = Math.abs(a - b);
  return Math.min(gap, MINUTES_IN_DAY - gap);
}

/**
 * The meals most likely to be eaten again at `minute` of the day, each as its latest time: those eaten often,
 * lately and around that time. The very last meal is always among them, for leftovers.
 */
export function usualMeals(newestFirst: readonly Meal[], minute: number, count: number): Meal[] {
  const menus = new Map<string, { meal: Meal; weight: number }>();
  newestFirst.forEach((meal, age) => {
    const key = menuOf(meal.foods);
    const menu = menus.get(key) ?? { meal, weight: 0 };
    const sameTime = minutesApart(minuteOfDay(meal), minute) <= SAME_TIME_WITHIN_MINUTES;
    menu.weight += (sameTime ? SAME_TIME_WEIGHT : 1) * 0.5 ** (age / HALVING_MEALS);
    menus.set(key, menu);
  });
  const likeliest = [...menus.values()]
    .sort((a, b) => b.weight - a.weight)
    .slice(0, count)
    .map(({ meal }) => meal);
  const [last] = newestFirst;
  return !last || likeliest.includes(last) ? likeliest : [...likeliest.slice(0, -1), last];
}
