import { MEDICINE_NAMES } from '../../remedies/medicineNames';
import { words, type MealWordList } from './mealWord';

/** Medicine is never a food. */
export const MEDICINES: readonly MealWordList[] = words('ingredient', { kind: 'medicine' }, [
  [{}, MEDICINE_NAMES],
]);
