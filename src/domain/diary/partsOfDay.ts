import { dayOf, minuteOfDay, type Day } from './days';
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

export function partOfDay(moment: Moment): PartOfDay {
  return WAKING_PARTS.filter((part) => minuteOfDay(moment) >= PART_STARTS[part]).at(-1) ?? 'night';
}

/** The day as people speak of it: the small hours still belong to the day before. */
export const wakingDayOf = (moment: Moment): Day => dayOf(moment) - (partOfDay(moment) === 'night' ? 1 : 0);

export function wakingPartOf(moment: Moment): WakingPart {
  const part = partOfDay(moment);
  return part === 'night' ? 'evening' : part;
}
