import type { NameWord } from './words/mealWord';

// A phrase is the words between two of "and", "with" and a comma. Within one, a word can change what another means.

export const isJoiner = (word: NameWord | undefined): boolean =>
  word?.sense?.role === 'and' || word?.sense?.role === 'with';

export function splitAt(words: readonly NameWord[], isBoundary: (word: NameWord) => boolean): NameWord[][] {
  const runs: NameWord[][] = [[]];
  for (const word of words) {
    if (isBoundary(word)) runs.push([]);
    else runs.at(-1)!.push(word);
  }
  return runs.filter((run) => run.length > 0);
}

export const phrasesOf = (words: readonly NameWord[]): NameWord[][] => splitAt(words, isJoiner);
