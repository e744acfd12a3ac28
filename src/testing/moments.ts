import type { Moment } from '../domain/diary/entries';

/** "2027-01-13T08:00+09:00" as that instant on that clock. Without an offset, it is Amsterdam's in winter. */
export function momentAt(time: string): Moment {
  const [, wallClock = time, offset = '+01:00'] = /^(.*)([+-]\d\d:\d\d)$/.exec(time) ?? [];
  const at = Date.parse(wallClock + offset);
  return { at, utcOffsetMinutes: (Date.parse(`${wallClock}Z`) - at) / 60_000 };
}
