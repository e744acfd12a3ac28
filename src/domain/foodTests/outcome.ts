import { dayOf, type Day } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import { isGuess } from '../foods/contents';
import type { Sliced } from '../patterns/slices';
import { DAYS_WITHOUT, type FoodTest } from './foodTest';
import { foodTestResultInSlices, type FoodTestResult, lastDayOf, type TestDay } from './result';
import { portionsOf } from './testDays';
import { chanceOfLeftOut, leftOutFor } from './testFoods';

export interface TestOutcome {
  test: FoodTest;
  portionDays: readonly Day[];
  /** The day after its last portion. */
  lastDay: Day;
  result: FoodTestResult;
}

/** On a day that the user said was without the food, a meal that only may hold it did not. */
function withGuessesOverruled({ foodId, daysKept }: FoodTest, entries: readonly DiaryEntry[]): DiaryEntry[] {
  const { key } = leftOutFor(foodId);
  return entries.map((entry) =>
    entry.type === 'meal' && daysKept.includes(dayOf(entry)) && isGuess(chanceOfLeftOut(foodId, entry))
      ? { ...entry, answers: { ...entry.answers, [key]: false } }
      : entry,
  );
}

export function* outcomeOf(test: FoodTest, entries: readonly DiaryEntry[]): Sliced<TestOutcome> {
  const portions = portionsOf(test, entries);
  const result = yield* foodTestResultInSlices(withGuessesOverruled(test, entries), {
    tested: leftOutFor(test.foodId),
    firstDay: test.firstDay,
    portionIds: portions.map(({ id }) => id),
    stoppedEarly: test.ending === 'symptoms',
  });
  const portionDays = portions.map(dayOf);
  return { test, portionDays, lastDay: lastDayOf(test.firstDay, portionDays), result };
}

/** The last days without, each portion and the day after it: a test with a pause still fits a small chart. */
export function daysToChart({ portionDays, result }: TestOutcome): TestDay[] {
  const first = Math.min(...portionDays);
  return result.days.filter(({ day }) =>
    day < first ? day >= first - DAYS_WITHOUT : portionDays.includes(day) || portionDays.includes(day - 1),
  );
}
