import type { Day } from '../domain/diary/days';
import type { DiaryEntry, MealEntry } from '../domain/diary/entries';
import { inKitchen } from '../domain/diary/kitchen';
import { listedIn } from '../domain/diary/listedContents';
import type { ScanChange } from '../domain/scan/scanLists';
import { foldText } from '../domain/text/foldText';
import { toSqlJson, type Database, type SqlValue } from './database';
import { deleteRowsByKey, selectRows, selectRowsByKey, upsertRows } from './rows';
import { selectSetting } from './settings';

/** With the kitchen's answer on each meal, which all that reads a meal's contents needs. */
async function selectInKitchen(db: Database, clauses: string, params: SqlValue[]): Promise<DiaryEntry[]> {
  return inKitchen(await selectRows(db, 'entries', clauses, params), await selectSetting(db, 'kitchen'));
}

/** Both days included, oldest first. */
export function selectEntriesBetween(db: Database, first: Day, last: Day): Promise<DiaryEntry[]> {
  return selectInKitchen(db, 'WHERE day BETWEEN ? AND ? ORDER BY day, at, id', [first, last]);
}

export const selectEntriesById = (db: Database, ids: readonly string[]): Promise<DiaryEntry[]> =>
  selectRowsByKey(db, 'entries', ids);

/** The entry, with the other foods of its meal if it is one. */
export function selectEntriesSavedWith(db: Database, id: string): Promise<DiaryEntry[]> {
  const clauses = 'WHERE id = ? OR mealId = (SELECT mealId FROM entries WHERE id = ?) ORDER BY id';
  return selectInKitchen(db, clauses, [id, id]);
}

export const selectMealsNamed = (db: Database, name: string): Promise<MealEntry[]> =>
  selectInKitchen(db, 'WHERE mealKey = ?', [foldText(name)]) as Promise<MealEntry[]>;

/** Newest first, but a meal's foods in their own order. */
export function selectLatestMeals(db: Database, count: number): Promise<MealEntry[]> {
  const clauses = "WHERE type = 'meal' ORDER BY day DESC, at DESC, id LIMIT ?";
  return selectInKitchen(db, clauses, [count]) as Promise<MealEntry[]>;
}

export const selectNotesSince = (db: Database, first: Day): Promise<DiaryEntry[]> =>
  selectRows(db, 'entries', "WHERE type = 'note' AND day >= ?", [first]);

// A match at the start of the name comes first, then one at the start of a word, then one inside a compound.
const NAMES_HOLDING = `
  JOIN (
    SELECT rowid AS latest, max(at) AS latestAt,
      (instr(mealKey, typed) = 1) + (instr(' ' || mealKey, ' ' || typed) > 0) AS fit
    FROM entries, (SELECT ? AS typed)
    WHERE mealKey IS NOT NULL AND instr(mealKey, typed) > 0
    GROUP BY mealKey ORDER BY fit DESC, latestAt DESC LIMIT ?
  ) ON entries.rowid = latest
  ORDER BY fit DESC, latestAt DESC`;

/** The latest meal of each name that holds the text, best fit first. */
export function selectMealsNamedLike(db: Database, text: string, count: number): Promise<MealEntry[]> {
  return selectRows(db, 'entries', NAMES_HOLDING, [foldText(text), count]) as Promise<MealEntry[]>;
}

const BEFORE_ANY_DAY = -1e9;

async function selectDay(db: Database, clauses: string, params: SqlValue[]): Promise<Day | null> {
  return (
    (await db.getFirstAsync<{ day: Day }>(`SELECT day FROM entries ${clauses} LIMIT 1`, params))?.day ?? null
  );
}

/** The first day with an entry, from the given day on. */
export const selectFirstDay = (db: Database, from: Day = BEFORE_ANY_DAY): Promise<Day | null> =>
  selectDay(db, 'WHERE day >= ? ORDER BY day', [from]);

export const selectLastDay = (db: Database): Promise<Day | null> => selectDay(db, 'ORDER BY day DESC', []);

export const upsertEntries = (db: Database, entries: readonly DiaryEntry[]): Promise<void> =>
  upsertRows(db, 'entries', entries);

/** Gives the meals of these scans what their lists say now, where that is something else. */
export async function relistMeals(db: Database, changes: readonly ScanChange[]): Promise<void> {
  const meals = (await selectRows(db, 'entries', 'WHERE scanId IN (SELECT value FROM json_each(?))', [
    toSqlJson(changes.map(({ after }) => after.id)),
  ])) as MealEntry[];
  const relisted = changes.flatMap(({ before, after }) => {
    const logged = meals.filter(({ scanId }) => scanId === after.id);
    if (logged.length === 0) return [];
    const listed = listedIn(after);
    const isSame = JSON.stringify(listed) === JSON.stringify(listedIn(before));
    return isSame ? [] : logged.map((meal) => ({ ...meal, ...listed }));
  });
  await upsertEntries(db, relisted);
}

export const deleteEntries = (db: Database, ids: readonly string[]): Promise<void> =>
  deleteRowsByKey(db, 'entries', ids);
