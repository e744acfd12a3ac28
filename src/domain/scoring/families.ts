import { TRIGGERS } from '../foods/catalogue';
import { FOOD_FAMILIES, MAY_HIDE_ONION } from '../foods/families';
import { AGAIN_WEIGHT } from '../foods/weights';
import type { FoundFood } from '../labels/labelReading';

/** Foods that bring the same FODMAP from the same source. Four polyols in one gum are not four portions. */
const FAMILIES: readonly (readonly string[])[] = [
  [...FOOD_FAMILIES['onion-garlic'], ...MAY_HIDE_ONION],
  FOOD_FAMILIES.wheat,
  ['inulin', 'oligofructose', 'fibre'],
  TRIGGERS.filter(({ groups }) => groups.includes('lactose')).map(({ id }) => id),
  TRIGGERS.filter(
    ({ kind, groups }) =>
      kind === 'sweetener' && (groups.includes('sorbitol') || groups.includes('mannitol')),
  ).map(({ id }) => id),
];

const FAMILY_OF = new Map(FAMILIES.flatMap((family) => family.map((id) => [id, family])));

export const areOneFamily = (one: FoundFood, other: FoundFood): boolean =>
  FAMILY_OF.get(one.foodId)?.includes(other.foodId) ?? false;

const weightAgain = ({ weight }: FoundFood): number => Math.min(weight, AGAIN_WEIGHT);

/** Of each family, only the member that gives the highest score keeps its weight. Of equals, a certain one does. */
export function countFamiliesOnce(
  foods: readonly FoundFood[],
  factorOf: (food: FoundFood) => number,
): FoundFood[] {
  const gain = (food: FoundFood): number => (food.weight - weightAgain(food)) * factorOf(food);
  const outweighs = (food: FoundFood, other: FoundFood): boolean =>
    (gain(food) - gain(other) || Number(other.doubt !== null) - Number(food.doubt !== null)) > 0;

  const inFull = new Map<readonly string[], FoundFood>();
  for (const food of foods) {
    const family = FAMILY_OF.get(food.foodId);
    const best = family && inFull.get(family);
    if (family && (!best || outweighs(food, best))) inFull.set(family, food);
  }
  return foods.map((food) => {
    const family = FAMILY_OF.get(food.foodId);
    const isAgain = family && inFull.get(family) !== food && food.amount !== 'small';
    return isAgain ? { ...food, amount: 'again', weight: weightAgain(food) } : food;
  });
}
