import type { ReadMeal } from '../timeline';
import { DELAYS, type Lags, lagsOf, leanIn, loadOf } from './loads';
import { likeliestSpells, type NoiseFilter, noiseFilter, type Spells } from './noise';
import { including, noiseScale, regress, residualsOf, type Term } from './regression';
import type { Series } from './series';

/** A series as it looks before any food is blamed. */
export interface Baseline {
  series: Series;
  spells: Spells;
  noise: NoiseFilter;
  delays: { lags: Lags; anyMeal: Term; leanAfter: ReturnType<typeof leanIn> }[];
}

const USUAL_SPELLS: Spells = { variance: 1, days: 2 };

export function baselineOf(series: Series, meals: readonly ReadMeal[]): Baseline {
  const regression = including(regress(series, series.background, noiseFilter(series.times, USUAL_SPELLS)));
  const residuals = residualsOf(regression);
  const spells = likeliestSpells(series.times, residuals);
  const noise = noiseFilter(series.times, spells);
  const scale = noiseScale(regression);
  const surprises = noise.whiten(residuals).map((residual) => residual / scale);
  const everyMeal = meals.map(({ servings }, place) => ({ place, serving: servings[0]!, chance: 1 }));
  const delays = DELAYS.map((hours) => {
    const lags = lagsOf(meals, series.times, hours);
    const anyMeal = { values: loadOf(everyMeal, lags), prior: series.anyMeal };
    return { lags, anyMeal, leanAfter: leanIn(surprises, lags) };
  });
  return { series, spells, noise, delays };
}
