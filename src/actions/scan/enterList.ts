import { write } from '../../db/connection';
import type { Database } from '../../db/database';
import { selectScan, selectScansOfBarcode, upsertScans } from '../../db/scans';
import { deleteTaughtProduct, selectTaughtProduct, upsertTaughtProducts } from '../../db/taughtProducts';
import { cutLabel } from '../../domain/labels/labelReading';
import type { Scan } from '../../domain/scan/scan';
import { hasSameText, openScan, productNameOf, type IngredientList } from '../../domain/scan/scanLists';
import { afterEntering, afterUndoing, wouldLoseList, type BarcodeRecord } from '../../domain/scan/teaching';
import { i18n } from '../../i18n/i18n';
import { newId } from '../../services/ids';
import { refresh } from '../../stores/queryClient';
import { offerUndo } from '../feedback';
import { showWritten } from './scanCache';

export interface EnteredList {
  text: string;
  /** Whether the text was cut before it got here. */
  wasCut: boolean;
  productName: string;
  source: 'ocr' | 'manual';
  /** The scan that this list completes or corrects. Without one, it is a new scan. */
  scan?: Scan;
}

async function selectRecord(db: Database, { id, barcode }: Scan): Promise<BarcodeRecord> {
  if (barcode === null) return { scans: [(await selectScan(db, id)) ?? []].flat(), taught: null };
  return { scans: await selectScansOfBarcode(db, barcode), taught: await selectTaughtProduct(db, barcode) };
}

async function storeRecord(db: Database, { barcode }: Scan, { scans, taught }: BarcodeRecord): Promise<void> {
  await upsertScans(db, scans);
  if (taught) await upsertTaughtProducts(db, [taught]);
  else if (barcode) await deleteTaughtProduct(db, barcode);
}

async function undoReplacement(
  scan: Scan,
  before: BarcodeRecord,
  replacement: IngredientList,
): Promise<void> {
  const restored = await write(async (db) => {
    const { scans } = await selectRecord(db, scan);
    const record = { scans: afterUndoing(before, replacement, scans), taught: before.taught };
    await storeRecord(db, scan, record);
    return record;
  });
  showWritten(restored, scan.barcode);
  void refresh('diary');
}

/**
 * Stores a list that the user photographed or typed, teaches it to the scan's barcode, and gives the scan's id.
 * Gives null, and stores nothing, for a text that is no list and would replace one.
 */
export async function saveEnteredList({
  text,
  wasCut,
  productName,
  source,
  scan,
}: EnteredList): Promise<string | null> {
  const now = Date.now();
  const edited = scan ?? openScan(newId(), now, null);
  const cut = cutLabel(text);
  const list = {
    ingredientsText: cut.text,
    textWasCut: wasCut || cut.wasCut,
    source,
    productName: productNameOf(productName),
  };

  const change = await write(async (db) => {
    const before = await selectRecord(db, edited);
    // A lookup or an AI analysis may have finished while the user was typing.
    const stored = before.scans.find(({ id }) => id === edited.id) ?? edited;
    if (wouldLoseList(stored, list)) return null;
    const name = list.productName ?? (edited.productName === null ? stored.productName : null);
    const after = afterEntering(stored, { ...list, productName: name }, before, now);
    await storeRecord(db, edited, after);
    return { before, after };
  });
  if (!change) return null;

  const { before, after } = change;
  showWritten(after);
  const count = before.scans.filter(
    (old) => old.status === 'ready' && !hasSameText(old, list) && after.scans.some(({ id }) => id === old.id),
  ).length;
  const replacesTaught = before.taught && after.taught && !hasSameText(before.taught, after.taught);
  // Logged meals follow their scan's list.
  if (before.scans.some(({ status }) => status === 'ready')) void refresh('diary');
  if (count > 0 || replacesTaught)
    offerUndo(i18n.t('scan.lookup.replaced', { count: Math.max(count, 1) }), () =>
      undoReplacement(edited, before, list),
    );
  return edited.id;
}
