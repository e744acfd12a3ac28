import type { Factor } from '../patterns/findings';

/** Sleep, a period and medication are as private as a note's text. The summary is built around a change of diet. */
export const isShared = (factor: Factor, withNotes: boolean): boolean =>
  withNotes || factor === 'diet-change' || factor === 'stress';
