import type { MealDraft } from '../../../domain/diary/mealDraft';

export interface MealProps {
  meal: MealDraft;
  onChange: (meal: MealDraft) => void;
}
