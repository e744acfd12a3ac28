import type { Language } from '../language';

/** A dish that a label may name without its sub-list. Typed meals have their own words, in `meals/`. */
export interface DishRecipe {
  /** Ids of foods that nearly every recipe has. */
  holds: readonly string[];
  /** Comma-separated. */
  names: Record<Language, string>;
}
