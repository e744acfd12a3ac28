import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { readSummary } from '../../actions/summary/readSummary';
import { shareSummary } from '../../actions/summary/shareSummary';
import type { DayRange } from '../../domain/summary/dayRange';
import type { Summary } from '../../domain/summary/summarise';
import type { WordedSummary } from '../../domain/summary/wordedSummary';
import { useTolerances } from '../../stores/tolerances';
import { wordSummary } from '../../wording/summary/wordSummary';
import { useQueryInView, type QueryInView } from '../useQueryInView';
import { useVoice } from '../useVoice';

interface ConsultationSummary {
  /** Its data is null for a range without entries. */
  query: Omit<QueryInView<Summary>, 'data'> & { data: WordedSummary | null | undefined };
  /** Null until there is something to share for this very range. */
  share: (() => Promise<void>) | null;
}

export function useSummary({ first, last }: DayRange, withNotes: boolean): ConsultationSummary {
  const voice = useVoice();
  const tolerances = useTolerances((state) => state.chosen);
  const query = useQueryInView<Summary>({
    queryKey: ['diary', 'summary', first, last],
    queryFn: ({ signal }) => readSummary({ first, last }, signal),
    placeholderData: keepPreviousData,
  });
  const summary = query.data;
  const worded = useMemo(
    () =>
      summary &&
      (summary.daysWithEntries > 0 ? wordSummary(summary, { tolerances, withNotes }, voice) : null),
    [summary, tolerances, withNotes, voice],
  );
  const isCurrent = summary?.range.first === first && summary.range.last === last;

  return {
    query: { ...query, data: worded },
    share: isCurrent && worded ? () => shareSummary(summary, worded, withNotes, voice) : null,
  };
}
