import { dailyMeans, type DailyMean } from '../diary/dailyMeans';
import type { Day } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import { GUT_MEASURES, type GutMeasure } from './dailySeries';
import { dietChanges, type Progress, progressOf } from './progress';

export const CHART_LENGTHS = [14, 30] as const;

/** How the last weeks went. Unlike the patterns, it needs only the end of the diary. */
export interface Course {
  /** The longest chart's days, oldest first. */
  days: DailyMean[];
  progress: Record<GutMeasure, Progress | null>;
  dietChanges: Day[];
}

export const courseOf = (entries: readonly DiaryEntry[], today: Day): Course => ({
  days: dailyMeans(entries, today - Math.max(...CHART_LENGTHS) + 1, today),
  progress: Object.fromEntries(
    GUT_MEASURES.map((measure) => [measure, progressOf(entries, today, measure)]),
  ) as Course['progress'],
  dietChanges: dietChanges(entries),
});

/** Insights opens on the stools for someone whose only complaints are about those. */
export const openingMeasure = ({ days }: Course): GutMeasure =>
  days.some(({ stools }) => stools !== null) && !days.some(({ symptoms }) => symptoms)
    ? 'stools'
    : 'symptoms';
