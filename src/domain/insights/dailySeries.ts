import type { DailyMean } from '../diary/dailyMeans';
import type { Day } from '../diary/days';
import { HIGHEST_SCORE, MAX_LEVEL, STOOL_FORMS, SYMPTOMS } from '../diary/entries';
import { sum } from '../statistics';

/** What the chart's upper panel can show. Stress is always under it. */
export const GUT_MEASURES = ['symptoms', 'stools', ...SYMPTOMS] as const;

export type GutMeasure = (typeof GUT_MEASURES)[number];
export type Measure = GutMeasure | 'stress';

export function scaleOf(measure: Measure): { bottom: number; top: number } {
  if (measure === 'stools') return { bottom: 1, top: STOOL_FORMS.length };
  return { bottom: 0, top: measure === 'symptoms' ? HIGHEST_SCORE : MAX_LEVEL };
}

export const hasValues = (days: readonly DailyMean[]): boolean =>
  days.some(({ symptoms, stools, stress }) => (symptoms ?? stools ?? stress) !== null);

/** One measure over the chart's days. */
export interface DailySeries {
  measure: Measure;
  /** Null on a day without such an entry. */
  values: (number | null)[];
  axisBottom: number;
  /** Most daily symptom means stay in the lower half of their scale. */
  axisTop: number;
  /** Null when no day has a value. */
  overview: { loggedDays: number; mean: number; highest: number; highestDay: Day } | null;
}

export function dailySeries(days: readonly DailyMean[], measure: Measure): DailySeries {
  const logged = days.flatMap(({ day, [measure]: value }) => (value === null ? [] : [{ day, value }]));
  const [peak] = [...logged].sort((a, b) => b.value - a.value);
  const { bottom, top } = scaleOf(measure);
  return {
    measure,
    values: days.map((day) => day[measure]),
    axisBottom: bottom,
    axisTop: measure === 'symptoms' && peak && peak.value <= top / 2 ? top / 2 : top,
    overview: peak
      ? {
          loggedDays: logged.length,
          mean: sum(logged.map(({ value }) => value)) / logged.length,
          highest: peak.value,
          highestDay: peak.day,
        }
      : null,
  };
}
