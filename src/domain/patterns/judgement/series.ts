/** One number for each observation, oldest first. */
export type Series = number[];

export const zeros = (count: number): Series => new Array<number>(count).fill(0);

export const meanOf = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);

export function dot(a: Series, b: Series): number {
  let sum = 0;
  for (let index = 0, end = a.length; index < end; index += 1) sum += a[index]! * b[index]!;
  return sum;
}

export function centred(series: Series, scale: number = 1): Series {
  const mean = meanOf(series);
  return series.map((value) => scale * (value - mean));
}

/** The logarithm of a sum of numbers that are given as logarithms. */
export function logOfSum(logs: readonly number[]): number {
  const largest = Math.max(...logs);
  return largest + Math.log(logs.reduce((sum, value) => sum + Math.exp(value - largest), 0));
}
