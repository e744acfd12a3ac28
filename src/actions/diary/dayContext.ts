import { read } from '../../db/connection';
import { selectEntriesBetween } from '../../db/entries';
import { momentAmong, type DayContext } from '../../domain/diary/clocks';
import { dayOf, minuteOfDay, type Day } from '../../domain/diary/days';
import type { DiaryEntry, Moment } from '../../domain/diary/entries';
import { deviceClock } from '../../i18n/deviceClock';
import { momentNow } from '../../stores/clock';

const DAYS_AROUND = 2;

export const readEntriesAround = (day: Day): Promise<DiaryEntry[]> =>
  read((db) => selectEntriesBetween(db, day - DAYS_AROUND, day + DAYS_AROUND));

export const contextOf = (entries: readonly DiaryEntry[]): DayContext => ({
  entries,
  now: momentNow(),
  deviceClock,
});

/** When something that is added to `day` happened: now, or on an earlier day at `minute`. */
export async function momentToAddOn(day: Day, minute?: number): Promise<Moment> {
  const now = momentNow();
  if (day >= dayOf(now)) return now;
  return momentAmong(contextOf(await readEntriesAround(day)), day, minute ?? minuteOfDay(now));
}
