import { dayOf, HOUR, type Day } from '../diary/days';
import { isRating, type DiaryEntry, type MealEntry, type Moment } from '../diary/entries';
import { NOT_LISTED } from '../diary/listedContents';
import { OUTCOME_WINDOW_HOURS } from '../patterns/mealOutcomes';
import type { FoodTest } from './foodTest';
import { interruptionsOf, type Interruption, type TestContext } from './interruptions';
import { portionsOf, stepOn } from './testDays';

const HOURS_BETWEEN_CHECK_INS = 3;

/** Where a test stands, and what it asks now. */
export interface Standing extends TestContext {
  interruptions: readonly Interruption[];
  /** When the next check-in tells something new; null when that is now. */
  nextCheckIn: Moment | null;
}

function nextCheckInOf({ entries, portions, now }: TestContext): Moment | null {
  const at = Math.max(
    ...entries
      .filter(isRating)
      .map((rating) => (rating.at > now.at ? 0 : rating.at + HOURS_BETWEEN_CHECK_INS * HOUR)),
    ...portions.map((food) => food.at + OUTCOME_WINDOW_HOURS.from * HOUR),
  );
  return at > now.at ? { ...now, at } : null;
}

export function standingOf(test: FoodTest, entries: readonly DiaryEntry[], now: Moment): Standing {
  const portions = portionsOf(test, entries);
  const context = { test, entries, portions, step: stepOn(test, portions, dayOf(now)), now };
  return { ...context, interruptions: interruptionsOf(context), nextCheckIn: nextCheckInOf(context) };
}

/** Whether the user is at it: the test is neither over nor left. */
export const isUnderWay = ({ step, interruptions }: Standing): boolean =>
  step.kind !== 'over' && !interruptions.some(({ kind }) => kind === 'left' || kind === 'expired');

export function newTest(id: string, foodId: string, firstDay: Day, now: Moment): FoodTest {
  const { at: startedAt, utcOffsetMinutes } = now;
  const progress = { daysKept: [], portionMealIds: [], passedOver: [], ending: null };
  return { id, foodId, startedAt, utcOffsetMinutes, firstDay, ...progress };
}

/** Begins anew on that day. Portions that were eaten stay in the diary, as ordinary meals. */
export function shifted({ test, now }: Standing, firstDay: Day): FoodTest {
  const { id, foodId, startedAt, daysKept, passedOver } = test;
  return {
    ...newTest(id, foodId, firstDay, now),
    startedAt,
    daysKept,
    passedOver: passedOver.filter((key) => key.startsWith('slip:')),
  };
}

/** One answer settles all that is open, so that no second question follows. */
export const goneOn = ({ test, interruptions }: Standing): FoodTest => ({
  ...test,
  passedOver: [...test.passedOver, ...interruptions.map(({ key }) => key)],
});

export const withDayKept = (test: FoodTest, day: Day): FoodTest => ({
  ...test,
  daysKept: [...new Set([...test.daysKept, day])],
});

export const withPortion = (test: FoodTest, mealId: string): FoodTest => ({
  ...test,
  portionMealIds: [...test.portionMealIds, mealId],
});

/** An ordinary meal, read by its name like any other. */
export function portionEntry(id: string, mealName: string, { at, utcOffsetMinutes }: Moment): MealEntry {
  return {
    id,
    mealId: id,
    type: 'meal',
    at,
    utcOffsetMinutes,
    mealName,
    portion: 'normal',
    text: '',
    scanId: null,
    answers: {},
    isHomemade: null,
    ...NOT_LISTED,
  };
}
