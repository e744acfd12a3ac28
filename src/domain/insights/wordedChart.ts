import type { Day } from '../diary/days';
import type { DailySeries } from './dailySeries';

export interface ChartPanel extends DailySeries {
  title: string;
  scale: string;
  /** The text alternative, or that there is nothing to draw. */
  description: string;
}

/** A day or a span of days to point out, such as a change of diet. */
export interface ChartMark {
  first: Day;
  last: Day;
  label: string;
}

/** A mark on the chart's days. Its letter stands above it, and its text in a legend. */
export interface PlacedMark {
  /** Indexes of `dates`, both included. */
  from: number;
  to: number;
  letter: string;
  text: string;
}

/** The daily chart in the user's language, ready to be drawn on a screen or on paper. */
export interface WordedChart {
  panels: ChartPanel[];
  /** One for each value of a panel. */
  dates: string[];
  marks: PlacedMark[];
  explanation: string;
}

/** The days that get a date under the axis: evenly spaced, counting back from the last. */
export function datedIndexes(dayCount: number, mostDates: number): number[] {
  const step = Math.ceil(dayCount / mostDates);
  return Array.from({ length: dayCount }, (_, index) => index).filter(
    (index) => (dayCount - 1 - index) % step === 0,
  );
}
