import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { openDayReview, type DayReview } from '../../actions/diary/dayReview';
import type { Day } from '../../domain/diary/days';

/** Read once for each time the screen opens, so that neither a write nor midnight changes the questions. */
export function useDayReview(day: Day | undefined): UseQueryResult<DayReview> {
  return useQuery({ queryKey: ['dayReview', useId(), day], queryFn: () => openDayReview(day), gcTime: 0 });
}
