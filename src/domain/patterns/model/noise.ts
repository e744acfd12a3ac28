import { DAY } from '../../diary/days';
import { NOISE } from './parameters';
import { dot, type Vector, zeros } from './vectors';

/** Turns values whose noise runs in spells into values with independent noise of one size. */
export type Whiten = (values: Vector) => Vector;

/** A Kalman filter for noise that is a spell plus a drift, both AR(1) in continuous time, plus a rating's own. */
function noiseFilter(
  times: Vector,
  spell: number,
  drift: number,
): { whiten: Whiten; logDeterminant: number } {
  let [ofSpell, ofDrift, ofBoth, logDeterminant] = [spell, drift, 0, 0];
  const steps = times.map((time, index) => {
    const days = (time - (times[index - 1] ?? time)) / DAY;
    const spellKept = Math.exp(-days / NOISE.spell.days);
    const driftKept = Math.exp(-days / NOISE.drift.days);
    ofSpell = spell + spellKept * spellKept * (ofSpell - spell);
    ofDrift = drift + driftKept * driftKept * (ofDrift - drift);
    ofBoth *= spellKept * driftKept;
    const variance = 1 + ofSpell + ofDrift + 2 * ofBoth;
    const spellGain = (ofSpell + ofBoth) / variance;
    const driftGain = (ofDrift + ofBoth) / variance;
    ofSpell -= spellGain * spellGain * variance;
    ofDrift -= driftGain * driftGain * variance;
    ofBoth -= spellGain * driftGain * variance;
    logDeterminant += Math.log(variance);
    return { spellKept, driftKept, spellGain, driftGain, sd: Math.sqrt(variance) };
  });

  function whiten(values: Vector): Vector {
    const whitened = zeros(values.length);
    for (let index = 0, end = values.length, inSpell = 0, inDrift = 0; index < end; index += 1) {
      const step = steps[index]!;
      inSpell *= step.spellKept;
      inDrift *= step.driftKept;
      const surprise = values[index]! - inSpell - inDrift;
      whitened[index] = surprise / step.sd;
      inSpell += step.spellGain * surprise;
      inDrift += step.driftGain * surprise;
    }
    return whitened;
  }
  return { whiten, logDeterminant };
}

/** The filter for the sizes of spell and drift that are taken before any rating is seen. */
export const usualNoise = (times: Vector): Whiten =>
  noiseFilter(times, NOISE.spell.variances[0]!, NOISE.drift.variances[0]!).whiten;

/** The filter for the sizes of spell and drift under which the residuals are likeliest. */
export function likeliestNoise(times: Vector, residuals: Vector): Whiten {
  const fits = NOISE.spell.variances.flatMap((spell) =>
    NOISE.drift.variances.map((drift) => {
      const { whiten, logDeterminant } = noiseFilter(times, spell, drift);
      const whitened = whiten(residuals);
      const squares = dot(whitened, whitened) + NOISE.weight * NOISE.variance;
      return { whiten, deviance: logDeterminant + (times.length + NOISE.weight) * Math.log(squares) };
    }),
  );
  return fits.reduce((best, next) => (next.deviance < best.deviance ? next : best)).whiten;
}
