import { mean } from '../statistics';
import { type Day, dayOf } from './days';
import { type DiaryEntry, forEverySymptom, type Ratings, type SymptomEntry, symptomTotal } from './entries';

/** A mean is null on a day without such an entry, which is not the same as a day at zero. */
export interface DailyMean extends Ratings {
  day: Day;
  /** The mean symptom total. */
  symptoms: number | null;
  /** The mean stress level, 0 to 10. */
  stress: number | null;
  /** The least usual stool form: the mean of a hard and a watery stool would look normal. */
  stools: number | null;
}

const USUAL_FORM = 4;

/** Of two that are equally unusual, the looser. */
const leastUsualFirst = (a: number, b: number): number =>
  Math.abs(b - USUAL_FORM) - Math.abs(a - USUAL_FORM) || b - a;

/** One item for each day from `firstDay` to `lastDay`, both included. Entries outside them are ignored. */
export function dailyMeans(entries: readonly DiaryEntry[], firstDay: Day, lastDay: Day): DailyMean[] {
  const days = Array.from({ length: lastDay - firstDay + 1 }, () => ({
    checkIns: [] as SymptomEntry[],
    levels: [] as number[],
  }));
  for (const entry of entries) {
    if (entry.type === 'stress') days[dayOf(entry) - firstDay]?.levels.push(entry.stressLevel);
    if (entry.type === 'symptom') days[dayOf(entry) - firstDay]?.checkIns.push(entry);
  }
  return days.map(({ checkIns, levels }, index) => ({
    day: firstDay + index,
    symptoms: mean(checkIns.flatMap((entry) => symptomTotal(entry) ?? [])),
    ...forEverySymptom((symptom) => mean(checkIns.flatMap((entry) => entry[symptom] ?? []))),
    stress: mean(levels),
    stools: checkIns.flatMap(({ stoolForm }) => stoolForm ?? []).sort(leastUsualFirst)[0] ?? null,
  }));
}
