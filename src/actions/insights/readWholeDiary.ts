import { read } from '../../db/connection';
import { selectEntriesBetween, selectFirstDay } from '../../db/entries';
import type { Day } from '../../domain/diary/days';
import type { DiaryEntry } from '../../domain/diary/entries';
import { stopIfAborted } from '../runInSlices';

const DAYS_PER_PAGE = 120;

/** The entries up to that day, read in pages so that neither the screen nor a save waits for ten years at once. */
export async function readWholeDiary(lastDay: Day, signal: AbortSignal): Promise<DiaryEntry[]> {
  const entries: DiaryEntry[] = [];
  let next = await read(selectFirstDay);
  while (next !== null && next <= lastDay) {
    stopIfAborted(signal);
    const first: Day = next;
    const last = Math.min(first + DAYS_PER_PAGE - 1, lastDay);
    const page = await read((db) => selectEntriesBetween(db, first, last));
    for (const entry of page) entries.push(entry);
    // A mistyped year leaves centuries of empty pages.
    next = page.length > 0 ? last + 1 : await read((db) => selectFirstDay(db, last + 1));
  }
  return entries;
}
