import { write } from '../../db/connection';
import { selectScansOfBarcode, upsertScans } from '../../db/scans';
import { deleteTaughtProduct, selectTaughtProduct, upsertTaughtProducts } from '../../db/taughtProducts';
import type { Scan, TaughtProduct } from '../../domain/scan/scan';
import { isDueForRecheck, withList } from '../../domain/scan/scanLists';
import { isOneProduct } from '../../domain/scan/teaching';
import { i18n } from '../../i18n/i18n';
import { offerUndo } from '../feedback';
import { showWritten } from './scanCache';

export const needsRecheck = (product: TaughtProduct): boolean => isDueForRecheck(product, Date.now());

/** The user says that the pack still has this list. That also completes a scan that was asking. */
export async function confirmProduct(product: TaughtProduct, scan: Scan): Promise<void> {
  const taught = { ...product, confirmedAt: Date.now() };
  const scans = await write(async (db) => {
    await upsertTaughtProducts(db, [taught]);
    return upsertScans(db, scan.status === 'ready' ? [] : [withList(scan, taught)]);
  });
  showWritten({ scans, taught }, product.barcode);
}

/** A scan that was made in between gets the list that it would have had. */
async function rememberAgain(product: TaughtProduct, forgottenAt: number): Promise<void> {
  const { barcode } = product;
  const written = await write(async (db) => {
    if (await selectTaughtProduct(db, barcode)) return { scans: [] };
    const scans = (isOneProduct(barcode) ? await selectScansOfBarcode(db, barcode) : [])
      .filter(({ createdAt }) => createdAt >= forgottenAt)
      .map((scan) => withList(scan, product));
    await upsertTaughtProducts(db, [product]);
    return { scans: await upsertScans(db, scans), taught: product };
  });
  showWritten(written, barcode);
}

/** Its scans stay in History. The next one goes to the lookup again. */
export async function forgetProduct(product: TaughtProduct): Promise<void> {
  const forgottenAt = Date.now();
  await write((db) => deleteTaughtProduct(db, product.barcode));
  showWritten({ scans: [], taught: null }, product.barcode);
  offerUndo(i18n.t('scan.lookup.origin.forgotten'), () => rememberAgain(product, forgottenAt));
}
