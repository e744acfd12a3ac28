import type { MealContents } from '../diary/entries';
import { FODMAP_GROUPS, type FodmapGroup } from '../fodmapGroups';
import { CONFIDENT_FROM, type FoundFood, type LabelReading } from './labelReading';

export type MealFood = Pick<FoundFood, 'foodId' | 'groups' | 'doubt'>;

/** `isExplained` says that a meal without trigger foods is known to hold none. */
export function mealContentsOf(foods: readonly MealFood[], isExplained: boolean): MealContents {
  const holding = (group: FodmapGroup): MealFood[] => foods.filter((food) => food.groups.includes(group));
  const groups = FODMAP_GROUPS.filter((group) => holding(group).length > 0);
  return {
    groups: groups.length > 0 || isExplained ? groups : null,
    doubtfulGroups: groups.filter((group) => holding(group).every((food) => food.doubt !== null)),
    foodIds: [...new Set(foods.map((food) => food.foodId))],
  };
}

/** The groups of a meal that is linked to a scan. */
export function mealGroupsOf({ foods, isList, confidence, wasCut }: LabelReading): MealContents {
  return mealContentsOf(foods, isList && !wasCut && confidence >= CONFIDENT_FROM);
}
