import type { Helping } from '../exposures';
import { mapInSlices, type Sliced } from '../slices';
import type { ReadMeal } from '../timeline';
import { leanIn } from './loads';
import { likeliestSpells, type NoiseFilter, noiseFilter, type Spells } from './noise';
import { including, noiseScale, regress, residualsOf } from './regression';
import type { Series } from './series';

/** A series as it looks before any food is blamed. */
export interface Baseline {
  series: Series;
  spells: Spells;
  noise: NoiseFilter;
  everyMeal: Helping[];
  /** For each of the delays. */
  leanAfter: ReturnType<typeof leanIn>[];
}

const USUAL_SPELLS: Spells = { variance: 1, days: 2 };

export function* baselineOf(series: Series, meals: readonly ReadMeal[]): Sliced<Baseline> {
  const regression = including(regress(series, series.background, noiseFilter(series.times, USUAL_SPELLS)));
  const residuals = residualsOf(regression);
  yield;
  const spells = likeliestSpells(series.times, residuals);
  const noise = noiseFilter(series.times, spells);
  const scale = noiseScale(regression);
  const surprises = noise.whiten(residuals).map((residual) => residual / scale);
  const everyMeal = meals.map(({ servings }, place) => ({ place, serving: servings[0]!, chance: 1 }));
  const leanAfter = yield* mapInSlices(series.lags, (lags) => leanIn(surprises, lags));
  return { series, spells, noise, everyMeal, leanAfter };
}
