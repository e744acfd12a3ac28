import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { usePlanReport, useRunningPlan } from '../../hooks/plan/plan';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDay } from '../../hooks/useClock';
import { useVoice } from '../../hooks/useVoice';
import { wordPosition } from '../../wording/plan/wordPlan';
import { NextStep } from './NextStep';

/** Leads Insights while a plan runs. */
export function PlanCard(): ReactElement | null {
  const voice = useVoice();
  const navigation = useAppNavigation();
  const today = useCurrentDay();
  const { data: report } = usePlanReport(useRunningPlan());
  if (!report) return null;
  const manage = (
    <IconButton
      icon="more-horiz"
      label={voice.t('plan.steps.manage')}
      onPress={() => navigation.navigate('Plan')}
      className="-my-3"
    />
  );
  return (
    <Section title={wordPosition(report, today, voice)} action={manage}>
      <Card testID="plan-card">
        <NextStep report={report} />
      </Card>
    </Section>
  );
}
