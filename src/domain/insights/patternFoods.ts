import type { Food } from '../lexicon/food';
import { foodById } from '../lexicon/foods';
import type { Pattern } from '../patterns/findings';

/** Most eaten first. A restored diary can hold an id that the lexicon lacks. */
export function foodsBehind(pattern: Pattern): { food: Food; count: number }[] {
  return pattern.evidence.foods.flatMap(({ foodId, count }) => {
    const food = foodById(foodId);
    return food ? [{ food, count }] : [];
  });
}
