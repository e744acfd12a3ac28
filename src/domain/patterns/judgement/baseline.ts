import type { ReadMeal } from '../timeline';
import { DELAYS, type Lags, lagsOf, loadOf } from './loads';
import { likeliestSpells, noiseFilter, type Spells } from './noise';
import { including, noiseScale, regress, residualsOf, type Term } from './regression';
import type { Series } from './series';
import type { Vector } from './vectors';

/** A series as it looks before any food is blamed. */
export interface Baseline {
  series: Series;
  spells: Spells;
  scale: number;
  residuals: Vector;
  delays: { lags: Lags; anyMeal: Term }[];
}

const USUAL_SPELLS: Spells = { variance: 1, days: 2 };

export function baselineOf(series: Series, meals: readonly ReadMeal[]): Baseline {
  const { times, background, usualNoise } = series;
  const regression = including(regress(series, background, noiseFilter(times, USUAL_SPELLS), usualNoise));
  const residuals = residualsOf(series, regression);
  const everyMeal = meals.map(({ servings }, place) => ({ place, serving: servings[0]!, chance: 1 }));
  const delays = DELAYS.map((hours) => {
    const lags = lagsOf(meals, times, hours);
    return { lags, anyMeal: { values: loadOf(everyMeal, lags), prior: series.anyMeal } };
  });
  return {
    series,
    spells: likeliestSpells(times, residuals),
    scale: noiseScale(regression),
    residuals,
    delays,
  };
}
