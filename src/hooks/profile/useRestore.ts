import { useState } from 'react';
import { planRestore, restoreBackup, type RestorePlan } from '../../actions/profile/restore';
import type { BackupRefusal } from '../../domain/backup/backupFile';

interface RestoreState {
  /** Waits for the user's yes. */
  plan?: RestorePlan;
  refusal?: BackupRefusal | { cause: 'unreadable' | 'notStored' };
}

interface Restore extends RestoreState {
  choose: () => Promise<void>;
  /** True once all of the backup is stored; otherwise none of it is. */
  restore: (plan: RestorePlan) => Promise<boolean>;
}

export function useRestore(): Restore {
  const [state, setState] = useState<RestoreState>({});

  const choose = async (): Promise<void> => {
    const outcome = await planRestore().catch((): RestoreState => ({ refusal: { cause: 'unreadable' } }));
    if (outcome) setState(outcome);
  };

  const restore = async (plan: RestorePlan): Promise<boolean> => {
    try {
      await restoreBackup(plan.backup);
    } catch {
      setState({ plan, refusal: { cause: 'notStored' } });
      return false;
    }
    return true;
  };

  return { ...state, choose, restore };
}
