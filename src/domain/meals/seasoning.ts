import type { Chances } from '../foods/contents';
import { isDrink } from './mealKind';
import { isFood, type MealKind, type MealWord } from './words/mealWord';

/** How much of a word's usual onion and heat is to be expected, by the taste of the foods beside it. */
const BY_TASTE = { savoury: 1, untold: 0.6, vegetableInSweet: 0.3, sweet: 0.04 };

/** A pie, a sauce and "Mexican" mean onion beside chicken, and none beside chocolate. */
export function shareByTaste(senses: readonly MealWord[]): number {
  const savoury = senses.filter(({ taste }) => taste === 'savoury');
  const sweet = senses.filter(({ taste }) => taste === 'sweet');
  if (savoury.length === 0) {
    if (sweet.length > 0) return BY_TASTE.sweet;
    return senses.some(({ role }) => role === 'dish') ? BY_TASTE.untold : BY_TASTE.savoury;
  }
  const isSweetDish = sweet.some(({ food, kind }) => food && (food.type !== 'plain' || isDrink(kind)));
  const isMild = savoury.every(
    ({ role, kind }) => role === 'ingredient' && kind !== 'meat' && kind !== 'fish',
  );
  return isMild && isSweetDish ? BY_TASTE.vegetableInSweet : BY_TASTE.savoury;
}

/** How often a cuisine before a food names a recipe, and not where the food is from. */
const NAMES_A_RECIPE: Partial<Record<MealKind, number>> = {
  meat: 1,
  fish: 1,
  tofu: 1,
  pulse: 1,
  grain: 1,
  pasta: 1,
  noodles: 1,
  vegetable: 0.55,
  potato: 0.55,
  egg: 0.55,
  // In Dutch, paprika is also the vegetable.
  spice: 0.4,
};
const SELDOM = 0.2;

/** "Thai chicken" is a recipe, but "Thai basil" and "Greek feta" are plain foods. */
export function shareOfStyle(senses: readonly MealWord[]): number {
  const foods = senses.filter(isFood);
  if (foods.length === 0) return 1;
  return Math.max(
    ...foods.map(({ role, kind = 'meal' }) => (role === 'dish' ? 1 : (NAMES_A_RECIPE[kind] ?? SELDOM))),
  );
}

/** Only guesses are scaled. */
export function seasoned(
  holds: Partial<Chances>,
  onionShare: number,
  heatShare = onionShare,
): Partial<Chances> {
  const { 'onion-garlic': onion = 0, spicy = 0 } = holds;
  if (onion === 0 && spicy === 0) return holds;
  return { ...holds, 'onion-garlic': onion < 1 ? onion * onionShare : 1, spicy: spicy * heatShare };
}
