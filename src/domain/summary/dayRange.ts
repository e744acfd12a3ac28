import type { Day } from '../diary/days';

export const SHORTEST_RANGE = 7;
export const LONGEST_RANGE = 90;

/** Both days included. */
export interface DayRange {
  first: Day;
  last: Day;
}

export const lengthOf = ({ first, last }: DayRange): number => last - first + 1;

export const isWithin = ({ first, last }: DayRange, day: Day): boolean => day >= first && day <= last;

export const rangeEnding = (last: Day, length: number): DayRange => ({ first: last - length + 1, last });

const clamp = (value: number, lowest: number, highest: number): number =>
  Math.max(lowest, Math.min(highest, value));

const SHORTEST_FIRST_RANGE = 14;

/** The range that a summary opens on: all that the diary has, since two weeks seldom show a change or a pattern. */
export const rangeSince = (firstLoggedDay: Day, today: Day): DayRange =>
  rangeEnding(today, clamp(today - firstLoggedDay + 1, SHORTEST_FIRST_RANGE, LONGEST_RANGE));

/** Moves one end, and the other only as far as needed for 7 to 90 days that end by today. */
export function withEndMoved(range: DayRange, end: keyof DayRange, day: Day, today: Day): DayRange {
  if (end === 'last') {
    const last = Math.min(day, today);
    return rangeEnding(last, clamp(last - range.first + 1, SHORTEST_RANGE, LONGEST_RANGE));
  }
  const first = Math.min(day, today - SHORTEST_RANGE + 1);
  return { first, last: first + clamp(range.last - first + 1, SHORTEST_RANGE, LONGEST_RANGE) - 1 };
}
