import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tag } from '../../../components/Tag';
import { Tappable } from '../../../components/Tappable';
import { clockText, dayOf, minuteOfDay } from '../../../domain/diary/days';
import { nameOfMeal } from '../../../domain/diary/meals';
import type { Exposure } from '../../../domain/patterns/findings';
import { useDayName } from '../../../hooks/diary/useDayName';
import type { DiarySource } from '../../../hooks/insights/useInsights';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

const ROW = 'mb-2 flex-row items-center gap-2 rounded-entry bg-card px-4 py-3';

/** Opens the meal on top of the pattern, unless it is only an example. */
export const FollowedMealRow = memo(function FollowedMealRow({
  exposure,
  isScored,
  source,
}: {
  exposure: Exposure;
  isScored: boolean;
  source: DiarySource;
}): ReactElement {
  const { t } = useTranslation();
  const dayName = useDayName();
  const { navigate } = useAppNavigation();
  const { meal, food, outcome, guessed } = exposure;
  const details = [
    `${dayName(dayOf(meal), 'EEE d MMM')}, ${clockText(minuteOfDay(meal))}`,
    ...(food.portion === 'normal' ? [] : [t(`diary.row.${food.portion}`)]),
  ];
  const label = [
    nameOfMeal(meal),
    ...(guessed ? [t('insights.evidence.guess')] : []),
    ...details,
    ...(isScored ? [t('insights.evidence.mealScore', { score: outcome })] : []),
  ].join('. ');

  const content = (
    <>
      <View className="flex-1 gap-0.5">
        <AppText variant="strong" numberOfLines={2}>
          {nameOfMeal(meal)}
        </AppText>
        <AppText variant="caption" tone="hint" tabular>
          {details.join(' · ')}
        </AppText>
      </View>
      {guessed && <Tag label={t('insights.evidence.guess')} />}
      {isScored && (
        <AppText variant="title" tone="symptom" tabular className="min-w-6 text-right">
          {outcome}
        </AppText>
      )}
    </>
  );
  if (source === 'example') {
    return (
      <View accessible role="group" aria-label={label} className={ROW}>
        {content}
      </View>
    );
  }
  return (
    <Tappable label={label} onPress={() => navigate('Entry', { entryId: food.id })} className={ROW}>
      {content}
      <Icon name="chevron-right" />
    </Tappable>
  );
});
