import { CONTENTS, type Answers } from '../foods/contents';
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

/** Those of the meals whose answers `change` alters, altered. A scanned meal goes by its list. */
function mealsChanged(meals: readonly MealEntry[], change: (own: Answers) => Answers): MealEntry[] {
  return meals.flatMap((meal) => {
    const answers = change(meal.answers);
    const differs = CONTENTS.some((each) => answers[each] !== meal.answers[each]);
    return meal.scanId === null && differs ? [{ ...meal, answers }] : [];
  });
}

/** An answer to an open question fills in a dish's meals that have none. */
export const mealsAnswered = (meals: readonly MealEntry[], answers: Answers): MealEntry[] =>
  mealsChanged(meals, (own) => mergedAnswers(answers, own));

/** A correction replaces what a dish's meals say of those contents, since they may have it from an earlier one. */
export const mealsCorrected = (meals: readonly MealEntry[], answers: Answers): MealEntry[] =>
  mealsChanged(meals, (own) => mergedAnswers(own, answers));
