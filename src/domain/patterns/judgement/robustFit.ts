import type { FactorLink } from '../findings';
import type { Covariate } from './background';
import type { Baseline } from './baseline';
import type { Candidate } from './candidates';
import { loadOf } from './loads';
import { noiseFilter } from './noise';
import { learnRecipes, openRecipes } from './recipes';
import {
  coefficient,
  including,
  logEvidence,
  noiseScale,
  regress,
  type Regression,
  residualsOf,
} from './regression';

/** Of the noise's Student t: a sudden attack then counts as an outlier. */
const DEGREES = 5;
/** A factor goes with symptoms when its effect is this many standard deviations from zero. */
const CLEAR_FACTOR = 2.6;

export interface RobustFit {
  logEvidence: number;
  factors: FactorLink[];
}

/** The regression's first terms are the background. */
const factorsIn = (regression: Regression, background: readonly Covariate[]): FactorLink[] =>
  background.flatMap(({ factor }, place) => {
    const { mean, sd } = coefficient(regression, place);
    return factor && Math.abs(mean) >= CLEAR_FACTOR * sd
      ? { factor, symptoms: mean > 0 ? 'more' : 'fewer' }
      : [];
  });

/**
 * Fits the whole model for one set of triggers by variational EM. Each round learns which dishes hold them and
 * which ratings are outliers, and pays for that in the evidence.
 */
export function robustFit(
  { series, spells, noise, delays }: Baseline,
  delay: number,
  set: readonly Candidate[],
  rounds: number,
): RobustFit {
  const { lags, anyMeal } = delays[delay]!;
  const { reaction } = series;
  const known = [...series.background, anyMeal];
  const triggers = set.map(({ helpings }) => ({
    values: loadOf(helpings, lags),
    prior: reaction,
    recipes: openRecipes(helpings, lags),
  }));
  let regression = including(regress(series, [...known, ...triggers], noise));
  let cost = 0;

  for (let round = 0; round < rounds; round += 1) {
    const scale = noiseScale(regression);
    const residuals = noise.whiten(residualsOf(series, regression)).map((residual) => residual / scale);
    cost = 0;
    for (const [place, trigger] of triggers.entries()) {
      const { mean } = coefficient(regression, known.length + place);
      cost += learnRecipes(
        trigger.recipes,
        trigger.values,
        Math.max(mean, reaction.least!) / scale,
        residuals,
        noise,
      );
    }
    // Student's t is a normal whose variance is stretched for each rating.
    const stretches = noise
      .expectedSquares(residualsOf(series, regression), scale)
      .map((square) => (DEGREES + square) / (DEGREES + 1));
    cost += stretches.reduce(
      (total, stretch) => total + (DEGREES / 2) * (Math.log(stretch) + 1 / stretch - 1),
      0,
    );
    noise = noiseFilter(series.times, spells, stretches);
    regression = including(regress(series, [...known, ...triggers], noise, scale));
  }
  return { logEvidence: logEvidence(regression) - cost, factors: factorsIn(regression, series.background) };
}
