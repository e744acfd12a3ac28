import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Tappable } from '../../../components/Tappable';
import { portionChoices } from '../../../domain/looseFood/portionChoices';
import type { SingleFood } from '../../../domain/looseFood/readLooseFood';
import { useHasLargeText } from '../../../hooks/screenRoom';
import { useVoice } from '../../../hooks/useVoice';
import { wordChoice, wordGrams, wordLowPortion } from '../../../wording/scan/wordAmounts';

interface FoodAmountProps {
  single: SingleFood;
  onChoose: (grams: number) => void;
}

/** A food's low portion, and a few amounts to judge it by. */
export function FoodAmount({ single, onChoose }: FoodAmountProps): ReactElement | null {
  const voice = useVoice();
  const hasLargeText = useHasLargeText();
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
        className={`gap-2 ${hasLargeText ? '' : 'flex-row'}`}
      >
        {portionChoices(food.lowPortion).map((choice) => (
          <Tappable
            key={choice.kind}
            role="radio"
            aria-checked={choice.grams === grams}
            label={`${wordGrams(choice.grams, food, voice)}, ${wordChoice(choice, food, voice)}`}
            onPress={() => onChoose(choice.grams)}
            className={`${hasLargeText ? '' : 'flex-1'} rounded-field border px-2 py-2.5 ${choice.grams === grams ? 'border-ink bg-selected' : 'border-outline/40'}`}
          >
            <AppText variant="title" tabular className="text-center">
              {wordGrams(choice.grams, food, voice)}
            </AppText>
            <AppText variant="caption" tone="muted" className="text-center">
              {wordChoice(choice, food, voice)}
            </AppText>
          </Tappable>
        ))}
      </View>
    </Card>
  );
}
