import { read } from '../../db/connection';
import { selectEntriesBetween } from '../../db/entries';
import { selectOpenFoodTest } from '../../db/foodTests';
import { groupMeals } from '../../domain/diary/meals';
import type { DayRange } from '../../domain/summary/dayRange';
import { LEAD_IN_DAYS } from '../../domain/summary/keptDays';
import { FOLLOW_UP_DAYS, summarise, withPlan, type Summary } from '../../domain/summary/summarise';
import { readOutcomesOfMeals } from '../foodTests/readFoodTests';
import { readPlanAsOf } from '../plan/readPlan';
import { runInSlices } from '../runInSlices';

export async function readSummary(range: DayRange, signal: AbortSignal): Promise<Summary> {
  const entries = await read((db) =>
    selectEntriesBetween(db, range.first - LEAD_IN_DAYS, range.last + FOLLOW_UP_DAYS),
  );
  const outcomes = await readOutcomesOfMeals(groupMeals(entries), signal);
  const summary = await runInSlices(
    summarise(entries, outcomes, range, await read(selectOpenFoodTest)),
    signal,
  );
  const plan = await readPlanAsOf(range.last, signal);
  return plan ? withPlan(summary, plan) : summary;
}
