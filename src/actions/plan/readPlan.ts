import { read } from '../../db/connection';
import { selectEntriesBetween } from '../../db/entries';
import { selectFoodTests } from '../../db/foodTests';
import { selectPlans } from '../../db/plans';
import type { Day } from '../../domain/diary/days';
import { WEEK } from '../../domain/insights/progress';
import { BASELINE_DAYS } from '../../domain/plan/periods';
import { lastDayFollowed, type PlanDiary, type PlanReport, reportOf } from '../../domain/plan/report';
import { readOutcomes } from '../foodTests/readFoodTests';

export const PLAN_KEY = ['diary', 'plan'];

export async function readPlanDiary(firstDay: Day, lastDay: Day, signal: AbortSignal): Promise<PlanDiary> {
  return {
    lastDay,
    entries: await read((db) => selectEntriesBetween(db, firstDay - BASELINE_DAYS, lastDay)),
    tests: await read(selectFoodTests),
    outcomes: await readOutcomes((test) => test.firstDay >= firstDay, signal),
  };
}

/** The plan that ran on that day, or had lately ended. One that was stopped in its first week is left out. */
export async function readPlanAsOf(day: Day, signal: AbortSignal): Promise<PlanReport | null> {
  const plan = (await read(selectPlans))
    .filter(({ firstDay, end }) => firstDay <= day && (!end || end.day >= firstDay + WEEK))
    .find((begun) => lastDayFollowed(begun, day) === day);
  return plan ? reportOf(plan, await readPlanDiary(plan.firstDay, day, signal)) : null;
}
