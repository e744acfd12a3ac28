import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { HISTORY_KEY } from '../../actions/scan/scanCache';
import { read } from '../../db/connection';
import { selectHistoryPage, warmUpSearch, type HistoryCursor } from '../../db/scans';
import type { Scan } from '../../domain/scan/scan';
import { searchTermsOf } from '../../domain/scan/search';

const PAGE_SIZE = 40;

const flatten = ({ pages }: InfiniteData<Scan[]>): Scan[] => pages.flat();

/** The scans that match the search, newest first, a page at a time. */
export function useHistory(search: string): UseInfiniteQueryResult<Scan[]> {
  const terms = searchTermsOf(search);
  const history = useInfiniteQuery({
    queryKey: [...HISTORY_KEY, terms],
    queryFn: ({ pageParam }) =>
      read((db) => selectHistoryPage(db, { terms, after: pageParam, size: PAGE_SIZE })),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page): HistoryCursor | undefined => page[PAGE_SIZE - 1],
    select: flatten,
    placeholderData: keepPreviousData,
    // A kept page would show old lists for a moment when History opens again.
    gcTime: 0,
  });

  // After the first page, and while the user is still reaching for the search box.
  const isShown = history.data !== undefined;
  useEffect(() => {
    if (isShown) read(warmUpSearch).catch(() => undefined);
  }, [isShown]);
  return history;
}
