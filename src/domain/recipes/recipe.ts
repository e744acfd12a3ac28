export const MAX_SERVINGS = 99;

/** What a recipe says besides its foods. */
export interface Recipe {
  /** Its title, or else its first ingredients. */
  name: string;
  /** The number that it is judged by: the user's, or else its own, or else 1. */
  servings: number;
  /** The number that its text gives. */
  statedServings: number | null;
  /** The foods that are not counted because the recipe offers another in their place, as printed. */
  passedOver: readonly string[];
}
