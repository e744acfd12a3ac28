import { dayOf, minuteOfDay, MINUTES_IN_DAY, type Day } from './days';
import type { Moment } from './entries';

/** The parts that most people are awake for. */
export const WAKING_PARTS = ['morning', 'afternoon', 'evening'] as const;

export type WakingPart = (typeof WAKING_PARTS)[number];
export type PartOfDay = 'night' | WakingPart;

/** In minutes of the day. */
export const PART_STARTS: Record<WakingPart, number> = {
  morning: 5 * 60,
  afternoon: 12 * 60,
  evening: 17 * 60,
};

export const isInSmallHours = (minute: number): boolean => minute < PART_STARTS.morning;

/** The last minute of the part that a minute lies in. */
export const endOfPart = (minute: number): number =>
  (Object.values(PART_STARTS).find((start) => start > minute) ?? MINUTES_IN_DAY) - 1;

/** The date of a time on a day as people speak of it: Monday at 01:00 is on Tuesday. */
export const dateOfTime = (wakingDay: Day, minute: number): Day => wakingDay + Number(isInSmallHours(minute));

export function partOfDay(moment: Moment): PartOfDay {
  return WAKING_PARTS.filter((part) => minuteOfDay(moment) >= PART_STARTS[part]).at(-1) ?? 'night';
}

/** The day as people speak of it: the small hours still belong to the day before. */
export const wakingDayOf = (moment: Moment): Day => dayOf(moment) - (partOfDay(moment) === 'night' ? 1 : 0);

export function wakingPartOf(moment: Moment): WakingPart {
  const part = partOfDay(moment);
  return part === 'night' ? 'evening' : part;
}
