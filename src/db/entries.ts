import { dayOf, type Day } from '../domain/diary/days';
import type { DiaryEntry } from '../domain/diary/entries';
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

/** Null for an empty diary. */
export function selectDiarySpan(db: Database): Promise<{ first: Day; last: Day } | null> {
  return db.getFirstAsync(
    'SELECT * FROM (SELECT (SELECT min(day) FROM entries) AS first, (SELECT max(day) FROM entries) AS last) WHERE first IS NOT NULL',
    [],
  );
}

export function upsertEntries(db: Database, entries: readonly DiaryEntry[]): Promise<void> {
  const rows = entries.map((entry) => ({
    ...entry,
    day: dayOf(entry),
    mealKey: entry.type === 'meal' ? foldText(entry.mealName) : null,
  }));
  return upsertRows(db, 'entries', ALL_COLUMNS, rows);
}
