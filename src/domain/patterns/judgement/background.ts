import { type Day, dayOf, minuteOfDay } from '../../diary/days';
import type { Rating } from '../timeline';
import type { Sitting } from './occasions';
import { COURSES, type Dose, loadOf } from './reactions';
import { centred, meanOf, type Series } from './series';

/** The prior spread of each influence, in standard deviations of the noise. */
const SIZES = { usualLevel: 100, timeOfDay: 1.3, weekend: 0.5, trend: 1, anyMeal: 0.35, stressLevel: 0.25 };
/** Eating as such can bring on symptoms, soon or later. */
const ANY_MEAL_COURSES = [0, 2];
/** Many people log stress only when it is high, so a day without an entry counts as mild at most. */
const MILD_STRESS = 4;

/** From 0 for Monday. */
const weekdayOf = (rating: Rating): number => (((dayOf(rating) + 3) % 7) + 7) % 7;

export function stressTerm(observations: readonly Rating[], stress: readonly Rating[]): Series {
  const highest = new Map<Day, number>();
  for (const rating of stress)
    highest.set(dayOf(rating), Math.max(rating.value, highest.get(dayOf(rating)) ?? 0));
  const unlogged = Math.min(meanOf([...highest.values()]), MILD_STRESS);
  return centred(
    observations.map((moment) => highest.get(dayOf(moment)) ?? unlogged),
    SIZES.stressLevel,
  );
}

/** What moves symptoms whichever food was eaten. */
export function backgroundTerms(observations: readonly Rating[], sittings: readonly Sitting[]): Series[] {
  const allMeals = sittings.map(({ reach, size }) => ({ reach, amount: size }));
  const term = (size: number, valueAt: (moment: Rating) => number): Series =>
    centred(observations.map(valueAt), size);
  const angleOf = (moment: Rating): number => (2 * Math.PI * minuteOfDay(moment)) / (24 * 60);
  const start = observations[0]!.at;
  const span = observations[observations.length - 1]!.at - start;
  return [
    observations.map(() => SIZES.usualLevel),
    ...[1, 2].flatMap((cycles) => [
      term(SIZES.timeOfDay / cycles, (moment) => Math.sin(cycles * angleOf(moment))),
      term(SIZES.timeOfDay / cycles, (moment) => Math.cos(cycles * angleOf(moment))),
    ]),
    term(SIZES.weekend, (moment) => Number(weekdayOf(moment) >= 5)),
    term(SIZES.trend, ({ at }) => (at - start) / span),
    ...ANY_MEAL_COURSES.map((course) =>
      centred(loadOf(allMeals, course, observations.length), SIZES.anyMeal),
    ),
  ];
}

/** For each day of the week, a dose that acts on all its observations and no others. */
export function weekdayDoses(observations: readonly Rating[]): Dose[][] {
  const weekdays = Array.from({ length: 7 }, (): Dose[] => []);
  const byCourse = COURSES.map(() => [1]);
  observations.forEach((moment, first) =>
    weekdays[weekdayOf(moment)]!.push({ reach: { first, byCourse }, amount: 1 }),
  );
  return weekdays;
}
