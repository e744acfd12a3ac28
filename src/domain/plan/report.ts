import { type Day, dayOf } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import type { FoodTest } from '../foodTests/foodTest';
import type { TestOutcome } from '../foodTests/outcome';
import { portionsOf } from '../foodTests/testDays';
import { type ChecklistItem, checklistOf, isPartOf } from './checklist';
import { type Period, periodsOf } from './periods';
import type { Plan } from './plan';

/** A plan, with all that the diary says of it. */
export interface PlanReport {
  plan: Plan;
  periods: Period[];
  checklist: ChecklistItem[];
  /** Of its tests that are over, newest first. */
  outcomes: TestOutcome[];
  running: FoodTest | undefined;
}

/** For this long after its end, a plan is still what a consultation is about. */
const DAYS_FOLLOWED = 90;

export const lastDayFollowed = ({ end }: Plan, today: Day): Day =>
  Math.min(today, (end?.day ?? today) + DAYS_FOLLOWED);

/** What is stored of a plan's days, and of its baseline. Tests and outcomes come newest first. */
export interface PlanDiary {
  lastDay: Day;
  entries: readonly DiaryEntry[];
  tests: readonly FoodTest[];
  outcomes: readonly TestOutcome[];
}

export function reportOf(plan: Plan, diary: PlanDiary): PlanReport {
  const { lastDay, entries, tests } = diary;
  const outcomes = diary.outcomes.filter(({ test }) => isPartOf(plan, test));
  const running = tests.find(
    (test) => isPartOf(plan, test) && !outcomes.some((over) => over.test.id === test.id),
  );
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
