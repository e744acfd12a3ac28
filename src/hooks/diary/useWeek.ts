import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type Week, readWeek, weekKey } from '../../actions/diary/weeks';
import { read } from '../../db/connection';
import { selectLastDay } from '../../db/entries';
import { weekStartOf, type Day } from '../../domain/diary/days';
import { queryClient } from '../../stores/queryClient';

const weekQuery = (monday: Day): ReturnType<typeof queryOptions<Week>> =>
  queryOptions<Week>({
    queryKey: weekKey(monday),
    queryFn: () => readWeek(monday),
  });

/** The week around a day. The weeks beside it are read ahead, so that no step waits for the database. */
export function useWeek(day: Day): UseQueryResult<Week> {
  const monday = weekStartOf(day);
  const query = useQuery(weekQuery(monday));
  const { dataUpdatedAt } = query;
  useEffect(() => {
    if (dataUpdatedAt === 0) return;
    for (const beside of [monday - 7, monday + 7]) void queryClient.prefetchQuery(weekQuery(beside));
  }, [monday, dataUpdatedAt]);
  return query;
}

/** Null in an empty diary, and undefined until it is read. */
export function useLastLoggedDay(): Day | null | undefined {
  return useQuery({ queryKey: ['diary', 'lastDay'], queryFn: () => read(selectLastDay) }).data;
}
