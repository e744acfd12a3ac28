import type { ReactElement } from 'react';
import { View } from 'react-native';
import { logFeelingFine } from '../../../actions/diary/changeDiary';
import { keepDay, logPortion } from '../../../actions/foodTests/changeFoodTest';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { dayOf } from '../../../domain/diary/days';
import { todaysSlip, type Standing } from '../../../domain/foodTests/standing';
import { placeOf } from '../../../domain/foodTests/testDays';
import { useEndTest } from '../../../hooks/foodTests/useEndTest';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useVoice } from '../../../hooks/useVoice';
import { momentNow } from '../../../stores/clock';
import { wordTestName } from '../../../wording/foodTests/wordResult';
import {
  wordFoodsLeftOut,
  wordNextCheckIn,
  wordSize,
  wordStep,
  wordTodaysSlip,
} from '../../../wording/foodTests/wordTest';

interface StepProps {
  standing: Standing;
}

function StepButton({ standing }: StepProps): ReactElement | null {
  const voice = useVoice();
  const { t } = voice;
  const navigation = useAppNavigation();
  const { test, step, now } = standing;
  const end = useEndTest(standing, step.kind === 'over' ? 'finished' : null);

  if (step.kind === 'over') return <Button label={t('foodTests.card.see')} onPress={() => end('finished')} />;
  if (step.kind === 'portion') {
    const label = t('foodTests.card.eat', { size: wordSize(step.portion, voice) });
    return (
      <Button
        variant="tonal"
        icon="restaurant"
        label={label}
        onPress={() => logPortion(wordTestName(test, voice))}
      />
    );
  }
  // A portion that is logged in the evening would else come after the symptoms that it caused.
  if (step.kind === 'eaten') {
    const edit = (): void => navigation.navigate('Entry', { entryId: step.food.id });
    return <Button variant="plain" icon="schedule" label={t('foodTests.card.changeTime')} onPress={edit} />;
  }
  if (step.kind === 'waiting' || placeOf(step) === 0) return null;
  const slip = todaysSlip(standing);
  if (slip) return <AppText className="pl-1">{wordTodaysSlip(slip, standing, voice)}</AppText>;
  if (!test.daysKept.includes(dayOf(now))) {
    return (
      <Button
        variant="tonal"
        icon="check"
        label={t('foodTests.card.keep')}
        onPress={() => keepDay(dayOf(now))}
      />
    );
  }
  return (
    <View className="flex-row items-center gap-1 pl-1">
      <Icon name="check" size={16} />
      <AppText tone="muted" className="shrink">
        {t('foodTests.card.kept')}
      </AppText>
    </View>
  );
}

function CheckIn({ standing }: StepProps): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const navigation = useAppNavigation();
  return (
    <>
      <AppText tone="muted" className="pl-1">
        {wordNextCheckIn(standing, voice)}
      </AppText>
      {!standing.nextCheckIn && (
        <View className="flex-row gap-2">
          <Button
            variant="tonal"
            label={t('foodTests.card.fine')}
            onPress={() => logFeelingFine(momentNow())}
            className="shrink grow"
          />
          <Button
            variant="tonal"
            label={t('foodTests.card.symptoms')}
            onPress={() => navigation.navigate('Entry', { type: 'symptom' })}
            className="shrink grow"
          />
        </View>
      )}
    </>
  );
}

export function TodaysStep({ standing }: StepProps): ReactElement {
  const voice = useVoice();
  const { test, step } = standing;
  const foods = (step.kind === 'without' || step.kind === 'after') && wordFoodsLeftOut(test.foodId, voice);
  return (
    <>
      <AppText className="pl-1">{wordStep(standing, voice)}</AppText>
      {foods && (
        <AppText tone="muted" className="-mt-1 pl-1">
          {foods}
        </AppText>
      )}
      <StepButton standing={standing} />
      {step.kind !== 'over' && placeOf(step) > 0 && <CheckIn standing={standing} />}
    </>
  );
}
