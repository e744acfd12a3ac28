import type { FodmapGroup } from '../domain/fodmapGroups';
import type { Tolerance } from '../domain/scoring/tolerances';
import type { Database } from './database';
import { deleteRowsByKey, selectAllRows, upsertRows } from './rows';

export const selectTolerances = (db: Database): Promise<Tolerance[]> => selectAllRows(db, 'tolerances');

export const upsertTolerances = (db: Database, tolerances: readonly Tolerance[]): Promise<void> =>
  upsertRows(db, 'tolerances', tolerances);

export const deleteTolerance = (db: Database, group: FodmapGroup): Promise<void> =>
  deleteRowsByKey(db, 'tolerances', [group]);
