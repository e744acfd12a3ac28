import { contextOf } from '../../actions/diary/dayContext';
import { MINUTE } from '../../domain/diary/days';
import { promptOf, type Prompt } from '../../domain/diary/prompt';
import { useSettings } from '../../stores/settings';
import { useClock, useCurrentDay } from '../useClock';
import { useEntriesAround } from './useEntriesAround';

export function usePrompt(): Prompt | null {
  const entries = useEntriesAround(useCurrentDay());
  const dismissals = useSettings();
  // The question, and the times that it offers, change as the day goes on.
  useClock(({ at }) => Math.floor(at / MINUTE));
  return entries ? promptOf(contextOf(entries), dismissals) : null;
}
