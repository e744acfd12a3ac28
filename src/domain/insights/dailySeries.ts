import type { DailyMean } from '../diary/dailyMeans';
import type { Day } from '../diary/days';
import { MAX_LEVEL, SYMPTOMS } from '../diary/entries';

export const MEASURES = ['symptoms', 'stress'] as const;

export type Measure = (typeof MEASURES)[number];

export const HIGHEST_POSSIBLE: Record<Measure, number> = {
  symptoms: SYMPTOMS.length * MAX_LEVEL,
  stress: MAX_LEVEL,
};

/** One measure over the chart's days. */
export interface DailySeries {
  measure: Measure;
  /** Null on a day without such an entry. */
  values: (number | null)[];
  /** The top of the axis. Most daily symptom means stay in the lower half of their scale. */
  axisTop: number;
  /** Null when no day has a value. */
  overview: { loggedDays: number; mean: number; highest: number; highestDay: Day } | null;
}

export function dailySeries(days: readonly DailyMean[], measure: Measure): DailySeries {
  const logged = days.flatMap(({ day, [measure]: value }) => (value === null ? [] : [{ day, value }]));
  const [peak] = [...logged].sort((a, b) => b.value - a.value);
  const full = HIGHEST_POSSIBLE[measure];
  return {
    measure,
    values: days.map((day) => day[measure]),
    axisTop: measure === 'symptoms' && peak && peak.value <= full / 2 ? full / 2 : full,
    overview: peak
      ? {
          loggedDays: logged.length,
          mean: logged.reduce((sum, { value }) => sum + value, 0) / logged.length,
          highest: peak.value,
          highestDay: peak.day,
        }
      : null,
  };
}
