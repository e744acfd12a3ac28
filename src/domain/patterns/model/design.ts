import type { Sliced } from '../slices';
import type { Intake, Menu } from './candidates';
import {
  type Allowance,
  allowingFor,
  coefficientOf,
  type Column,
  columnOf,
  product,
  unexplained,
} from './columns';
import { type Dose, type Lags, lagsOf, leanIn, loadOf } from './loads';
import { likeliestNoise, usualNoise, type Whiten } from './noise';
import { BACKGROUND, CURVES, NOISE } from './parameters';
import type { Series } from './series';
import { addScaled, centralMoment, dot, type Vector } from './vectors';

/** The load of some doses on a series. */
export interface Load {
  column: Column;
  square: number;
}

/** A series as it looks before any food is blamed, for someone who reacts along one curve. */
export interface Design {
  series: Series;
  allowance: Allowance;
  response: Column;
  /** The sum of squares that is left to explain, and the number of observations. Both include the prior's. */
  squares: number;
  degrees: number;
  /** High for a series that is calm but for a few attacks. */
  skewness: number;
  loadOf: (intake: Pick<Intake, 'doses'>) => Load;
}

/** One series under one curve. Most curves are ruled out by their lean, and never need their design. */
export interface View {
  leanAfter: (doses: readonly Dose[]) => number;
  design: () => Design;
}

const skewnessOf = (values: Vector): number =>
  Math.max(0, centralMoment(values, 3) / (centralMoment(values, 2) ** 1.5 || 1));

/** The size of the spells is read from what the background leaves under the usual noise. */
function* allowanceOf({ moments, values, background }: Series, surprises: Vector): Sliced<Allowance> {
  const times = moments.map(({ at }) => at);
  const under = (whiten: Whiten): Allowance =>
    background.reduce<Allowance>(allowingFor, { whiten, directions: [] });
  const usual = under(usualNoise(times));
  const response = columnOf(surprises, usual);
  const residuals = values.slice();
  for (const term of background)
    addScaled(residuals, term.values, -coefficientOf(term, response, usual).mean);
  yield;
  return under(likeliestNoise(times, residuals));
}

/** Eating as such, and a meal's having been written down, act along the same curve as a trigger would. */
function designOf(series: Series, surprises: Vector, base: Allowance, lags: Lags, menu: Menu): Design {
  const allowance = [
    { values: loadOf(menu.anyMeal, lags), prior: BACKGROUND.anyMeal },
    { values: loadOf(menu.missingMeal, lags), prior: BACKGROUND.missingMeal },
  ].reduce(allowingFor, base);
  const response = columnOf(surprises, allowance);
  const loads = new Map<readonly Dose[], Load>();
  return {
    series,
    allowance,
    response,
    squares: product(response, response) + NOISE.weight * NOISE.variance,
    degrees: surprises.length + NOISE.weight,
    skewness: skewnessOf(series.values),
    loadOf({ doses }) {
      if (!loads.has(doses)) {
        const column = columnOf(loadOf(doses, lags), allowance);
        loads.set(doses, { column, square: product(column, column) });
      }
      return loads.get(doses)!;
    },
  };
}

/** For each series, its view under each of the curves. */
export function* viewsOf(all: readonly Series[], menu: Menu): Sliced<Map<Series, View[]>> {
  const views = new Map<Series, View[]>();
  const sharedLags = new Map(all.map(({ moments }) => [moments, [] as Lags[]]));
  for (const series of all) {
    const surprises = series.values.slice();
    for (const { values, prior } of series.background) addScaled(surprises, values, -prior.mean);
    const allowance = yield* allowanceOf(series, surprises);
    const residuals = unexplained(columnOf(surprises, allowance), allowance);
    const size = Math.sqrt((dot(residuals, residuals) + NOISE.weight * NOISE.variance) / residuals.length);
    const times = series.moments.map(({ at }) => at);
    views.set(series, []);
    for (const [place, curve] of CURVES.entries()) {
      yield;
      const lags = (sharedLags.get(series.moments)![place] ??= lagsOf(menu.mealTimes, times, curve));
      const lean = leanIn(residuals, lags);
      let design: Design | undefined;
      views.get(series)!.push({
        leanAfter: (doses) => lean(doses) / size,
        design: () => (design ??= designOf(series, surprises, allowance, lags, menu)),
      });
    }
  }
  return views;
}
