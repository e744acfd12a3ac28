import type { ChosenTolerances, ToleranceChange } from '../domain/tolerances/changes';
import { membersOf } from '../domain/tolerances/subjects';
import type { Database } from './database';
import { deleteRowsByKey, selectAllRows, upsertRows } from './rows';

export async function selectChosenTolerances(db: Database): Promise<ChosenTolerances> {
  return {
    tolerances: await selectAllRows(db, 'tolerances'),
    foodTolerances: await selectAllRows(db, 'foodTolerances'),
  };
}

export async function storeToleranceChange(db: Database, change: ToleranceChange): Promise<void> {
  const { groups, foodIds } = membersOf(change.subject);
  await deleteRowsByKey(db, 'tolerances', groups);
  await deleteRowsByKey(db, 'foodTolerances', foodIds);
  await upsertRows(db, 'tolerances', change.tolerances);
  await upsertRows(db, 'foodTolerances', change.foodTolerances);
}
