/** Foods whose tolerance people set together. */
export const FOOD_FAMILIES = {
  'onion-garlic': ['onion', 'garlic', 'shallot', 'leek', 'spring-onion'],
  wheat: ['wheat', 'rye', 'barley', 'spelt', 'kamut', 'sourdough', 'malted-barley', 'malt-extract'],
} as const satisfies Record<string, readonly string[]>;

export type FoodFamily = keyof typeof FOOD_FAMILIES;

export function familyOf(foodId: string): FoodFamily | undefined {
  const families = Object.keys(FOOD_FAMILIES) as FoodFamily[];
  return families.find((family) => FOOD_FAMILIES[family].some((id) => id === foodId));
}

export const ONION_AND_GARLIC: readonly string[] = ['onion', 'garlic'];

/** These count only because they can hold onion or garlic, so those two's own tolerances apply to them. */
export const MAY_HIDE_ONION: readonly string[] = [
  'stock',
  'dried-vegetables',
  'savoury-preparation',
  'table-sauce',
  'spices',
  'flavouring',
  'garlic-oil',
];
