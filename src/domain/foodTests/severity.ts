import { SYMPTOMS, type SymptomEntry } from '../diary/entries';
import { valueOf } from './chart';

/** By its total, or by one symptom. */
const reaches =
  (total: number, level: number) =>
  (rating: SymptomEntry): boolean =>
    valueOf(rating, 'total') >= total || SYMPTOMS.some((symptom) => valueOf(rating, symptom) >= level);

export const isMild = (rating: SymptomEntry): boolean => !reaches(5, 4)(rating);
/** From here on, a test offers to stop or to wait. */
export const isModerate = reaches(12, 7);
/** From here on, no food is cleared. */
export const isStrong = reaches(18, 7);
