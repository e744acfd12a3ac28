import { HOUR } from '../diary/days';
import { type MealEntry, type Portion, PORTIONS, type SymptomEntry } from '../diary/entries';
import { LIKELY } from '../foods/contents';
import { OUTCOME_WINDOW_HOURS } from '../patterns/mealOutcomes';
import { mean } from '../statistics';
import { type TestDay, valueOf, worstOf } from './chart';
import { DAYS_TO_COMPARE, PORTIONS_IN_TEST } from './foodTest';
import {
  beginningOf,
  daysToCompare,
  isFarAbove,
  isSteep,
  mainRises,
  portionBefore,
  type Rise,
  risesIn,
} from './rises';
import { isMild, isModerate, isStrong } from './severity';

/** The model's probabilities at which a result is clear. Set by simulation. */
export const CLEAR = { reaction: 0.49, noReaction: 0.46 };
/** Days whose mean total reaches this were not calm. */
const UNSETTLED_TOTAL = 10;
const LEAST_CHECK_INS_PER_PORTION = 1.5;

export type UnclearReason =
  | 'fewPortions'
  | 'fewCheckIns'
  /** The days without were already bad. */
  | 'unsettled'
  /** Symptoms came on the first portion's day, before the time at which it was logged. */
  | 'beganBefore'
  /** The food was also eaten outside its portions. */
  | 'slips'
  /** Stress, a tag or another likely trigger fell on the days with the food. */
  | 'otherCause'
  /** There were symptoms, but they did not follow the portions steadily enough. */
  | 'unsteady'
  /** Nothing went wrong, and the difference is too small to tell. */
  | 'smallDifference';

/** `wentWell` is the largest portion that check-ins followed, and no reaction. */
export type Conclusion =
  | { result: 'reaction'; fromPortion: Portion; wentWell: Portion | null; rise: Rise }
  | { result: 'noReaction'; wentWell: Portion }
  | { result: 'unclear'; reason: UnclearReason };

export interface Observations {
  days: readonly TestDay[];
  /** Oldest first. */
  portions: readonly MealEntry[];
  stoppedForSymptoms: boolean;
  /** High stress or a tag fell on a day with the food. */
  wasDisturbed: boolean;
  /** The model's: that the food is a trigger, and that something else which was eaten on its days is one. */
  probabilities: { food: number; alongside: number };
}

const ratingsOn = (days: readonly TestDay[]): SymptomEntry[] => days.flatMap(({ ratings }) => ratings);
const ratingsWithFood = ({ days }: Observations): SymptomEntry[] =>
  ratingsOn(days.filter(({ phase }) => phase !== 'without'));
const ratingsAfter = (portion: MealEntry | undefined, seen: Observations): SymptomEntry[] =>
  ratingsWithFood(seen).filter((rating) => portionBefore(rating, seen.portions) === portion);
/** A check-in right after eating is too early to say that a portion went well. */
const isFollowed = (portion: MealEntry, seen: Observations): boolean =>
  ratingsAfter(portion, seen).some(({ at }) => at >= portion.at + OUTCOME_WINDOW_HOURS.from * HOUR);
const largestOf = (portions: readonly MealEntry[]): Portion | null =>
  PORTIONS.findLast((size) => portions.some(({ portion }) => portion === size)) ?? null;
const portionsWith = (rises: readonly Rise[]): number => new Set(rises.map(({ portion }) => portion)).size;
const isInStools = ({ sign }: Rise): boolean => sign === 'looseStools';

/** What keeps the time before the first portion from being a calm, rated start. */
function flawOfDaysWithout(seen: Observations): UnclearReason | null {
  const rated = daysToCompare(seen.days).filter(({ ratings }) => ratings.length > 0);
  if (rated.length < DAYS_TO_COMPARE) return 'fewCheckIns';
  const ratings = ratingsOn(rated);
  const usual = mean(ratings.map((rating) => valueOf(rating, 'total')))!;
  if (usual >= UNSETTLED_TOTAL || ratings.some(isStrong)) return 'unsettled';
  const highest = worstOf(ratings, 'total')!;
  const isBad = (rating: SymptomEntry): boolean =>
    isStrong(rating) || isFarAbove(highest, valueOf(rating, 'total'));
  return ratingsAfter(undefined, seen).some(isBad) ? 'beganBefore' : null;
}

