import { nameWords, type NameWord } from '../meals/nameWords';

const isKnown = ({ sense, isGuess }: NameWord): boolean => sense !== undefined && !isGuess;

/** Whether the word is known as it was typed, without a repair. */
export const isKnownWord = (word: string): boolean => nameWords(word).every(isKnown);
