import { write } from '../../db/connection';
import { selectScan, selectScansOfProduct, upsertScans } from '../../db/scans';
import { setStar } from '../../db/stars';
import { selectTaughtProduct, upsertTaughtProducts } from '../../db/taughtProducts';
import { productKeyOf } from '../../domain/scan/productKey';
import type { Scan } from '../../domain/scan/scan';
import { hasSameText, productNameOf } from '../../domain/scan/scanLists';
import { i18n } from '../../i18n/i18n';
import { refresh } from '../../stores/queryClient';
import { offerUndo } from '../feedback';
import { showWritten } from './scanCache';

export async function starProduct(scan: Scan, isStarred: boolean): Promise<void> {
  await write((db) => setStar(db, productKeyOf(scan), isStarred));
  await refresh('scans');
}

async function storeName(scanId: string, productName: string | null): Promise<void> {
  const written = await write(async (db) => {
    const scan = await selectScan(db, scanId);
    if (!scan) return { scans: [] };
    const scans = (await selectScansOfProduct(db, productKeyOf(scan))).map((each) => ({
      ...each,
      productName,
    }));
    const taught = scan.barcode === null ? null : await selectTaughtProduct(db, scan.barcode);
    if (taught && hasSameText(taught, scan)) await upsertTaughtProducts(db, [{ ...taught, productName }]);
    return { scans: await upsertScans(db, scans) };
  });
  showWritten(written);
  // A name can change what a list says, and logged meals follow that.
  void refresh('diary');
}

/** Names the product in all its scans. Without a name it goes by its list again. */
export async function renameProduct(scan: Scan, typed: string): Promise<void> {
  const name = productNameOf(typed);
  if (name === scan.productName) return;
  await storeName(scan.id, name);
  offerUndo(i18n.t('scan.shelf.renamed'), () => storeName(scan.id, scan.productName));
}
