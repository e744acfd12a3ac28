import { write } from '../../db/connection';
import { selectScansOfBarcode, upsertScans } from '../../db/scans';
import { deleteTaughtProduct, selectTaughtProduct, upsertTaughtProducts } from '../../db/taughtProducts';
import type { Scan, TaughtProduct } from '../../domain/scan/scan';
import { isDueForRecheck, withList } from '../../domain/scan/scanLists';
import { scansFollowing } from '../../domain/scan/teaching';
import { i18n } from '../../i18n/i18n';
import { offerUndo } from '../feedback';
import { showWritten } from './scanCache';

export const needsRecheck = (product: TaughtProduct): boolean => isDueForRecheck(product, Date.now());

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
  const written = await write(async (db) => {
    if (await selectTaughtProduct(db, product.barcode)) return { scans: [] };
    const scans = scansFollowing(product, await selectScansOfBarcode(db, product.barcode));
    await upsertTaughtProducts(db, [product]);
    await upsertScans(db, scans);
    return { scans, taught: product };
  });
  showWritten(written, product.barcode);
}

/** Its scans stay in History. The next one goes to the lookup again. */
export async function forgetProduct(product: TaughtProduct): Promise<void> {
  await write((db) => deleteTaughtProduct(db, product.barcode));
  showWritten({ scans: [], taught: null }, product.barcode);
  offerUndo(i18n.t('scan.lookup.origin.forgotten'), () => rememberAgain(product));
}
