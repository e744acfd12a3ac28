import { DAY } from '../../diary/days';
import { dot, type Vector, zeros } from './vectors';

/** Good and bad spells: an AR(1) process in continuous time. */
export interface Spells {
  /** Their variance, as a multiple of that of a single rating. */
  variance: number;
  /** After this many days a third of a spell is left. */
  days: number;
}

/** The covariance of the noise, up to a scale, as a Kalman filter. */
export interface NoiseFilter {
  /** Turns correlated noise into independent noise of one size. */
  whiten(values: Vector): Vector;
  logDeterminant: number;
  /** The expected square of each rating's own noise, spells taken out, from whitened residuals. */
  expectedSquares(whitened: Vector): Vector;
}

/** `variances` holds each rating's own variance, where that differs from 1. */
export function noiseFilter(times: Vector, spells: Spells, variances?: Vector): NoiseFilter {
  const count = times.length;
  const decays = zeros(count);
  const gains = zeros(count);
  const precisions = zeros(count);
  let logDeterminant = 0;
  for (let index = 0, unknown = spells.variance; index < count; index += 1) {
    const decay = index === 0 ? 0 : Math.exp((times[index - 1]! - times[index]!) / DAY / spells.days);
    unknown = spells.variance + decay * decay * (unknown - spells.variance);
    const surprise = unknown + (variances?.[index] ?? 1);
    decays[index] = decay;
    gains[index] = unknown / surprise;
    precisions[index] = surprise ** -0.5;
    logDeterminant += Math.log(surprise);
    unknown *= 1 - unknown / surprise;
  }

  function whiten(values: Vector): Vector {
    const whitened = zeros(count);
    for (let index = 0, level = 0; index < count; index += 1) {
      level *= decays[index]!;
      const innovation = values[index]! - level;
      whitened[index] = innovation * precisions[index]!;
      level += gains[index]! * innovation;
    }
    return whitened;
  }

  // Durbin and Koopman's disturbance smoother.
  function expectedSquares(whitened: Vector): Vector {
    const squares = zeros(count);
    for (let index = count - 1, score = 0, information = 0; index >= 0; index -= 1) {
      const gain = gains[index]!;
      const precision = precisions[index]!;
      const own = variances?.[index] ?? 1;
      const error = whitened[index]! * precision - gain * score;
      const certainty = precision * precision + gain * gain * information;
      squares[index] = (own * error) ** 2 + own - own * own * certainty;
      score = decays[index]! * (error + score);
      information = decays[index]! ** 2 * (certainty + information * (1 - 2 * gain));
    }
    return squares;
  }
  return { whiten, logDeterminant, expectedSquares };
}

const SPELLS = [0.25, 1, 4].flatMap((variance) => [1, 3, 12].map((days) => ({ variance, days })));

/** The spells under which the residuals are likeliest. */
export function likeliestSpells(times: Vector, residuals: Vector): Spells {
  const deviances = SPELLS.map((spells) => {
    const filter = noiseFilter(times, spells);
    const whitened = filter.whiten(residuals);
    return filter.logDeterminant + times.length * Math.log(dot(whitened, whitened) + 1);
  });
  return SPELLS[deviances.indexOf(Math.min(...deviances))]!;
}
