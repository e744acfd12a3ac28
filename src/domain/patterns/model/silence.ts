import { HOUR } from '../../diary/days';
import type { Moment } from '../../diary/entries';
import { mean } from '../../statistics';
import { haveWithin } from '../haveWithin';
import type { Rating, Timeline } from '../timeline';
import { momentOf, oneADay, type WakingTime, wakingTimeOf } from './clock';
import { EFFORT, SILENCE } from './parameters';
import { quantile } from './vectors';

/** When it hurt and when it did not, for someone who reaches for the diary when it hurts. */
export interface Silence {
  /** The first rating of each bad moment, oldest first. */
  badMoments: Rating[];
  /** Waking moments without a complaint, on the days that have a meal. */
  calmMoments: Moment[];
  /** The share of those days that have a rating at about this time of day. */
  habitAt: (moment: Moment) => number;
}

/** Gives the share of days with a rating near an hour, to the half hour. */
function habitOf(rated: readonly WakingTime[], keptDays: number): (hour: number) => number {
  const shares: number[] = [];
  const shareNear = (hour: number): number =>
    oneADay(rated.filter((time) => Math.abs(time.hour - hour) <= SILENCE.habit.hours)).length / keptDays;
  return (hour) => (shares[Math.round(2 * hour)] ??= shareNear(Math.round(2 * hour) / 2));
}

/** Fractions that never repeat, and spread evenly from 0 to 1. */
const scattered = (index: number): number => (index * Math.SQRT2) % 1;

/** Each day's steps start at another hour, so that all hours are seen. In a long diary, only some steps are taken. */
function calmMomentsOf(
  keptDays: readonly WakingTime[],
  awake: readonly WakingTime[],
  bad: readonly Moment[],
): Moment[] {
  const { asleepShare, awakeAroundHours, stepHours, lastsHours } = SILENCE;
  const hours = awake.map(({ hour }) => hour);
  const wakes = quantile(hours, asleepShare) - awakeAroundHours;
  const sleeps = quantile(hours, 1 - asleepShare) + awakeAroundHours;
  const steps: Moment[] = [];
  for (const time of keptDays)
    for (let hour = wakes + stepHours * scattered(time.day); hour < sleeps; hour += stepHours)
      steps.push(momentOf({ ...time, hour }));
  const isNearBad = haveWithin(steps, bad, { from: -lastsHours, to: stepHours / 2 });
  return steps.filter(
    (_, place) => !isNearBad[place] && scattered(place) < EFFORT.mostSilentObservations / steps.length,
  );
}

/** Null for someone who rates at set times or also when all is well. Their silence says nothing. */
export function silenceOf({ meals, ratings }: Timeline): Silence | null {
  const [eaten, rated] = [meals.map(wakingTimeOf), ratings.map(wakingTimeOf)];
  const keptDays = oneADay(eaten);
  const habit = habitOf(rated, oneADay([...keptDays, ...rated]).length);
  const isHabitual = rated.map(({ hour }) => {
    const reach = SILENCE.habit.hours + SILENCE.habit.hoursLate;
    for (let near = hour - reach; near <= hour + reach; near += 0.5)
      if (habit(near) >= SILENCE.habit.shareOfDays) return true;
    return false;
  });
  const hurts = ({ total }: Rating): boolean => total > 0;
  const unscheduled = ratings.filter((_, place) => !isHabitual[place]);
  const complaints = unscheduled.filter(hurts).map(({ total }) => total);
  const { ofSymptoms, ofUnscheduled } = SILENCE.leastShare;
  const needed = Math.max(ofSymptoms * ratings.filter(hurts).length, ofUnscheduled * unscheduled.length);
  if (complaints.length < Math.max(SILENCE.leastComplaints, needed)) return null;
  const usual = mean(ratings.filter((_, place) => isHabitual[place]).map(({ total }) => total));
  if (mean(complaints)! < SILENCE.leastHeight * (usual ?? 0)) return null;

  const badFrom = quantile(complaints, SILENCE.badFromQuantile);
  const kept = new Set(keptDays.map(({ day }) => day));
  const bad = ratings.filter(
    (rating, place) =>
      kept.has(rated[place]!.day) && (isHabitual[place] ? rating.total >= badFrom : hurts(rating)),
  );
  return {
    badMoments: bad.filter(
      ({ at }, place) => at - (bad[place - 1]?.at ?? -Infinity) >= SILENCE.lastsHours * HOUR,
    ),
    calmMoments: calmMomentsOf(keptDays, [...eaten, ...rated], bad),
    habitAt: (moment) => habit(wakingTimeOf(moment).hour),
  };
}
