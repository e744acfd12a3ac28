import { mkdir } from '@dr.pogodin/react-native-fs';
import { defaultDatabaseDirectory } from 'expo-sqlite';

/** Marks the database's folder, and so its journal too, as left out of iCloud backups. */
export async function prepareStorage(): Promise<void> {
  await mkdir(defaultDatabaseDirectory, { NSURLIsExcludedFromBackupKey: true });
}
