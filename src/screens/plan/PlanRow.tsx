import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { usePlan, usePlanReport } from '../../hooks/plan/plan';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDay } from '../../hooks/useClock';
import { useVoice } from '../../hooks/useVoice';
import { wordPosition } from '../../wording/plan/wordPlan';

/** All that someone without a plan meets of it. */
export function PlanRow(): ReactElement {
  const voice = useVoice();
  const navigation = useAppNavigation();
  const today = useCurrentDay();
  const plan = usePlan().data ?? null;
  const { data: report } = usePlanReport(plan);
  return (
    <RowGroup>
      <ListRow
        icon="route"
        title={voice.t('plan.title')}
        detail={plan ? report && wordPosition(report, today, voice) : voice.t('plan.forWhom')}
        onPress={() => navigation.navigate(plan ? 'Plan' : 'StartPlan')}
      />
    </RowGroup>
  );
}
