import { SYMPTOMS } from '../../domain/diary/entries';
import type { Voice } from '../voice';

/** What the symptom total adds up, as words for inside a sentence. */
export const symptomNames = ({ t }: Voice): string[] =>
  SYMPTOMS.map((symptom) => t(`diary.symptoms.${symptom}`).toLowerCase());
