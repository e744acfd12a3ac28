import { HOUR } from '../diary/days';
import type { Moment } from '../diary/entries';

type Timed = Pick<Moment, 'at'>;

const CHECK_IN_HOURS = 2;

/** Entries that follow each other closely tell of one moment, and must not count as several. */
export function checkInsOf<Item extends Timed>(items: readonly Item[]): Item[][] {
  const checkIns: Item[][] = [];
  for (const item of items) {
    const last = checkIns.at(-1);
    if (last && item.at - last[0]!.at < CHECK_IN_HOURS * HOUR) last.push(item);
    else checkIns.push([item]);
  }
  return checkIns;
}

/** Of the entries that tell of one moment, the highest. */
export const highestOfEach = <Item extends Timed>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
): Item[] =>
  checkInsOf(items).map((together) => together.reduce((a, b) => (valueOf(b) > valueOf(a) ? b : a)));
