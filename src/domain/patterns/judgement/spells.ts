import { HOUR } from '../../diary/days';
import type { Rating } from '../timeline';
import { zeros, type Series } from './series';

/** How good and bad spells may run: their share of the unexplained variance, and how long they last. */
interface SpellKind {
  share: number;
  days: number;
}

/** The faintest comes first. */
export const SPELL_KINDS: readonly SpellKind[] = [
  { share: 0.1, days: 2 },
  ...[0.35, 0.6, 0.85].flatMap((share) => [0.4, 1.5, 6].map((days) => ({ share, days }))),
  { share: 0.96, days: 0.2 },
  { share: 0.96, days: 2 },
  { share: 0.96, days: 10 },
];

export interface SpellFilter {
  /** The logarithm of the determinant of the observations' correlation matrix. */
  logDeterminant: number;
  /** What is left of each value once the spell that earlier values point to is taken out. */
  surprises(series: Series): Series;
  /** The transpose of `surprises`: turns surprises into how much each observation speaks for a term. */
  traceBack(surprises: Series): Series;
}

/** A Kalman filter for a level that drifts back to normal (Ornstein-Uhlenbeck), seen through noise. */
export function spellFilter(observations: readonly Rating[], { share, days }: SpellKind): SpellFilter {
  const count = observations.length;
  const kept = zeros(count);
  const gain = zeros(count);
  const weight = zeros(count);
  let logDeterminant = 0;
  let doubt = share;
  observations.forEach(({ at }, index) => {
    const before = observations[index - 1]?.at ?? at;
    const carry = Math.exp((before - at) / (days * 24 * HOUR));
    doubt = share + carry * carry * (doubt - share);
    const variance = doubt + 1 - share;
    kept[index] = carry;
    gain[index] = doubt / variance;
    weight[index] = 1 / Math.sqrt(variance);
    logDeterminant += Math.log(variance);
    doubt *= 1 - doubt / variance;
  });

  return {
    logDeterminant,
    surprises(series) {
      const result = zeros(count);
      let level = 0;
      for (let index = 0; index < count; index += 1) {
        level *= kept[index]!;
        const surprise = series[index]! - level;
        level += gain[index]! * surprise;
        result[index] = surprise * weight[index]!;
      }
      return result;
    },
    traceBack(surprises) {
      const result = zeros(count);
      let later = 0;
      for (let index = count - 1; index >= 0; index -= 1) {
        const own = surprises[index]! * weight[index]! + gain[index]! * later;
        result[index] = own;
        later = (later - own) * kept[index]!;
      }
      return result;
    },
  };
}
