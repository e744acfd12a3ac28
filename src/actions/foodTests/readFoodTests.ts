import { read } from '../../db/connection';
import type { Database } from '../../db/database';
import { selectEntriesBetween } from '../../db/entries';
import { selectFoodTests, selectOpenFoodTest } from '../../db/foodTests';
import { dayOf, type Day } from '../../domain/diary/days';
import type { DiaryEntry } from '../../domain/diary/entries';
import { DAYS_WITHOUT, type FoodTest } from '../../domain/foodTests/foodTest';
import { speaksFor } from '../../domain/foodTests/offer';
import { outcomeOf, type TestOutcome } from '../../domain/foodTests/outcome';
import { DAYS_BEFORE } from '../../domain/foodTests/result';
import { isUnderWay, standingOf } from '../../domain/foodTests/standing';
import { lastPossibleDay, portionsOf, stepOn } from '../../domain/foodTests/testDays';
import type { ToleranceSubject } from '../../domain/tolerances/subjects';
import { momentNow } from '../../stores/clock';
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
  selectEntriesBetween(db, today - DAYS_WITHOUT, today);

export async function selectOpenTest(db: Database): Promise<OpenTest | null> {
  const test = await selectOpenFoodTest(db);
  return test && { test, entries: await selectDiaryOf(db, test, DAYS_WITHOUT) };
}

export async function isTestUnderWay(): Promise<boolean> {
  const open = await read(selectOpenTest);
  return open !== null && isUnderWay(standingOf(open.test, open.entries, momentNow()));
}

/** Null while the test still runs. */
export async function readTestOutcome(test: FoodTest, signal?: AbortSignal): Promise<TestOutcome | null> {
  const entries = await read((db) => selectDiaryOf(db, test, DAYS_BEFORE));
  const isOver = stepOn(test, portionsOf(test, entries), dayOf(momentNow())).kind === 'over';
  return isOver ? runInSlices(outcomeOf(test, entries), signal) : null;
}

/** Of the tests that are over, newest first. */
export async function readTestOutcomes(signal?: AbortSignal): Promise<TestOutcome[]> {
  const outcomes: (TestOutcome | null)[] = [];
  for (const test of await read(selectFoodTests)) outcomes.push(await readTestOutcome(test, signal));
  return outcomes.filter((outcome) => outcome !== null);
}

/** The latest clear test of a food or group, or else its latest: an unclear retest hides no earlier result. */
export async function readTestBehind(
  subject: ToleranceSubject,
  signal?: AbortSignal,
): Promise<TestOutcome | null> {
  let latest: TestOutcome | null = null;
  for (const test of await read(selectFoodTests)) {
    const outcome = speaksFor(test.foodId, subject) ? await readTestOutcome(test, signal) : null;
    if (outcome && outcome.result.result !== 'unclear') return outcome;
    latest ??= outcome;
  }
  return latest;
}
