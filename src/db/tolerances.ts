import type { FodmapGroup } from '../domain/fodmapGroups';
import type { Tolerance } from '../domain/scoring/tolerances';
import { upsertRows, type Database } from './database';

export function selectTolerances(db: Database): Promise<Tolerance[]> {
  return db.getAllAsync<Tolerance>('SELECT * FROM tolerances ORDER BY "group"', []);
}

export function upsertTolerances(db: Database, tolerances: readonly Tolerance[]): Promise<void> {
  return upsertRows(db, 'tolerances', ['group', 'level', 'updatedAt'], tolerances);
}

export async function deleteTolerance(db: Database, group: FodmapGroup): Promise<void> {
  await db.runAsync('DELETE FROM tolerances WHERE "group" = ?', [group]);
}
