import { type Day, HOUR, MINUTE } from '../../diary/days';
import type { Moment } from '../../diary/entries';
import { PART_STARTS } from '../../diary/partsOfDay';

/** A time as people live it: one o'clock at night is hour 25 of the day before. */
export interface WakingTime {
  day: Day;
  hour: number;
  utcOffsetMinutes: number;
}

export function wakingTimeOf({ at, utcOffsetMinutes }: Moment): WakingTime {
  const hours = (at + utcOffsetMinutes * MINUTE) / HOUR;
  const day = Math.floor((hours - PART_STARTS.morning / 60) / 24);
  return { day, hour: hours - 24 * day, utcOffsetMinutes };
}

export const momentOf = ({ day, hour, utcOffsetMinutes }: WakingTime): Moment => ({
  at: (24 * day + hour) * HOUR - utcOffsetMinutes * MINUTE,
  utcOffsetMinutes,
});

/** The last of the times on each of their days. */
export const oneADay = (times: readonly WakingTime[]): WakingTime[] => [
  ...new Map(times.map((time) => [time.day, time])).values(),
];
