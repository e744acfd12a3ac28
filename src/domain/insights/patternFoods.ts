import type { Food } from '../lexicon/food';
import { foodById } from '../lexicon/foods';
import type { Pattern } from '../patterns/findings';

/** Most eaten first. For a group, only its own foods: the milk in an onion soup is not behind fructans. */
export function foodsBehind(pattern: Pattern): { food: Food; count: number }[] {
  return pattern.evidence.foods.flatMap(({ foodId, count }) => {
    const food = foodById(foodId);
    return food && (pattern.kind === 'meal' || food.groups.includes(pattern.key)) ? [{ food, count }] : [];
  });
}
