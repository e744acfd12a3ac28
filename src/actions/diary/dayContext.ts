import { read } from '../../db/connection';
import type { Database } from '../../db/database';
import { selectEntriesBetween, selectLatestMeals } from '../../db/entries';
import { withPresentRecipes } from '../../db/presentRecipes';
import { momentAmong, type DayContext } from '../../domain/diary/clocks';
import { dayOf, minuteOfDay, type Day } from '../../domain/diary/days';
import type { DiaryEntry, Moment } from '../../domain/diary/entries';
import { groupMeals, type Meal } from '../../domain/diary/meals';
import { dateOfTime } from '../../domain/diary/partsOfDay';
import { deviceClock } from '../../i18n/deviceClock';
import { momentNow } from '../../stores/clock';

const DAYS_AROUND = 2;
/** About a month of meals. */
const FOODS_WEIGHED = 200;

export const selectEntriesAround = (db: Database, day: Day): Promise<DiaryEntry[]> =>
  selectEntriesBetween(db, day - DAYS_AROUND, day + DAYS_AROUND);

export const readEntriesAround = (day: Day): Promise<DiaryEntry[]> =>
  read((db) => selectEntriesAround(db, day));

/** Newest first. */
export const readLatestMeals = async (): Promise<Meal[]> =>
  groupMeals(await read(async (db) => withPresentRecipes(db, await selectLatestMeals(db, FOODS_WEIGHED))));

export const contextOf = (entries: readonly DiaryEntry[]): DayContext => ({
  entries,
  now: momentNow(),
  deviceClock,
});

/** When something that is added to the date `day` happened: now, or on an earlier date at `minute`. Null is today. */
export async function momentToAddOn(day: Day | null, minute?: number): Promise<Moment> {
  const now = momentNow();
  if (day === null || day >= dayOf(now)) return now;
  return momentAmong(contextOf(await readEntriesAround(day)), day, minute ?? minuteOfDay(now));
}

/** The same for a day as people speak of it, whose small hours come after its evening. */
export async function momentInWakingDay(day: Day | null, minute = minuteOfDay(momentNow())): Promise<Moment> {
  const now = momentNow();
  if (day === null || day >= dayOf(now)) return now;
  const moment = momentAmong(contextOf(await readEntriesAround(day)), dateOfTime(day, minute), minute);
  return moment.at < now.at ? moment : now;
}
