import { create } from 'zustand';
import { dayOf, type Day } from '../domain/diary/days';
import { momentNow } from './clock';

interface DiaryDayState {
  /** Null is today, whichever day that becomes. */
  pinnedDay: Day | null;
  /** The entry that the timeline should scroll to once it is there. */
  soughtEntryId: string | null;
}

/** What the Diary shows. */
export const useDiaryDay = create<DiaryDayState>(() => ({ pinnedDay: null, soughtEntryId: null }));

export function showDiaryDay(day: Day, entryId: string | null = null): void {
  useDiaryDay.setState({
    pinnedDay: day === dayOf(momentNow()) ? null : day,
    soughtEntryId: entryId,
  });
}

export function showToday(): void {
  useDiaryDay.setState(useDiaryDay.getInitialState());
}
