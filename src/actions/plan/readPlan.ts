import { read } from '../../db/connection';
import { selectEntriesBetween } from '../../db/entries';
import { selectFoodTests } from '../../db/foodTests';
import { selectPlans } from '../../db/plans';
import { dayOf, type Day } from '../../domain/diary/days';
import { portionsOf } from '../../domain/foodTests/testDays';
import { WEEK } from '../../domain/insights/progress';
import { checklistOf, isPartOf } from '../../domain/plan/checklist';
import { BASELINE_DAYS, periodsOf } from '../../domain/plan/periods';
import type { Plan } from '../../domain/plan/plan';
import type { PlanReport } from '../../domain/plan/report';
import { readOutcomes } from '../foodTests/readFoodTests';

export const PLAN_KEY = ['diary', 'plan'];
/** For this long after its end, a plan is still what a consultation is about. */
const DAYS_FOLLOWED = 90;

export async function readPlanReport(plan: Plan, upTo: Day, signal?: AbortSignal): Promise<PlanReport> {
  const lastDay = Math.min(upTo, (plan.end?.day ?? upTo) + DAYS_FOLLOWED);
  const tests = (await read(selectFoodTests)).filter((test) => isPartOf(plan, test));
  const outcomes = await readOutcomes((test) => isPartOf(plan, test), signal);
  const running = tests.find(({ id }) => !outcomes.some(({ test }) => test.id === id));
  const entries = await read((db) => selectEntriesBetween(db, plan.firstDay - BASELINE_DAYS, lastDay));
  const portionDays = [
    ...outcomes.flatMap((outcome) => outcome.portionDays),
    ...(running ? portionsOf(running, entries).map(dayOf) : []),
  ];
  return {
    plan,
    periods: periodsOf(plan, entries, portionDays, lastDay),
    checklist: checklistOf(plan, outcomes, running),
    outcomes,
    running,
  };
}

/** The plan that ran on that day, or had lately ended. One that was stopped before it came to anything is left out. */
export async function readPlanAsOf(day: Day, signal: AbortSignal): Promise<PlanReport | null> {
  const plan = (await read(selectPlans)).find(
    ({ firstDay, end }) =>
      firstDay <= day && (!end || (end.day >= firstDay + WEEK && day <= end.day + DAYS_FOLLOWED)),
  );
  return plan ? readPlanReport(plan, day, signal) : null;
}
