import { create } from 'zustand';
import { dayOf, MINUTE, type Day } from '../domain/diary/days';
import { momentNow } from './clock';

/** After that the Diary is back on today, so that the next meal doesn't land on a day that was left open. */
const STAYS_OPEN_MS = 15 * MINUTE;

interface DiaryDayState {
  /** Null is today, whichever day that becomes. */
  pinnedDay: Day | null;
  /** When the user last turned to that day, or saved to it. */
  pinnedAt: number;
  /** The entry that the timeline should scroll to once it is there. */
  soughtEntryId: string | null;
}

/** What the Diary shows. */
export const useDiaryDay = create<DiaryDayState>(() => ({
  pinnedDay: null,
  pinnedAt: 0,
  soughtEntryId: null,
}));

/** The other day that the Diary is on. Null is today. */
export function dayLeftOpen({ pinnedDay, pinnedAt }: DiaryDayState = useDiaryDay.getState()): Day | null {
  return Math.abs(Date.now() - pinnedAt) < STAYS_OPEN_MS ? pinnedDay : null;
}

export function showDiaryDay(day: Day, entryId: string | null = null): void {
  const now = momentNow();
  useDiaryDay.setState({
    pinnedDay: day === dayOf(now) ? null : day,
    pinnedAt: now.at,
    soughtEntryId: entryId,
  });
}

export function showToday(): void {
  useDiaryDay.setState(useDiaryDay.getInitialState());
}
