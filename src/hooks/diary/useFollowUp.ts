import { useQuery } from '@tanstack/react-query';
import { read, write } from '../../db/connection';
import { selectEntriesBetween } from '../../db/entries';
import { selectSetting, upsertSettings } from '../../db/settings';
import { MINUTE } from '../../domain/diary/days';
import { followUpOf, type FollowUp } from '../../domain/diary/followUp';
import { refresh } from '../../stores/queryClient';
import { momentNow, useClock } from './useClock';
import { useToday } from './useToday';

const DISMISSED_DAY = 'followUpDismissedDay';

/** The question about last night's meal, unless the user has waved it away today. */
export function useFollowUp(): (FollowUp & { dismiss: () => Promise<void> }) | null {
  const today = useToday();
  // The times on offer change as the day goes on.
  useClock(({ at }) => Math.floor(at / MINUTE));
  const { data: entries } = useQuery({
    queryKey: ['diary', 'followUp', today],
    queryFn: () =>
      read(async (db) =>
        (await selectSetting(db, DISMISSED_DAY)) === today
          ? []
          : selectEntriesBetween(db, today - 2, today + 1),
      ),
  });

  const dismiss = async (): Promise<void> => {
    await write((db) => upsertSettings(db, { [DISMISSED_DAY]: today }));
    void refresh('diary');
  };

  const followUp = followUpOf(entries ?? [], momentNow());
  return followUp && { ...followUp, dismiss };
}
