import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { read } from '../../db/connection';
import { selectEntriesBetween, selectLastDay } from '../../db/entries';
import { dayOf, weekStartOf, type Day } from '../../domain/diary/days';
import type { DiaryEntry } from '../../domain/diary/entries';
import { queryClient } from '../../stores/queryClient';

/** Seven lists, from Monday on, each oldest first. */
export type Week = readonly (readonly DiaryEntry[])[];

async function readWeek(monday: Day): Promise<Week> {
  const entries = await read((db) => selectEntriesBetween(db, monday, monday + 6));
  return Array.from({ length: 7 }, (_, index) => entries.filter((entry) => dayOf(entry) === monday + index));
}

const weekQuery = (monday: Day): ReturnType<typeof queryOptions<Week>> =>
  queryOptions<Week>({
    queryKey: ['diary', 'week', monday] as readonly unknown[],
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
