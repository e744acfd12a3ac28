import type { Day } from './days';

/** Splits days that are in order wherever the next is more than `longestStep` days later. */
export function runsOf(days: readonly Day[], longestStep: number): Day[][] {
  const runs: Day[][] = [];
  for (const day of days) {
    const run = runs.at(-1);
    if (run && day - run.at(-1)! <= longestStep) run.push(day);
    else runs.push([day]);
  }
  return runs;
}
