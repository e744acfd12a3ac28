import { useQuery } from '@tanstack/react-query';
import { readEntriesAround } from '../../actions/diary/dayContext';
import type { Day } from '../../domain/diary/days';
import type { DiaryEntry } from '../../domain/diary/entries';

/** Undefined until they are read. */
export function useEntriesAround(day: Day): DiaryEntry[] | undefined {
  return useQuery({ queryKey: ['diary', 'around', day], queryFn: () => readEntriesAround(day) }).data;
}
