import { HOUR } from '../../diary/days';
import type { Portion } from '../../diary/entries';
import type { Helping } from '../exposures';
import { dot, type Vector } from './vectors';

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
export function loadOf(helpings: readonly Helping[], lags: Lags, times: number = 1): Vector {
  const load = new Float64Array(lags.observations);
  for (const { place, serving, chance } of helpings) {
    const { first, heights } = lags.meals[place]!;
    const amount = times * chance * PORTION_SIZES[serving.food.portion];
    for (let step = 0, end = heights.length; step < end; step += 1)
      load[first + step]! += amount * heights[step]!;
  }
  return load;
}

/** Gives for any helpings how far the residuals lean above zero after them: a score statistic, and cheap. */
export function leanIn(residuals: Vector, lags: Lags): (helpings: readonly Helping[]) => number {
  const products = lags.meals.map(({ first, heights }) => dot(heights, residuals.subarray(first)));
  const squares = lags.meals.map(({ heights }) => dot(heights, heights));
  return (helpings) => {
    let [product, square] = [0, 1];
    for (const { place, chance } of helpings) {
      product += chance * products[place]!;
      square += chance * chance * squares[place]!;
    }
    return product / Math.sqrt(square);
  };
}
