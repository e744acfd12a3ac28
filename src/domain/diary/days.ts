import type { Moment } from './entries';

export const MINUTE = 60_000;
export const HOUR = 3_600_000;
export const DAY = 86_400_000;
export const MINUTES_IN_DAY = DAY / MINUTE;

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

/** A date that shows the given day and minute, only for formatting: on a phone its instant may be hours off. */
export function dateOfDay(day: Day, minute: number = 12 * 60): Date {
  return new Date(1970, 0, 1 + day, 0, minute);
}

/** From 0 for Monday to 6 for Sunday. */
export const weekdayOf = (day: Day): number => (((day + 3) % 7) + 7) % 7;

/** The Monday on or before the day. */
export function weekStartOf(day: Day): Day {
  return day - weekdayOf(day);
}

/** "07:30". Not through a date, which would skip the hour that the device's clock skips in spring. */
export function clockText(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** "UTC+9", "UTC−3:30" */
export function offsetText({ utcOffsetMinutes }: Moment): string {
  if (utcOffsetMinutes === 0) return 'UTC';
  const size = clockText(Math.abs(utcOffsetMinutes)).replace(/^0|:00$/g, '');
  return `UTC${utcOffsetMinutes > 0 ? '+' : '−'}${size}`;
}
