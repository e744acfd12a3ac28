import type { FoodTest } from '../domain/foodTests/foodTest';
import type { Database } from './database';
import { deleteRowsByKey, selectRows, selectRowsByKey, upsertRows } from './rows';

/** Newest first. */
export const selectFoodTests = (db: Database): Promise<FoodTest[]> =>
  selectRows(db, 'foodTests', 'ORDER BY startedAt DESC, id');

export async function selectFoodTest(db: Database, id: string): Promise<FoodTest | null> {
  return (await selectRowsByKey(db, 'foodTests', [id]))[0] ?? null;
}

/** The one that has not ended. Of several in a restored file, the newest comes first. */
export async function selectOpenFoodTest(db: Database): Promise<FoodTest | null> {
  return (
    (await selectRows(db, 'foodTests', 'WHERE ending IS NULL ORDER BY startedAt DESC LIMIT 1'))[0] ?? null
  );
}

export const upsertFoodTests = (db: Database, tests: readonly FoodTest[]): Promise<void> =>
  upsertRows(db, 'foodTests', tests);

export const deleteFoodTests = (db: Database, ids: readonly string[]): Promise<void> =>
  deleteRowsByKey(db, 'foodTests', ids);
