import { write } from '../../db/connection';
import type { Database } from '../../db/database';
import { showToday } from '../../stores/diaryDay';
import { dismissMessage } from '../../stores/overlays';
import { queryClient } from '../../stores/queryClient';
import { loadSettings } from '../../stores/settings';
import { loadTolerances } from '../../stores/tolerances';

/** Replaces or empties the database. Nothing of the old data stays in memory, or can be undone back into it. */
export async function replaceStoredData(job: (db: Database) => Promise<void>): Promise<void> {
  // An undo that is tapped during the write would run right after it.
  dismissMessage();
  await write(job);
  dismissMessage();
  showToday();
  queryClient.getMutationCache().clear();
  await Promise.all([loadSettings(), loadTolerances()]);
  void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'startup' });
}
