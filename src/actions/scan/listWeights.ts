import { APP_VERSION } from '../../config/version';
import { read, write } from '../../db/connection';
import { selectHistoryPage, updateListWeights, type HistoryCursor } from '../../db/scans';
import { selectSetting, upsertSettings } from '../../db/settings';
import type { Range } from '../../domain/scoring/listWeight';

/** Few enough that a touch, or a new scan, gets its turn at once. */
const BATCH_SIZE = 50;

/** After an update the stored weights are those of an older lexicon, until `reweighScans` is done. */
export const areWeightsCurrent = async (): Promise<boolean> =>
  (await read((db) => selectSetting(db, 'scansWeighedBy'))) === APP_VERSION;

/** The range to narrow a query to, or none while the stored weights could rule out the wrong scans. */
export const ifWeightsAreCurrent = async (range: Range): Promise<Range | undefined> =>
  (await areWeightsCurrent()) ? range : undefined;

/** Gives where to go on, or null after the last scan. */
const reweighBatch = (after: HistoryCursor | null): Promise<HistoryCursor | null> =>
  write(async (db) => {
    const scans = await selectHistoryPage(db, { terms: [], after, size: BATCH_SIZE });
    await updateListWeights(db, scans);
    const next = scans[BATCH_SIZE - 1] ?? null;
    if (!next) await upsertSettings(db, { scansWeighedBy: APP_VERSION });
    return next;
  });

export async function reweighScans(): Promise<void> {
  if (await areWeightsCurrent()) return;
  let after: HistoryCursor | null = null;
  do after = await reweighBatch(after);
  while (after);
}
