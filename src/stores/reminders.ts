import { create } from 'zustand';

export type ReminderProblem = 'blocked' | 'failed';

/** Why reminders that are on would not come, as of the last time that they were set. */
export const useReminderProblem = create<ReminderProblem | null>(() => null);
