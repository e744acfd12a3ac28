import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { foodsBehind } from '../../../domain/insights/patternTiers';
import type { Pattern } from '../../../domain/patterns/findings';
import { useVoice } from '../../../hooks/useVoice';
import { capitalised } from '../../../i18n/formats';

const MOST_FOODS = 6;
const MOST_DISHES = 3;

export function FoodsBehind({ pattern }: { pattern: Pattern }): ReactElement | null {
  const { t } = useTranslation();
  const { language, list } = useVoice();
  const foods = foodsBehind(pattern).slice(0, MOST_FOODS);
  const isGroup = pattern.kind === 'group';
  const dishes = pattern.evidence.dishes.slice(0, MOST_DISHES).map(({ name }) => `“${name}”`);
  if (!isGroup && foods.length === 0) return null;

  return (
    <Section title={t(isGroup ? 'insights.evidence.groupFoods' : 'insights.evidence.dishFoods')}>
      <Card>
        {foods.map(({ food, count }) => (
          <View key={food.id} accessible className="flex-row gap-2">
            <AppText className="flex-1">{capitalised(food.name[language])}</AppText>
            <AppText tone="muted" tabular className="shrink text-right">
              {isGroup
                ? t('insights.pattern.meals', { count })
                : list(food.groups.map((group) => t(`common.groupsInSentence.${group}`)))}
            </AppText>
          </View>
        ))}
        {isGroup && foods.length === 0 && (
          <AppText>
            {t('insights.evidence.everydayFoods', {
              foods: t(`tolerances.foods.${pattern.key}`).toLowerCase(),
            })}
          </AppText>
        )}
        {isGroup && dishes.length > 0 && (
          <AppText tone="muted" numberOfLines={4}>
            {t('insights.evidence.groupDishes', { dishes: list(dishes) })}
          </AppText>
        )}
      </Card>
    </Section>
  );
}
