import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import type { Assessment } from '../../../domain/scoring/assessment';
import { swapsFor } from '../../../domain/scoring/swapsFor';
import { useVoice } from '../../../hooks/useVoice';
import { capitalised } from '../../../i18n/formats';
import { useTolerances } from '../../../stores/tolerances';
import { wordFood } from '../../../wording/tolerances/wordTolerances';

export function UsedInstead({ assessment }: { assessment: Assessment }): ReactElement | null {
  const voice = useVoice();
  const { t, language } = voice;
  const levels = useTolerances((state) => state.levels);
  const foods = swapsFor(assessment, levels);
  if (foods.length === 0) return null;

  return (
    <Section title={t('scan.result.usedInstead')}>
      <Card testID="swaps">
        {foods.map(({ foodId, swaps }) => (
          <View key={foodId} accessible className="gap-0.5">
            <AppText variant="label" tone="muted">
              {t('scan.result.insteadOf', { food: wordFood(foodId, voice) })}
            </AppText>
            <AppText>{capitalised(swaps.map(({ name }) => name[language]).join(', '))}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}
