import { scaled } from '../chances';
import type { MealWord, NameWord } from '../words/mealWord';

/** What the word at `at` means in its phrase, or undefined when that is what it means alone. */
export type Rule = (sense: MealWord, phrase: readonly NameWord[], at: number) => MealWord | undefined;

/** The share that is left of a food that only lends its taste or its name. */
export const HINT = 0.1;

export const hintOf = ({ holds, taste }: MealWord): MealWord => ({
  role: 'style',
  taste,
  holds: scaled(holds, HINT),
});

/** It is no longer the catalogue's food, but is still of that kind: rice noodles are cooked as noodles. */
export const withWheat = ({ role, kind, taste, holds }: MealWord, wheat: number): MealWord => ({
  role,
  kind,
  taste,
  holds: { ...holds, wheat: Math.min(wheat, holds.wheat ?? 0) },
});
