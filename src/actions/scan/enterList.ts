import { write } from '../../db/connection';
import type { Database } from '../../db/database';
import { hasLoggedMeals, selectScan, selectScansOfBarcode, upsertScans } from '../../db/scans';
import { deleteTaughtProduct, selectTaughtProduct, upsertTaughtProducts } from '../../db/taughtProducts';
import { cutLabel } from '../../domain/labels/labelReading';
import type { Scan } from '../../domain/scan/scan';
import { hasSameText, openScan, productNameOf, type IngredientList } from '../../domain/scan/scanLists';
import {
  afterEntering,
  afterUndoing,
  lossOf,
  scansReplaced,
  type BarcodeRecord,
  type Loss,
  type Reason,
} from '../../domain/scan/teaching';
import { i18n } from '../../i18n/i18n';
import { newId } from '../../services/ids';
import { refresh } from '../../stores/queryClient';
import { offerUndo } from '../feedback';
import { showWritten } from './scanCache';

export interface EnteredList {
  text: string;
  /** Whether the text was cut before it got here. */
  wasCut: boolean;
  photoShows?: Scan['photoShows'];
  productName: string;
  source: 'ocr' | 'manual';
  /** The scan that this list completes or corrects. Without one, it is a new scan. */
  scan?: Scan;
  /** Why the list differs from the one that it replaces, if the user has said. */
  reason?: Reason;
}

/** The scan to show, or why nothing was stored. */
export type Saved = { scanId: string } | { refusal: Loss | 'reasonNeeded' };

/** Within this time a scan is of the pack that the user is still holding. */
const JUST_SCANNED_MS = 60 * 60_000;

async function selectRecord(db: Database, { id, barcode }: Scan): Promise<BarcodeRecord> {
  if (barcode === null) return { scans: [(await selectScan(db, id)) ?? []].flat(), taught: null };
  return { scans: await selectScansOfBarcode(db, barcode), taught: await selectTaughtProduct(db, barcode) };
}

async function storeRecord(db: Database, { barcode }: Scan, record: BarcodeRecord): Promise<BarcodeRecord> {
  const { taught } = record;
  if (taught) await upsertTaughtProducts(db, [taught]);
  else if (barcode) await deleteTaughtProduct(db, barcode);
  return { scans: await upsertScans(db, record.scans), taught };
}

/** Whether these scans tell of earlier packs or meals, which a new recipe must leave as they were. */
async function havePast(db: Database, scans: readonly Scan[], now: number): Promise<boolean> {
  return (
    scans.some(({ createdAt }) => Math.abs(now - createdAt) > JUST_SCANNED_MS) || hasLoggedMeals(db, scans)
  );
}

async function undoReplacement(
  scan: Scan,
  before: BarcodeRecord,
  replacement: IngredientList,
): Promise<void> {
  const restored = await write(async (db) => {
    const { scans } = await selectRecord(db, scan);
    return storeRecord(db, scan, { scans: afterUndoing(before, replacement, scans), taught: before.taught });
  });
  showWritten(restored, scan.barcode);
  void refresh('diary');
}

/** Stores a list that the user photographed or typed, and teaches it to the scan's barcode. */
export async function saveEnteredList({
  text,
  wasCut,
  photoShows = null,
  productName,
  source,
  scan,
  reason,
}: EnteredList): Promise<Saved> {
  const now = Date.now();
  const edited = scan ?? openScan(newId(), now, null);
  const cut = cutLabel(text);
  const list = {
    ingredientsText: cut.text,
    textWasCut: wasCut || cut.wasCut,
    photoShows,
    source,
    productName: productNameOf(productName),
  };

  const change = await write(async (db) => {
    const before = await selectRecord(db, edited);
    // A lookup or an AI analysis may have finished while the user was typing.
    const stored = before.scans.find(({ id }) => id === edited.id) ?? edited;
    const loss = lossOf(stored, list);
    if (loss) return loss;
    const replaced = scansReplaced(stored, list, before);
    if (!reason && (await havePast(db, replaced, now))) return 'reasonNeeded';

    const staysAsItWas =
      reason === 'newRecipe' && replaced.includes(stored) && (await havePast(db, [stored], now));
    const target = staysAsItWas ? openScan(newId(), now, stored.barcode) : stored;
    const name = list.productName ?? (edited.productName === null ? stored.productName : null);
    const after = afterEntering(target, { ...list, productName: name }, reason ?? 'correction', before, now);
    return { scanId: target.id, before, after: await storeRecord(db, edited, after) };
  });
  if (typeof change === 'string') return { refusal: change };

  const { scanId, before, after } = change;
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
  return { scanId };
}
