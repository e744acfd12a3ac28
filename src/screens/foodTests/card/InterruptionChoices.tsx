import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  answerThatMealWasWithout,
  countAsPortion,
  goOnWithTest,
  logForgottenPortion,
  shiftTest,
} from '../../../actions/foodTests/changeFoodTest';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { dayOf } from '../../../domain/diary/days';
import type { Interruption } from '../../../domain/foodTests/interruptions';
import type { Standing } from '../../../domain/foodTests/standing';
import { useEndTest } from '../../../hooks/foodTests/useEndTest';
import { useVoice } from '../../../hooks/useVoice';
import { wordTestName } from '../../../wording/foodTests/wordResult';
import { wordInterruption, wordShift } from '../../../wording/foodTests/wordTest';

interface InterruptionProps {
  interruption: Interruption;
  standing: Standing;
}

/** The diary may be wrong about what happened: these put it right. */
function Correction({ interruption, standing }: InterruptionProps): ReactElement | null {
  const voice = useVoice();
  const { test, portions, now } = standing;
  const button = (
    label: 'wasPortion' | 'wasWithout' | 'ateYesterday',
    onPress: () => Promise<void>,
  ): ReactElement => (
    <Button variant="tonal" label={voice.t(`foodTests.choices.${label}`)} onPress={onPress} />
  );

  if (interruption.kind === 'slip') {
    const { food, guessed, mayBePortion } = interruption;
    if (guessed) return button('wasWithout', () => answerThatMealWasWithout(food));
    return mayBePortion ? button('wasPortion', () => countAsPortion(food)) : null;
  }
  if (interruption.kind !== 'missed' || interruption.day !== dayOf(now) - 1) return null;
  return button('ateYesterday', () =>
    logForgottenPortion(wordTestName(test, voice), interruption.day, portions.at(-1)!),
  );
}

export function InterruptionChoices({ interruption, standing }: InterruptionProps): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const { kind, shiftTo } = interruption;
  const shift = wordShift(shiftTo, standing, voice);
  const hasSymptoms = kind === 'symptoms';
  const end = useEndTest(standing, hasSymptoms ? 'symptoms' : null);
  const choice = (label: string, onPress: () => Promise<void>): ReactElement => (
    <Button variant="tonal" label={label} onPress={onPress} className="max-w-full grow" />
  );

  return (
    <>
      <View className="gap-1 pl-1">
        <AppText>{wordInterruption(interruption, standing, voice)}</AppText>
        {!hasSymptoms && <AppText tone="muted">{shift.meaning}</AppText>}
      </View>
      <Correction interruption={interruption} standing={standing} />
      <View className="flex-row flex-wrap gap-2">
        {hasSymptoms
          ? choice(t('foodTests.choices.stopForSymptoms'), () => end('symptoms'))
          : choice(shift.label, () => shiftTest(shiftTo, shift.done))}
        {kind !== 'expired' && choice(t('foodTests.choices.goOn'), goOnWithTest)}
        {!hasSymptoms && choice(t('foodTests.choices.stop'), () => end('stopped'))}
      </View>
    </>
  );
}
