import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { stopPlan } from '../../actions/plan/changePlan';
import { PLAN_KEY, readPlanDiary } from '../../actions/plan/readPlan';
import { read } from '../../db/connection';
import { selectLatestPlan } from '../../db/plans';
import type { Plan } from '../../domain/plan/plan';
import { lastDayFollowed, type PlanDiary, type PlanReport, reportOf } from '../../domain/plan/report';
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

/** A change to the plan itself needs no new reading of the diary. */
export function usePlanReport(plan: Plan | null): UseQueryResult<PlanReport | undefined> {
  const today = useCurrentDay();
  const lastDay = plan ? lastDayFollowed(plan, today) : today;
  return useQuery({
    queryKey: ['diary', 'planDiary', plan?.firstDay, lastDay],
    queryFn: plan ? ({ signal }) => readPlanDiary(plan.firstDay, lastDay, signal) : skipToken,
    select: useCallback((diary: PlanDiary) => (plan ? reportOf(plan, diary) : undefined), [plan]),
    placeholderData: keepPreviousData,
    structuralSharing: false,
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
