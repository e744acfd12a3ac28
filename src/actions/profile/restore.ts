import { countUserData, replaceUserData } from '../../db/allData';
import { read } from '../../db/connection';
import { upsertSettings } from '../../db/settings';
import { fitsBackup, readBackupBytes, type Backup, type BackupRefusal } from '../../domain/backup/backupFile';
import type { TableName } from '../../domain/backup/userTables';
import { exportedSettingsOf } from '../../domain/settings';
import { pickFile } from '../../services/files/files';
import { useSettings } from '../../stores/settings';
import { replaceStoredData } from './replaceStoredData';

/** A checked file, and how many rows of each table it would replace. */
export interface RestorePlan {
  backup: Backup;
  replaced: Record<TableName, number>;
}

/** Null when the user picks no file. */
export async function planRestore(): Promise<{ plan: RestorePlan } | { refusal: BackupRefusal } | null> {
  const file = await pickFile();
  if (!file) return null;
  if (!fitsBackup(file.size)) return { refusal: { cause: 'tooLarge' } };
  const reading = readBackupBytes(new Uint8Array(await file.arrayBuffer()));
  return 'refusal' in reading ? reading : { plan: { ...reading, replaced: await read(countUserData) } };
}

export function restoreBackup(backup: Backup): Promise<void> {
  const settings = { ...exportedSettingsOf(backup, useSettings.getState()), lastExportAt: backup.exportedAt };
  return replaceStoredData(async (db) => {
    await replaceUserData(db, backup);
    await upsertSettings(db, settings);
  });
}
