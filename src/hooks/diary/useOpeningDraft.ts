import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { type EntryRequest, openDraft } from '../../actions/diary/openDraft';
import type { EntryDraft } from '../../domain/diary/entryDraft';

/** What the form starts from, read once for each time it opens. Null when the entry no longer exists. */
export function useOpeningDraft(request: EntryRequest): UseQueryResult<EntryDraft | null> {
  return useQuery({
    // Not under 'diary': a write must not restart a form that is being filled in.
    queryKey: ['openingDraft', useId(), request],
    queryFn: () => openDraft(request),
    gcTime: 0,
  });
}
