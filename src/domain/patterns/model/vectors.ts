import { mean } from '../../statistics';

/** One number for each observation. */
export type Vector = number[];

export const zeros = (length: number): Vector => new Array<number>(length).fill(0);

/** Four terms a step, because phones interpret this loop and it is most of the judgement's time. */
export function dot(a: Vector, b: Vector): number {
  let total = 0;
  let at = a.length;
  while (at >= 4) total += a[--at]! * b[at]! + a[--at]! * b[at]! + a[--at]! * b[at]! + a[--at]! * b[at]!;
  while (at > 0) total += a[--at]! * b[at]!;
  return total;
}

/** Adds `factor` times `source` to `target`, in place. */
export function addScaled(target: Vector, source: Vector, factor: number): void {
  for (let index = 0, end = source.length; index < end; index += 1) target[index]! += factor * source[index]!;
}

export function logSumExp(logs: readonly number[]): number {
  const top = Math.max(...logs);
  return top + Math.log(logs.reduce((total, log) => total + Math.exp(log - top), 0));
}

export const softplus = (x: number): number => Math.max(x, 0) + Math.log1p(Math.exp(-Math.abs(x)));

/** The log of the standard normal distribution function, by Page's logistic approximation. */
export function logNormalCdf(z: number): number {
  const logit = Math.abs(z) < 3 ? 1.5976 * z + 0.070566 * z ** 3 : Math.sign(z) * ((z * z) / 2 + 2.2);
  return -softplus(-logit);
}

/** The mean of the values' distances from their mean, to a power: 2 gives their variance. */
export function centralMoment(values: Vector, power: number): number {
  const centre = mean(values) ?? 0;
  return mean(values.map((value) => (value - centre) ** power)) ?? 0;
}

export const quantile = (values: Vector, share: number): number =>
  Float64Array.from(values).sort()[Math.floor(share * values.length)]!;
