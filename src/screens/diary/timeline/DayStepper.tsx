import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import type { Day } from '../../../domain/diary/days';
import { useDayName } from '../../../hooks/diary/useDayName';
import { showDiaryDay } from '../../../stores/diaryDay';

export function DayStepper({ day, lastDay }: { day: Day; lastDay: Day }): ReactElement {
  const { t } = useTranslation();
  const dayName = useDayName();
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-left"
        label={t('diary.days.previous')}
        onPress={() => showDiaryDay(day - 1)}
      />
      <AppText
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="title"
        className="flex-1 text-center"
      >
        {dayName(day, 'EEEE d MMMM')}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('diary.days.next')}
        disabled={day >= lastDay}
        onPress={() => showDiaryDay(day + 1)}
      />
    </View>
  );
}
