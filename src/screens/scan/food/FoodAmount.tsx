import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { portionChoices } from '../../../domain/looseFood/portionChoices';
import type { SingleFood } from '../../../domain/looseFood/readLooseFood';
import { useVoice } from '../../../hooks/useVoice';
import { wordChoice, wordLowPortion } from '../../../wording/scan/wordAmounts';

interface FoodAmountProps {
  single: SingleFood;
  onChoose: (grams: number) => void;
}

/** A food's low portion, and a few amounts to judge it by. */
export function FoodAmount({ single, onChoose }: FoodAmountProps): ReactElement | null {
  const voice = useVoice();
  const { food, grams, hasAmount } = single;
  const line = wordLowPortion(food, voice);
  if (!line) return null;
  if (!food.lowPortion?.measure)
    return (
      <AppText tone="muted" className="px-5">
        {line}
      </AppText>
    );
  return (
    <Card>
      <AppText>{line}</AppText>
      {hasAmount && grams === null && (
        <AppText tone="muted">{voice.t('scan.amounts.food.unreadable')}</AppText>
      )}
      <View
        role="radiogroup"
        aria-label={voice.t('scan.amounts.food.howMuch')}
        className="flex-row flex-wrap gap-x-2"
      >
        {portionChoices(food.lowPortion).map((choice) => (
          <Chip
            key={choice.kind}
            role="radio"
            label={wordChoice(choice, food, voice)}
            checked={choice.grams === grams}
            onPress={() => onChoose(choice.grams)}
          />
        ))}
      </View>
    </Card>
  );
}
