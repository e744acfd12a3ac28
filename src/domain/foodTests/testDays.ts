import { dayOf, HOUR, type Day } from '../diary/days';
import { PORTIONS, type DiaryEntry, type MealEntry, type Moment, type Portion } from '../diary/entries';
import { groupMeals, type Meal } from '../diary/meals';
import { LIKELY } from '../foods/contents';
import { DAYS_WITHOUT, LONGEST_TEST_DAYS, PORTIONS_IN_TEST, type FoodTest } from './foodTest';
import { chanceInPortion, chanceOfLeftOut } from './testFoods';

/** A day shows that it was without a food once it has this many meals, none of which may well hold it. */
const MEALS_THAT_SHOW_A_DAY = 2;
const MAY_WELL_HOLD = 0.3;
/** A portion late in the evening gets the night and the morning to show its reaction. */
const HOURS_BETWEEN_PORTIONS = 12;

/** The food of a meal that is likeliest to hold what a test leaves out. */
export interface Helping {
  food: MealEntry;
  chance: number;
}

function helpingIn({ foods }: Meal, foodId: string): Helping {
  return foods
    .map((food) => ({ food, chance: chanceOfLeftOut(foodId, food) }))
    .reduce((best, next) => (next.chance > best.chance ? next : best));
}

/** The last day that can be part of the test. */
export const lastPossibleDay = ({ firstDay }: FoodTest): Day => firstDay + LONGEST_TEST_DAYS;

const mealsDuring = (test: FoodTest, entries: readonly DiaryEntry[]): Meal[] =>
  groupMeals(
    entries.filter((entry) => dayOf(entry) >= test.firstDay && dayOf(entry) <= lastPossibleDay(test)),
  ).sort((a, b) => a.at - b.at);

/** The portions that are still in the diary, and were not changed into another food. Oldest first. */
export function portionsOf(test: FoodTest, entries: readonly DiaryEntry[]): MealEntry[] {
  const least = Math.min(MAY_WELL_HOLD, chanceInPortion(test.foodId));
  return mealsDuring(test, entries)
    .filter(({ id }) => test.portionMealIds.includes(id))
    .map((meal) => helpingIn(meal, test.foodId))
    .filter(({ chance }) => chance >= least)
    .map(({ food }) => food);
}

/** The other meals that probably held the food, oldest first. */
export function otherHelpingsOf(test: FoodTest, entries: readonly DiaryEntry[]): Helping[] {
  return mealsDuring(test, entries)
    .filter(({ id }) => !test.portionMealIds.includes(id))
    .map((meal) => helpingIn(meal, test.foodId))
    .filter(({ chance }) => chance >= LIKELY);
}

/** An earlier test's portions, and the day after them, are no calm days to compare with. */
function endOfRest(entries: readonly DiaryEntry[], earlierTests: readonly FoodTest[]): Day {
  const ids = new Set(earlierTests.flatMap(({ portionMealIds }) => portionMealIds));
  return (
    Math.max(...entries.filter((entry) => entry.type === 'meal' && ids.has(entry.mealId)).map(dayOf)) + 2
  );
}

/** Where a test that starts today begins: earlier when the diary shows days without, tomorrow after a helping today. */
export function firstDayFor(
  foodId: string,
  entries: readonly DiaryEntry[],
  today: Day,
  earlierTests: readonly FoodTest[] = [],
): Day {
  const chancesOn = (day: Day): number[] =>
    groupMeals(entries.filter((entry) => dayOf(entry) === day)).map((meal) => helpingIn(meal, foodId).chance);
  const wasWithout = (chances: readonly number[]): boolean =>
    chances.length >= MEALS_THAT_SHOW_A_DAY && chances.every((chance) => chance < MAY_WELL_HOLD);

  const rested = endOfRest(entries, earlierTests);
  if (chancesOn(today).some((chance) => chance >= LIKELY)) return Math.max(rested, today + 1);
  let firstDay = today;
  while (today - firstDay < DAYS_WITHOUT && wasWithout(chancesOn(firstDay - 1))) firstDay -= 1;
  return Math.max(rested, firstDay);
}

/** What a day asks. `number` counts from 1; a day before the first is 0. */
export type Step =
  | { kind: 'without'; number: number }
  | { kind: 'portion'; number: number; portion: Portion; dueSince: Day }
  | { kind: 'waiting'; number: number; portion: Portion; until: Moment }
  | { kind: 'eaten'; number: number; food: MealEntry }
  | { kind: 'after' }
  | { kind: 'over' };

const nextPortionAt = (portions: readonly MealEntry[]): number =>
  (portions.at(-1)?.at ?? -Infinity) + HOURS_BETWEEN_PORTIONS * HOUR;

/** A portion that was not eaten stays due, so a test never skips one. */
export function stepOn(test: FoodTest, portions: readonly MealEntry[], now: Moment): Step {
  if (test.ending !== null) return { kind: 'over' };
  const today = dayOf(now);
  const last = portions.at(-1);
  const dueSince = last ? dayOf(last) + 1 : test.firstDay + DAYS_WITHOUT;
  if (today < dueSince) {
    return last
      ? { kind: 'eaten', number: Math.min(portions.length, PORTIONS_IN_TEST), food: last }
      : { kind: 'without', number: Math.max(0, today - test.firstDay + 1) };
  }
  const portion = PORTIONS[portions.length];
  if (!portion) return { kind: today === dueSince ? 'after' : 'over' };
  const number = portions.length + 1;
  const until = { ...now, at: nextPortionAt(portions) };
  return now.at < until.at
    ? { kind: 'waiting', number, portion, until }
    : { kind: 'portion', number, portion, dueSince };
}

export const DAYS_IN_TEST = DAYS_WITHOUT + PORTIONS_IN_TEST + 1;

/** From 1 to `DAYS_IN_TEST`, whatever pauses there were; 0 before the first day. */
export function placeOf(step: Step): number {
  if (step.kind === 'without') return step.number;
  return 'number' in step ? DAYS_WITHOUT + step.number : DAYS_IN_TEST;
}
