import { minuteOfDay } from '../../diary/days';
import type { Sliced } from '../slices';
import type { Sitting } from './occasions';
import { sumInReach } from './reactions';
import { dot, type Series, zeros } from './series';

const NEARBY_HOURS = 2;
/** No one sitting counts for more than this many standard deviations. */
const SCORE_LIMIT = 2;

/** For each sitting, how likely the suspect was to be on the menu at that time of day. */
function chancesToBeEaten(sittings: readonly Sitting[], eatenAt: ReadonlySet<Sitting>): number[] {
  const hours = sittings.map((sitting) => Math.floor(minuteOfDay(sitting) / 60));
  const all = zeros(24);
  const eaten = zeros(24);
  sittings.forEach((sitting, index) => {
    for (let step = -NEARBY_HOURS; step <= NEARBY_HOURS; step += 1) {
      const hour = (hours[index]! + step + 24) % 24;
      all[hour]! += 1;
      if (eatenAt.has(sitting)) eaten[hour]! += 1;
    }
  });
  const overall = eatenAt.size / sittings.length;
  // At most even, or a food that had its hour to itself could never count as a surprise.
  return hours.map((hour) => Math.min(0.5, (eaten[hour]! + overall) / (all[hour]! + 1)));
}

/**
 * How surprising it is that the suspect was eaten at just these sittings, if the symptoms are taken as they
 * were and the menu as the thing left to chance: minus the log of Chernoff's bound on that chance. It assumes
 * nothing about the noise, so a few very bad moments, which sway a regression, can't carry it.
 */
export function* menuSurprise(
  sittings: readonly Sitting[],
  eatenAt: ReadonlySet<Sitting>,
  course: number,
  unexplained: Series,
): Sliced<number> {
  const chances = chancesToBeEaten(sittings, eatenAt);
  const aftermath = sittings.map(({ reach, size }) => size * sumInReach(reach, course, unexplained));
  const limit = SCORE_LIMIT * Math.sqrt(dot(aftermath, aftermath) / aftermath.length) + Number.EPSILON;
  const scores = aftermath.map((value) => Math.tanh(value / limit));
  const observed = scores.reduce((sum, score, index) => sum + (eatenAt.has(sittings[index]!) ? score : 0), 0);
  let best = 0;
  // Every tilt gives a valid bound, and the bound has one peak.
  for (let tilt = 0.25; tilt < 100; tilt *= 1.3) {
    let surprise = tilt * observed;
    for (let index = 0; index < scores.length; index += 1) {
      surprise -= Math.log1p(chances[index]! * Math.expm1(tilt * scores[index]!));
    }
    if (surprise <= best) break;
    best = surprise;
    yield;
  }
  return best;
}
