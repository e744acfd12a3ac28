import type { Backup } from '../domain/backup/backupFile';
import type { Database } from './database';
import { selectAllDishes, upsertDishes } from './dishes';
import { selectAllEntries, upsertEntries } from './entries';
import { selectAllScans, upsertScans } from './scans';
import { selectAllTaughtProducts, upsertTaughtProducts } from './taughtProducts';
import { selectTolerances, upsertTolerances } from './tolerances';

export type UserData = Omit<Backup, 'exportedAt' | 'language'>;

const USER_TABLES = [
  'tolerances',
  'scans',
  'taughtProducts',
  'entries',
  'dishes',
] satisfies (keyof UserData)[];

const emptyTables = (db: Database, tables: readonly string[]): Promise<void> =>
  db.execAsync(tables.map((table) => `DELETE FROM ${table};`).join(' '));

export async function selectUserData(db: Database): Promise<UserData> {
  return {
    tolerances: await selectTolerances(db),
    scans: await selectAllScans(db),
    taughtProducts: await selectAllTaughtProducts(db),
    entries: await selectAllEntries(db),
    dishes: await selectAllDishes(db),
  };
}

export async function replaceUserData(db: Database, data: UserData): Promise<void> {
  await emptyTables(db, USER_TABLES);
  await upsertTolerances(db, data.tolerances);
  await upsertScans(db, data.scans);
  await upsertTaughtProducts(db, data.taughtProducts);
  await upsertEntries(db, data.entries);
  await upsertDishes(db, data.dishes);
}

export function deleteEverything(db: Database): Promise<void> {
  return emptyTables(db, [...USER_TABLES, 'settings']);
}
