import { type Day, dayOf, minuteOfDay, weekdayOf } from '../../diary/days';
import type { Moment, NoteTag } from '../../diary/entries';
import { mean } from '../../statistics';
import type { Factor } from '../findings';
import type { Timeline } from '../timeline';
import type { Term } from './regression';

export interface Covariate extends Term {
  factor?: Factor;
}

const SATURDAY = 5;
const MID_AFTERNOON = 15 * 60;
/** A note within this many days of the one before tells of the same change of diet. */
const DAYS_BETWEEN_DIETS = 7;
const MOST_DIETS = 3;

/** Each logged day's stress, less that of the usual day. */
function stressByDay({ stress }: Timeline): Map<Day, number> {
  const levels = new Map<Day, number[]>();
  for (const entry of stress)
    levels.set(dayOf(entry), [...(levels.get(dayOf(entry)) ?? []), entry.stressLevel]);
  const usual = mean(stress.map(({ stressLevel }) => stressLevel)) ?? 0;
  return new Map([...levels].map(([day, ofDay]) => [day, mean(ofDay)! - usual]));
}

/** What moves symptoms besides food. The priors are in points of the belly's series, times `unit`. */
export function backgroundOf(timeline: Timeline, moments: readonly Moment[], unit: number): Covariate[] {
  const days = moments.map(dayOf);
  const timesOfDay = moments.map((moment) => (minuteOfDay(moment) - MID_AFTERNOON) / (6 * 60));
  const stress = stressByDay(timeline);
  const daysWith = (wanted: NoteTag): Day[] =>
    timeline.tags.filter(({ tag }) => tag === wanted).map(({ day }) => day);
  const term = (values: number[], expected: number, sd: number, factor?: Factor): Covariate => ({
    values: new Float64Array(values),
    prior: { mean: expected * unit, sd: sd * unit },
    factor,
  });
  const tagged = (tag: NoteTag, expected: number): Covariate => {
    const on = new Set(daysWith(tag));
    return term(
      days.map((day) => Number(on.has(day))),
      expected,
      2.5,
      tag,
    );
  };
  const newDiets = daysWith('diet-change')
    .filter((day, place, all) => place === 0 || day - all[place - 1]! >= DAYS_BETWEEN_DIETS)
    .filter((day) => day > days[0]!)
    .slice(-MOST_DIETS);

  return [
    term(
      days.map(() => 1),
      0,
      30,
    ),
    term(timesOfDay, 0.7, 1),
    term(
      timesOfDay.map((time) => time * time),
      0,
      0.6,
    ),
    term(
      days.map((day) => Number(weekdayOf(day) >= SATURDAY)),
      0,
      1.5,
    ),
    term(
      days.map((_, place) => place / days.length),
      0,
      3,
    ),
    term(
      days.map((day) => stress.get(day) ?? 0),
      0.2,
      0.4,
      'stress',
    ),
    tagged('poor-sleep', 1.5),
    tagged('period', 1.5),
    tagged('medication', 0),
    ...newDiets.map((since) =>
      term(
        days.map((day) => Number(day >= since)),
        0,
        5,
        since === newDiets.at(-1) ? 'diet-change' : undefined,
      ),
    ),
  ].filter(({ values }) => values.some((value) => value !== 0));
}
