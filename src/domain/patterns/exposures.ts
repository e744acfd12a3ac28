import { contentsOf, likelyGroups } from '../diary/mealContents';
import type { MealEntry } from '../diary/entries';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { foldText } from '../text/foldText';
import { type MealOutcome, MIN_EXPOSURES, type PatternSubject } from './findings';
import { forEachInSlices, type Sliced } from './slices';

/** Gives all spellings of a meal's name the one that was typed last. */
export type DishOf = (meal: MealEntry) => string;

/** A group or a dish with its meals that had a follow-up, oldest first. */
export interface Exposures {
  subject: PatternSubject;
  meals: MealOutcome[];
}

export function* nameDishes(meals: readonly MealEntry[]): Sliced<DishOf> {
  const folded = new Map<string, string>();
  const lastTyped = new Map<string, string>();
  yield* forEachInSlices(meals, ({ mealName }) => {
    const key = folded.get(mealName) ?? foldText(mealName);
    folded.set(mealName, key);
    lastTyped.set(key, key === '' ? '' : mealName);
  });
  return ({ mealName }) => lastTyped.get(folded.get(mealName) ?? '') ?? '';
}

/** The groups and dishes that were eaten often enough to be a pattern. */
export function* collectExposures(outcomes: readonly MealOutcome[], dishOf: DishOf): Sliced<Exposures[]> {
  const groups = FODMAP_GROUPS.map((key) => ({
    subject: { kind: 'group', key } as const,
    meals: [] as MealOutcome[],
  }));
  const dishes = new Map<string, Exposures>();
  yield* forEachInSlices(outcomes, (followed) => {
    const held = likelyGroups(contentsOf(followed.meal).chances);
    for (const { subject, meals } of groups) {
      if (held.includes(subject.key)) meals.push(followed);
    }
    const key = dishOf(followed.meal);
    const dish = dishes.get(key);
    if (dish) dish.meals.push(followed);
    else if (key !== '') dishes.set(key, { subject: { kind: 'meal', key }, meals: [followed] });
  });
  return [...groups, ...dishes.values()].filter(({ meals }) => meals.length >= MIN_EXPOSURES);
}
