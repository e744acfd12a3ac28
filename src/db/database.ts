export type SqlValue = string | number | null;

/** The part of expo-sqlite that the app uses, and that the tests provide on better-sqlite3. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, params: SqlValue[]): Promise<Row | null>;
}

export const DATABASE_NAME = 'fodmap-food-diary.db';

/** A reason for not opening that the user can act on. */
export class DatabaseRefusal extends Error {
  constructor(readonly reason: 'openElsewhere' | 'noStorage' | 'newerVersion') {
    super(reason);
  }
}

export async function inTransaction<Result>(
  db: Database,
  job: (db: Database) => Promise<Result>,
): Promise<Result> {
  await db.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await job(db);
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the one that tells why.
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** In JSON: a NUL or half a character, or else any other escape, which is matched only to step over it. */
const ESCAPE = /\\(u0000|ud[89a-f]..)|\\./g;

/** JSON for SQLite, which would cut a text at a NUL and store half a character as invalid UTF-8. */
export function toSqlJson(value: readonly unknown[]): string {
  return JSON.stringify(value).replace(ESCAPE, (escape, unstorable) => (unstorable ? '\ufffd' : escape));
}
