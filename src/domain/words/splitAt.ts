/** The runs between boundaries, empty ones too, as `split` gives them for a string. */
export function splitAt<Word>(words: readonly Word[], isBoundary: (word: Word) => boolean): Word[][] {
  const runs: Word[][] = [[]];
  for (const word of words) {
    if (isBoundary(word)) runs.push([]);
    else runs.at(-1)!.push(word);
  }
  return runs;
}
