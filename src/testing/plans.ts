import type { Day } from '../domain/diary/days';
import { newPlan, type Plan } from '../domain/plan/plan';
import { NOTHING_CHOSEN } from '../domain/tolerances/changes';
import { onDay } from './foodTests';

export const aPlan = ({ firstDay, ...fields }: Partial<Plan> & { firstDay: Day }): Plan => ({
  ...newPlan({
    id: `plan-${firstDay}`,
    startedAt: onDay(firstDay, 8).at,
    firstDay,
    weeks: 4,
    setAside: NOTHING_CHOSEN,
  }),
  ...fields,
});
