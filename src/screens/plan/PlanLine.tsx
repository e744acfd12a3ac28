import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dismissWarningOfLength } from '../../actions/plan/changePlan';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { areWeeksOver, isPaused, needsWarningOfLength, phaseOf } from '../../domain/plan/plan';
import { usePlanReport, useRunningPlan } from '../../hooks/plan/plan';
import { useOpenFoodsThatFit } from '../../hooks/scan/useOpenFoodsThatFit';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDay } from '../../hooks/useClock';
import { useVoice } from '../../hooks/useVoice';
import { wordPosition } from '../../wording/plan/wordPlan';
import { PromptCard } from '../diary/timeline/PromptCard';

/** Above today's entries: where the plan stands. It leads to the foods that fit, unless a step is waiting. */
export function PlanLine(): ReactElement | null {
  const voice = useVoice();
  const { t } = voice;
  const navigation = useAppNavigation();
  const openFoods = useOpenFoodsThatFit();
  const today = useCurrentDay();
  const { data: report } = usePlanReport(useRunningPlan());
  if (!report) return null;

  const { plan, running } = report;
  const openPlan = (): void => navigation.navigate(phaseOf(plan) === 'testing' ? 'FoodTests' : 'Plan');
  if (needsWarningOfLength(plan, today)) {
    return (
      <PromptCard
        title={t('plan.diary.longTitle')}
        text={t('plan.diary.long')}
        onDismiss={dismissWarningOfLength}
      >
        <Button
          variant="tonal"
          label={t('plan.diary.nextStep')}
          onPress={() => dismissWarningOfLength().then(openPlan)}
        />
      </PromptCard>
    );
  }
  const isWaiting = isPaused(plan) || (phaseOf(plan) === 'testing' ? !running : areWeeksOver(plan, today));
  const position = wordPosition(report, today, voice);
  const leadsTo = t(isWaiting ? 'plan.diary.nextStep' : 'plan.diary.foods');
  return (
    <Tappable
      label={[position, leadsTo].join('. ')}
      onPress={isWaiting ? openPlan : openFoods}
      className="mb-2 flex-row items-center gap-1 rounded-entry bg-card py-2 pl-4 pr-2"
    >
      <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2">
        <AppText variant="strong" className="shrink">
          {position}
        </AppText>
        <AppText variant="caption" tone="muted">
          {leadsTo}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Tappable>
  );
}
