import type { Answers } from '../meals/contents';
import { foldText } from '../text/foldText';
import type { MealEntry, RememberedDish } from './entries';

/** What the user says of a dish, and whether that goes for its logged meals too. */
export interface DishAnswer extends RememberedDish {
  appliesToEarlier: boolean;
}

export const isSameDish = (a: string, b: string): boolean => foldText(a) === foldText(b);

export const dishNamed = (dishes: readonly RememberedDish[], name: string): RememberedDish | undefined =>
  dishes.find((dish) => isSameDish(dish.mealName, name));

/** `older` with `newer` on top. An answer that is undefined in `newer` is taken back. */
export function mergedAnswers(older: Answers, newer: Answers): Answers {
  return Object.fromEntries(
    Object.entries({ ...older, ...newer }).filter(([, holds]) => holds !== undefined),
  );
}

/** The dish as it is remembered once these answers are added. */
export function dishTaught(
  dishes: readonly RememberedDish[],
  { mealName, answers }: RememberedDish,
): RememberedDish {
  return { mealName, answers: mergedAnswers(dishNamed(dishes, mealName)?.answers ?? {}, answers) };
}

/** Those of a dish's meals that the answers add to, changed. A scan and a meal's own answer stay as they are. */
export function mealsAnswered(meals: readonly MealEntry[], answers: Answers): MealEntry[] {
  return meals.flatMap((meal) => {
    const merged = mergedAnswers(answers, meal.answers);
    const learns = meal.scanId === null && Object.keys(merged).length > Object.keys(meal.answers).length;
    return learns ? [{ ...meal, answers: merged }] : [];
  });
}
