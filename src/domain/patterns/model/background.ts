import { type Day, dayOf, weekdayOf } from '../../diary/days';
import type { Moment, NoteTag } from '../../diary/entries';
import { mean } from '../../statistics';
import type { Factor } from '../findings';
import type { Timeline } from '../timeline';
import { wakingTimeOf } from './clock';
import type { Term } from './columns';
import { BACKGROUND, DIETS } from './parameters';

/** A term with a factor is named to the user when it clearly goes with symptoms. */
export type Covariate = Term & { factor?: Factor };

const SATURDAY = 5;
const MID_AFTERNOON = 15;

/** What moves symptoms besides food. A remedy explains its share here, and is never named as a cause. */
export function backgroundOf(
  { stress, tags, remedyCourses }: Timeline,
  moments: readonly Moment[],
): Covariate[] {
  const days = moments.map(dayOf);
  const lateness = moments.map((moment) => (wakingTimeOf(moment).hour - MID_AFTERNOON) / 6);
  const daily = (
    prior: Term['prior'],
    valueOn: (day: Day) => number | boolean,
    factor?: Factor,
  ): Covariate => ({
    values: days.map((day) => Number(valueOn(day))),
    prior,
    factor,
  });
  const daysWith = (wanted: NoteTag): Day[] => tags.filter(({ tag }) => tag === wanted).map(({ day }) => day);
  const tagged = (tag: Factor & NoteTag): Covariate => {
    const on = new Set(daysWith(tag));
    return daily(BACKGROUND.tag, (day) => on.has(day), tag);
  };
  const highestStress = new Map<Day, number>();
  for (const entry of stress)
    highestStress.set(dayOf(entry), Math.max(entry.stressLevel, highestStress.get(dayOf(entry)) ?? 0));
  const usualStress = mean([...highestStress.values()]) ?? 0;
  const diets = daysWith('diet-change')
    .filter((day, place, all) => day > days[0]! && day - (all[place - 1] ?? -Infinity) >= DIETS.daysApart)
    .slice(-DIETS.most);

  const terms: Covariate[] = [
    daily(BACKGROUND.level, () => 1),
    { prior: BACKGROUND.laterInDay, values: lateness },
    { prior: BACKGROUND.endsOfDay, values: lateness.map((value) => value * value) },
    daily(BACKGROUND.weekend, (day) => weekdayOf(day) >= SATURDAY),
    daily(BACKGROUND.stress, (day) => (highestStress.get(day) ?? usualStress) - usualStress, 'stress'),
    tagged('poor-sleep'),
    tagged('period'),
    ...diets.map((since) =>
      daily(BACKGROUND.newDiet, (day) => day >= since, since === diets.at(-1) ? 'diet-change' : undefined),
    ),
    ...remedyCourses.map(({ first, last }) =>
      daily(BACKGROUND.dailyRemedy, (day) => day >= first && day <= last),
    ),
  ];
  return terms.filter(({ values }) => values.some((value) => value !== 0));
}
