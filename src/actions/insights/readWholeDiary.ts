import { read } from '../../db/connection';
import { idsWritten, selectEntriesBetween, selectEntriesById, selectFirstDay } from '../../db/entries';
import { type Day, dayOf } from '../../domain/diary/days';
import type { DiaryEntry } from '../../domain/diary/entries';
import { kept } from '../../stores/queryClient';
import { stopIfAborted } from '../runInSlices';

const DAYS_PER_PAGE = 120;

interface DiaryCopy {
  entries: readonly DiaryEntry[];
  /** How many of `idsWritten` it has caught up with. */
  writes: number;
}

const lastCopy = kept<DiaryCopy>('wholeDiary');

/** In pages, so that neither the screen nor a save waits for ten years of entries at once. */
async function readInPages(signal: AbortSignal): Promise<DiaryCopy> {
  const writes = idsWritten().length;
  const entries: DiaryEntry[] = [];
  let next = await read(selectFirstDay);
  while (next !== null) {
    stopIfAborted(signal);
    const first: Day = next;
    const after = first + DAYS_PER_PAGE;
    const page = await read((db) => selectEntriesBetween(db, first, after - 1));
    for (const entry of page) entries.push(entry);
    // A mistyped year leaves centuries of empty pages.
    next = page.length > 0 ? after : await read((db) => selectFirstDay(db, after));
  }
  return { entries, writes };
}

async function caughtUp(copy: DiaryCopy): Promise<DiaryCopy> {
  const writes = idsWritten().length;
  if (writes === copy.writes) return copy;
  const changed = new Set(idsWritten().slice(copy.writes));
  const stored = await read((db) => selectEntriesById(db, [...changed]));
  return { entries: copy.entries.filter(({ id }) => !changed.has(id)).concat(stored), writes };
}

/** The entries up to that day, in no order. After the first time, only those that changed are read. */
export async function readWholeDiary(lastDay: Day, signal: AbortSignal): Promise<DiaryEntry[]> {
  const copy = await caughtUp(lastCopy.get() ?? (await readInPages(signal)));
  // A restore or deletion cancels the read, and must not find the old diary kept after it.
  stopIfAborted(signal);
  lastCopy.set(copy);
  return copy.entries.filter((entry) => dayOf(entry) <= lastDay);
}
