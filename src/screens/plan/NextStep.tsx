import type { ReactElement } from 'react';
import { View } from 'react-native';
import { beginTesting } from '../../actions/plan/changePlan';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { effectOf } from '../../domain/plan/periods';
import { areWeeksOver, isPaused, phaseOf } from '../../domain/plan/plan';
import type { PlanReport } from '../../domain/plan/report';
import { useStopPlan } from '../../hooks/plan/plan';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDay } from '../../hooks/useClock';
import { useVoice } from '../../hooks/useVoice';
import { wordEffect } from '../../wording/plan/wordPlan';
import { NextTestButton } from './NextTestButton';
import { PeriodFigures } from './PeriodFigures';

/** The diary's answer decides which step leads. The choice is the user's. */
function DidItHelp({ plan, periods }: PlanReport): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const navigation = useAppNavigation();
  const stop = useStopPlan();
  const isDue = areWeeksOver(plan, useCurrentDay());
  const effect = effectOf(periods);
  const helped = effect.kind === 'fewerSymptoms' || effect.kind === 'betterStools';
  return (
    <>
      <View accessible className="gap-0.5">
        <AppText variant="strong">{t(isDue ? 'plan.effect.question' : 'plan.effect.soFar')}</AppText>
        <AppText>{wordEffect(effect, voice)}</AppText>
      </View>
      <PeriodFigures periods={periods} />
      {isDue ? (
        <>
          {!helped && <AppText tone="muted">{t('plan.effect.ifHelped')}</AppText>}
          <Button
            variant={helped ? 'main' : 'tonal'}
            label={t('plan.steps.beginTests')}
            onPress={() =>
              beginTesting().then(() => navigation.navigate('FoodTests', undefined, { pop: true }))
            }
          />
          {!helped && (
            <Button
              variant={effect.kind === 'noFewer' ? 'main' : 'tonal'}
              label={t('plan.stop.title')}
              onPress={stop}
            />
          )}
        </>
      ) : (
        <AppText tone="muted">{t('plan.effect.decideLater', { weeks: plan.weeks })}</AppText>
      )}
    </>
  );
}

/** The figures of a plan, the answer to its phase's question, and what comes next. */
export function NextStep({ report }: { report: PlanReport }): ReactElement {
  const { plan, periods } = report;
  if (phaseOf(plan) === 'leavingOut' && !isPaused(plan)) return <DidItHelp {...report} />;
  return (
    <>
      <PeriodFigures periods={periods} />
      {!plan.end && <NextTestButton report={report} />}
    </>
  );
}
