import { productKeyOf } from '../domain/scan/productKey';
import type { Scan } from '../domain/scan/scan';
import { foldText } from '../domain/text/foldText';
import type { Database } from './database';

export interface ProductRow extends Pick<Scan, 'productName' | 'barcode'> {
  /** Null for a taught product that History no longer holds. */
  scanId: string | null;
  /** Only where there is no name, which then follows from it. */
  ingredientsText: string;
}

/** Each product that has a list, once, the last scanned first. */
export async function selectOwnProducts(db: Database): Promise<ProductRow[]> {
  const sql = `
    SELECT json_group_array(json_object('productName', productName, 'barcode', barcode, 'scanId', id,
      'ingredientsText', iif(productName IS NULL, ingredientsText, ''))) AS json
    FROM (
      SELECT productName, barcode, id, ingredientsText, max(createdAt) AS last FROM scans
        WHERE status = 'ready' GROUP BY productKey
      UNION ALL SELECT productName, barcode, NULL, ingredientsText, confirmedAt FROM taughtProducts
        WHERE barcode NOT IN (SELECT barcode FROM scans WHERE status = 'ready' AND barcode IS NOT NULL)
      ORDER BY last DESC
    )`;
  return JSON.parse((await db.getFirstAsync<{ json: string }>(sql, []))?.json ?? '[]');
}

/** The meals logged from any scan of this product, or under its name without another product's scan. */
export async function selectMealIdsOfProduct(db: Database, scan: Scan): Promise<string[]> {
  const rows = await db.getAllAsync<{ mealId: string }>(
    `SELECT mealId FROM entries WHERE scanId IN (SELECT id FROM scans WHERE productKey = ?)
      UNION SELECT mealId FROM entries
        WHERE mealKey = ? AND NOT EXISTS (SELECT 1 FROM scans WHERE scans.id = entries.scanId)`,
    [productKeyOf(scan), scan.productName && foldText(scan.productName)],
  );
  return rows.map(({ mealId }) => mealId);
}
