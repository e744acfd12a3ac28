/** A browser's file calls are slow, and its lock ends with the page, so there the lock is kept. */
export const LOCKING_MODE = 'EXCLUSIVE';
