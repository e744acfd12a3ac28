import { productKeyOf } from '../domain/scan/productKey';
import type { ScanChange } from '../domain/scan/scanLists';
import { toSqlJson, type Database } from './database';
import { deleteRowsByKey, selectAllRows, upsertRows } from './rows';

export const selectStarredKeys = async (db: Database): Promise<string[]> =>
  (await selectAllRows(db, 'stars')).map(({ productKey }) => productKey);

export const setStar = (db: Database, productKey: string, isStarred: boolean): Promise<void> =>
  isStarred ? upsertRows(db, 'stars', [{ productKey }]) : deleteRowsByKey(db, 'stars', [productKey]);

/** Without a barcode, a new name or list makes a new key. Call it once the scans are stored. */
export async function moveStars(db: Database, changes: readonly ScanChange[]): Promise<void> {
  const moves = toSqlJson(changes.map(({ before, after }) => [productKeyOf(before), productKeyOf(after)]));
  await db.runAsync(
    'INSERT OR IGNORE INTO stars SELECT value ->> 1 FROM json_each(?) JOIN stars ON productKey = value ->> 0',
    [moves],
  );
  await db.runAsync(
    `DELETE FROM stars WHERE productKey IN (SELECT value ->> 0 FROM json_each(?))
      AND NOT EXISTS (SELECT 1 FROM scans WHERE scans.productKey = stars.productKey)`,
    [moves],
  );
}
