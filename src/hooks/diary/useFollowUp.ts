import { useQuery } from '@tanstack/react-query';
import { dismissFollowUp } from '../../actions/diary/changeDiary';
import { contextOf } from '../../actions/diary/dayContext';
import { read } from '../../db/connection';
import { selectEntriesBetween } from '../../db/entries';
import { selectSetting } from '../../db/settings';
import { MINUTE } from '../../domain/diary/days';
import { followUpOf, type FollowUp } from '../../domain/diary/followUp';
import { useClock, useCurrentDay } from '../useClock';

/** The question about last night's meal, unless the user has waved it away today. */
export function useFollowUp(): (FollowUp & { dismiss: () => Promise<void> }) | null {
  const today = useCurrentDay();
  // The times on offer change as the day goes on.
  useClock(({ at }) => Math.floor(at / MINUTE));
  const { data: entries } = useQuery({
    queryKey: ['diary', 'followUp', today],
    queryFn: () =>
      read(async (db) =>
        (await selectSetting(db, 'followUpDismissedDay')) === today
          ? []
          : selectEntriesBetween(db, today - 2, today + 1),
      ),
  });

  const followUp = followUpOf(contextOf(entries ?? []));
  return followUp && { ...followUp, dismiss: () => dismissFollowUp(today) };
}
