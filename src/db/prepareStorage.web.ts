import { DATABASE_NAME, DatabaseRefusal } from './database';

/** Long enough for the page before a reload to let go. */
const LOCK_WAIT_MS = 1500;

let holdsLock = false;

/** One tab at a time can open the file. Asking first names the cause, and leaves a retry possible. */
function takeLock(): Promise<void> {
  return new Promise<void>((resolve, reject) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdUntilClosed)
      .catch(() => reject(new DatabaseRefusal('openElsewhere')));
  });
}

/** A private window and a page without HTTPS get none, and some browsers have none at all. */
async function requireFileSystem(): Promise<void> {
  try {
    await navigator.storage.getDirectory();
  } catch {
    throw new DatabaseRefusal('noStorage');
  }
}

export async function prepareStorage(): Promise<void> {
  if (holdsLock) return;
  await Promise.all([requireFileSystem(), takeLock()]);
  holdsLock = true;
  // Otherwise a browser that is short of space may clear the diary. It may refuse, or ask the user first.
  navigator.storage.persist().catch(() => undefined);
}
