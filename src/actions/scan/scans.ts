import type { InfiniteData } from '@tanstack/react-query';
import { write } from '../../db/connection';
import type { Database } from '../../db/database';
import {
  deleteScans,
  selectOpenScan,
  selectScansById,
  selectScansOfProduct,
  selectScansWithText,
  upsertScans,
} from '../../db/scans';
import { selectTaughtProduct } from '../../db/taughtProducts';
import type { AiResult } from '../../domain/api/schemas';
import { productKeyOf } from '../../domain/scan/productKey';
import type { Scan } from '../../domain/scan/scan';
import { withList } from '../../domain/scan/scanLists';
import { isOneProduct } from '../../domain/scan/teaching';
import { i18n } from '../../i18n/i18n';
import { refresh, queryClient } from '../../stores/queryClient';
import { offerUndoOfDeletion } from '../feedback';
import type { HistoryPage } from './readHistory';
import { showWritten, HISTORY_KEY } from './scanCache';

/** Gives the result to every scan that has the analysed text, which may be none by now. */
export async function saveAiResult(ingredientsText: string, aiResult: AiResult): Promise<void> {
  const scans = await write(async (db) => {
    const analysed = await selectScansWithText(db, ingredientsText);
    return upsertScans(
      db,
      analysed.map((scan) => ({ ...scan, aiResult })),
    );
  });
  showWritten({ scans });
}

export async function saveServings(id: string, servings: number): Promise<void> {
  const scans = await write(async (db) => {
    const stored = await selectScansById(db, [id]);
    return upsertScans(
      db,
      stored.map((scan) => ({ ...scan, servings })),
    );
  });
  showWritten({ scans });
  // Logged meals follow their scan.
  void refresh('diary');
}

/** The barcode of a scan without a list may have been read or taught since it was deleted. */
async function asRestored(db: Database, scan: Scan): Promise<Scan[]> {
  if (scan.barcode === null || scan.status === 'ready') return [scan];
  if (await selectOpenScan(db, scan.barcode)) return [];
  const taught = await selectTaughtProduct(db, scan.barcode);
  return [taught && isOneProduct(scan.barcode) ? withList(scan, taught) : scan];
}

async function restoreScans(deleted: readonly Scan[]): Promise<void> {
  const scans = await write(async (db) => {
    const restored: Scan[] = [];
    for (const scan of deleted) restored.push(...(await asRestored(db, scan)));
    return upsertScans(db, restored);
  });
  showWritten({ scans });
}

/** Deletes a scan, or every scan of its product. Forgets nothing that they taught. */
export async function removeScan(scan: Scan, extent: 'scan' | 'product' = 'scan'): Promise<void> {
  const deleted = await write(async (db) => {
    // A lookup or an AI analysis may have changed it since it was shown.
    const stored = await (extent === 'scan'
      ? selectScansById(db, [scan.id])
      : selectScansOfProduct(db, productKeyOf(scan)));
    await deleteScans(
      db,
      stored.map(({ id }) => id),
    );
    return stored;
  });
  const total = deleted.length;
  if (total > 0)
    offerUndoOfDeletion(
      total > 1 ? i18n.t('scan.history.allDeleted', { total }) : i18n.t('scan.result.deleted'),
      () => restoreScans(deleted),
    );
  void refresh('scans');
}

/** Takes the row away at once, so that it doesn't spring back while the list is read again. */
export async function removeFromHistory(scan: Scan, extent: 'scan' | 'product'): Promise<void> {
  await removeScan(scan, extent);
  const without = (page: HistoryPage): HistoryPage => ({
    ...page,
    scans: page.scans.filter(({ id }) => id !== scan.id),
  });
  queryClient.setQueriesData<InfiniteData<HistoryPage>>(
    { queryKey: HISTORY_KEY },
    (data) => data && { ...data, pages: data.pages.map(without) },
  );
}
