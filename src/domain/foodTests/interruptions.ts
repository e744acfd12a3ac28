import { dailyMeans } from '../diary/dailyMeans';
import { dayOf, type Day } from '../diary/days';
import { isRating, type DiaryEntry, type MealEntry, type Moment } from '../diary/entries';
import { isGuess } from '../foods/contents';
import { DAYS_TO_COMPARE, DAYS_WITHOUT, PORTIONS_IN_TEST, type FoodTest } from './foodTest';
import { isModerate } from './severity';
import { firstDayFor, lastPossibleDay, otherHelpingsOf, stepOn, type Step } from './testDays';

const LEFT_AFTER_DAYS = 7;
/** More than a change to or from summer time. */
const TRAVEL_MINUTES = 120;

/** What is known of a running test at one moment. */
export interface TestContext {
  test: FoodTest;
  entries: readonly DiaryEntry[];
  portions: readonly MealEntry[];
  step: Step;
  now: Moment;
}

type Cause =
  /** Too long ago to go on with. */
  | { kind: 'expired' }
  | { kind: 'left'; day: Day }
  | { kind: 'symptoms'; food: MealEntry }
  | { kind: 'deleted' }
  | { kind: 'slip'; food: MealEntry; guessed: boolean; mayBePortion: boolean }
  | { kind: 'travel' }
  | { kind: 'missed'; day: Day }
  | { kind: 'badDay'; day: Day }
  | { kind: 'unrecorded' };

export type Interruption = Cause & {
  /** Stays the same for as long as the cause does, so that it is asked once. */
  key: string;
  /** The first day without, should the user shift the test. */
  shiftTo: Day;
};

type Finder = (context: TestContext) => Interruption[];

/** The first day without, were the test to begin again now. */
export const freshStart = ({ test, entries, portions, now }: TestContext): Day =>
  Math.max(
    test.firstDay,
    firstDayFor(test.foodId, entries, dayOf(now)),
    ...portions.map((food) => dayOf(food) + 1),
  );

const overdue: Finder = (context) => {
  const { test, step, portions, now } = context;
  const today = dayOf(now);
  if (step.kind !== 'portion') return [];
  const { dueSince: day } = step;
  const shiftTo = freshStart(context);
  if (today >= lastPossibleDay(test)) return [{ kind: 'expired', key: 'expired', shiftTo }];
  const left: Interruption = { kind: 'left', key: `left:${day}`, day, shiftTo };
  const missed: Interruption = { kind: 'missed', key: `missed:${day}`, day, shiftTo };
  // Before the first portion, a day more without the food does no harm.
  return [...(today - day >= LEFT_AFTER_DAYS ? [left] : []), ...(today > day && portions[0] ? [missed] : [])];
};

/** Whatever the days without were like: a slip or a bad day there must not take away the offer to stop. */
const symptomsAfterPortion: Finder = (context) => {
  const food = context.portions.at(-1);
  if (!food) return [];
  const followed = context.entries
    .filter(isRating)
    .some((rating) => rating.at >= food.at && dayOf(rating) <= dayOf(food) + 1 && isModerate(rating));
  return followed
    ? [{ kind: 'symptoms', key: `symptoms:${food.mealId}`, food, shiftTo: freshStart(context) }]
    : [];
};

const deletedPortions: Finder = (context) =>
  context.test.portionMealIds
    .filter((id) => !context.portions.some(({ mealId }) => mealId === id))
    .map((id) => ({ kind: 'deleted', key: `deleted:${id}`, shiftTo: freshStart(context) }));

/** The latest first: shifting past it settles the others too. */
const slips: Finder = ({ test, entries, portions, step }) =>
  otherHelpingsOf(test, entries)
    .reverse()
    .map(({ food, chance }) => ({
      kind: 'slip',
      key: `slip:${food.mealId}`,
      food,
      guessed: isGuess(chance),
      mayBePortion: step.kind === 'portion' && stepOn(test, portions, food).kind === 'portion',
      shiftTo: Math.max(...[food, ...portions].map(dayOf)) + 1,
    }));

const travel: Finder = (context) => {
  const { test, now } = context;
  if (Math.abs(now.utcOffsetMinutes - test.utcOffsetMinutes) < TRAVEL_MINUTES) return [];
  return [{ kind: 'travel', key: 'travel', shiftTo: Math.max(dayOf(now), freshStart(context)) }];
};

/** A reaction shows only against calm days that were rated. */
const poorFooting: Finder = ({ test, entries, portions, step, now }) => {
  if (step.kind !== 'portion' || portions.length > 0) return [];
  const today = dayOf(now);
  const withFirstPortionOn = (day: Day): Day => day - DAYS_WITHOUT;
  const bad = entries.filter(isRating).findLast((rating) => dayOf(rating) >= today - 1 && isModerate(rating));
  if (bad) {
    const day = dayOf(bad);
    return [{ kind: 'badDay', key: `badDay:${day}`, day, shiftTo: withFirstPortionOn(day + 2) }];
  }
  const rated = dailyMeans(entries, test.firstDay, today - 1).filter(({ symptoms }) => symptoms !== null);
  if (rated.length >= DAYS_TO_COMPARE) return [];
  return [{ kind: 'unrecorded', key: 'unrecorded', shiftTo: withFirstPortionOn(today + DAYS_TO_COMPARE) }];
};

const FINDERS = [overdue, symptomsAfterPortion, deletedPortions, slips, travel, poorFooting];
const ORDER: readonly Interruption['kind'][] = [
  'expired',
  'left',
  'symptoms',
  'deleted',
  'slip',
  'travel',
  'missed',
  'badDay',
  'unrecorded',
];

/** What the user has not yet answered, the one to ask about first. Nothing interrupts after the last portion. */
export function interruptionsOf(context: TestContext): Interruption[] {
  const { test, portions, step } = context;
  if (step.kind === 'over' || portions.length >= PORTIONS_IN_TEST) return [];
  return FINDERS.flatMap((find) => find(context))
    .filter(({ key }) => !test.passedOver.includes(key))
    .sort((a, b) => ORDER.indexOf(a.kind) - ORDER.indexOf(b.kind));
}
