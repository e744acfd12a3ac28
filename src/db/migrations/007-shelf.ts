import { productKeyOf } from '../../domain/scan/productKey';
import type { Scan } from '../../domain/scan/scan';
import { searchTextOf } from '../../domain/scan/search';
import { toSqlJson, type Database } from '../database';

type Row = Pick<Scan, 'id' | 'barcode' | 'productName' | 'ingredientsText'>;

/** Stars, the key that a product's scans share, and search texts that know whole and broken words. */
export async function shelf(db: Database): Promise<void> {
  await db.execAsync(`
    CREATE TABLE stars (productKey TEXT PRIMARY KEY) STRICT;
    ALTER TABLE scans ADD COLUMN productKey TEXT NOT NULL DEFAULT '';
    DROP INDEX scansByTime;
  `);
  const rows = await db.getAllAsync<Row>('SELECT id, barcode, productName, ingredientsText FROM scans', []);
  await db.runAsync(
    `UPDATE scans SET productKey = next.value ->> 1, searchText = next.value ->> 2
      FROM json_each(?) AS next WHERE scans.id = next.value ->> 0`,
    [toSqlJson(rows.map((row) => [row.id, productKeyOf(row), searchTextOf(row)]))],
  );
  await db.execAsync(`
    -- Holds all that History filters by, so that it reads only the rows it finds.
    CREATE INDEX scansByTime ON scans (createdAt, id, productKey, searchText);
    CREATE INDEX scansByProduct ON scans (productKey, createdAt, id);
  `);
}
