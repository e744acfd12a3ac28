import type { TaughtProduct } from '../domain/scan/scan';
import { upsertRows, type Database } from './database';

const COLUMNS = ['barcode', 'productName', 'ingredientsText', 'textWasCut', 'source', 'confirmedAt'];

type TaughtProductRow = Omit<TaughtProduct, 'textWasCut'> & { textWasCut: number };

function toTaughtProduct(row: TaughtProductRow): TaughtProduct {
  return { ...row, textWasCut: row.textWasCut === 1 };
}

export async function selectAllTaughtProducts(db: Database): Promise<TaughtProduct[]> {
  return (await db.getAllAsync<TaughtProductRow>('SELECT * FROM taughtProducts ORDER BY barcode', [])).map(
    toTaughtProduct,
  );
}

export function upsertTaughtProducts(db: Database, products: readonly TaughtProduct[]): Promise<void> {
  return upsertRows(db, 'taughtProducts', COLUMNS, products);
}

export async function selectTaughtProduct(db: Database, barcode: string): Promise<TaughtProduct | null> {
  const row = await db.getFirstAsync<TaughtProductRow>('SELECT * FROM taughtProducts WHERE barcode = ?', [
    barcode,
  ]);
  return row && toTaughtProduct(row);
}

export async function deleteTaughtProduct(db: Database, barcode: string): Promise<void> {
  await db.runAsync('DELETE FROM taughtProducts WHERE barcode = ?', [barcode]);
}
