import type { TaughtProduct } from '../domain/scan/scan';
import type { Database } from './database';
import { deleteRowsByKey, selectRowsByKey, upsertRows } from './rows';

export async function selectTaughtProduct(db: Database, barcode: string): Promise<TaughtProduct | null> {
  const [product] = await selectRowsByKey(db, 'taughtProducts', [barcode]);
  return product ?? null;
}

export const upsertTaughtProducts = (db: Database, products: readonly TaughtProduct[]): Promise<void> =>
  upsertRows(db, 'taughtProducts', products);

export const deleteTaughtProduct = (db: Database, barcode: string): Promise<void> =>
  deleteRowsByKey(db, 'taughtProducts', [barcode]);
