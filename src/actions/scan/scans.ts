import type { InfiniteData } from '@tanstack/react-query';
import { write } from '../../db/connection';
import { deleteScan, selectOpenScan, selectScan, upsertScans } from '../../db/scans';
import { selectTaughtProduct } from '../../db/taughtProducts';
import type { AiResult } from '../../domain/api/schemas';
import type { Scan } from '../../domain/scan/scan';
import { scansFollowing } from '../../domain/scan/teaching';
import { i18n } from '../../i18n/i18n';
import { refresh, queryClient } from '../../stores/queryClient';
import { offerUndoOfDeletion } from '../feedback';
import { showWritten, HISTORY_KEY } from './scanCache';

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
  if (deleted) offerUndoOfDeletion(i18n.t('scan.result.deleted'), () => restoreScan(deleted));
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
