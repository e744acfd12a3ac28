import type { NoiseFilter } from './noise';
import { addScaled, dot, logNormalCdf, type Vector } from './vectors';

/** A normal prior on a coefficient. With `least` it is cut off below that. */
export interface Prior {
  mean: number;
  sd: number;
  least?: number;
}

export interface Term {
  values: Vector;
  prior: Prior;
}

/** The prior on the size of the noise weighs as much as this many ratings. */
const PRIOR_RATINGS = 4;

/** A conjugate Bayesian linear regression, held as a matrix of cross products that is swept term by term. */
export interface Regression {
  /** The terms that can be included. The matrix has a row for each, and a last one for the response. */
  terms: readonly Term[];
  matrix: readonly (readonly number[])[];
  /** The size of the noise that the priors on the coefficients are measured against. */
  scale: number;
  response: Response;
  logDeterminant: number;
}

export interface Response {
  values: Vector;
  /** The size of the noise before any rating is seen. */
  usualNoise: number;
}

/** A regression in which no term is included yet. */
export function regress(
  response: Response,
  terms: readonly Term[],
  noise: NoiseFilter,
  scale: number = response.usualNoise,
): Regression {
  const columns = [...terms, response].map(({ values }) => noise.whiten(values));
  const matrix = columns.map((): number[] => []);
  columns.forEach((column, row) => {
    for (let other = 0; other <= row; other += 1)
      matrix[row]![other] = matrix[other]![row] = dot(column, columns[other]!);
  });
  matrix[terms.length]![terms.length]! += PRIOR_RATINGS * response.usualNoise ** 2;
  return { terms, matrix, scale, response, logDeterminant: noise.logDeterminant };
}

/** Includes the terms between these places, by the sweep operator. A prior enters as one more observation. */
export function including(regression: Regression, from: number = 0, to?: number): Regression {
  const matrix = regression.matrix.map((row) => [...row]);
  const last = regression.terms.length;
  let { logDeterminant } = regression;
  for (let place = from; place < (to ?? last); place += 1) {
    const { mean, sd } = regression.terms[place]!.prior;
    const precision = (regression.scale / sd) ** 2;
    const pivotRow = matrix[place]!;
    const pivot = (pivotRow[place]! += precision);
    matrix[last]![place] = pivotRow[last]! += precision * mean;
    matrix[last]![last]! += precision * mean * mean;
    logDeterminant += Math.log(pivot / precision);
    for (const row of matrix) {
      if (row === pivotRow) continue;
      const factor = row[place]! / pivot;
      for (let column = 0; column <= last; column += 1) row[column]! -= factor * pivotRow[column]!;
      row[place] = factor;
    }
    for (let column = 0; column <= last; column += 1) pivotRow[column]! /= pivot;
    pivotRow[place] = -1 / pivot;
  }
  return { ...regression, matrix, logDeterminant };
}

/** Keeps only the terms at these places, for speed. What was included stays allowed for. */
export function narrowed(regression: Regression, places: readonly number[]): Regression {
  const kept = [...places, regression.terms.length];
  const matrix = kept.map((row) => kept.map((column) => regression.matrix[row]![column]!));
  return { ...regression, matrix, terms: places.map((place) => regression.terms[place]!) };
}

const degreesOf = ({ response }: Regression): number => response.values.length + PRIOR_RATINGS;
const residualSquares = ({ matrix, terms }: Regression): number => matrix[terms.length]![terms.length]!;

export const noiseScale = (regression: Regression): number =>
  Math.sqrt(residualSquares(regression) / degreesOf(regression));

/** The posterior of an included term's coefficient. */
export function coefficient(regression: Regression, place: number): { mean: number; sd: number } {
  const row = regression.matrix[place]!;
  return { mean: row[regression.terms.length]!, sd: noiseScale(regression) * Math.sqrt(-row[place]!) };
}

/** The log marginal likelihood of a regression with all its terms included. */
export function logEvidence(regression: Regression): number {
  let log = -(regression.logDeterminant + degreesOf(regression) * Math.log(residualSquares(regression))) / 2;
  for (const [place, { prior }] of regression.terms.entries()) {
    if (prior.least === undefined) continue;
    const { mean, sd } = coefficient(regression, place);
    log += logNormalCdf((mean - prior.least) / sd) - logNormalCdf((prior.mean - prior.least) / prior.sd);
  }
  return log;
}

/** What a regression with all its terms included leaves unexplained. */
export function residualsOf(regression: Regression): Vector {
  const residuals = regression.response.values.slice();
  regression.terms.forEach(({ values }, place) =>
    addScaled(residuals, values, -coefficient(regression, place).mean),
  );
  return residuals;
}
