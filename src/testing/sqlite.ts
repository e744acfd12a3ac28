import Sqlite from 'better-sqlite3';
import type { Database, SqlValue } from '../db/database';
import { migrate } from '../db/migrations/migrate';

/** Real SQLite behind the calls that the app makes of expo-sqlite. */
export function openTestDatabase(file = ':memory:'): Database & { close: () => void } {
  const sqlite = new Sqlite(file);
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, params) => sqlite.prepare(sql).run(params),
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) => sqlite.prepare(sql).all(params) as Row[],
    getFirstAsync: async <Row>(sql: string, params: SqlValue[]) =>
      (sqlite.prepare(sql).get(params) ?? null) as Row | null,
    close: () => sqlite.close(),
  };
}

export async function migratedDatabase(): Promise<Database> {
  const db = openTestDatabase();
  await migrate(db);
  return db;
}
