import type { Language } from '../language';

/** What people call a meal, with the trigger foods of its usual recipe. */
export interface DishRecipe {
  /** Ids of foods that nearly every recipe has. */
  holds: readonly string[];
  /** Ids of foods that many recipes have. They give doubtful groups. */
  mayHold: readonly string[];
  /** Comma-separated. */
  names: Record<Language, string>;
}
