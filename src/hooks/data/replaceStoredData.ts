import { dismissMessage } from '../../stores/overlays';
import { queryClient } from '../../stores/queryClient';
import { loadSettings } from '../../stores/settings';
import { loadTolerances } from '../../stores/tolerances';

/** After the database was replaced or emptied: nothing of the old data stays in memory, or can be undone back into it. */
export async function reloadStoredState(): Promise<void> {
  dismissMessage();
  queryClient.getMutationCache().clear();
  await Promise.all([loadSettings(), loadTolerances()]);
  void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'startup' });
}
