import { keepPreviousData } from '@tanstack/react-query';
import { readRemedyUses } from '../../actions/insights/readRemedyUses';
import type { Summary } from '../../domain/summary/summarise';
import { useCurrentDay } from '../useClock';
import { useQueryInView, type QueryInView } from '../useQueryInView';

export function useRemedyUses(): QueryInView<Pick<Summary, 'range' | 'remedies'>> {
  const today = useCurrentDay();
  return useQueryInView({
    queryKey: ['diary', 'remedyUses', today],
    queryFn: ({ signal }) => readRemedyUses(today, signal),
    placeholderData: keepPreviousData,
  });
}
