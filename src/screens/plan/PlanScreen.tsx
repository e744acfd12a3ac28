import type { ReactElement } from 'react';
import { pausePlan, setWeeks } from '../../actions/plan/changePlan';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { isPaused, phaseOf, type Plan } from '../../domain/plan/plan';
import { usePlan, usePlanReport, useStopPlan } from '../../hooks/plan/plan';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDay } from '../../hooks/useClock';
import { useVoice } from '../../hooks/useVoice';
import { wordPosition } from '../../wording/plan/wordPlan';
import { NextStep } from './NextStep';
import { StartPlanScreen } from './StartPlanScreen';
import { WeeksChoice } from './WeeksChoice';

function Controls({ plan }: { plan: Plan }): ReactElement {
  const { t } = useVoice();
  const navigation = useAppNavigation();
  const stop = useStopPlan();
  const phase = phaseOf(plan);
  const openOwnDiet = (): void => navigation.navigate('OwnDiet');
  if (plan.end) {
    return (
      <RowGroup>
        {phase === 'ownDiet' && (
          <ListRow icon="restaurant" title={t('plan.ownDiet.cameBack')} onPress={openOwnDiet} />
        )}
        <ListRow
          icon="replay"
          title={t('plan.start.again')}
          onPress={() => navigation.navigate('StartPlan')}
        />
      </RowGroup>
    );
  }
  return (
    <>
      {phase === 'leavingOut' && <WeeksChoice weeks={plan.weeks} onChange={setWeeks} />}
      <RowGroup>
        {!isPaused(plan) && (
          <ListRow
            icon="pause"
            title={t('plan.steps.pause')}
            detail={t('plan.steps.pauseMeaning')}
            onPress={pausePlan}
          />
        )}
        {phase === 'testing' && (
          <ListRow icon="flag" title={t('plan.steps.finishEarly')} onPress={openOwnDiet} />
        )}
        <ListRow icon="close" title={t('plan.stop.confirm')} onPress={stop} />
      </RowGroup>
    </>
  );
}

export function PlanScreen(): ReactElement {
  const voice = useVoice();
  const today = useCurrentDay();
  const { data: plan } = usePlan();
  const query = usePlanReport(plan ?? null);
  // Its start was undone while this screen was open.
  if (plan === null) return <StartPlanScreen />;
  return (
    <Screen title={voice.t('plan.title')}>
      <Loaded query={query}>
        {(report) => (
          <>
            <Card>
              <AppText role="heading" aria-level={2} variant="title">
                {wordPosition(report, today, voice)}
              </AppText>
              <NextStep report={report} />
            </Card>
            <Controls plan={report.plan} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
