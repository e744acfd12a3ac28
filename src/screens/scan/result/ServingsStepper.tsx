import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { MAX_SERVINGS, type Recipe } from '../../../domain/recipes/recipe';

interface ServingsStepperProps {
  recipe: Recipe;
  onChange: (servings: number) => void;
}

export function ServingsStepper({ recipe, onChange }: ServingsStepperProps): ReactElement {
  const { t } = useTranslation();
  const { servings, statedServings } = recipe;
  const isAssumed = servings === 1 && statedServings === null;
  return (
    <Card flush className="flex-row items-center gap-3 p-3">
      <IconButton
        icon="remove"
        label={t('scan.amounts.recipe.fewer')}
        disabled={servings <= 1}
        onPress={() => onChange(servings - 1)}
        className="bg-field"
      />
      <View aria-live="polite" className="min-w-0 flex-1">
        <AppText variant="title" tabular className="text-center">
          {t('scan.amounts.recipe.servings', { count: servings })}
        </AppText>
        <AppText variant="caption" tone="muted" className="text-center">
          {t(isAssumed ? 'scan.amounts.recipe.ask' : 'scan.amounts.recipe.perServing')}
        </AppText>
      </View>
      <IconButton
        icon="add"
        label={t('scan.amounts.recipe.more')}
        disabled={servings >= MAX_SERVINGS}
        onPress={() => onChange(servings + 1)}
        className="bg-field"
      />
    </Card>
  );
}
