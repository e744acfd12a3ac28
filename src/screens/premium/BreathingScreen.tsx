import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { BREATHING_MINUTES, BREATHING_PATTERNS, type Exercise } from '../../domain/breathing/breathing';
import { usePremiumGate } from '../../hooks/premium/subscription';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation, useLeave } from '../../hooks/useAppNavigation';
import { BreathingGuide } from './BreathingGuide';

function Finished(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const leave = useLeave();
  useAnnouncement(t('premium.breathing.finished'));

  return (
    <Screen title={t('premium.breathing.title')}>
      <EmptyState icon="air" title={t('premium.breathing.finished')} text={t('premium.breathing.howNow')}>
        <Button
          label={t('premium.breathing.logStress')}
          onPress={() => navigation.isFocused() && navigation.replace('Entry', { type: 'stress' })}
        />
        <Button variant="tonal" label={t('common.done')} onPress={leave} />
      </EmptyState>
    </Screen>
  );
}

export function BreathingScreen(): ReactElement {
  const { t } = useTranslation();
  const passGate = usePremiumGate();
  const [exercise, setExercise] = useState<Exercise>({ pattern: 'calm', minutes: 3 });
  const [stage, setStage] = useState<'choosing' | 'breathing' | 'finished'>('choosing');

  if (stage === 'finished') return <Finished />;
  if (stage === 'breathing') return <BreathingGuide exercise={exercise} onEnd={() => setStage('finished')} />;

  const start = async (): Promise<void> => {
    if (await passGate()) setStage('breathing');
  };
  return (
    <Screen
      title={t('premium.breathing.title')}
      footer={<Button label={t('premium.breathing.start')} onPress={start} />}
    >
      <AppText tone="muted">{t('premium.breathing.intro')}</AppText>
      <Section title={t('premium.breathing.pattern')}>
        <View role="radiogroup" aria-label={t('premium.breathing.pattern')} className="gap-2">
          {BREATHING_PATTERNS.map((pattern) => (
            <ChoiceRow
              key={pattern}
              title={t(`premium.breathing.patterns.${pattern}.name`)}
              detail={t(`premium.breathing.patterns.${pattern}.steps`)}
              checked={pattern === exercise.pattern}
              onPress={() => setExercise({ ...exercise, pattern })}
            />
          ))}
        </View>
      </Section>
      <Section title={t('premium.breathing.duration')}>
        <Segments
          label={t('premium.breathing.duration')}
          options={BREATHING_MINUTES.map((value) => ({
            value,
            label: t('premium.breathing.minutes', { minutes: value }),
          }))}
          value={exercise.minutes}
          onChange={(minutes) => setExercise({ ...exercise, minutes })}
        />
      </Section>
    </Screen>
  );
}
