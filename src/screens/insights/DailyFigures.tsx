import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { DailyMean } from '../../domain/diary/dailyMeans';
import { dateOfDay } from '../../domain/diary/days';
import { MEASURES } from '../../domain/insights/dailySeries';
import { useVoice } from '../../hooks/useVoice';

/** The chart's values as text, newest first. */
export function DailyFigures({ days }: { days: readonly DailyMean[] }): ReactElement {
  const { t } = useTranslation();
  const { date, number } = useVoice();

  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row">
        <AppText variant="label" tone="muted" className="flex-1">
          {t('insights.chart.day')}
        </AppText>
        {MEASURES.map((measure) => (
          <AppText key={measure} variant="label" tone="muted" className="w-[30%] text-right">
            {t(`insights.chart.measures.${measure}`)}
          </AppText>
        ))}
      </View>
      <View role="list" className="gap-1.5">
        {[...days].reverse().map((means) => {
          const day = date(dateOfDay(means.day), 'EEE d MMM');
          const cells = MEASURES.map((measure) => {
            const value = means[measure];
            return { measure, figure: value === null ? null : number(value, 1) };
          });
          const spoken = cells.map(
            ({ measure, figure }) =>
              `${t(`insights.chart.measures.${measure}`)} ${figure ?? t('insights.chart.notLogged')}`,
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
              {cells.map(({ measure, figure }) => (
                <AppText key={measure} tabular tone={figure ? 'ink' : 'hint'} className="w-[30%] text-right">
                  {figure ?? '–'}
                </AppText>
              ))}
            </View>
          );
        })}
      </View>
    </View>
  );
}
