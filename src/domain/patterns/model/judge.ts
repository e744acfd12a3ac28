import { type Day, dayOf } from '../../diary/days';
import { LIKELY } from '../../foods/contents';
import type { Helping } from '../exposures';
import type { DiaryFindings } from '../findings';
import { haveWithin } from '../haveWithin';
import type { Sliced } from '../slices';
import type { Rating, ReadMeal, Timeline } from '../timeline';
import { intakeOf, menuOf } from './candidates';
import { TRIAL } from './parameters';
import { posteriorOf } from './posterior';
import { type Series, waysOf } from './series';
import { silenceOf } from './silence';
import { suspectsOf, type Verdicts, verdictsOf } from './verdicts';

// The model's entry point: nothing outside this folder imports another of its files. docs/patterns.md states it.

export interface Judgement extends Pick<DiaryFindings, 'suspects' | 'factors'> {
  verdicts: Verdicts;
  /** Null unless the user rates when it hurts, so that the other waking hours were taken for calm. */
  badMoments: readonly Rating[] | null;
}

/** At the place of each meal, that meal if anything was observed within a day of it. */
function followedMeals(meals: readonly ReadMeal[], all: readonly Series[]): (ReadMeal | undefined)[] {
  const bySeries = all.map(({ moments }) => haveWithin(meals, moments, { from: 0, to: 24 }));
  return meals.map((meal, place) => (bySeries.some((isFollowed) => isFollowed[place]) ? meal : undefined));
}

/** Tells what stands out in a diary from what could be chance. */
export function* judgeDiary(timeline: Timeline): Sliced<Judgement> {
  const silence = silenceOf(timeline);
  yield;
  const ways = yield* waysOf(timeline, silence);
  const series = ways.flatMap((way) => way.series);
  const menu = yield* menuOf(timeline.meals, series);
  const posterior = yield* posteriorOf(ways, menu);
  const verdicts = yield* verdictsOf(menu.candidates, followedMeals(timeline.meals, series), posterior);
  return {
    verdicts,
    suspects: suspectsOf(menu.candidates, verdicts, posterior),
    factors: posterior.factors,
    badMoments: silence?.badMoments ?? null,
  };
}

/** The meals that bear on a food test. */
export interface Trial {
  /** The first day without. */
  firstDay: Day;
  /** The content that is tested, if it is one. */
  content: string | null;
  portions: Helping[];
  /** Every other meal that may hold the food, also before the test. */
  others: Helping[];
}

export interface TrialProbabilities {
  /** That the food is a trigger. */
  food: number;
  /** That something else which was eaten on the days of the portions is one. */
  alongside: number;
}

const dayEaten = ({ serving }: Helping): Day => dayOf(serving.food);
const whileAvoiding = (chance: number): number =>
  (TRIAL.whileAvoiding * chance) / (TRIAL.whileAvoiding * chance + 1 - chance);

/** The tested food is one more candidate, so that stress, the tags and other triggers are allowed for. */
export function* judgeTrial(
  timeline: Timeline,
  { firstDay, content, portions, others }: Trial,
): Sliced<TrialProbabilities> {
  const since = firstDay - TRIAL.daysBefore;
  const tested = intakeOf(
    [
      // As a dish of its own, each portion is free to have brought a reaction or not.
      ...portions.map(({ place, serving }) => ({
        place,
        serving: { ...serving, dish: { name: serving.food.id } },
        chance: TRIAL.chanceOfReacting,
      })),
      ...others
        .filter((one) => dayEaten(one) >= since)
        .map((one) => (dayEaten(one) < firstDay ? one : { ...one, chance: whileAvoiding(one.chance) })),
    ].sort((a, b) => a.place - b.place),
  );
  const isRival = (helping: Helping, { key }: { key: string }): boolean =>
    !portions.some(({ serving }) => serving === helping.serving) &&
    (key !== content || dayEaten(helping) < since);

  // A test asks for check-ins, so silence clears no food.
  const ways = yield* waysOf(timeline, null);
  const menu = yield* menuOf(
    timeline.meals,
    ways.flatMap(({ series }) => series),
    isRival,
  );
  const { probabilityOf } = yield* posteriorOf(ways, menu, tested);
  const portionDays = portions.map(dayEaten);
  const alongside = menu.candidates.filter(({ subject, helpings }) =>
    helpings.some(
      (one) => one.chance >= LIKELY && portionDays.includes(dayEaten(one)) && isRival(one, subject),
    ),
  );
  return { food: probabilityOf([tested]), alongside: probabilityOf(alongside) };
}
