import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { readLatestMeals } from '../../actions/diary/dayContext';
import { read } from '../../db/connection';
import { selectDishesNamed } from '../../db/dishes';
import { selectMealsNamed, selectMealsNamedLike } from '../../db/entries';
import { withPresentRecipes } from '../../db/presentRecipes';
import { mealsCorrected } from '../../domain/diary/dishAnswers';
import type { RememberedDish } from '../../domain/diary/entries';
import { answersGiven, draftToRepeat, type MealDraft } from '../../domain/diary/mealDraft';
import type { Meal } from '../../domain/diary/meals';
import { usualMeals } from '../../domain/diary/usualMeals';
import { foldText } from '../../domain/text/foldText';

const COMPLETIONS = 3;

// These queries keep nothing once closed: an outdated list would reorder under the user's finger.

/** The meals to offer again at this minute of the day. */
export function useUsualMeals(minute: number, count: number): Meal[] {
  const { data } = useQuery({ queryKey: ['diary', 'latestMeals'], queryFn: readLatestMeals, gcTime: 0 });
  return usualMeals(data ?? [], minute, count);
}

/** Earlier foods whose name holds what was typed, ready to be eaten again. Before any typing, the latest ones. */
export function useCompletions(typed: string): MealDraft[] {
  const { data } = useQuery({
    queryKey: ['diary', 'completions', foldText(typed)],
    queryFn: () =>
      read(async (db) => {
        const meals = await withPresentRecipes(db, await selectMealsNamedLike(db, typed, COMPLETIONS));
        const dishes = await selectDishesNamed(
          db,
          meals.map(({ mealName }) => mealName),
        );
        return meals.map((meal) => draftToRepeat(meal, dishes));
      }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? [];
}

/** What the user has said before about the dish of this name: one item or none. */
export function useDishesNamed(name: string): RememberedDish[] {
  const { data } = useQuery({
    queryKey: ['diary', 'dishes', foldText(name)],
    queryFn: () => read((db) => selectDishesNamed(db, [name])),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? [];
}

/** How many of the dish's meals, this one aside, the answers in the form would change. */
export function useEarlierMealCount(meal: MealDraft, mealId: string | null): number {
  const answers = answersGiven(meal);
  const { data } = useQuery({
    queryKey: ['diary', 'mealsNamed', foldText(meal.mealName)],
    queryFn: () => read((db) => selectMealsNamed(db, meal.mealName)),
    enabled: Object.keys(answers).length > 0,
    gcTime: 0,
  });
  return mealsCorrected(data?.filter((other) => other.mealId !== mealId) ?? [], answers).length;
}
