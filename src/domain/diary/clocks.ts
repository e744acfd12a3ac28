import { DAY, dayOf, MINUTE, minuteOfDay, type Day } from './days';
import type { DiaryEntry, Moment } from './entries';

/** The clock of a place: its minutes east of UTC at an instant. */
export type Clock = (at: number) => number;

export const momentOn = (clock: Clock, at: number): Moment => ({ at, utcOffsetMinutes: clock(at) });

export const isOn = (clock: Clock, { at, utcOffsetMinutes }: Moment): boolean =>
  clock(at) === utcOffsetMinutes;

/** When the clock shows that day and minute. A time that is skipped in spring moves on by an hour. */
export function momentShowing(clock: Clock, day: Day, minute: number): Moment {
  const shown = day * DAY + minute * MINUTE;
  const withOffset = (offset: number): Moment => momentOn(clock, shown - offset * MINUTE);
  const beforeChange = withOffset(clock(shown - DAY));
  const afterChange = withOffset(beforeChange.utcOffsetMinutes);
  return afterChange.utcOffsetMinutes === beforeChange.utcOffsetMinutes ? afterChange : beforeChange;
}

/** The device's clock has its summer time. Of any other clock only the offset is known. */
const clockOf = (moment: Moment, deviceClock: Clock): Clock =>
  isOn(deviceClock, moment) ? deviceClock : () => moment.utcOffsetMinutes;

/** Another day and minute on the moment's own clock. */
export function movedTo(moment: Moment, deviceClock: Clock, day: Day, minute: number): Moment {
  const { at, utcOffsetMinutes } = moment;
  if (day === dayOf(moment) && minute === minuteOfDay(moment)) return { at, utcOffsetMinutes };
  return momentShowing(clockOf(moment, deviceClock), day, minute);
}

/** What tells where the user was on some day. */
export interface Whereabouts {
  /** Those of the days around it. */
  entries: readonly Moment[];
  now: Moment;
  deviceClock: Clock;
}

export interface DayContext extends Whereabouts {
  entries: readonly DiaryEntry[];
}

/**
 * What a time can mean: one moment for each clock around it, the likeliest first. That is the clock of the
 * nearest entry, that day's before any other, and the present counts as an entry. A clock on which the time
 * is still to come goes last.
 */
export function readingsOf({ entries, now, deviceClock }: Whereabouts, day: Day, minute: number): Moment[] {
  const distance = (moment: Moment): number =>
    Math.abs((dayOf(moment) - day) * DAY + (minuteOfDay(moment) - minute) * MINUTE) +
    (dayOf(moment) === day ? 0 : DAY);
  const nearestFirst = [now, ...entries].sort((a, b) => distance(a) - distance(b));
  const readings = oneForEachOffset(
    oneForEachOffset(nearestFirst).map((moment) => movedTo(moment, deviceClock, day, minute)),
  );
  return readings.sort((a, b) => Number(a.at > now.at) - Number(b.at > now.at));
}

function oneForEachOffset(moments: readonly Moment[]): Moment[] {
  const offsets = moments.map(({ utcOffsetMinutes }) => utcOffsetMinutes);
  return moments.filter(({ utcOffsetMinutes }, index) => offsets.indexOf(utcOffsetMinutes) === index);
}

/** When something happened that is logged afterwards. */
export const momentAmong = (whereabouts: Whereabouts, day: Day, minute: number): Moment =>
  readingsOf(whereabouts, day, minute)[0]!;
