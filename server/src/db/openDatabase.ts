import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql, SqliteDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Config } from '../config';
import { migrate } from './migrations';
import type { Database } from './tables';

function connectToPostgres(url: string): Database {
  const numbers = new TypeOverrides();
  numbers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ connectionString: url, types: numbers, connectionTimeoutMillis: 5000 });
  // The pool replaces a dropped connection. Without listeners, the drop would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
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
async function migrateSqlite(db: Database): Promise<void> {
  await sql`begin immediate`.execute(db);
  await migrate(db);
  await sql`commit`.execute(db);
}

/** Connects and migrates. Safe when several instances do so at once. */
export async function openDatabase(location: Config['database']): Promise<Database> {
  const db = 'url' in location ? connectToPostgres(location.url) : connectToSqlite(location.file);
  try {
    await ('url' in location ? migrate(db) : migrateSqlite(db));
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function removeExpiredRows(db: Database, now: number): Promise<void> {
  await db.deleteFrom('sessions').where('expires_at', '<=', now).execute();
  await db.deleteFrom('counters').where('expires_at', '<=', now).execute();
}
