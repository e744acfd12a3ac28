import { read } from '../../db/connection';
import { selectDiarySpan, selectEntriesBetween } from '../../db/entries';
import type { DiaryEntry } from '../../domain/diary/entries';
import { stopIfAborted } from './runInSlices';

const DAYS_PER_PAGE = 120;

/** In pages, so that neither the screen nor a save waits for ten years of entries at once. */
export async function readWholeDiary(signal: AbortSignal): Promise<DiaryEntry[]> {
  const span = await read(selectDiarySpan);
  if (!span) return [];
  const entries: DiaryEntry[] = [];
  for (let first = span.first; first <= span.last; first += DAYS_PER_PAGE) {
    stopIfAborted(signal);
    const page = await read((db) => selectEntriesBetween(db, first, first + DAYS_PER_PAGE - 1));
    for (const entry of page) entries.push(entry);
  }
  return entries;
}
