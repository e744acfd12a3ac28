import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Period } from '../../domain/plan/periods';
import { useVoice } from '../../hooks/useVoice';
import { wordPeriod } from '../../wording/plan/wordPlan';

export function PeriodFigures({ periods }: { periods: readonly Period[] }): ReactElement {
  const voice = useVoice();
  return (
    <View className="gap-2">
      <AppText variant="label" tone="muted">
        {voice.t('plan.figures.unit')}
      </AppText>
      {periods.map((period) => {
        const { name, dates, score, basis } = wordPeriod(period, voice);
        return (
          <View key={period.kind} accessible className="flex-row items-center gap-3">
            <View className="flex-1">
              <AppText>{`${name}, ${dates}`}</AppText>
              <AppText variant="caption" tone="hint">
                {basis}
              </AppText>
            </View>
            <AppText variant="title" tabular>
              {score}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
