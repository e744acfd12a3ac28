import type { FactorLink } from '../findings';
import type { Table } from './hypotheses';
import { noiseFilter } from './noise';
import { learnRecipes, recipeOf } from './recipes';
import {
  coefficient,
  including,
  logEvidence,
  narrowed,
  noiseScale,
  regress,
  residualsOf,
} from './regression';

/** Of the noise's Student t: a sudden attack then counts as an outlier. */
const DEGREES = 4;
/** A factor goes with symptoms when its effect is this many standard deviations from zero. */
const CLEAR_FACTOR = 2.6;

/** Student's t is a normal whose variance is stretched for each rating. */
const stretchFor = (square: number): number => (DEGREES + square) / (DEGREES + 1);
const costOf = (stretch: number): number => (DEGREES / 2) * (Math.log(stretch) + 1 / stretch - 1);

export type RobustFit = { logEvidence: number; factors: FactorLink[] };

/**
 * Fits the whole model for one set of triggers by variational EM. Each round learns which dishes hold them and
 * which ratings are outliers, and pays for that in the evidence.
 */
export function robustFit(table: Table, set: readonly number[], rounds: number): RobustFit {
  const { baseline, candidates, lags } = table;
  const { series } = baseline;
  const background = [...table.terms.keys()].slice(candidates.length);
  let regression = including(narrowed(table.regression, [...set, ...background]), 0, set.length);
  const triggers = set.map((member, place) => ({
    values: regression.terms[place]!.values.slice(),
    prior: series.reaction,
    recipes: table.recipesOf(member),
    chances: table.recipesOf(member).map(({ guess }) => guess),
  }));
  const terms = [...triggers, ...regression.terms.slice(set.length)];
  let { noise } = baseline;
  let cost = 0;

  for (let round = 0; round < rounds; round += 1) {
    const scale = noiseScale(regression);
    const residuals = noise.whiten(residualsOf(regression)).map((residual) => residual / scale);
    cost = 0;
    for (const [place, trigger] of triggers.entries()) {
      const effect = Math.max(coefficient(regression, place).mean, series.reaction.least!) / scale;
      if (round > 0) trigger.recipes = trigger.recipes.map(({ served }) => recipeOf(served, lags, noise));
      cost += learnRecipes(trigger, effect, residuals, lags);
    }
    const stretches = noise.expectedSquares(residuals).map(stretchFor);
    cost += stretches.reduce((total, stretch) => total + costOf(stretch), 0);
    noise = noiseFilter(series.times, baseline.spells, stretches);
    regression = including(regress(series, terms, noise, scale));
  }
  const factors = series.background.flatMap(({ factor }, place): FactorLink | [] => {
    const { mean, sd } = coefficient(regression, triggers.length + place);
    if (!factor || Math.abs(mean) < CLEAR_FACTOR * sd) return [];
    return { factor, symptoms: mean > 0 ? 'more' : 'fewer' };
  });
  return { logEvidence: logEvidence(regression) - cost, factors };
}
