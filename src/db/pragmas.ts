import { LOCKING_MODE } from './lockingMode';

// Deleted health data is overwritten, not just unlinked. Large pages, room for a whole restore in the cache and a
// journal that is emptied rather than removed keep file calls few: those take the time.
export const PRAGMAS = `
  PRAGMA secure_delete = ON;
  PRAGMA locking_mode = ${LOCKING_MODE};
  PRAGMA page_size = 32768;
  PRAGMA cache_size = -32000;
  PRAGMA journal_mode = TRUNCATE;
`;
