/** Remembers a pure function's answers, and starts afresh when it holds `size` of them. */
export function cached<Value, Key extends string = string>(
  compute: (key: Key) => Value,
  size: number,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const known = cache.get(key);
    if (known !== undefined || cache.has(key)) return known as Value;
    if (cache.size >= size) cache.clear();
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}

/** Computes a value when it is first asked for. */
export function once<Value>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}
