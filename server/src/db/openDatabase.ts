import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql, SqliteDialect } from 'kysely';
import type { Config } from '../config';
import { MINUTE } from '../time';
import { migrate } from './migrations';
import { postgresPool } from './postgresPool';
import type { Database } from './tables';

/** A migration may take long, or wait for that of another instance. */
const MIGRATION_TIMEOUT_MS = MINUTE;

const connectToPostgres = (url: string, timeoutMs: number): Database =>
  new Kysely({ dialect: new PostgresDialect({ pool: postgresPool(url, timeoutMs) }) });

async function openPostgres(url: string, timeoutMs: number): Promise<Database> {
  const patient = connectToPostgres(url, MIGRATION_TIMEOUT_MS);
  await migrate(patient).finally(() => patient.destroy());
  return connectToPostgres(url, timeoutMs);
}

function connectToSqlite(file: string): Database {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new Sqlite(file);
  database.pragma('foreign_keys = on');
  // With this, and no write-ahead log, a deleted account leaves no bytes in any file.
  database.pragma('secure_delete = on');
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

/** Kysely locks PostgreSQL while it migrates, but gives SQLite neither a lock nor a transaction. */
async function openSqlite(file: string): Promise<Database> {
  const db = connectToSqlite(file);
  try {
    await sql`begin immediate`.execute(db);
    await migrate(db);
    await sql`commit`.execute(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Connects and migrates. Safe when several instances do so at once. */
export const openDatabase = (location: Config['database']): Promise<Database> =>
  'url' in location ? openPostgres(location.url, location.timeoutMs) : openSqlite(location.file);

export async function removeExpiredRows(db: Database, now: number): Promise<void> {
  await db.deleteFrom('sessions').where('expires_at', '<=', now).execute();
  await db.deleteFrom('counters').where('expires_at', '<=', now).execute();
}
