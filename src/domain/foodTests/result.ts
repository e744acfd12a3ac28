import { dailyMeans } from '../diary/dailyMeans';
import { type Day, dayOf } from '../diary/days';
import type { DiaryEntry, Portion } from '../diary/entries';
import { LIKELY, type Content } from '../foods/contents';
import type { Helping } from '../patterns/exposures';
import { outcomesOnTimeline, type ReadOutcome } from '../patterns/mealOutcomes';
import { runToEnd, type Sliced } from '../patterns/slices';
import { buildTimeline, type Serving, type Timeline } from '../patterns/timeline';
import { mean } from '../statistics';
import { PORTIONS_IN_TEST } from './foodTest';
import { type TestMeals, testProbabilities } from './resultProbability';

/** The diary of this many days before a test shows the user's usual days and other triggers. */
export const DAYS_BEFORE = 28;
/** The probabilities at which a result is clear. Set by simulation: the variational fit understates a reaction. */
const CLEAR = { reaction: 0.39, reactionOnFewCheckIns: 0.8, noReaction: 0.105 };
/** Points of symptom total above the usual day's highest at which a reaction has begun. */
const NOTICEABLE_RISE = 4;
const MEALS_FOR_USUAL = 12;
/** What an unclear result is put down to. */
const FEW_CHECK_INS = { perPortion: 1.5, daysWithout: 2 };
const UNSETTLED_TOTAL = 10;
const HIGH_STRESS = 7;

/** A content, or a food of the lexicon by its id. */
export type Tested = { kind: 'content'; key: Content } | { kind: 'food'; key: string };

export interface TestFacts {
  tested: Tested;
  /** The first day without. */
  firstDay: Day;
  /** The ids of the entries that are its portions. One that is no longer in the diary is ignored. */
  portionIds: readonly string[];
  /** Because of symptoms. */
  stoppedEarly: boolean;
}

export type UnclearReason =
  | 'fewPortions'
  | 'fewCheckIns'
  /** The food was also eaten outside its portions. */
  | 'slips'
  /** Stress, a tag or another likely trigger fell on the days with the food. */
  | 'otherCause'
  /** The days without were already bad. */
  | 'unsettled'
  /** Nothing went wrong, and the difference is too small to tell. */
  | 'smallDifference';

export interface TestDay {
  day: Day;
  /** `after` is any day without a portion that follows the first one. */
  phase: 'without' | 'with' | 'after';
  portion: Portion | null;
  /** Another meal of that day probably held the food. */
  slipped: boolean;
  /** The mean symptom total; null without a rating. */
  symptoms: number | null;
}

type Verdict =
  | { result: 'reaction'; fromPortion: Portion }
  | { result: 'noReaction' }
  | { result: 'unclear'; reason: UnclearReason };

/** `days` run from the first day without to the day after the last portion. */
export type FoodTestResult = Verdict & { days: TestDay[] };

/** The day after the last portion. Later days leave a result alone. */
export const lastDayOf = (firstDay: Day, portionDays: readonly Day[]): Day =>
  Math.max(firstDay, ...portionDays) + 1;

/** The chance that a food in the diary holds what is tested. */
export const chanceOfTested = (tested: Tested, { chances, foodIds }: Serving['contents']): number =>
  tested.kind === 'content' ? chances[tested.key] : Number(foodIds.includes(tested.key));

function testMealsOf({ meals }: Timeline, { tested, firstDay, portionIds }: TestFacts): TestMeals {
  const portions: Helping[] = [];
  const others: Helping[] = [];
  meals.forEach((meal, place) => {
    const portion = meal.servings.find(({ food }) => portionIds.includes(food.id));
    const likeliest = meal.servings
      .map((serving) => ({ place, serving, chance: chanceOfTested(tested, serving.contents) }))
      .reduce((best, next) => (next.chance > best.chance ? next : best));
    if (portion) portions.push({ place, serving: portion, chance: 1 });
    else if (likeliest.chance > 0) others.push(likeliest);
  });
  return { firstDay, content: tested.kind === 'content' ? tested.key : null, portions, others };
}

/** The first portion that was followed by a noticeable rise or a loose stool, or else by the largest rise. */
function firstReaction(portions: readonly Helping[], outcomes: readonly ReadOutcome[]): Portion {
  const first = portions[0]!.serving.food;
  const before = outcomes.filter(({ meal }) => dayOf(meal) < dayOf(first) - 1).slice(-MEALS_FOR_USUAL);
  // The median, which a slip does not move.
  const usual = before.map(({ outcome }) => outcome).sort((a, b) => a - b)[(before.length - 1) >> 1] ?? 0;
  const wasLoose = before.some(({ looseStool }) => looseStool);
  const rises = portions.map(({ serving }) => {
    const after = outcomes.find(({ meal }) => meal.servings.includes(serving));
    if (!after) return -Infinity;
    return after.looseStool && !wasLoose ? NOTICEABLE_RISE : Math.min(NOTICEABLE_RISE, after.outcome - usual);
  });
  return portions[rises.indexOf(Math.max(...rises))]!.serving.food.portion;
}

