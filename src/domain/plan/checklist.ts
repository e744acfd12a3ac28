import { foodById } from '../foods/catalogue';
import type { FoodTest } from '../foodTests/foodTest';
import { standingResult, type TestOutcome } from '../foodTests/outcome';
import { groupTestedBy, USUAL_TEST_FOODS } from '../foodTests/testFoods';
import { type Challenge, CHALLENGES, type Plan } from './plan';

const FOODS: Record<Challenge, readonly string[]> = {
  ...USUAL_TEST_FOODS,
  wheat: ['wheat'],
  onion: ['onion'],
  garlic: ['garlic'],
  otherFructans: ['raisin', 'brussels-sprouts', 'leek'],
};

/** The foods that are offered for it. */
export const foodsFor = (challenge: Challenge): readonly string[] => FOODS[challenge];

/** None for a food that holds several groups, or is no usual test of its group. */
export function challengeOf(foodId: string): Challenge | undefined {
  const named = groupTestedBy(foodId) ?? CHALLENGES.find((challenge) => FOODS[challenge].includes(foodId));
  const food = foodById(foodId);
  return (
    named ?? (food?.groups.join() === 'fructans' && food.class !== 'doubtful' ? 'otherFructans' : undefined)
  );
}

/** A test that began on the days that a plan was dated back over counts too. */
export const isPartOf = ({ firstDay, end }: Plan, test: FoodTest): boolean =>
  test.firstDay >= firstDay && test.startedAt <= (end?.at ?? Infinity);

export interface ChecklistItem {
  challenge: Challenge;
  state: 'open' | 'running' | 'tested' | 'skipped';
  /** It stays while the food is tested again. */
  outcome: TestOutcome | undefined;
}

/** `outcomes` are those of the plan's tests that are over, newest first. */
export function checklistOf(
  plan: Plan,
  outcomes: readonly TestOutcome[],
  running: FoodTest | undefined,
): ChecklistItem[] {
  return CHALLENGES.map((challenge) => {
    const outcome = standingResult(outcomes.filter(({ test }) => challengeOf(test.foodId) === challenge));
    if (running && challengeOf(running.foodId) === challenge) return { challenge, outcome, state: 'running' };
    if (outcome) return { challenge, outcome, state: 'tested' };
    return { challenge, outcome, state: plan.skipped.includes(challenge) ? 'skipped' : 'open' };
  });
}

export const countDone = (checklist: readonly ChecklistItem[]): number =>
  checklist.filter(({ state, outcome }) => outcome || state === 'skipped').length;

export const nextChallenge = (checklist: readonly ChecklistItem[]): Challenge | undefined =>
  checklist.find(({ state }) => state === 'open')?.challenge;
