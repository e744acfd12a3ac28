import { getCalendars } from 'expo-localization';
import type { Clock } from '../domain/diary/clocks';
import { MINUTE } from '../domain/diary/days';

const WALL_CLOCK = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
} as const;

let latest: { zone: string | null; format: Intl.DateTimeFormat } | undefined;

/** A new format takes the phone's present zone. It is not given the name: iOS refuses some, such as India's. */
function presentFormat(): Intl.DateTimeFormat {
  const zone = getCalendars()[0].timeZone;
  if (latest?.zone !== zone) latest = { zone, format: new Intl.DateTimeFormat('en-US', WALL_CLOCK) };
  return latest.format;
}

/** Not by `Date`, which in Hermes keeps the time zone that the app started in (facebook/hermes#1751). */
export const deviceClock: Clock = (at) => {
  const shown = presentFormat().format(at).match(/\d+/g) ?? [];
  const [month = NaN, day, year = NaN, hour = NaN, minute] = shown.map(Number);
  // Some versions write the hour after midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE - Math.floor(at / MINUTE);
};
