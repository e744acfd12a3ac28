import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { stopPlan } from '../../actions/plan/changePlan';
import { PLAN_KEY, readPlanReport } from '../../actions/plan/readPlan';
import { read } from '../../db/connection';
import { selectLatestPlan } from '../../db/plans';
import type { Plan } from '../../domain/plan/plan';
import type { PlanReport } from '../../domain/plan/report';
import { askToConfirm } from '../../stores/overlays';
import { useCurrentDay } from '../useClock';
import { useVoice } from '../useVoice';

/** The plan that runs, or else the last one. Null for someone who never started one. */
export const usePlan = (): UseQueryResult<Plan | null> =>
  useQuery({ queryKey: PLAN_KEY, queryFn: () => read(selectLatestPlan) });

export function useRunningPlan(): Plan | null {
  const { data: plan } = usePlan();
  return plan && !plan.end ? plan : null;
}

/** A change to the plan shows at once, and its figures follow. */
export function usePlanReport(plan: Plan | null): UseQueryResult<PlanReport> {
  const today = useCurrentDay();
  return useQuery({
    queryKey: ['diary', 'planReport', plan, today],
    queryFn: plan ? ({ signal }) => readPlanReport(plan, today, signal) : skipToken,
    placeholderData: (previous) =>
      previous && plan?.id === previous.plan.id ? { ...previous, plan } : undefined,
  });
}

export function useStopPlan(): () => Promise<void> {
  const { t } = useVoice();
  return async () => {
    const question = {
      title: t('plan.stop.question'),
      body: t('plan.stop.meaning'),
      confirmLabel: t('plan.stop.confirm'),
    };
    if (await askToConfirm(question)) await stopPlan();
  };
}
