import { TABLE_NAMES, type TableName, type UserData } from '../domain/backup/userTables';
import type { Database } from './database';
import { selectAllRows, upsertRows } from './rows';

export type { UserData };

const emptyTables = (db: Database, tables: readonly string[]): Promise<void> =>
  db.execAsync(tables.map((table) => `DELETE FROM ${table};`).join(' '));

export async function selectUserData(db: Database): Promise<UserData> {
  const data: Partial<Record<TableName, unknown>> = {};
  for (const name of TABLE_NAMES) data[name] = await selectAllRows(db, name);
  return data as UserData;
}

export async function countUserData(db: Database): Promise<Record<TableName, number>> {
  const counts = TABLE_NAMES.map((name) => `(SELECT count(*) FROM ${name}) AS ${name}`);
  return (await db.getFirstAsync(`SELECT ${counts.join(', ')}`, [])) as Record<TableName, number>;
}

export async function replaceUserData(db: Database, data: UserData): Promise<void> {
  await emptyTables(db, TABLE_NAMES);
  for (const name of TABLE_NAMES) await upsertRows(db, name, data[name]);
}

export function deleteEverything(db: Database): Promise<void> {
  return emptyTables(db, [...TABLE_NAMES, 'settings']);
}
