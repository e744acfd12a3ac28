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
  for (let index = 0, end = target.length; index < end; index += 1) target[index]! += factor * source[index]!;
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

/** The places of the scores. */
export const highestFirst = (scores: number[]): number[] =>
  [...scores.keys()].sort((a, b) => scores[b]! - scores[a]!);
