import type { MealEntry } from '../diary/entries';
import { contentsOf } from '../diary/mealContents';
import { FODMAP_GROUPS, type FodmapGroup } from '../fodmapGroups';
import { foodById, TRACE_WEIGHT } from '../foods/catalogue';
import { familyOf } from '../foods/families';
import { contentOf } from '../foods/holdings';
import { readMealName } from '../meals/readMealName';
import type { TriggerMatch } from '../scoring/assessment';
import { chanceOfTested, type TestSubject } from './result';

/** Foods that dietitians test a group with, because they hold no other. */
export const USUAL_TEST_FOODS: Record<FodmapGroup, readonly string[]> = {
  fructans: ['onion', 'garlic', 'wheat'],
  GOS: ['chickpea'],
  lactose: ['milk', 'yoghurt'],
  fructose: ['mango'],
  sorbitol: ['apricot'],
  mannitol: ['celery'],
};

/** The group that a test of this food speaks for. People react differently to each source of fructans. */
export function groupTestedBy(foodId: string): Exclude<FodmapGroup, 'fructans'> | null {
  const group = FODMAP_GROUPS.find((each) => USUAL_TEST_FOODS[each].includes(foodId));
  return group && group !== 'fructans' ? group : null;
}

/** What the days without go without. A meal's name can't tell onion from garlic, so they go together. */
export function leftOutFor(foodId: string): TestSubject {
  const content = groupTestedBy(foodId) ?? familyOf(foodId);
  return content ? { kind: 'content', key: content } : { kind: 'food', key: foodId };
}

/** The chance that a food in the diary holds what a test of `foodId` leaves out. */
export function chanceOfLeftOut(foodId: string, food: MealEntry): number {
  return chanceOfTested(leftOutFor(foodId), contentsOf(food));
}

/** That chance for the food itself, by its name. It is low for a trace, such as malt extract. */
export function chanceInPortion(foodId: string): number {
  return chanceOfTested(leftOutFor(foodId), readMealName(foodById(foodId)?.name.en ?? foodId));
}

/** The foods to test a pattern's or a tolerance's subject with. None for a dish, coffee and the like. */
export function testFoodsFor({ kind, key }: { kind: string; key: string }): readonly string[] {
  if (kind === 'group') return USUAL_TEST_FOODS[key as FodmapGroup];
  if (kind === 'food') return foodById(key) ? [key] : [];
  return kind === 'meal' ? [] : USUAL_TEST_FOODS.fructans.filter((foodId) => familyOf(foodId) === key);
}

/** What a product shows of that which a test leaves out: the foods it holds, or else those that may hide it. */
export function leftOutAmong(foodId: string, matches: readonly TriggerMatch[]): TriggerMatch[] {
  const { kind, key } = leftOutFor(foodId);
  const isLeftOut = (match: TriggerMatch): boolean =>
    kind === 'food'
      ? match.foodId === key
      : match.groups.some((group) => contentOf(match.foodId, group) === key);
  const found = matches.filter((match) => isLeftOut(match) && (match.certain || match.weight > TRACE_WEIGHT));
  return found.some(({ certain }) => certain) ? found.filter(({ certain }) => certain) : found;
}
