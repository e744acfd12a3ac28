import { type Day, dayOf } from '../diary/days';
import { LIKELY } from '../foods/contents';
import type { Helping } from '../patterns/exposures';
import { type Candidate, listCandidates } from '../patterns/judgement/candidates';
import { posteriorOf } from '../patterns/judgement/posterior';
import { PRIOR_ODDS } from '../patterns/judgement/series';
import type { Sliced } from '../patterns/slices';
import type { Timeline } from '../patterns/timeline';

/** Even a trigger does not bring a reaction every time. */
const CHANCE_OF_REACTING = 0.8;
/** Someone who is leaving a food out seldom cooks with it: the odds of a guess are multiplied by this. */
const WHILE_AVOIDING = 0.1;
/**
 * The week before shows what leaving the food out changed. But its meals are partly guessed, so it counts for less
 * (a power prior). It is also why the food is suspected, so it moves the odds only so far, and the test can overturn it.
 */
const WEEK_BEFORE = { days: 7, power: 0.7, mostFactor: 10 };
/** The share of the prior odds at which a food is a trigger, in one way or the other, as likely as not. */
const EVEN_SHARE = 0.83 / (PRIOR_ODDS.belly + PRIOR_ODDS.bowels);
/** Keeps the odds of a certainty finite. */
const CERTAINTY = 1e-9;

/** The meals that bear on a test. */
export interface TestMeals {
  firstDay: Day;
  /** The content that is tested, if it is one. */
  content: string | null;
  portions: Helping[];
  /** Every other meal that may hold the food, also before the test. */
  others: Helping[];
}

export interface TestProbabilities {
  /** That the food is a trigger. */
  food: number;
  /** That something else which was eaten on the days of the portions is one. */
  alongside: number;
}

const oddsOf = (probability: number): number => (probability + CERTAINTY) / (1 - probability + CERTAINTY);
const withOddsTimes = (factor: number, probability: number): number =>
  (factor * probability) / (factor * probability + 1 - probability);
const dayEaten = ({ serving }: Helping): Day => dayOf(serving.food);

/** The food's meals from the day `since` on are one candidate, as likely a trigger as not. */
function* judgeFrom(
  since: Day,
  timeline: Timeline,
  { firstDay, content, portions, others }: TestMeals,
): Sliced<TestProbabilities> {
  const helpings = [
    // As a dish of its own, each portion is free to have brought a reaction or not.
    ...portions.map(({ place, serving }) => ({
      place,
      serving: { ...serving, dish: { name: serving.food.id } },
      chance: CHANCE_OF_REACTING,
    })),
    ...others
      .filter((one) => dayEaten(one) >= since)
      .map((one) =>
        dayEaten(one) < firstDay ? one : { ...one, chance: withOddsTimes(WHILE_AVOIDING, one.chance) },
      ),
  ];
  const food: Candidate = { subject: null, helpings, share: EVEN_SHARE };
  const rivals = (yield* listCandidates(timeline.meals)).map((rival) => ({
    ...rival,
    helpings: rival.helpings.filter(
      (one) =>
        !portions.some(({ serving }) => serving === one.serving) &&
        (rival.subject.key !== content || dayEaten(one) < since),
    ),
  }));
  const { probabilityOf } = yield* posteriorOf(timeline, [food, ...rivals]);
  const portionDays = portions.map(dayEaten);
  const alongside = rivals.filter((rival) =>
    rival.helpings.some((one) => one.chance >= LIKELY && portionDays.includes(dayEaten(one))),
  );
  return { food: probabilityOf([food]), alongside: probabilityOf(alongside) };
}

/** From the food's probability by the test alone, and by the test and the week before together. */
export function weighWeekBefore(alone: number, withWeek: number): number {
  const { power, mostFactor } = WEEK_BEFORE;
  const factor = (oddsOf(withWeek) / oddsOf(alone)) ** power;
  return withOddsTimes(Math.min(mostFactor, Math.max(1 / mostFactor, factor)), alone);
}

/**
 * By the model that judges the patterns, so that stress, the tags and other triggers are allowed for. The week before
 * is judged only if it could move the food's probability past one of the `bounds`.
 */
export function* testProbabilities(
  timeline: Timeline,
  meals: TestMeals,
  bounds: readonly number[],
): Sliced<TestProbabilities> {
  const alone = yield* judgeFrom(meals.firstDay, timeline, meals);
  const [least, most] = [weighWeekBefore(alone.food, 0), weighWeekBefore(alone.food, 1)];
  if (!bounds.some((bound) => least <= bound && bound <= most)) return alone;
  const withWeek = yield* judgeFrom(meals.firstDay - WEEK_BEFORE.days, timeline, meals);
  return { ...alone, food: weighWeekBefore(alone.food, withWeek.food) };
}
