import { read } from '../../db/connection';
import { selectHistoryPage } from '../../db/scans';
import { changedVerdicts, type ChangedVerdict } from '../../domain/foodTests/offer';
import type { ToleranceLevels } from '../../domain/scoring/tolerances';
import { runInSlices } from '../runInSlices';

/** SQLite's "no limit". */
const ALL = -1;

/** The products in History that a change of tolerance gave another verdict, the last scanned first. */
export async function readChangedVerdicts(
  before: ToleranceLevels,
  after: ToleranceLevels,
  signal?: AbortSignal,
): Promise<ChangedVerdict[]> {
  const products = await read((db) =>
    selectHistoryPage(db, { terms: [], after: null, size: ALL, perProduct: true }),
  );
  return runInSlices(changedVerdicts(products, before, after), signal);
}
