import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { answerForDish } from '../../actions/diary/changeDiary';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SEVERAL_DISHES } from '../../domain/diary/kitchenDoubts';
import { nextStep } from '../../domain/insights/nextStep';
import type { DiaryFindings, Pattern } from '../../domain/patterns/findings';
import { useKitchenQuestion } from '../../hooks/diary/useKitchenQuestion';
import { useOpenEvidence } from '../../hooks/insights/useOpenEvidence';
import { usePlan } from '../../hooks/plan/plan';
import { HAS_REMINDERS } from '../../hooks/reminders/reminders';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { saveSettings, useSettings } from '../../stores/settings';
import { patternWording } from '../../wording/insights/patternWording';
import { quoted } from '../../wording/voice';
import { FoodTestsRow } from '../foodTests/FoodTestsRow';
import { StartTestButton } from '../foodTests/StartTestButton';
import { KitchenQuestion } from '../kitchen/KitchenQuestion';
import { SummaryLink } from './SummaryLink';

function Step({
  title,
  text,
  children,
}: {
  title: string;
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Card>
      <View accessible aria-live="polite" className="gap-0.5">
        <AppText variant="strong">{title}</AppText>
        <AppText tone="muted">{text}</AppText>
      </View>
      {children}
    </Card>
  );
}

/** One dish at a time: a list would move under the finger with every answer. */
function OnionQuestion({
  name,
  count,
  onPass,
}: {
  name: string;
  count: number;
  onPass: () => Promise<void>;
}): ReactElement {
  const { t } = useVoice();
  return (
    <Step
      title={t('insights.next.onion.title', { dish: quoted(name) })}
      text={t('insights.next.onion.text', { count })}
    >
      <View className="flex-row flex-wrap gap-2">
        {(['yes', 'no'] as const).map((answer) => (
          <Button
            key={answer}
            variant="tonal"
            label={t(`diary.meal.onion.${answer}`)}
            onPress={() => answerForDish(name, { 'onion-garlic': answer === 'yes' })}
            className="grow"
          />
        ))}
        <Button variant="plain" label={t('diary.meal.onion.unsure')} onPress={onPass} />
      </View>
    </Step>
  );
}

function SuspectQuestion({ pattern }: { pattern: Pattern }): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const wording = patternWording(voice);
  const openEvidence = useOpenEvidence('own');
  return (
    <Step
      title={t('insights.next.suspect.title', { name: wording.nameInSentence(pattern) })}
      text={`${t('insights.next.suspect.text')} ${wording.sources(pattern)}`.trim()}
    >
      <Button variant="tonal" label={t('insights.next.suspect.open')} onPress={() => openEvidence(pattern)} />
      <StartTestButton subject={pattern} />
    </Step>
  );
}

/** The one step that would help most, and the way to the summary. Only for the user's own diary. */
export function WhatNow({ findings }: { findings: DiaryFindings }): ReactElement {
  const { t } = useVoice();
  const { navigate } = useAppNavigation();
  const passed = useSettings((settings) => settings.passedDishes) ?? [];
  const next = nextStep(findings, passed);
  // A running plan has its own next step, and whoever has had one has a dietitian.
  const { data: plan } = usePlan();
  const isLeftToPlan = plan && (!plan.end || next.step === 'dietitian');
  // Its one answer may settle them all.
  const asksKitchen = useKitchenQuestion() !== null && findings.unknownOnion.length >= SEVERAL_DISHES;

  function content(): ReactElement {
    switch (next.step) {
      case 'dietitian':
        return <AppText tone="muted">{t('insights.next.dietitian')}</AppText>;
      case 'onion':
        if (asksKitchen) return <KitchenQuestion />;
        return (
          <OnionQuestion
            {...next.dish}
            onPass={() => saveSettings({ passedDishes: [...passed, next.dish.name] })}
          />
        );
      case 'suspect':
        return <SuspectQuestion pattern={next.pattern} />;
      default:
        return (
          <Step title={t(`insights.next.${next.step}.title`)} text={t(`insights.next.${next.step}.text`)}>
            {HAS_REMINDERS && next.step !== 'keepLogging' && (
              <Button
                variant="tonal"
                label={t('insights.next.reminders')}
                onPress={() => navigate('Reminders')}
              />
            )}
          </Step>
        );
    }
  }

  return (
    <Section title={t('insights.next.title')}>
      {!isLeftToPlan && content()}
      <RowGroup>
        <FoodTestsRow />
        <SummaryLink />
      </RowGroup>
    </Section>
  );
}
