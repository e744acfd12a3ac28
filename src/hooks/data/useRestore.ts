import { useState } from 'react';
import { replaceUserData } from '../../db/allData';
import { upsertSettings } from '../../db/settings';
import {
  MAX_BACKUP_BYTES,
  readBackup,
  type Backup,
  type BackupRefusal,
} from '../../domain/backup/backupFile';
import { pickFile } from '../../services/files/files';
import type { Settings } from '../../stores/settings';
import { replaceStoredData } from './replaceStoredData';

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
    const { language, exportedAt } = backup;
    const settings: Partial<Settings> = { lastExportAt: exportedAt, ...(language && { language }) };
    try {
      await replaceStoredData(async (db) => {
        await replaceUserData(db, backup);
        await upsertSettings(db, settings);
      });
    } catch {
      setState({ backup, refusal: { cause: 'notStored' } });
      return false;
    }
    return true;
  };

  return { ...state, choose, restore };
}
