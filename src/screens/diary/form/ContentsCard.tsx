import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import type { Day } from '../../../domain/diary/days';
import { cooksWithOnionOn } from '../../../domain/diary/kitchen';
import { contentsOf, countsAsHomemade } from '../../../domain/diary/mealContents';
import { factsOf, isUsuallyCookedWithOnion, mayHideOnion, withOrigin } from '../../../domain/diary/mealDraft';
import { useDishesNamed, useEarlierMealCount } from '../../../hooks/diary/earlierMeals';
import { useSettings } from '../../../stores/settings';
import { KitchenQuestion } from '../../kitchen/KitchenQuestion';
import { ContentChips } from './ContentChips';
import type { MealProps } from './mealProps';

function OriginSwitch({ isHomemade, onPress }: { isHomemade: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const [shown, other] = [isHomemade, !isHomemade].map((each) =>
    t(`diary.meal.origin.${each ? 'home' : 'bought'}`),
  );
  return (
    <Tappable
      label={t('diary.meal.origin.spoken', { shown, other })}
      onPress={onPress}
      className="-mb-2 flex-row items-center gap-2"
    >
      <Icon name={isHomemade ? 'home' : 'storefront'} size={18} />
      <AppText tone="muted" className="flex-1">
        {shown}
      </AppText>
      <AppText variant="strong">{t('diary.meal.origin.change')}</AppText>
    </Tappable>
  );
}

/** What one food of the meal holds, where it was made, and whether the answers go back in time. */
export function ContentsCard({
  meal,
  mealId,
  day,
  onChange,
}: MealProps & { mealId: string | null; day: Day }): ReactElement {
  const { t } = useTranslation();
  const dishes = useDishesNamed(meal.mealName);
  const earlier = useEarlierMealCount(meal, mealId);
  const cooksWithOnion = useSettings(({ kitchen }) => cooksWithOnionOn(kitchen, day));
  const facts = { ...factsOf(meal, dishes), cooksWithOnion };
  const isHomemade = countsAsHomemade(facts);
  const isOnionGuessed = mayHideOnion(meal) && facts.answers['onion-garlic'] === undefined;

  if (meal.scanId === null && contentsOf(facts).kind === 'medicine')
    return <AppText tone="muted">{t('diary.meal.medicine')}</AppText>;
  return (
    <>
      <Card flush className="gap-1 p-4">
        <ContentChips meal={meal} facts={facts} onChange={onChange} />
        {isOnionGuessed && cooksWithOnion === false && (
          <OriginSwitch
            isHomemade={isHomemade}
            onPress={() => onChange(withOrigin(meal, facts, !isHomemade))}
          />
        )}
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
      {isHomemade && isUsuallyCookedWithOnion(meal) && <KitchenQuestion />}
    </>
  );
}
