import { tzOffset } from '@date-fns/tz';
import type { Clock } from '../domain/diary/clocks';
import { DAY, type Day } from '../domain/diary/days';
import type { Moment } from '../domain/diary/entries';

/** "2027-01-13T08:00+09:00" as that instant on that clock. Without an offset, it is Amsterdam's in winter. */
export function momentAt(time: string): Moment {
  const [, wallClock = time, offset = '+01:00'] = /^(.*)([+-]\d\d:\d\d)$/.exec(time) ?? [];
  const at = Date.parse(wallClock + offset);
  return { at, utcOffsetMinutes: (Date.parse(`${wallClock}Z`) - at) / 60_000 };
}

/** The clock of a time zone such as "Asia/Bangkok". */
export const clockIn =
  (timeZone: string): Clock =>
  (at) =>
    tzOffset(timeZone, new Date(at));

/** "2027-01-13" as a day. */
export const dayOn = (date: string): Day => Date.parse(date) / DAY;
