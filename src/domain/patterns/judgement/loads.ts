import { HOUR } from '../../diary/days';
import type { Portion } from '../../diary/entries';
import type { Helping } from '../exposures';
import type { Vector } from './vectors';

/** The hours after a meal at which someone's reactions may peak. */
export const DELAYS: readonly number[] = [2.5, 4, 6, 9, 13, 20];
const PORTION_SIZES: Record<Portion, number> = { small: 0.6, normal: 1, large: 1.5 };

const SHAPE = 4;
/** A gamma curve that rises to 1 at the peak, and is spent by `SPENT` times the delay. */
const reactionCurve = (timeOverDelay: number): number =>
  (timeOverDelay * Math.exp(1 - timeOverDelay)) ** SHAPE;
const SPENT = 3.5;

/** For each meal, the height of a reaction to it at each observation from `first` on. */
export interface Lags {
  observations: number;
  meals: readonly { first: number; heights: number[] }[];
}

export function lagsOf(meals: readonly { at: number }[], times: Vector, delayHours: number): Lags {
  const delay = delayHours * HOUR;
  let first = 0;
  return {
    observations: times.length,
    meals: meals.map(({ at }) => {
      while (times[first]! <= at) first += 1;
      const heights: number[] = [];
      for (let next = first; times[next]! < at + SPENT * delay; next += 1)
        heights.push(reactionCurve((times[next]! - at) / delay));
      return { first, heights };
    }),
  };
}

/** The reaction to expect at each observation, in normal portions at their peak: a distributed lag. */
export function loadOf(helpings: readonly Helping[], lags: Lags): Vector {
  const load = new Float64Array(lags.observations);
  for (const { place, serving, chance } of helpings) {
    const { first, heights } = lags.meals[place]!;
    const amount = chance * PORTION_SIZES[serving.food.portion];
    for (let step = 0, end = heights.length; step < end; step += 1)
      load[first + step]! += amount * heights[step]!;
  }
  return load;
}

/** How far the residuals lean above zero after these helpings: a score statistic, cheap enough for every dish. */
export function leanAfter(helpings: readonly Helping[], lags: Lags, residuals: Vector): number {
  let [product, squares] = [0, 1];
  for (const { place } of helpings) {
    const { first, heights } = lags.meals[place]!;
    for (let step = 0, end = heights.length; step < end; step += 1) {
      product += heights[step]! * residuals[first + step]!;
      squares += heights[step]! * heights[step]!;
    }
  }
  return product / Math.sqrt(squares);
}
