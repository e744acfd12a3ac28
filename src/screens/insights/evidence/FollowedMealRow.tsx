import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { clockText, dayOf, minuteOfDay } from '../../../domain/diary/days';
import { nameOfMeal } from '../../../domain/diary/meals';
import type { MealOutcome } from '../../../domain/patterns/findings';
import { useDayName } from '../../../hooks/diary/useDayName';
import type { DiarySource } from '../../../hooks/insights/useInsights';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { showDiaryDay } from '../../../stores/diaryDay';

const ROW = 'mb-2 flex-row items-center gap-2 rounded-entry bg-card px-4 py-3';

/** Leads to its day in the diary, unless it is only an example. */
export function FollowedMealRow({
  followed,
  source,
}: {
  followed: MealOutcome;
  source: DiarySource;
}): ReactElement {
  const { t } = useTranslation();
  const dayName = useDayName();
  const navigation = useAppNavigation();
  const { meal, outcome } = followed;
  const when = `${dayName(dayOf(meal), 'EEE d MMM')}, ${clockText(minuteOfDay(meal))}`;
  const label = [nameOfMeal(meal), when, t('insights.evidence.mealScore', { score: outcome })].join('. ');

  const content = (
    <>
      <View className="flex-1 gap-0.5">
        <AppText variant="strong" numberOfLines={2}>
          {nameOfMeal(meal)}
        </AppText>
        <AppText variant="caption" tone="hint" tabular>
          {when}
        </AppText>
      </View>
      <AppText variant="title" tone="symptom" tabular>
        {outcome}
      </AppText>
    </>
  );
  if (source === 'example') {
    return (
      <View accessible role="group" aria-label={label} className={ROW}>
        {content}
      </View>
    );
  }

  const openDay = (): void => {
    showDiaryDay(dayOf(meal));
    navigation.popTo('Tabs', { screen: 'Diary' });
  };
  return (
    <Tappable label={label} onPress={openDay} className={ROW}>
      {content}
      <Icon name="chevron-right" />
    </Tappable>
  );
}
