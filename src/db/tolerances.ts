import type { RowOf, TableName } from '../domain/backup/userTables';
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

/** The screen shows a change before it is stored, so no statement is run that has nothing to do. */
async function replaceRows<Name extends TableName>(
  db: Database,
  name: Name,
  keys: readonly string[],
  rows: readonly RowOf<Name>[],
): Promise<void> {
  if (rows.length < keys.length) await deleteRowsByKey(db, name, keys);
  if (rows.length > 0) await upsertRows(db, name, rows);
}

export async function storeToleranceChange(db: Database, change: ToleranceChange): Promise<void> {
  const { groups, foodIds } = membersOf(change.subject);
  await replaceRows(db, 'tolerances', groups, change.tolerances);
  await replaceRows(db, 'foodTolerances', foodIds, change.foodTolerances);
}

export async function replaceChosenTolerances(db: Database, chosen: ChosenTolerances): Promise<void> {
  await db.execAsync('DELETE FROM tolerances; DELETE FROM foodTolerances;');
  await upsertRows(db, 'tolerances', chosen.tolerances);
  await upsertRows(db, 'foodTolerances', chosen.foodTolerances);
}