function whyUnclear(
  { ratings, stress, tags }: Timeline,
  days: readonly TestDay[],
  hasOtherTrigger: boolean,
): UnclearReason {
  const daysWith = new Set(days.filter(({ phase }) => phase === 'with').map(({ day }) => day));
  const without = days.flatMap(({ phase, symptoms }) => (phase === 'without' ? (symptoms ?? []) : []));
  const checkIns = ratings.filter((rating) => daysWith.has(dayOf(rating))).length;
  if (checkIns < FEW_CHECK_INS.perPortion * daysWith.size || without.length < FEW_CHECK_INS.daysWithout)
    return 'fewCheckIns';
  if (days.filter(({ slipped }) => slipped).length > 1) return 'slips';
  const wasStressed = stress.some((entry) => daysWith.has(dayOf(entry)) && entry.stressLevel >= HIGH_STRESS);
  if (hasOtherTrigger || wasStressed || tags.some(({ day }) => daysWith.has(day))) return 'otherCause';
  return mean(without)! >= UNSETTLED_TOTAL ? 'unsettled' : 'smallDifference';
}

/** A reaction can show in any test, but only a whole one clears its food. `reason` is what stood in the way. */
export function conclude(
  probability: number,
  reason: UnclearReason,
  {
    hasAllPortions,
    isLastFollowed,
    stoppedEarly,
  }: Record<'hasAllPortions' | 'isLastFollowed' | 'stoppedEarly', boolean>,
): 'reaction' | 'noReaction' | UnclearReason {
  if (probability >= (reason === 'fewCheckIns' ? CLEAR.reactionOnFewCheckIns : CLEAR.reaction))
    return 'reaction';
  if (stoppedEarly) return reason;
  if (!hasAllPortions) return 'fewPortions';
  return probability <= CLEAR.noReaction && isLastFollowed ? 'noReaction' : reason;
}

/** `foodTestResult` in short steps, for a caller that must keep the screen responsive. */
export function* foodTestResultInSlices(
  diary: readonly DiaryEntry[],
  facts: TestFacts,
): Sliced<FoodTestResult> {
  const { firstDay, portionIds, stoppedEarly } = facts;
  const portionDays = diary.filter(({ id }) => portionIds.includes(id)).map(dayOf);
  if (portionDays.length === 0) return { result: 'unclear', reason: 'fewPortions', days: [] };
  const lastDay = lastDayOf(firstDay, portionDays);
  const entries = diary.filter((entry) => dayOf(entry) >= firstDay - DAYS_BEFORE && dayOf(entry) <= lastDay);
  const timeline = yield* buildTimeline(entries);
  const meals = testMealsOf(timeline, facts);
  const { portions, others } = meals;
  const on = (day: Day, helpings: readonly Helping[]): Helping | undefined =>
    helpings.find(({ serving, chance }) => chance >= LIKELY && dayOf(serving.food) === day);
  const days = dailyMeans(entries, firstDay, lastDay).map(({ day, symptoms }): TestDay => {
    const portion = on(day, portions)?.serving.food.portion ?? null;
    const phase = day < Math.min(...portionDays) ? 'without' : portion ? 'with' : 'after';
    return { day, phase, portion, slipped: on(day, others) !== undefined, symptoms };
  });
  const outcomes = yield* outcomesOnTimeline(timeline);
  const isFollowed = ({ serving }: Helping): boolean =>
    outcomes.some(({ meal }) => meal.servings.includes(serving));
  if (!portions.some(isFollowed)) return { result: 'unclear', reason: 'fewCheckIns', days };

  const { food: probability, alongside } = yield* testProbabilities(timeline, meals, Object.values(CLEAR));
  const conclusion = conclude(probability, whyUnclear(timeline, days, alongside >= LIKELY), {
    hasAllPortions: portions.length >= PORTIONS_IN_TEST,
    isLastFollowed: isFollowed(portions.at(-1)!),
    stoppedEarly,
  });
  if (conclusion === 'reaction')
    return { result: conclusion, fromPortion: firstReaction(portions, outcomes), days };
  if (conclusion === 'noReaction') return { result: conclusion, days };
  return { result: 'unclear', reason: conclusion, days };
}

/** What the diary says of one food test, by the model that judges the patterns. */
export function foodTestResult(diary: readonly DiaryEntry[], facts: TestFacts): FoodTestResult {
  return runToEnd(foodTestResultInSlices(diary, facts));
}
