import type { InfiniteData } from '@tanstack/react-query';
import { write } from '../../db/connection';
import { deleteScan, selectOpenScan, selectScan, upsertScans } from '../../db/scans';
import { selectTaughtProduct } from '../../db/taughtProducts';
import type { AiResult } from '../../domain/api/schemas';
import { cutLabel } from '../../domain/labels/cutLabel';
import type { Scan } from '../../domain/scan/scan';
import { hasSameList, openScan, productNameOf, withList } from '../../domain/scan/scanLists';
import { productTaughtBy, scansFollowing } from '../../domain/scan/teaching';
import { i18n } from '../../i18n/i18n';
import { newId } from '../../services/ids';
import { showMessage } from '../../stores/overlays';
import { refresh, queryClient } from '../../stores/queryClient';
import { offerUndo } from '../feedback';
import { showWritten, type Written, HISTORY_KEY } from './scanCache';
import { storeTaughtProduct } from './taughtProducts';

export interface EnteredList {
  text: string;
  /** Whether the text was cut before it got here. */
  wasCut: boolean;
  productName: string;
  source: 'ocr' | 'manual';
  /** The scan that this list completes or corrects. Without one, it is a new scan. */
  scan?: Scan;
}

/** Stores a list that the user photographed or typed, teaches it to the scan's barcode, and gives the scan's id. */
export async function saveEnteredList({
  text,
  wasCut,
  productName,
  source,
  scan,
}: EnteredList): Promise<string> {
  const now = Date.now();
  const edited = scan ?? openScan(newId(), now, null);
  const cut = cutLabel(text);

  const written = await write(async (db): Promise<Written> => {
    // A lookup or an AI analysis may have finished while the user was typing.
    const before = (await selectScan(db, edited.id)) ?? edited;
    const saved = withList(before, {
      productName: productNameOf(productName) ?? (edited.productName === null ? before.productName : null),
      ingredientsText: cut.text,
      textWasCut: wasCut || cut.wasCut,
      source,
    });
    if (before.status === 'ready' && hasSameList(before, saved)) {
      await upsertScans(db, [before]);
      return { scans: [before] };
    }

    await upsertScans(db, [saved]);
    const { barcode } = saved;
    if (barcode === null) return { scans: [saved] };
    const known = before.status === 'ready' ? await selectTaughtProduct(db, barcode) : null;
    const taught = productTaughtBy({ ...saved, barcode }, known, now);
    return { scans: [saved, ...(await storeTaughtProduct(db, taught, before))], taught };
  });

  showWritten(written);
  const others = written.scans.length - 1;
  if (others > 0)
    showMessage({
      text: i18n.t('scan.lookup.otherScansUpdated', { count: others }),
    });
  return edited.id;
}

/** Stores the result only if the scan still exists with the text that was analysed, and says whether it did. */
export async function saveAiResult(
  scanId: string,
  ingredientsText: string,
  aiResult: AiResult,
): Promise<boolean> {
  const scans = await write(async (db) => {
    const scan = await selectScan(db, scanId);
    const changed = scan?.ingredientsText === ingredientsText ? [{ ...scan, aiResult }] : [];
    await upsertScans(db, changed);
    return changed;
  });
  showWritten({ scans });
  return scans.length > 0;
}

/** Its barcode may have been read or taught since the scan was deleted. */
async function restoreScan(scan: Scan): Promise<void> {
  const scans = await write(async (db) => {
    const { barcode } = scan;
    if (barcode && scan.status !== 'ready' && (await selectOpenScan(db, barcode))) return [];
    const taught = barcode && (await selectTaughtProduct(db, barcode));
    const restored = [(taught && scansFollowing(taught, [scan])[0]) || scan];
    await upsertScans(db, restored);
    return restored;
  });
  showWritten({ scans });
}

/** Forgets nothing that the scan taught. */
export async function removeScan({ id }: Scan): Promise<void> {
  const deleted = await write(async (db) => {
    // A lookup or an AI analysis may have changed it since it was shown.
    const stored = await selectScan(db, id);
    await deleteScan(db, id);
    return stored;
  });
  if (deleted) offerUndo(i18n.t('scan.result.deleted'), () => restoreScan(deleted));
  void refresh('scans');
}

/** Takes the row away at once, so that it doesn't spring back while the list is read again. */
export async function removeFromHistory(scan: Scan): Promise<void> {
  await removeScan(scan);
  queryClient.setQueriesData<InfiniteData<Scan[]>>(
    { queryKey: HISTORY_KEY },
    (data) => data && { ...data, pages: data.pages.map((page) => page.filter(({ id }) => id !== scan.id)) },
  );
}
