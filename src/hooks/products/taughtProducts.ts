import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { read, write } from '../../db/connection';
import type { Database } from '../../db/database';
import { selectScansOfBarcode, upsertScans } from '../../db/scans';
import { deleteTaughtProduct, selectTaughtProduct, upsertTaughtProducts } from '../../db/taughtProducts';
import type { Scan, TaughtProduct } from '../../domain/scans/scan';
import { isDueForRecheck, withList } from '../../domain/scans/scanLists';
import { scansFollowing } from '../../domain/scans/teaching';
import { i18n } from '../../i18n/i18n';
import { offerUndo } from '../offerUndo';
import { showWritten, taughtKey } from './scanCache';

/** Null when the user has entered no list for this barcode. */
export function useTaughtProduct(barcode: string | null): UseQueryResult<TaughtProduct | null> {
  return useQuery({
    queryKey: taughtKey(barcode),
    queryFn: () => (barcode === null ? null : read((db) => selectTaughtProduct(db, barcode))),
  });
}

export const needsRecheck = (product: TaughtProduct): boolean => isDueForRecheck(product, Date.now());

/** Within a write: stores the product, gives its list to that barcode's scans, and returns those that changed. */
export async function storeTaughtProduct(
  db: Database,
  product: TaughtProduct,
  replaced?: Scan,
): Promise<Scan[]> {
  const changed = scansFollowing(product, await selectScansOfBarcode(db, product.barcode), replaced);
  await upsertTaughtProducts(db, [product]);
  await upsertScans(db, changed);
  return changed;
}

/** The user says that the pack still has this list. That also completes a scan that was asking. */
export async function confirmProduct(product: TaughtProduct, scan: Scan): Promise<void> {
  const taught = { ...product, confirmedAt: Date.now() };
  const scans = scan.status === 'ready' ? [] : [withList(scan, taught)];
  await write(async (db) => {
    await upsertTaughtProducts(db, [taught]);
    await upsertScans(db, scans);
  });
  showWritten({ scans, taught }, product.barcode);
}

async function rememberAgain(product: TaughtProduct): Promise<void> {
  const written = await write(async (db) =>
    (await selectTaughtProduct(db, product.barcode))
      ? { scans: [] }
      : { scans: await storeTaughtProduct(db, product), taught: product },
  );
  showWritten(written, product.barcode);
}

/** Its scans stay in History. The next one goes to the lookup again. */
export async function forgetProduct(product: TaughtProduct): Promise<void> {
  await write((db) => deleteTaughtProduct(db, product.barcode));
  showWritten({ scans: [], taught: null }, product.barcode);
  offerUndo(i18n.t('products.origin.forgotten'), () => rememberAgain(product));
}
