import type { MealContents } from '../../meals/readMealName';
import { checkInsOf } from '../checkIns';
import type { ReadMeal } from '../timeline';
import { momentOf, oneADay, wakingTimeOf } from './clock';
import { MAIN_MEALS } from './parameters';
import { quantile } from './vectors';

/** Breakfast, lunch or dinner on the days when it is missing from the diary. */
export interface MissingMeals {
  /** The usual time of that meal, on each of those days. */
  times: number[];
  /** That meal on the other days: for each sitting, its places among the meals. */
  logged: number[][];
}

const DRINKS: readonly MealContents['kind'][] = ['coffee', 'tea', 'beer', 'wine', 'drink'];

/**
 * Many people write dinner down mostly after a bad night. With the usual dinner filled in on the other days, a meal
 * counts by how it differs from the usual one, and not for having been written down.
 */
export function missingMealsOf(meals: readonly ReadMeal[]): MissingMeals[] {
  const eaten = meals.map((meal, place) => ({ meal, place, at: meal.at, time: wakingTimeOf(meal) }));
  const keptDays = oneADay(eaten.map(({ time }) => time));
  const solid = eaten.filter(({ meal }) =>
    meal.servings.some(({ contents }) => !DRINKS.includes(contents.kind)),
  );
  return MAIN_MEALS.hours.flatMap(([from, to]) => {
    const logged = solid.filter(({ time }) => time.hour >= from && time.hour < to);
    const days = new Set(logged.map(({ time }) => time.day));
    if (days.size <= MAIN_MEALS.leastShareOfDays * keptDays.length) return [];
    const hour = quantile(
      logged.map(({ time }) => time.hour),
      0.5,
    );
    return {
      times: keptDays.filter(({ day }) => !days.has(day)).map((time) => momentOf({ ...time, hour }).at),
      logged: checkInsOf(logged).map((sitting) => sitting.map(({ place }) => place)),
    };
  });
}
