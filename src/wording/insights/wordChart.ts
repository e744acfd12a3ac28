import type { DailyMean } from '../../domain/diary/dailyMeans';
import { dateOfDay } from '../../domain/diary/days';
import { dailySeries, HIGHEST_POSSIBLE, MEASURES } from '../../domain/insights/dailySeries';
import type { WordedChart } from '../../domain/insights/wordedChart';
import type { Voice } from '../voice';

export function wordChart(days: readonly DailyMean[], { t, date, number }: Voice): WordedChart {
  const panels = MEASURES.map((measure) => {
    const series = dailySeries(days, measure);
    const { overview } = series;
    const title = t(`insights.chart.measures.${measure}`);
    const top = HIGHEST_POSSIBLE[measure];
    const description = overview
      ? t('insights.chart.spoken', {
          measure: title,
          top,
          logged: overview.loggedDays,
          days: days.length,
          mean: number(overview.mean, 1),
          day: date(dateOfDay(overview.highestDay), 'd MMMM'),
          highest: number(overview.highest, 1),
        })
      : t(`insights.chart.empty.${measure}`);
    return { ...series, title, scale: t('insights.chart.scale', { top }), description };
  });
  return {
    panels,
    dates: days.map(({ day }) => date(dateOfDay(day), 'd MMM')),
    explanation: t('insights.chart.explanation'),
  };
}
