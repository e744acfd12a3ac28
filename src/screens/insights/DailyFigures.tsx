import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { DailyMean } from '../../domain/diary/dailyMeans';
import { dateOfDay } from '../../domain/diary/days';
import type { WordedChart } from '../../domain/insights/wordedChart';
import { useVoice } from '../../hooks/useVoice';
import { MOST_TEXT_SCALE } from '../../theme/tokens';

/** The chart's values as text, newest first. */
export function DailyFigures({
  days,
  chart,
}: {
  days: readonly DailyMean[];
  chart: WordedChart;
}): ReactElement {
  const { t, date, number } = useVoice();

  return (
    <View className="gap-1.5 pb-2">
      <View aria-hidden className="flex-row">
        <AppText variant="label" tone="muted" className="flex-1">
          {t('insights.chart.day')}
        </AppText>
        {chart.panels.map(({ measure, title }) => (
          <AppText
            key={measure}
            variant="label"
            tone="muted"
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
            className="w-[30%] text-right"
          >
            {title}
          </AppText>
        ))}
      </View>
      <View role="list" className="gap-1.5">
        {[...days].reverse().map((means) => {
          const day = date(dateOfDay(means.day), 'EEE d MMM');
          const cells = chart.panels.map(({ measure, title }) => {
            const value = means[measure];
            return { title, figure: value === null ? null : number(value, measure === 'stools' ? 0 : 1) };
          });
          const spoken = cells.map(
            ({ title, figure }) => `${title} ${figure ?? t('insights.chart.notLogged')}`,
          );
          return (
            <View
              key={means.day}
              accessible
              role="listitem"
              aria-label={[day, ...spoken].join(', ')}
              className="flex-row"
            >
              <AppText tone="muted" className="flex-1">
                {day}
              </AppText>
              {cells.map(({ title, figure }) => (
                <AppText key={title} tabular tone={figure ? 'ink' : 'hint'} className="w-[30%] text-right">
                  {figure ?? '–'}
                </AppText>
              ))}
            </View>
          );
        })}
      </View>
      <AppText variant="caption" tone="hint">
        {chart.explanation}
      </AppText>
    </View>
  );
}
