import { useState } from 'react';
import { restoreBackup } from '../../actions/profile/replaceStoredData';
import {
  MAX_BACKUP_BYTES,
  readBackup,
  type Backup,
  type BackupRefusal,
} from '../../domain/backup/backupFile';
import { pickFile } from '../../services/files/files';

interface RestoreState {
  /** Checked, and waiting for the user's yes. */
  backup?: Backup;
  refusal?: BackupRefusal | { cause: 'unreadable' | 'notStored' };
}

interface Restore extends RestoreState {
  choose: () => Promise<void>;
  /** True once all of the backup is stored; otherwise none of it is. */
  restore: (backup: Backup) => Promise<boolean>;
}

export function useRestore(): Restore {
  const [state, setState] = useState<RestoreState>({});

  const choose = async (): Promise<void> => {
    try {
      const file = await pickFile();
      if (file)
        setState(
          file.size > MAX_BACKUP_BYTES ? { refusal: { cause: 'tooLarge' } } : readBackup(await file.text()),
        );
    } catch {
      setState({ refusal: { cause: 'unreadable' } });
    }
  };

  const restore = async (backup: Backup): Promise<boolean> => {
    try {
      await restoreBackup(backup);
    } catch {
      setState({ backup, refusal: { cause: 'notStored' } });
      return false;
    }
    return true;
  };

  return { ...state, choose, restore };
}
