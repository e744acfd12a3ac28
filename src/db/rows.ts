import { tableNamed, type RowOf, type TableName } from '../domain/backup/userTables';
import { columnsOf, rowAsJson } from './columns';
import { toSqlJson, type Database, type SqlValue } from './database';

const quoted = (columns: readonly string[]): string => columns.map((column) => `"${column}"`).join(', ');

/** SQLite writes the JSON, since one string crosses to JavaScript many times faster than its rows do. */
export async function selectRows<Name extends TableName>(
  db: Database,
  name: Name,
  clauses: string,
  params: SqlValue[] = [],
): Promise<RowOf<Name>[]> {
  const row = rowAsJson(tableNamed(name).schema);
  const sql = `SELECT json_group_array(${row}) AS json FROM (SELECT * FROM ${name} ${clauses})`;
  return JSON.parse((await db.getFirstAsync<{ json: string }>(sql, params))?.json ?? '[]');
}

export function selectAllRows<Name extends TableName>(db: Database, name: Name): Promise<RowOf<Name>[]> {
  const { key, order = [key] } = tableNamed(name);
  return selectRows(db, name, `ORDER BY ${quoted(order)}`);
}

const amongKeys = (name: TableName): string =>
  `WHERE "${tableNamed(name).key}" IN (SELECT value FROM json_each(?))`;

export function selectRowsByKey<Name extends TableName>(
  db: Database,
  name: Name,
  keys: readonly SqlValue[],
): Promise<RowOf<Name>[]> {
  return selectRows(db, name, amongKeys(name), [toSqlJson(keys)]);
}

export async function deleteRowsByKey(
  db: Database,
  name: TableName,
  keys: readonly SqlValue[],
): Promise<void> {
  await db.runAsync(`DELETE FROM ${name} ${amongKeys(name)}`, [toSqlJson(keys)]);
}

/** Writes any number of rows in one statement, replacing those with the same key. */
export async function upsertRows<Name extends TableName>(
  db: Database,
  name: Name,
  rows: readonly RowOf<Name>[],
): Promise<void> {
  const derived = Object.entries(tableNamed(name).derived ?? {});
  const completed = rows.map((row) => {
    const fields: Record<string, unknown> = { ...row };
    for (const [column, derive] of derived) fields[column] = derive(row);
    return fields;
  });
  const columns = columnsOf(name);
  const values = columns.map((column) => `value ->> '${column}'`).join(', ');
  await db.runAsync(
    `INSERT OR REPLACE INTO ${name} (${quoted(columns)}) SELECT ${values} FROM json_each(?)`,
    [toSqlJson(completed)],
  );
}
