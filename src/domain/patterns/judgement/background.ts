import { type Day, dayOf, minuteOfDay, weekdayOf } from '../../diary/days';
import type { Moment, NoteTag } from '../../diary/entries';
import { mean } from '../../statistics';
import type { Factor } from '../findings';
import type { Timeline } from '../timeline';
import type { Term } from './regression';

export type Covariate = Term & { factor?: Factor };

const SATURDAY = 5;
const MID_AFTERNOON = 15 * 60;
/** A note within this many days of the one before tells of the same change of diet. */
const DAYS_BETWEEN_DIETS = 7;
const MOST_DIETS = 3;

/** What moves symptoms besides food. The priors are in points of the belly's series, times `unit`. */
export function backgroundOf({ stress, tags }: Timeline, moments: Moment[], unit: number): Covariate[] {
  const days = moments.map(dayOf);
  const times = moments.map((moment) => (minuteOfDay(moment) - MID_AFTERNOON) / (6 * 60));
  const term = (mean: number, sd: number, valueOn: (day: Day, place: number) => number): Covariate => ({
    values: days.map(valueOn),
    prior: { mean: mean * unit, sd: sd * unit },
  });
  const daysWith = (wanted: NoteTag): Day[] => tags.filter(({ tag }) => tag === wanted).map(({ day }) => day);
  const tagged = (factor: NoteTag, expected: number): Covariate => {
    const on = new Set(daysWith(factor));
    return { factor, ...term(expected, 2.5, (day) => Number(on.has(day))) };
  };
  const highestStress = new Map<Day, number>();
  for (const entry of stress)
    highestStress.set(dayOf(entry), Math.max(entry.stressLevel, highestStress.get(dayOf(entry)) ?? 0));
  const usualStress = mean([...highestStress.values()]) ?? 0;
  const [diet, ...earlierDiets] = daysWith('diet-change')
    .filter((day, place, all) => day > days[0]! && day - (all[place - 1] ?? -Infinity) >= DAYS_BETWEEN_DIETS)
    .slice(-MOST_DIETS)
    .reverse()
    .map((since) => term(0, 5, (day) => Number(day >= since)));

  const terms: Covariate[] = [
    term(0, 30, () => 1),
    term(0.7, 1, (_, place) => times[place]!),
    term(0, 0.6, (_, place) => times[place]! ** 2),
    term(0, 1.5, (day) => Number(weekdayOf(day) >= SATURDAY)),
    term(0, 3, (_, place) => place / days.length),
    { factor: 'stress', ...term(0.2, 0.4, (day) => (highestStress.get(day) ?? usualStress) - usualStress) },
    tagged('poor-sleep', 1.5),
    tagged('period', 1.5),
    tagged('medication', 0),
    ...(diet ? [{ ...diet, factor: 'diet-change' as const }, ...earlierDiets] : []),
  ];
  return terms.filter(({ values }) => values.some((value) => value !== 0));
}
