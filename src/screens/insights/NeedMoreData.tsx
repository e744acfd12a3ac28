import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MIN_LOGGED_DAYS } from '../../domain/patterns/findings';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function NeedMoreData({ loggedDays }: { loggedDays: number }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();

  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="title">
        {t('insights.needMore.title')}
      </AppText>
      <View aria-hidden className="flex-row gap-1">
        {Array.from({ length: MIN_LOGGED_DAYS }, (_, day) => (
          <View
            key={day}
            className={`h-2 flex-1 rounded-full ${day < loggedDays ? 'bg-ink' : 'bg-selected'}`}
          />
        ))}
      </View>
      <View className="gap-0.5">
        <AppText variant="strong" tabular>
          {t('insights.needMore.progress', { days: loggedDays, needed: MIN_LOGGED_DAYS })}
        </AppText>
        <AppText tone="muted">{t('insights.needMore.text')}</AppText>
      </View>
      <Button
        variant="tonal"
        label={t('insights.example.open')}
        onPress={() => navigate('ExampleInsights')}
      />
    </Card>
  );
}
