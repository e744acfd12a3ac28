import type { Whiten } from './noise';
import { NOISE } from './parameters';
import { addScaled, dot, type Vector } from './vectors';

/** Something that moves a series, with a normal prior on what one unit of it adds. */
export interface Term {
  values: Vector;
  prior: { mean: number; sd: number };
}

/** All that is allowed for before a food is blamed: the noise, and one direction for each term of the background. */
export interface Allowance {
  whiten: Whiten;
  directions: readonly Vector[];
}

/** Values at each observation, whitened, and how far they lie along each direction of the background. */
export interface Column {
  whitened: Vector;
  explained: Vector;
}

export function columnOf(values: Vector, { whiten, directions }: Allowance): Column {
  const whitened = whiten(values);
  return { whitened, explained: directions.map((direction) => dot(direction, whitened)) };
}

/** How much two columns go together, beyond what spells and the background explain. */
export const product = (a: Column, b: Column): number =>
  dot(a.whitened, b.whitened) - dot(a.explained, b.explained);

export const copyOf = ({ whitened, explained }: Column): Column => ({
  whitened: whitened.slice(),
  explained: explained.slice(),
});

/** Adds `factor` times `source` to `target`, in place. */
export function addColumn(target: Column, source: Column, factor: number): void {
  addScaled(target.whitened, source.whitened, factor);
  addScaled(target.explained, source.explained, factor);
}

/** What the background leaves of a column, whitened. */
export function unexplained({ whitened, explained }: Column, { directions }: Allowance): Vector {
  const rest = whitened.slice();
  directions.forEach((direction, place) => addScaled(rest, direction, -explained[place]!));
  return rest;
}

/** Integrates a term's coefficient out, by a step of Gram-Schmidt in which the prior is a ridge. */
export function allowingFor(allowance: Allowance, { values, prior }: Term): Allowance {
  const column = columnOf(values, allowance);
  const length = Math.sqrt(product(column, column) + NOISE.variance / prior.sd ** 2);
  const direction = unexplained(column, allowance).map((value) => value / length);
  return { ...allowance, directions: [...allowance.directions, direction] };
}

/** The posterior of a term that is allowed for. Its variance is a multiple of the noise's. */
export function coefficientOf(
  { values, prior }: Term,
  residuals: Column,
  allowance: Allowance,
): { mean: number; variance: number } {
  const column = columnOf(values, allowance);
  const priorVariance = prior.sd ** 2 / NOISE.variance;
  return {
    mean: prior.mean + priorVariance * product(column, residuals),
    variance: priorVariance * (1 - priorVariance * product(column, column)),
  };
}
