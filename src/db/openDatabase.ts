import { openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_NAME, type Database } from './database';
import { prepareStorage } from './prepareStorage';

export async function openDatabase(): Promise<Database> {
  await prepareStorage();
  return openDatabaseAsync(DATABASE_NAME);
}
