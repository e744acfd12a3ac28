import { productKeyOf } from '../domain/scan/productKey';
import type { Scan } from '../domain/scan/scan';
import { toSqlJson, type Database } from './database';
import { deleteRowsByKey, selectAllRows, upsertRows } from './rows';

export const selectStarredKeys = async (db: Database): Promise<string[]> =>
  (await selectAllRows(db, 'stars')).map(({ productKey }) => productKey);

export const setStar = (db: Database, productKey: string, isStarred: boolean): Promise<void> =>
  isStarred ? upsertRows(db, 'stars', [{ productKey }]) : deleteRowsByKey(db, 'stars', [productKey]);

/** Call before storing these scans. Without a barcode, a new name or list makes a new key. */
export async function carryStars(db: Database, scans: readonly Scan[]): Promise<void> {
  const sql = `INSERT OR IGNORE INTO stars SELECT next.value ->> 1 FROM json_each(?) AS next
    JOIN scans ON scans.id = next.value ->> 0 JOIN stars USING (productKey)`;
  await db.runAsync(sql, [toSqlJson(scans.map((scan) => [scan.id, productKeyOf(scan)]))]);
}
