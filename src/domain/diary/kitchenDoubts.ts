import { LIKELY } from '../foods/contents';
import { readMealName } from '../meals/readMealName';
import type { RememberedDish } from './entries';
import type { Kitchen } from './kitchen';

/** One or two dishes can be exceptions. This many are a habit. */
export const SEVERAL_DISHES = 3;

/** How many home-made dishes the user has corrected to what the other kind of kitchen would have given. */
export function countKitchenDoubts(dishes: readonly RememberedDish[], kitchen: Kitchen | null): number {
  const cooksWithOnion = kitchen?.at(-1)?.cooksWithOnion ?? true;
  return dishes.filter(({ mealName, answers }) => {
    if (answers['onion-garlic'] !== !cooksWithOnion) return false;
    const { chances, onionBesidesCook } = readMealName(mealName);
    return chances['onion-garlic'] >= LIKELY && onionBesidesCook < LIKELY;
  }).length;
}

/** Why the kitchen question is due, if it is. `doubtsSeen` is null until it was first answered or waved away. */
export function reasonToAsk(
  kitchen: Kitchen | null,
  doubts: number,
  doubtsSeen: number | null,
): 'first' | 'corrections' | null {
  if (doubts >= (doubtsSeen ?? 0) + SEVERAL_DISHES) return 'corrections';
  return kitchen === null && doubtsSeen === null ? 'first' : null;
}
