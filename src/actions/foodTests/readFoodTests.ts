import { read } from '../../db/connection';
import type { Database } from '../../db/database';
import { selectEntriesBetween } from '../../db/entries';
import { selectFoodTests, selectOpenFoodTest } from '../../db/foodTests';
import { dayOf, type Day } from '../../domain/diary/days';
import type { DiaryEntry } from '../../domain/diary/entries';
import type { Meal } from '../../domain/diary/meals';
import { DAYS_WITHOUT, type FoodTest } from '../../domain/foodTests/foodTest';
import { speaksFor } from '../../domain/foodTests/offer';
import { outcomeOf, standingResult, type TestOutcome } from '../../domain/foodTests/outcome';
import { DAYS_BEFORE, lastDayOf } from '../../domain/foodTests/result';
import { isUnderWay, standingOf } from '../../domain/foodTests/standing';
import { lastPossibleDay, portionsOf, stepOn } from '../../domain/foodTests/testDays';
import type { ToleranceSubject } from '../../domain/tolerances/subjects';
import { momentNow } from '../../stores/clock';
import { kept } from '../../stores/queryClient';
import { runInSlices } from '../runInSlices';

export const FOOD_TESTS_KEY = ['diary', 'foodTests'];
export const OPEN_TEST_KEY = ['diary', 'openTest'];

export interface OpenTest {
  test: FoodTest;
  entries: readonly DiaryEntry[];
}

/** A few weeks at most, however long the diary is. */
const selectDiaryOf = (db: Database, test: FoodTest, daysBefore: number): Promise<DiaryEntry[]> =>
  selectEntriesBetween(db, test.firstDay - daysBefore, lastPossibleDay(test) + 1);

export const selectDaysBeforeTest = (db: Database, today: Day): Promise<DiaryEntry[]> =>
  selectEntriesBetween(db, today - DAYS_WITHOUT - 1, today);

export async function selectOpenTest(db: Database): Promise<OpenTest | null> {
  const test = await selectOpenFoodTest(db);
  return test && { test, entries: await selectDiaryOf(db, test, DAYS_WITHOUT) };
}

export async function isTestUnderWay(): Promise<boolean> {
  const open = await read(selectOpenTest);
  return open !== null && isUnderWay(standingOf(open.test, open.entries, momentNow()));
}

/** An outcome is worked out again only when the test or its days have changed. */
async function workOut(test: FoodTest, entries: DiaryEntry[], signal?: AbortSignal): Promise<TestOutcome> {
  const last = kept<{ basis: string; outcome: TestOutcome }>('testOutcome', test.id);
  const basis = JSON.stringify([test, entries]);
  const known = last.get();
  if (known?.basis === basis) return known.outcome;
  const outcome = await runInSlices(outcomeOf(test, entries), signal);
  last.set({ basis, outcome });
  return outcome;
}

/** Null while the test still runs. */
export async function readTestOutcome(test: FoodTest, signal?: AbortSignal): Promise<TestOutcome | null> {
  const entries = await read((db) => selectDiaryOf(db, test, DAYS_BEFORE));
  const portions = portionsOf(test, entries);
  if (stepOn(test, portions, momentNow()).kind !== 'over') return null;
  const lastDay = lastDayOf(test.firstDay, portions.map(dayOf));
  return workOut(
    test,
    entries.filter((entry) => dayOf(entry) <= lastDay),
    signal,
  );
}

/** Of the tests that are over and have one of these meals as a portion, newest first. */
export async function readOutcomesOfMeals(
  meals: readonly Meal[],
  signal: AbortSignal,
): Promise<TestOutcome[]> {
  const outcomes: (TestOutcome | null)[] = [];
  for (const test of await read(selectFoodTests))
    if (meals.some(({ id }) => test.portionMealIds.includes(id)))
      outcomes.push(await readTestOutcome(test, signal));
  return outcomes.filter((outcome) => outcome !== null);
}

/** Of the wanted tests that are over, newest first. */
export async function readOutcomes(
  isWanted: (test: FoodTest) => boolean,
  signal?: AbortSignal,
): Promise<TestOutcome[]> {
  const outcomes: (TestOutcome | null)[] = [];
  for (const test of (await read(selectFoodTests)).filter(isWanted))
    outcomes.push(await readTestOutcome(test, signal));
  return outcomes.filter((outcome) => outcome !== null);
}

export async function readTestBehind(
  subject: ToleranceSubject,
  signal?: AbortSignal,
): Promise<TestOutcome | null> {
  return standingResult(await readOutcomes(({ foodId }) => speaksFor(foodId, subject), signal)) ?? null;
}
