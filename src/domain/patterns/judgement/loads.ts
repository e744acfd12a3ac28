import { HOUR } from '../../diary/days';
import type { Portion } from '../../diary/entries';
import type { Helping } from '../exposures';
import { dot, type Vector, zeros } from './vectors';

/** The hours after a meal at which someone's reactions may peak. */
export const DELAYS: readonly number[] = [2.5, 4, 6, 9, 13, 20];
const PORTION_SIZES: Record<Portion, number> = { small: 0.6, normal: 1, large: 1.5 };

const SHAPE = 4;
/** A gamma curve that rises to 1 at the peak, and is spent by `SPENT` times the delay. */
const reactionCurve = (timeOverDelay: number): number =>
  (timeOverDelay * Math.exp(1 - timeOverDelay)) ** SHAPE;
const SPENT = 3.5;

/** For each meal, the height of a reaction to it at each observation from `first` on, and their sum of squares. */
export interface Lags {
  observations: number;
  meals: readonly { first: number; heights: number[]; square: number }[];
}

export function lagsOf(meals: readonly { at: number }[], times: Vector, delayHours: number): Lags {
  const delay = delayHours * HOUR;
  let first = 0;
  return {
    observations: times.length,
    meals: meals.map(({ at }) => {
      while (times[first]! <= at) first += 1;
      const heights: number[] = [];
      for (let next = first, end = at + SPENT * delay; times[next]! < end; next += 1)
        heights.push(reactionCurve((times[next]! - at) / delay));
      return { first, heights, square: dot(heights, heights) };
    }),
  };
}

/** Adds `times` the load of the helpings, in place. It touches only the observations that they reach. */
export function addLoad(load: Vector, helpings: readonly Helping[], lags: Lags, times: number): void {
  helpings.forEach(({ place, serving, chance }) => {
    const { first, heights } = lags.meals[place]!;
    const amount = times * chance * PORTION_SIZES[serving.food.portion];
    for (let step = 0, end = heights.length; step < end; step += 1)
      load[first + step]! += amount * heights[step]!;
  });
}

/** The reaction to expect at each observation, in normal portions at their peak: a distributed lag. */
export function loadOf(helpings: readonly Helping[], lags: Lags, times: number = 1): Vector {
  const load = zeros(lags.observations);
  addLoad(load, helpings, lags, times);
  return load;
}

/** Gives for any helpings how far the residuals lean above zero after them: a score statistic, and cheap. */
export function leanIn(residuals: Vector, { meals }: Lags): (helpings: readonly Helping[]) => number {
  const products = meals.map(({ first, heights }) => {
    let product = 0;
    for (let step = 0; step < heights.length; step += 1) product += heights[step]! * residuals[first + step]!;
    return product;
  });
  return (helpings) => {
    let product = 0;
    let square = 1;
    for (let index = 0; index < helpings.length; index += 1) {
      const { place, chance } = helpings[index]!;
      product += chance * products[place]!;
      square += chance * chance * meals[place]!.square;
    }
    return product / Math.sqrt(square);
  };
}
