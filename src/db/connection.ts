import { inTransaction, type Database } from './database';
import { migrate } from './migrations/migrate';
import { openDatabase } from './openDatabase';
import { PRAGMAS } from './pragmas';

type Job<Result> = (db: Database) => Promise<Result>;

let opened: Database | undefined;
let ready: Database | undefined;
let queue: Promise<unknown> = Promise.resolve();

async function connect(): Promise<Database> {
  opened ??= await openDatabase();
  await opened.execAsync(PRAGMAS);
  await migrate(opened);
  return opened;
}

/**
 * Runs a job alone on the connection, so that it never sees half of a write. A job must not call `read` or
 * `write` itself: it would wait for its own turn to end. A failed opening is tried again by the next job.
 */
function inTurn<Result>(job: Job<Result>): Promise<Result> {
  const result = queue.then(async () => job((ready ??= await connect())));
  queue = result.catch(() => undefined);
  return result;
}

/** Runs a job that changes nothing. */
export const read = inTurn;

/** Runs a job as one transaction: all of it is stored, or none. */
export const write = <Result>(job: Job<Result>): Promise<Result> => inTurn((db) => inTransaction(db, job));

/** Shrinks the file to what it still holds. SQLite does that only outside a transaction. */
export const reclaimSpace = (): Promise<void> => inTurn((db) => db.execAsync('VACUUM'));
