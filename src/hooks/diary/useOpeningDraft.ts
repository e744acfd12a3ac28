import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { read } from '../../db/connection';
import { selectEntriesById } from '../../db/entries';
import { selectScan } from '../../db/scans';
import type { EntryType, Moment } from '../../domain/diary/entries';
import { draftOfEntry, newDraft, type EntryDraft } from '../../domain/diary/entryDraft';
import { BLANK_MEAL, linkedTo } from '../../domain/diary/mealDraft';
import { scanName } from './scanName';
import { momentNow } from './useClock';

export type EntryRequest = {
  /** Edits that entry. The other fields are for a new one. */
  entryId?: string;
  type?: EntryType;
  scanId?: string;
  /** Now, when left out. */
  moment?: Moment;
};

async function openDraft({
  entryId,
  type = 'meal',
  scanId,
  moment,
}: EntryRequest): Promise<EntryDraft | null> {
  if (entryId) {
    const [entry] = await read((db) => selectEntriesById(db, [entryId]));
    return entry ? draftOfEntry(entry) : null;
  }
  const scan = scanId ? await read((db) => selectScan(db, scanId)) : null;
  return newDraft(
    type,
    moment ?? momentNow(),
    scan ? linkedTo(BLANK_MEAL, scan, scanName(scan)) : BLANK_MEAL,
  );
}

/** What the form starts from, read once for each time it opens. Null when the entry no longer exists. */
export function useOpeningDraft(request: EntryRequest): UseQueryResult<EntryDraft | null> {
  return useQuery({
    // Not under 'diary': a write must not restart a form that is being filled in.
    queryKey: ['openingDraft', useId(), request],
    queryFn: () => openDraft(request),
    gcTime: 0,
  });
}
