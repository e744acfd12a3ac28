export interface SeededRandom {
  /** Uniform from `low` up to `high`. */
  between(low: number, high: number): number;
  chance(probability: number): boolean;
  oneOf<Item>(items: readonly Item[]): Item;
  /** Standard normal. */
  gaussian(): number;
}

const MODULUS = 2 ** 31 - 1;

/** Park and Miller's generator: the same numbers for a seed on every device. */
export function seededRandom(seed: number): SeededRandom {
  // Squared and stirred, or neighbouring seeds would give streams that move in step.
  let state = 1 + ((Math.imul(seed + 1, 0x2c1b3c6d ^ Math.imul(seed, seed)) >>> 0) % (MODULUS - 1));
  const next = (): number => (state = (state * 48_271) % MODULUS) / MODULUS;
  return {
    between: (low, high) => low + (high - low) * next(),
    chance: (probability) => next() < probability,
    oneOf: (items) => items[Math.floor(next() * items.length)]!,
    gaussian: () => Math.sqrt(-2 * Math.log(next())) * Math.sin(2 * Math.PI * next()),
  };
}
