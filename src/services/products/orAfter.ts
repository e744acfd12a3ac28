/** The promise's value, or `fallback` when that takes longer than `milliseconds`. */
export function orAfter<Value>(
  promise: Promise<Value>,
  milliseconds: number,
  fallback: Value,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(fallback), milliseconds);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
