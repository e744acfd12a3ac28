import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { FieldLabel } from '../../../components/FieldLabel';
import { Segments } from '../../../components/Segments';
import { contentsOf } from '../../../domain/diary/mealContents';
import { answered, asksAboutOnion, factsOf } from '../../../domain/diary/mealDraft';
import { LIKELY } from '../../../domain/foods/contents';
import { useDishesNamed, useEarlierMealCount } from '../../../hooks/diary/earlierMeals';
import { ContentChips } from './ContentChips';
import type { DishProps, MealProps } from './mealProps';

const ANSWERS = { yes: true, no: false, open: undefined } as const;

function OnionQuestion({ meal, dishes, onChange }: DishProps): ReactElement {
  const { t } = useTranslation();
  const facts = factsOf(meal, dishes);
  const answer = facts.answers['onion-garlic'];
  const isLikely = contentsOf({ ...facts, answers: {} }).chances['onion-garlic'] >= LIKELY;
  return (
    <View className="gap-1.5 pb-2">
      <FieldLabel text={t('diary.meal.onion.question')} />
      <Segments<keyof typeof ANSWERS>
        label={t('diary.meal.onion.question')}
        options={[
          { value: 'yes', label: t('diary.meal.onion.yes') },
          { value: 'no', label: t('diary.meal.onion.no') },
          { value: 'open', label: t(isLikely ? 'diary.meal.onion.probably' : 'diary.meal.onion.unsure') },
        ]}
        value={answer === undefined ? 'open' : answer ? 'yes' : 'no'}
        onChange={(value) => onChange(answered(meal, dishes, 'onion-garlic', ANSWERS[value]))}
      />
    </View>
  );
}

/** What one food of the meal holds: the one question, the chips, and whether the answers go back in time. */
export function ContentsCard({
  meal,
  mealId,
  onChange,
}: MealProps & { mealId: string | null }): ReactElement {
  const { t } = useTranslation();
  const dishes = useDishesNamed(meal.mealName);
  const earlier = useEarlierMealCount(meal, mealId);
  const props = { meal, dishes, onChange };

  if (meal.scanId === null && contentsOf(factsOf(meal, dishes)).kind === 'medicine')
    return <AppText tone="muted">{t('diary.meal.medicine')}</AppText>;
  return (
    <Card flush className="gap-1 p-4">
      {asksAboutOnion(meal) && <OnionQuestion {...props} />}
      <ContentChips {...props} />
      {earlier > 0 && (
        <View className="flex-row">
          <Chip
            icon="history"
            label={t('diary.meal.earlier', { count: earlier })}
            checked={meal.appliesToEarlier}
            onPress={() => onChange({ ...meal, appliesToEarlier: !meal.appliesToEarlier })}
          />
        </View>
      )}
    </Card>
  );
}
