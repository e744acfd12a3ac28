import type { RememberedDish } from '../../../domain/diary/entries';
import type { MealDraft } from '../../../domain/diary/mealDraft';

export interface MealProps {
  meal: MealDraft;
  onChange: (meal: MealDraft) => void;
}

export interface DishProps extends MealProps {
  /** What is remembered under the meal's name. */
  dishes: readonly RememberedDish[];
}
