import { HOUR } from '../../diary/days';
import type { Moment } from '../../diary/entries';
import { mean } from '../../statistics';
import { mapInSlices, type Sliced } from '../slices';
import type { Rating, Timeline } from '../timeline';
import { backgroundOf, type Covariate } from './background';
import { DELAYS, type Lags, lagsOf } from './loads';
import type { Prior, Response } from './regression';
import type { Vector } from './vectors';

/** One thing that the user rates, with what is expected of it. */
export interface Series extends Response {
  times: Vector;
  /** For each of the delays. */
  lags: Lags[];
  background: Covariate[];
  /** What a normal portion of a trigger adds at the peak. */
  reaction: Prior;
  /** What eating as such adds. */
  anyMeal: Prior;
}

/** A way of reacting. It shows in some or all of its series. */
export interface Way {
  series: Series[];
  odds: number;
}

const CHECK_IN_HOURS = 2;

/** Entries that follow each other closely tell of one moment, and must not count as several. */
export function checkInsOf<Item extends Moment>(items: readonly Item[]): Item[][] {
  const checkIns: Item[][] = [];
  for (const item of items) {
    const last = checkIns.at(-1);
    if (last && item.at - last[0]!.at < CHECK_IN_HOURS * HOUR) last.push(item);
    else checkIns.push([item]);
  }
  return checkIns;
}

/** In the series' own points. `unit` is what one point of the belly's series is worth in it. */
const SCALES = {
  belly: { reaction: 7, usualNoise: 2, unit: 1 },
  urgency: { reaction: 3, usualNoise: 0.8, unit: 0.3 },
  stool: { reaction: 2, usualNoise: 0.8, unit: 0.2 },
};
/** As shares of the usual reaction: how much people differ, and the least that counts as one. */
const REACTION = { sd: 0.45, least: 0.35 };
const ANY_MEAL_SD = 0.6;
/** Of one trigger against none. Set low, by simulation, so that noisy diaries give few false alarms. */
export const PRIOR_ODDS = { belly: 0.15, bowels: 0.1 };

/** When something was rated, and how the meals bear on those moments. Series of the same entries share it. */
interface Schedule<Item> {
  checkIns: Item[][];
  moments: Moment[];
  times: Vector;
  lags: Lags[];
}

function* scheduleOf<Item extends Moment>(
  { meals }: Timeline,
  items: readonly Item[],
): Sliced<Schedule<Item>> {
  const checkIns = checkInsOf(items);
  const moments = checkIns.map((together) => ({
    at: mean(together.map(({ at }) => at))!,
    utcOffsetMinutes: together[0]!.utcOffsetMinutes,
  }));
  const times = moments.map(({ at }) => at);
  return {
    checkIns,
    moments,
    times,
    lags: yield* mapInSlices(DELAYS, (hours) => lagsOf(meals, times, hours)),
  };
}

function* seriesOf<Item>(
  timeline: Timeline,
  { checkIns, moments, times, lags }: Schedule<Item>,
  valueOf: (item: Item) => number,
  { reaction, usualNoise, unit }: typeof SCALES.belly,
): Sliced<Series> {
  yield;
  const values = checkIns.map((together) => mean(together.map(valueOf))!);
  const spread = Math.sqrt(mean(values.map((value) => value ** 2))! - mean(values)! ** 2) || 0;
  // Wider for whoever uses more of the scale, or one strong trigger would be split over two suspects.
  const sd = Math.max(REACTION.sd * reaction, spread);
  return {
    times,
    lags,
    values,
    usualNoise,
    background: backgroundOf(timeline, moments, unit),
    reaction: { mean: reaction, sd, least: REACTION.least * reaction },
    anyMeal: { mean: 0, sd: ANY_MEAL_SD * unit },
  };
}

const urgencyOf = ({ entry }: Rating): number => entry.urgency ?? 0;

/** People react with their belly (bloating, pain and gas), or with their bowels (urgency and loose stools). */
export function* waysOf(timeline: Timeline): Sliced<Way[]> {
  const ratings = yield* scheduleOf(timeline, timeline.ratings);
  const belly = yield* seriesOf(timeline, ratings, (one) => one.total - urgencyOf(one), SCALES.belly);
  const urgency = yield* seriesOf(timeline, ratings, urgencyOf, SCALES.urgency);
  // Urgency that merely comes with a bad belly is no second piece of evidence.
  urgency.background.push({ values: belly.values, prior: { mean: 0.15, sd: 0.2 } });
  const bowels = [urgency];
  if (timeline.stools.length > 0) {
    const stools = yield* scheduleOf(timeline, timeline.stools);
    bowels.push(yield* seriesOf(timeline, stools, ({ form }) => form, SCALES.stool));
  }
  return [
    { series: [belly], odds: PRIOR_ODDS.belly },
    { series: bowels, odds: PRIOR_ODDS.bowels },
  ];
}
