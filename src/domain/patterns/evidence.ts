import { contentsOf } from '../diary/mealContents';
import { foodById } from '../lexicon/foods';
import type { DishOf, Exposures } from './exposures';
import type { MealOutcome, PatternEvidence } from './findings';
import { forEachInSlices, type Sliced } from './slices';

/** Whole numbers, from which a mean or a lift is one division. */
export interface Tally {
  count: number;
  sum: number;
}

export function tallyOutcomes(meals: readonly MealOutcome[]): Tally {
  return { count: meals.length, sum: meals.reduce((sum, { outcome }) => sum + outcome, 0) };
}

function countOne(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

const mostFirst = (counts: Map<string, number>): [string, number][] =>
  [...counts].sort((a, b) => b[1] - a[1]);

export function* gatherEvidence(
  { subject, meals }: Exposures,
  others: Tally,
  dishOf: DishOf,
): Sliced<PatternEvidence> {
  const foods = new Map<string, number>();
  const dishes = new Map<string, number>();
  const delays: number[] = [];
  yield* forEachInSlices(meals, ({ meal, outcome, delayHours }) => {
    for (const foodId of contentsOf(meal).foodIds) countOne(foods, foodId);
    countOne(dishes, dishOf(meal));
    if (outcome > 0) delays.push(delayHours);
  });
  dishes.delete('');
  const middleDelay = Float64Array.from(delays).sort()[(delays.length - 1) >> 1];
  return {
    meals: [...meals].reverse(),
    otherMeals: { count: others.count, meanAfter: others.count > 0 ? others.sum / others.count : null },
    usualDelayHours: middleDelay === undefined ? null : Math.round(middleDelay),
    foods: mostFirst(foods)
      .filter(([foodId]) => subject.kind === 'meal' || foodById(foodId)?.groups.includes(subject.key))
      .map(([foodId, count]) => ({ foodId, count })),
    dishes: mostFirst(dishes).map(([name, count]) => ({ name, count })),
  };
}
