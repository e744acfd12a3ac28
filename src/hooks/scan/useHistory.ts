import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import {
  readHistoryPage,
  type HistoryPage,
  type HistoryPlace,
  type Narrowing,
} from '../../actions/scan/readHistory';
import { HISTORY_KEY } from '../../actions/scan/scanCache';
import type { Scan } from '../../domain/scan/scan';
import { searchesFor } from '../../domain/scan/search';
import { useTolerances } from '../../stores/tolerances';

/** More than a screen holds. */
const ROWS_AHEAD = 20;

const flatten = ({ pages }: InfiniteData<HistoryPage>): Scan[] => pages.flatMap(({ scans }) => scans);

interface History {
  query: UseInfiniteQueryResult<Scan[]>;
  /** Whether older scans are still being gone through. */
  isLooking: boolean;
  showMore: () => void;
}

/** The scans that match, the closest and then the newest first. It reads on until it has enough to show. */
export function useHistory(typed: string, narrowing: Narrowing): History {
  const searches = useMemo(() => searchesFor(typed), [typed]);
  const levels = useTolerances((state) => state.levels);
  const subject = JSON.stringify([searches, narrowing, narrowing.verdict && levels]);
  const query = useInfiniteQuery({
    queryKey: [...HISTORY_KEY, subject],
    queryFn: ({ pageParam, signal }) => readHistoryPage(searches, narrowing, levels, pageParam, signal),
    initialPageParam: { search: 0, after: null } as HistoryPlace,
    getNextPageParam: ({ next }) => next,
    select: flatten,
    placeholderData: keepPreviousData,
    // A kept page would show old lists for a moment when History opens again.
    gcTime: 0,
  });

  const [reached, setReached] = useState({ subject, rows: 0 });
  const rows = query.data?.length ?? 0;
  const wanted = (reached.subject === subject ? reached.rows : 0) + ROWS_AHEAD;
  const isLooking = query.hasNextPage && rows < wanted && !query.isError;
  const { isFetching, dataUpdatedAt, fetchNextPage } = query;
  useEffect(() => {
    if (isLooking && !isFetching) void fetchNextPage({ cancelRefetch: false });
  }, [isLooking, isFetching, dataUpdatedAt, fetchNextPage]);

  return { query, isLooking, showMore: () => setReached({ subject, rows }) };
}
