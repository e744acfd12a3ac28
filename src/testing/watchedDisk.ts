import Sqlite from 'better-sqlite3';
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Database } from '../db/database';
import { TABLE_NAMES } from '../domain/backup/userTables';
import { openTestDatabase } from './sqlite';

const folder = mkdtempSync(join(tmpdir(), 'phone-'));
let outcomes: Set<string> | null = null;

/** Opens a copy of the files as they are at this instant, which is what a start after a kill finds. */
function contentsAfterKill(): string {
  cpSync(join(folder, 'live'), join(folder, 'killed'), { recursive: true });
  const sqlite = new Sqlite(join(folder, 'killed/phone.db'));
  const rows = [...TABLE_NAMES, 'settings'].map((name) => sqlite.prepare(`SELECT * FROM ${name}`).all());
  sqlite.close();
  return JSON.stringify(rows);
}

/** Stands in for expo-sqlite, with a database in a real file. */
export async function openDatabaseAsync(): Promise<Database> {
  mkdirSync(join(folder, 'live'));
  const db = openTestDatabase(join(folder, 'live/phone.db'));
  await db.execAsync('PRAGMA synchronous = OFF');
  const watched = <Result>(statement: Promise<Result>) =>
    statement.finally(() => outcomes?.add(contentsAfterKill()));
  return {
    ...db,
    execAsync: (sql) => watched(db.execAsync(sql)),
    runAsync: (sql, params) => watched(db.runAsync(sql, params)),
  };
}

export const defaultDatabaseDirectory = '/documents/SQLite';

/** In how many different states the data can be left by a kill before, during or after the job. */
export async function statesLeftByKill(job: () => Promise<unknown>): Promise<number> {
  const seen = (outcomes = new Set([contentsAfterKill()]));
  await job().finally(() => (outcomes = null));
  return seen.size;
}

export const removeDisk = () => rmSync(folder, { recursive: true });
