import type { Moment } from './entries';

const MINUTE = 60_000;
const DAY = 86_400_000;

/** A calendar day, counted from 1970-01-01, so that stepping and ranges are plain arithmetic. */
export type Day = number;

const wallClock = ({ at, utcOffsetMinutes }: Moment): number => at + utcOffsetMinutes * MINUTE;

/** The day on which the moment was logged, on the clock of that place. */
export function dayOf(moment: Moment): Day {
  return Math.floor(wallClock(moment) / DAY);
}

export function minuteOfDay(moment: Moment): number {
  return Math.floor((wallClock(moment) - dayOf(moment) * DAY) / MINUTE);
}

/** The date as a moment on this device's clock. */
export function momentOf(date: Date): Moment {
  return { at: date.getTime(), utcOffsetMinutes: 0 - date.getTimezoneOffset() };
}

/** A local date that shows the given day and minute, for formatting and pickers. */
export function dateOfDay(day: Day, minute: number = 12 * 60): Date {
  return new Date(1970, 0, 1 + day, 0, minute);
}
