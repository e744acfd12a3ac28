import { HOUR } from '../../diary/days';
import type { Hours } from '../findings';
import type { Curve } from './parameters';
import { type Vector, zeros } from './vectors';

/** So many normal portions, at the meal with this place among the meals. */
export interface Dose {
  place: number;
  amount: number;
}

/** How high a reaction to each meal would be at each observation: a sparse matrix, stored meal by meal. */
export interface Lags {
  observations: number;
  /** Where each meal's part of `rows` and `heights` begins, and at the end their length. */
  starts: number[];
  rows: number[];
  heights: number[];
}

/** The hours around a curve's peak. At a width of 1 they end at about a quarter of its height, and at 2 it is spent. */
export const hoursOf = ({ peak: [from, to], sharpness }: Curve, width: number): Hours => ({
  from: from * Math.exp((-2 * width) / Math.sqrt(sharpness)),
  to: to * (1 + (2 * width) / Math.sqrt(sharpness)),
});

/** A gamma curve with a flat top of 1. `times` are oldest first. */
export function lagsOf(mealTimes: Vector, times: Vector, curve: Curve): Lags {
  const [rises, fades] = [curve.peak[0] * HOUR, curve.peak[1] * HOUR];
  const { from, to } = hoursOf(curve, 2);
  const lags: Lags = { observations: times.length, starts: [0], rows: [], heights: [] };
  let first = 0;
  for (const at of mealTimes) {
    const begins = at + from * HOUR;
    if (times[first - 1]! > begins) first = 0;
    while (times[first]! <= begins) first += 1;
    for (let row = first, ends = at + to * HOUR; times[row]! < ends; row += 1) {
      const since = times[row]! - at;
      const phase = since < rises ? since / rises : since > fades ? since / fades : 1;
      lags.rows.push(row);
      lags.heights.push((phase * Math.exp(1 - phase)) ** curve.sharpness);
    }
    lags.starts.push(lags.rows.length);
  }
  return lags;
}

/** The reaction to expect at each observation, in normal portions at their peak: a distributed lag. */
export function loadOf(doses: readonly Dose[], { observations, starts, rows, heights }: Lags): Vector {
  const load = zeros(observations);
  doses.forEach(({ place, amount }) => {
    for (let cell = starts[place]!, end = starts[place + 1]!; cell < end; cell += 1)
      load[rows[cell]!]! += amount * heights[cell]!;
  });
  return load;
}

/** Gives for any doses how far the residuals lean above zero after them, in about standard errors. It is cheap. */
export function leanIn(
  residuals: Vector,
  { starts, rows, heights }: Lags,
): (doses: readonly Dose[]) => number {
  const [products, squares] = [zeros(starts.length - 1), zeros(starts.length - 1)];
  for (let place = 0, cell = 0; place < products.length; place += 1) {
    for (const end = starts[place + 1]!; cell < end; cell += 1) {
      const height = heights[cell]!;
      products[place]! += height * residuals[rows[cell]!]!;
      squares[place]! += height * height;
    }
  }
  return (doses) => {
    let [product, square] = [0, 1];
    for (let index = 0; index < doses.length; index += 1) {
      const { place, amount } = doses[index]!;
      product += amount * products[place]!;
      square += amount * amount * squares[place]!;
    }
    return product / Math.sqrt(square);
  };
}
