import { type Day, dayOf, minuteOfDay } from '../../diary/days';
import type { Rating } from '../timeline';
import type { Sitting } from './occasions';
import { COURSES, type Dose, loadOf } from './reactions';
import type { Candidate } from './search';
import { centred, meanOf, type Series } from './series';

/** The prior spread of each influence, in standard deviations of the noise. */
const SIZES = { usualLevel: 100, timeOfDay: 1.3, weekend: 0.5, trend: 1, anyMeal: 0.35, stressLevel: 0.25 };
/** Eating as such can bring on symptoms, soon or later. */
const ANY_MEAL_COURSES = [0, 2];
const RIVAL_ODDS = { weekday: 0.02, anyMeal: 0.1 };
/** Many people log stress only when it is high, so a day without an entry counts as mild at most. */
const MILD_STRESS = 4;

const dosesOf = (sittings: readonly Sitting[]): Dose[] =>
  sittings.map(({ reach, size }) => ({ reach, amount: size }));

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
      centred(loadOf(dosesOf(sittings), course, observations.length), SIZES.anyMeal),
    ),
  ];
}

/**
 * Explanations that compete with the foods and never stand out, so that a fixed weekly menu is not blamed
 * for bad Mondays, nor a group that is in every meal for what eating itself does.
 */
export function rivalExplanations(
  observations: readonly Rating[],
  sittings: readonly Sitting[],
): Candidate[] {
  const weekdays = Array.from({ length: 7 }, () => ({ doses: [] as Dose[], priorOdds: RIVAL_ODDS.weekday }));
  const byCourse = COURSES.map(() => [1]);
  observations.forEach((moment, first) => {
    weekdays[weekdayOf(moment)]!.doses.push({ reach: { first, byCourse }, amount: 1 });
  });
  return [...weekdays, { doses: dosesOf(sittings), priorOdds: RIVAL_ODDS.anyMeal }];
}
