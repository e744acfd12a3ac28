import { isGuess } from '../foods/contents';
import { combined } from '../meals/chances';
import { mainKind } from '../meals/mealKind';
import type { MealContents } from '../meals/readMealName';
import { LEFT } from '../meals/ruledOut';
import type { DiaryEntry, MealEntry, Moment } from './entries';
import { contentsOf } from './mealContents';

/** Foods that were saved together: one card, one time and one exposure. */
export interface Meal extends Moment {
  id: string;
  foods: [MealEntry, ...MealEntry[]];
}

/** The meals among the entries. Meals and their foods keep the order of the entries. */
export function groupMeals(entries: readonly DiaryEntry[]): Meal[] {
  const meals = new Map<string, Meal>();
  for (const entry of entries) {
    if (entry.type !== 'meal') continue;
    const { mealId, at, utcOffsetMinutes } = entry;
    const meal = meals.get(mealId);
    if (meal) meal.foods.push(entry);
    else meals.set(mealId, { id: mealId, at, utcOffsetMinutes, foods: [entry] });
  }
  return [...meals.values()];
}

export function contentsOfMeal({ foods }: Meal): MealContents {
  if (foods.length === 1) return contentsOf(foods[0]);
  const parts = foods.map(contentsOf);
  // The milk that is logged with cereal takes the place of the milk that is guessed on it.
  const hasOwnMilk = parts.some(({ kind }) => kind === 'dairy' || kind === 'plantMilk');
  const chances = combined(
    parts.map(({ kind, chances: own }) =>
      hasOwnMilk && kind === 'cereal' && isGuess(own.lactose) ? { ...own, lactose: own.lactose * LEFT } : own,
    ),
  );
  return {
    // A list can have fructans without naming their source.
    chances: {
      ...chances,
      fructans: Math.max(chances.fructans, ...parts.map((part) => part.chances.fructans)),
    },
    foodIds: [...new Set(parts.flatMap(({ foodIds }) => foodIds))],
    kind: mainKind(parts.map(({ kind }) => kind)),
  };
}

export const nameOfMeal = ({ foods }: { foods: readonly MealEntry[] }): string =>
  foods.map(({ mealName }) => mealName).join(', ');

export const noteOfMeal = ({ foods }: Meal): string =>
  foods
    .map(({ text }) => text)
    .filter(Boolean)
    .join('\n');
