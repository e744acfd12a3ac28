/** One number for each observation, oldest first. */
export type Series = number[];

export const zeros = (count: number): Series => new Array<number>(count).fill(0);

export const meanOf = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);

export function dot(a: Series, b: Series): number {
  let sum = 0;
  let index = 0;
  // Four at a time: a phone interprets this loop, and spends most of the analysis in it.
  for (const end = a.length - 3; index < end; index += 4) {
    sum +=
      a[index]! * b[index]! +
      a[index + 1]! * b[index + 1]! +
      a[index + 2]! * b[index + 2]! +
      a[index + 3]! * b[index + 3]!;
  }
  for (; index < a.length; index += 1) sum += a[index]! * b[index]!;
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

/** The skewness of values around zero: positive when the largest are the high ones. */
export function skewOf(series: Series): number {
  const variance = dot(series, series) / series.length;
  return variance > 0 ? meanOf(series.map((value) => value ** 3)) / variance ** 1.5 : 0;
}
