import type { Plan } from '../domain/plan/plan';
import type { Database } from './database';
import { deleteRowsByKey, selectRows, upsertRows } from './rows';

/** Newest first. Only that one can be running. */
export const selectPlans = (db: Database): Promise<Plan[]> =>
  selectRows(db, 'plans', 'ORDER BY "end" IS NULL DESC, startedAt DESC, id');

export const selectLatestPlan = async (db: Database): Promise<Plan | null> =>
  (await selectPlans(db))[0] ?? null;

export const upsertPlan = (db: Database, plan: Plan): Promise<void> => upsertRows(db, 'plans', [plan]);

export const deletePlan = (db: Database, id: string): Promise<void> => deleteRowsByKey(db, 'plans', [id]);