const hasFewCheckIns = (seen: Observations): boolean =>
  seen.portions.flatMap((portion) => ratingsAfter(portion, seen)).length <
    LEAST_CHECK_INS_PER_PORTION * seen.portions.length || !isFollowed(seen.portions.at(-1)!, seen);

function isReaction(rises: readonly Rise[], seen: Observations): boolean {
  const { days, stoppedForSymptoms, probabilities } = seen;
  if (daysToCompare(days).length < DAYS_TO_COMPARE)
    return stoppedForSymptoms && rises.some(({ entry }) => isModerate(entry));
  // No further portion can confirm what the last one brought, so a strong rise after only mild days will do.
  const endsCalm = (rise: Rise): boolean =>
    rise.portion === seen.portions.at(-1) &&
    isStrong(rise.entry) &&
    ratingsOn(days).every((rating) => rating.at >= rise.portion.at || isMild(rating));
  const isPlain =
    stoppedForSymptoms ||
    rises.some(endsCalm) ||
    portionsWith(rises.filter(isSteep)) > 1 ||
    portionsWith(rises.filter(isInStools)) >= PORTIONS_IN_TEST;
  return probabilities.food >= CLEAR.reaction || (isPlain && probabilities.alongside < LIKELY);
}

function isCleared(rises: readonly Rise[], seen: Observations): boolean {
  const { portions, stoppedForSymptoms, probabilities } = seen;
  const ratings = ratingsWithFood(seen);
  const isWhole =
    !stoppedForSymptoms && portions.length >= PORTIONS_IN_TEST && isFollowed(portions.at(-1)!, seen);
  const showsSymptoms =
    ratings.some(isStrong) ||
    rises.some(isSteep) ||
    portionsWith(rises.filter(isInStools)) > 1 ||
    portionsWith(mainRises(rises)) >= PORTIONS_IN_TEST;
  if (!isWhole || showsSymptoms || flawOfDaysWithout(seen)) return false;
  const isPlain = rises.length === 0 && ratings.every(isMild) && !hasFewCheckIns(seen);
  return isPlain || probabilities.food <= CLEAR.noReaction;
}

function whyUnclear(rises: readonly Rise[], seen: Observations): UnclearReason {
  const { days, portions, stoppedForSymptoms, wasDisturbed, probabilities } = seen;
  if (portions.length < PORTIONS_IN_TEST && !stoppedForSymptoms) return 'fewPortions';
  const flaw = flawOfDaysWithout(seen);
  if (flaw) return flaw;
  if (hasFewCheckIns(seen)) return 'fewCheckIns';
  if (days.filter(({ slipped }) => slipped).length > 1) return 'slips';
  if (wasDisturbed || probabilities.alongside >= LIKELY) return 'otherCause';
  return mainRises(rises).length > 0 || ratingsWithFood(seen).some(isStrong) ? 'unsteady' : 'smallDifference';
}

/** The chart sets the bounds, and within them the model decides. */
export function conclude(seen: Observations): Conclusion {
  const { days, portions } = seen;
  const rises = risesIn(days, portions);
  const rise = beginningOf(rises, portions);
  const followed = portions.filter((portion) => isFollowed(portion, seen));
  if (rise && isReaction(rises, seen)) {
    const fromPortion = rise.portion.portion;
    const calmAndSmaller = followed.filter(
      (food) =>
        food.at < rise.portion.at &&
        PORTIONS.indexOf(food.portion) < PORTIONS.indexOf(fromPortion) &&
        !ratingsAfter(food, seen).some(isStrong),
    );
    return { result: 'reaction', fromPortion, wentWell: largestOf(calmAndSmaller), rise };
  }
  return isCleared(rises, seen)
    ? { result: 'noReaction', wentWell: largestOf(followed)! }
    : { result: 'unclear', reason: whyUnclear(rises, seen) };
}
