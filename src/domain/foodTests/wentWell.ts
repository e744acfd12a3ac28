import type { Portion } from '../diary/entries';
import type { TriggerMatch } from '../scoring/assessment';
import type { FoodTest } from './foodTest';
import { standingResult, type TestOutcome } from './outcome';
import { groupTestedBy } from './testFoods';

export interface PassedPortion {
  test: FoodTest;
  portion: Portion;
}

/** A test of mango says nothing of apple, which holds a second group. */
const isAbout = ({ foodId }: FoodTest, match: TriggerMatch): boolean =>
  foodId === match.foodId || (match.groups.length === 1 && match.groups[0] === groupTestedBy(foodId));

/** What went well in the user's tests of these foods. `outcomes` come newest first. */
export function passedPortions(
  matches: readonly TriggerMatch[],
  outcomes: readonly TestOutcome[],
): PassedPortion[] {
  const results = matches.flatMap(
    (match) => standingResult(outcomes.filter(({ test }) => isAbout(test, match))) ?? [],
  );
  return [...new Set(results)].flatMap(({ test, result }) =>
    result.result !== 'unclear' && result.wentWell ? { test, portion: result.wentWell } : [],
  );
}
