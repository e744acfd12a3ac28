import { mean } from '../statistics';
import { type Day, dayOf } from './days';
import { type DiaryEntry, symptomTotal } from './entries';

/** A mean is null on a day without such an entry, which is not the same as a day at zero. */
export interface DailyMean {
  day: Day;
  /** The mean symptom total, 0 to 40. */
  symptoms: number | null;
  /** The mean stress level, 0 to 10. */
  stress: number | null;
}

/** One item for each day from `firstDay` to `lastDay`, both included. Entries outside them are ignored. */
export function dailyMeans(entries: readonly DiaryEntry[], firstDay: Day, lastDay: Day): DailyMean[] {
  const days = Array.from({ length: lastDay - firstDay + 1 }, () => ({
    totals: [] as number[],
    levels: [] as number[],
  }));
  for (const entry of entries) {
    const day = days[dayOf(entry) - firstDay];
    if (!day) continue;
    if (entry.type === 'stress') day.levels.push(entry.stressLevel);
    const total = entry.type === 'symptom' ? symptomTotal(entry) : null;
    if (total !== null) day.totals.push(total);
  }
  return days.map(({ totals, levels }, index) => ({
    day: firstDay + index,
    symptoms: mean(totals),
    stress: mean(levels),
  }));
}
