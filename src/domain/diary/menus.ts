import { foldText } from '../text/foldText';
import { MINUTE } from './days';
import type { DiaryEntry, MealEntry, Moment } from './entries';

type Named = Pick<MealEntry, 'mealName'>;

/** The same food further apart than this is a second helping. */
const SAME_SITTING_MINUTES = 45;

const BETWEEN_FOODS = /[,;+&]| and | en /;

/** One name can list several foods: "Bread, cheese". */
const foodsNamed = (foods: readonly Named[]): string[] =>
  foods
    .flatMap(({ mealName }) => foldText(mealName).split(BETWEEN_FOODS))
    .map((name) => name.trim())
    .filter(Boolean);

/** The same for meals of the same foods, in whatever order or spelling, typed in one name or apart. */
export const menuOf = (foods: readonly Named[]): string => foodsNamed(foods).sort().join('\n');

export function areAmong(foods: readonly Named[], others: readonly Named[]): boolean {
  const [wanted, present] = [foodsNamed(foods), foodsNamed(others)];
  return wanted.length > 0 && wanted.every((name) => present.includes(name));
}

/** Whether the entries have all of these foods at about that time. */
export function areLogged(entries: readonly DiaryEntry[], foods: readonly Named[], { at }: Moment): boolean {
  const meals = entries.filter((entry) => entry.type === 'meal');
  return areAmong(
    foods,
    meals.filter((meal) => Math.abs(meal.at - at) <= SAME_SITTING_MINUTES * MINUTE),
  );
}
