import { dayOf, type Day } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import type { Sliced } from '../patterns/slices';
import type { FoodTest } from './foodTest';
import { foodTestResultInSlices, type FoodTestResult, lastDayOf } from './result';
import { portionsOf } from './testDays';
import { leftOutFor } from './testFoods';

export interface TestOutcome {
  test: FoodTest;
  portionDays: readonly Day[];
  /** The day after its last portion. */
  lastDay: Day;
  result: FoodTestResult;
}

export function* outcomeOf(test: FoodTest, entries: readonly DiaryEntry[]): Sliced<TestOutcome> {
  const portions = portionsOf(test, entries);
  const result = yield* foodTestResultInSlices(entries, {
    tested: leftOutFor(test.foodId),
    firstDay: test.firstDay,
    portionIds: portions.map(({ id }) => id),
    stoppedEarly: test.ending === 'symptoms',
  });
  const portionDays = portions.map(dayOf);
  return { test, portionDays, lastDay: lastDayOf(test.firstDay, portionDays), result };
}

/** Of outcomes that come newest first: the latest clear one, or else the latest. An unclear retest hides no result. */
export const standingResult = (outcomes: readonly TestOutcome[]): TestOutcome | undefined =>
  outcomes.find(({ result }) => result.result !== 'unclear') ?? outcomes[0];
