import { dayOf, type Day } from '../domain/diary/days';
import type { DiaryEntry, MealEntry } from '../domain/diary/entries';
import { foldText } from '../domain/text/foldText';
import { upsertRows, type Database, type SqlValue } from './database';

const BASE_COLUMNS = ['id', 'type', 'at', 'utcOffsetMinutes', 'text'];
const LIST_COLUMNS = ['groups', 'doubtfulGroups', 'foodIds'];
const COLUMNS_BY_TYPE = {
  meal: ['mealName', 'portion', 'scanId', ...LIST_COLUMNS],
  symptom: ['bloating', 'pain', 'gas', 'urgency', 'stoolForm'],
  stress: ['stressLevel'],
  note: [],
};
const ALL_COLUMNS = [...BASE_COLUMNS, 'day', 'mealKey', ...Object.values(COLUMNS_BY_TYPE).flat()];

const jsonField = (column: string): string =>
  `'${column}', ${LIST_COLUMNS.includes(column) ? `json("${column}")` : column}`;

// SQLite writes the JSON, since one string crosses to JavaScript many times faster than its rows do.
const ENTRY_AS_JSON = `CASE type ${Object.entries(COLUMNS_BY_TYPE)
  .map(
    ([type, columns]) =>
      `WHEN '${type}' THEN json_object(${[...BASE_COLUMNS, ...columns].map(jsonField).join(', ')})`,
  )
  .join(' ')} END`;

async function selectEntries(db: Database, clauses: string, params: SqlValue[]): Promise<DiaryEntry[]> {
  const sql = `SELECT json_group_array(${ENTRY_AS_JSON}) AS json FROM (SELECT * FROM entries ${clauses})`;
  return JSON.parse((await db.getFirstAsync<{ json: string }>(sql, params))?.json ?? '[]');
}

/** Both days included, oldest first. */
export function selectEntriesBetween(db: Database, first: Day, last: Day): Promise<DiaryEntry[]> {
  return selectEntries(db, 'WHERE day BETWEEN ? AND ? ORDER BY day, at, id', [first, last]);
}

export function selectAllEntries(db: Database): Promise<DiaryEntry[]> {
  return selectEntries(db, 'ORDER BY day, at, id', []);
}

const AMONG_IDS = 'WHERE id IN (SELECT value FROM json_each(?))';

export function selectEntriesById(db: Database, ids: readonly string[]): Promise<DiaryEntry[]> {
  return selectEntries(db, AMONG_IDS, [JSON.stringify(ids)]);
}

/** Newest first. */
export function selectLatestMeals(db: Database, count: number): Promise<MealEntry[]> {
  const clauses = "WHERE type = 'meal' ORDER BY day DESC, at DESC LIMIT ?";
  return selectEntries(db, clauses, [count]) as Promise<MealEntry[]>;
}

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
  return selectEntries(db, NAMES_HOLDING, [foldText(text), count]) as Promise<MealEntry[]>;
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

export function upsertEntries(db: Database, entries: readonly DiaryEntry[]): Promise<void> {
  const rows = entries.map((entry) => ({
    ...entry,
    day: dayOf(entry),
    mealKey: entry.type === 'meal' ? foldText(entry.mealName) : null,
  }));
  return upsertRows(db, 'entries', ALL_COLUMNS, rows);
}

export async function deleteEntries(db: Database, ids: readonly string[]): Promise<void> {
  await db.runAsync(`DELETE FROM entries ${AMONG_IDS}`, [JSON.stringify(ids)]);
}
