import type { LowPortion } from '../foods/food';

export interface PortionChoice {
  kind: 'low' | 'double' | 'usual' | 'large';
  grams: number;
}

/** A few amounts to choose from, far enough apart to be worth a tap. */
export function portionChoices({ grams, usual }: LowPortion): PortionChoice[] {
  const choices: (PortionChoice | false)[] = [
    { kind: 'low', grams },
    usual >= 3 * grams && { kind: 'double', grams: 2 * grams },
    usual > 1.25 * grams && { kind: 'usual', grams: usual },
    usual < 3 * grams && { kind: 'large', grams: 2 * Math.max(usual, grams) },
  ];
  return choices.filter((choice) => choice !== false);
}

/** The diary's size for so many grams. */
export function sizeOf(grams: number, { usual }: LowPortion): 'small' | 'normal' | 'large' {
  return grams <= usual / 2 ? 'small' : grams >= usual * 1.5 ? 'large' : 'normal';
}
