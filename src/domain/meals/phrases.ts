import { splitAt } from '../words/splitAt';
import type { NameWord } from './words/mealWord';

// A phrase is the words between two of "and", "with" and a comma. Within one, a word can change what another means.

export const isJoiner = (word: NameWord | undefined): boolean =>
  word?.sense?.role === 'and' || word?.sense?.role === 'with';

const hasWords = (run: readonly NameWord[]): boolean => run.length > 0;

export const splitAtSigns = (words: readonly NameWord[]): NameWord[][] =>
  splitAt(words, ({ isSign }) => isSign).filter(hasWords);

export const phrasesOf = (words: readonly NameWord[]): NameWord[][] =>
  splitAt(words, isJoiner).filter(hasWords);
