import type { FoodTest } from '../foodTests/foodTest';
import type { TestOutcome } from '../foodTests/outcome';
import type { ChecklistItem } from './checklist';
import type { Period } from './periods';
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
