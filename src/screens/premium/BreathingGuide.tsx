import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { exerciseSeconds, phaseAt, type Exercise, type Phase } from '../../domain/breathing/breathing';
import { useBreathingClock } from '../../hooks/premium/useBreathingClock';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BreathingCircle } from './BreathingCircle';

/** Each feels different, so the exercise can be followed with closed eyes. */
const CUES: Record<Phase['action'], ImpactFeedbackStyle> = {
  in: ImpactFeedbackStyle.Heavy,
  hold: ImpactFeedbackStyle.Light,
  out: ImpactFeedbackStyle.Medium,
};

const asClock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** What the phone does for as long as the exercise runs. */
function Cues({ phase }: { phase: Phase }): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => void impactAsync(CUES[phase.action]).catch(() => undefined), [phase]);
  return null;
}

export function BreathingGuide({ exercise, onEnd }: { exercise: Exercise; onEnd: () => void }): ReactElement {
  const { t } = useTranslation();
  const { second, running, pause, resume } = useBreathingClock(exercise.pattern);
  const total = exerciseSeconds(exercise);
  const shownSecond = Math.min(second, total - 1);
  const { phase, secondsLeft } = phaseAt(exercise.pattern, shownSecond);
  const instruction = t(running ? `premium.breathing.actions.${phase.action}` : 'premium.breathing.paused');
  useAnnouncement(instruction);
  useEffect(() => {
    if (second >= total) onEnd();
  }, [second, total, onEnd]);

  // The button in Start's place is the harmless one, in case Start was tapped twice.
  const footer = (
    <>
      <Button variant="plain" label={t('premium.breathing.finish')} onPress={onEnd} />
      <Button
        variant={running ? 'tonal' : 'main'}
        label={t(running ? 'premium.breathing.pause' : 'premium.breathing.resume')}
        onPress={running ? pause : resume}
      />
    </>
  );
  return (
    <Screen title={t(`premium.breathing.patterns.${exercise.pattern}.name`)} footer={footer}>
      {running && <Cues phase={phase} />}
      <View className="grow items-center justify-center gap-6">
        <View role="status">
          <AppText variant="headline" className="text-center">
            {instruction}
          </AppText>
        </View>
        <BreathingCircle phase={running ? phase : null} count={secondsLeft} />
        <AppText tone="muted" tabular>
          {t('premium.breathing.timeLeft', { time: asClock(total - shownSecond) })}
        </AppText>
      </View>
    </Screen>
  );
}
