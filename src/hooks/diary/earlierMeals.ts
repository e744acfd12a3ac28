import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { read } from '../../db/connection';
import { selectDishesNamed } from '../../db/dishes';
import { selectLatestMeals, selectMealsNamedLike } from '../../db/entries';
import type { RememberedDish, MealEntry } from '../../domain/diary/entries';
import { draftToRepeat, type MealDraft } from '../../domain/diary/mealDraft';
import { usualMeals } from '../../domain/diary/usualMeals';
import { foldText } from '../../domain/text/foldText';

/** About a month of meals. */
const MEALS_WEIGHED = 120;
const USUAL_MEALS = 5;
const COMPLETIONS = 3;

// These queries keep nothing once closed: an outdated list would reorder under the user's finger.

/** The meals to offer again at this minute of the day. */
export function useUsualMeals(minute: number): MealEntry[] {
  const { data } = useQuery({
    queryKey: ['diary', 'latestMeals'],
    queryFn: () => read((db) => selectLatestMeals(db, MEALS_WEIGHED)),
    gcTime: 0,
  });
  return usualMeals(data ?? [], minute, USUAL_MEALS);
}

/** Earlier meals whose name holds what was typed, ready to be eaten again. Before any typing, the latest ones. */
export function useCompletions(typed: string): MealDraft[] {
  const { data } = useQuery({
    queryKey: ['diary', 'completions', foldText(typed)],
    queryFn: () =>
      read(async (db) => {
        const meals = await selectMealsNamedLike(db, typed, COMPLETIONS);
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
