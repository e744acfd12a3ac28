import { dayOf, HOUR, type Day } from '../diary/days';
import { isRating, type DiaryEntry, type MealEntry, type Moment } from '../diary/entries';
import { NOT_LISTED } from '../diary/listedContents';
import { isGuess } from '../foods/contents';
import { OUTCOME_WINDOW_HOURS } from '../patterns/mealOutcomes';
import type { Amounts, FoodTest } from './foodTest';
import { interruptionsOf, type Interruption, type TestContext } from './interruptions';
import { otherHelpingsOf, portionsOf, stepOn } from './testDays';
import { chanceOfLeftOut, leftOutFor } from './testFoods';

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
  const context = { test, entries, portions, step: stepOn(test, portions, now), now };
  return { ...context, interruptions: interruptionsOf(context), nextCheckIn: nextCheckInOf(context) };
}

/** Whether the user is at it: the test is neither over nor left. */
export const isUnderWay = ({ step, interruptions }: Standing): boolean =>
  step.kind !== 'over' && !interruptions.some(({ kind }) => kind === 'left' || kind === 'expired');

export function newTest(
  id: string,
  foodId: string,
  firstDay: Day,
  now: Moment,
  amounts: Amounts = {},
): FoodTest {
  const { at: startedAt, utcOffsetMinutes } = now;
  const progress = { daysKept: [], portionMealIds: [], passedOver: [], ending: null };
  return { id, foodId, amounts, startedAt, utcOffsetMinutes, firstDay, ...progress };
}

/** Begins anew on that day. Portions that were eaten stay in the diary, as ordinary meals. */
export function shifted({ test, now }: Standing, firstDay: Day): FoodTest {
  const { id, foodId, amounts, startedAt, daysKept, passedOver } = test;
  return {
    ...newTest(id, foodId, firstDay, now, amounts),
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

/** The meal that keeps today from being a day without, whether or not the user chose to go on after it. */
export const todaysSlip = ({ test, entries, now }: Standing): MealEntry | undefined =>
  otherHelpingsOf(test, entries).findLast(({ food }) => dayOf(food) === dayOf(now))?.food;

/** The foods of a meal that were guessed to hold what the test leaves out, with the user's answer that they did not. */
export const answeredWithout = ({ test, entries }: Standing, mealId: string): MealEntry[] =>
  entries
    .filter((entry) => entry.type === 'meal')
    .filter((food) => food.mealId === mealId && isGuess(chanceOfLeftOut(test.foodId, food)))
    .map((food) => ({ ...food, answers: { ...food.answers, [leftOutFor(test.foodId).key]: false } }));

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
