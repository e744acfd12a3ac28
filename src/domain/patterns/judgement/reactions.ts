import { HOUR } from '../../diary/days';
import type { Rating } from '../timeline';
import { zeros, type Series } from './series';

/** One way in which a reaction can run, in hours after the meal. */
interface Course {
  starts: number;
  full: number;
  fades: number;
  over: number;
  /** How common it is taken to be, before the diary is seen. */
  chance: number;
}

const peakingAt = (hours: number, chance: number): Course => ({
  starts: 0.3 * hours,
  full: 0.8 * hours,
  fades: 1.25 * hours,
  over: 2.4 * hours,
  chance,
});

/** Guts differ, so each of these is tried. The last two are reactions that linger. */
export const COURSES: readonly Course[] = [
  peakingAt(2.5, 0.15),
  peakingAt(4, 0.2),
  peakingAt(6, 0.2),
  peakingAt(9, 0.2),
  peakingAt(15, 0.1),
  { starts: 0, full: 2, fades: 10, over: 16, chance: 0.1 },
  { starts: 0, full: 2, fades: 22, over: 28, chance: 0.05 },
];
const LONGEST_COURSE = Math.max(...COURSES.map(({ over }) => over)) * HOUR;

/** How much a meal acts on the observations from `first` on, for each of the courses. */
export interface Reach {
  first: number;
  byCourse: number[][];
}

export interface Dose {
  reach: Reach;
  amount: number;
}

function strengthAt(hours: number, { starts, full, fades, over }: Course): number {
  if (hours <= starts || hours >= over) return 0;
  if (hours < full) return (hours - starts) / (full - starts);
  return hours <= fades ? 1 : (over - hours) / (over - fades);
}

/** Gives the reach of meals, which must be asked for oldest first. */
export function reachFinder(observations: readonly Rating[]): (mealAt: number) => Reach {
  let first = 0;
  let end = 0;
  return (mealAt) => {
    while (first < observations.length && observations[first]!.at <= mealAt) first += 1;
    while (end < observations.length && observations[end]!.at < mealAt + LONGEST_COURSE) end += 1;
    const delays = observations.slice(first, end).map(({ at }) => (at - mealAt) / HOUR);
    return { first, byCourse: COURSES.map((course) => delays.map((hours) => strengthAt(hours, course))) };
  };
}

/** How much of the doses is at work at each observation, if reactions run the given course. */
export function loadOf(doses: readonly Dose[], course: number, observationCount: number): Series {
  const load = zeros(observationCount);
  for (const { reach, amount } of doses) {
    const strengths = reach.byCourse[course]!;
    for (let step = 0; step < strengths.length; step += 1)
      load[reach.first + step]! += amount * strengths[step]!;
  }
  return load;
}

/** The sum of a series over what one meal reaches, each value weighed by the reaction's strength then. */
export function sumInReach({ first, byCourse }: Reach, course: number, series: Series): number {
  const strengths = byCourse[course]!;
  let sum = 0;
  for (let step = 0; step < strengths.length; step += 1) sum += strengths[step]! * series[first + step]!;
  return sum;
}
