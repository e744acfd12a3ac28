import { read } from '../../db/connection';
import { selectEntriesBetween } from '../../db/entries';
import { dayOf, weekStartOf, type Day } from '../../domain/diary/days';
import type { DiaryEntry } from '../../domain/diary/entries';
import { queryClient } from '../../stores/queryClient';

/** Seven lists, from Monday on, each oldest first. */
export type Week = readonly (readonly DiaryEntry[])[];

export const weekKey = (monday: Day): readonly unknown[] => ['diary', 'week', monday];

const weekOf = (monday: Day, entries: readonly DiaryEntry[]): Week =>
  Array.from({ length: 7 }, (_, index) => entries.filter((entry) => dayOf(entry) === monday + index));

export async function readWeek(monday: Day): Promise<Week> {
  return weekOf(monday, await read((db) => selectEntriesBetween(db, monday, monday + 6)));
}

/** Puts what a write stored into that day's week, so that the Diary is drawn once and waits for no read. */
export function showInWeek(day: Day, replacedIds: readonly string[], stored: readonly DiaryEntry[]): void {
  const monday = weekStartOf(day);
  queryClient.setQueryData<Week>(weekKey(monday), (week) => {
    const kept = week?.flat().filter(({ id }) => !replacedIds.includes(id));
    return (
      kept &&
      weekOf(
        monday,
        [...kept, ...stored].sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1)),
      )
    );
  });
}
