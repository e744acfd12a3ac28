import { read } from '../../db/connection';
import { selectHistoryPage } from '../../db/scans';
import { changedVerdicts, weightsThatMayChange, type ChangedVerdict } from '../../domain/foodTests/offer';
import type { ToleranceLevels } from '../../domain/scoring/tolerances';
import { runInSlices } from '../runInSlices';
import { ifWeightsAreCurrent } from '../scan/listWeights';

/** SQLite's "no limit". */
const ALL = -1;

/** The products in History that a change of tolerance gave another verdict, the last scanned first. */
export async function readChangedVerdicts(
  before: ToleranceLevels,
  after: ToleranceLevels,
  signal?: AbortSignal,
): Promise<ChangedVerdict[]> {
  const weights = await ifWeightsAreCurrent(weightsThatMayChange(before, after));
  const products = await read((db) =>
    selectHistoryPage(db, { terms: [], after: null, size: ALL, perProduct: true, weights }),
  );
  return runInSlices(changedVerdicts(products, before, after), signal);
}
