import { create } from 'zustand';
import { dayOf, momentOf, type Day } from '../domain/diary/days';

/** The day that the Diary shows. Null is today, whichever day that becomes. */
export const useDiaryDay = create<{ pinnedDay: Day | null }>(() => ({ pinnedDay: null }));

export function showDiaryDay(day: Day): void {
  useDiaryDay.setState({ pinnedDay: day === dayOf(momentOf(new Date())) ? null : day });
}
