import type { DailyMean } from '../../domain/diary/dailyMeans';
import { dateOfDay, type Day } from '../../domain/diary/days';
import { dailySeries, type GutMeasure, type Measure, scaleOf } from '../../domain/insights/dailySeries';
import type { ChartMark, ChartPanel, PlacedMark, WordedChart } from '../../domain/insights/wordedChart';
import { symptomNames } from '../diary/symptomNames';
import type { Voice } from '../voice';

export function wordMeasure(measure: Measure, { t }: Voice): string {
  return measure === 'symptoms' || measure === 'stools' || measure === 'stress'
    ? t(`insights.chart.measures.${measure}`)
    : t(`diary.symptoms.${measure}`);
}

export const dietMarks = (changes: readonly Day[], { t }: Voice): ChartMark[] =>
  changes.map((day) => ({ first: day, last: day, label: t('diary.tags.diet-change') }));

function wordPanel(days: readonly DailyMean[], measure: Measure, voice: Voice): ChartPanel {
  const { t, date, number } = voice;
  const series = dailySeries(days, measure);
  const { overview } = series;
  const title = wordMeasure(measure, voice);
  const scale = t(
    measure === 'stools' ? 'insights.chart.stoolScale' : 'insights.chart.scale',
    scaleOf(measure),
  );
  const description = overview
    ? t('insights.chart.spoken', {
        measure: title,
        scale,
        logged: overview.loggedDays,
        days: days.length,
        mean: number(overview.mean, 1),
        day: date(dateOfDay(overview.highestDay), 'd MMMM'),
        highest: number(overview.highest, 1),
      })
    : t('insights.chart.empty');
  return { ...series, title, scale, description };
}

/** Of a chart's width, what one letter takes on a narrow phone. */
const LETTER_SHARE = 1 / 15;

/** Days with the same label whose letters would collide become one span. `marks` are in order. */
function joinCloseDays(marks: readonly ChartMark[], closerThan: number): ChartMark[] {
  const joined: ChartMark[] = [];
  for (const mark of marks) {
    const run = joined.findLast(({ label }) => label === mark.label);
    if (run && mark.first === mark.last && mark.first - run.last < closerThan) run.last = mark.last;
    else joined.push({ ...mark });
  }
  return joined;
}

function placeMarks(days: readonly DailyMean[], marks: readonly ChartMark[], { date }: Voice): PlacedMark[] {
  const start = days[0]?.day ?? 0;
  const inView = marks
    .filter(({ first, last }) => last >= start && first < start + days.length)
    .sort((a, b) => a.first - b.first);
  return joinCloseDays(inView, days.length * LETTER_SHARE).map(({ first, last, label }, index) => ({
    from: Math.max(0, first - start),
    to: Math.min(days.length - 1, last - start),
    letter: String.fromCharCode('A'.charCodeAt(0) + index),
    text: `${label}, ${[...new Set([first, last])].map((day) => date(dateOfDay(day), 'd MMM')).join(' – ')}`,
  }));
}

/** Marks outside the days are left out, and a span that runs past them is cut. */
export function wordChart(
  days: readonly DailyMean[],
  voice: Voice,
  { measure = 'symptoms', marks = [] }: { measure?: GutMeasure; marks?: readonly ChartMark[] } = {},
): WordedChart {
  const stress = wordPanel(days, 'stress', voice);
  return {
    panels: [wordPanel(days, measure, voice), ...(stress.overview ? [stress] : [])],
    dates: days.map(({ day }) => voice.date(dateOfDay(day), 'd MMM')),
    marks: placeMarks(days, marks, voice),
    explanation: voice.t('insights.chart.explanation', { symptoms: voice.list(symptomNames(voice)) }),
  };
}
