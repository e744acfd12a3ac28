import { HOUR } from '../diary/days';
import type { Moment } from '../diary/entries';
import type { Hours } from './findings';

/** For each moment, whether one of the others lies so many hours after it, both ends included. Both are oldest first. */
export function haveWithin(
  moments: readonly Moment[],
  others: readonly Moment[],
  { from, to }: Hours,
): boolean[] {
  let next = 0;
  return moments.map(({ at }) => {
    while (next < others.length && others[next]!.at < at + from * HOUR) next += 1;
    return next < others.length && others[next]!.at <= at + to * HOUR;
  });
}
