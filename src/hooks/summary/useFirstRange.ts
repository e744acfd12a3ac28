import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { read } from '../../db/connection';
import { selectFirstDay } from '../../db/entries';
import type { Day } from '../../domain/diary/days';
import { LONGEST_RANGE, rangeEnding, rangeSince, type DayRange } from '../../domain/summary/dayRange';

export function useFirstRange(today: Day): UseQueryResult<DayRange> {
  return useQuery({
    queryKey: ['diary', 'firstRange', today],
    queryFn: async () => {
      const firstDay = await read((db) => selectFirstDay(db, rangeEnding(today, LONGEST_RANGE).first));
      return rangeSince(firstDay ?? today, today);
    },
    gcTime: 0,
  });
}
