import type { Day } from '../../../domain/diary/days';

/** The day that the "+" sheet adds to. */
export interface Adding {
  day: Day;
  /** The day that the Diary was turned to. Null follows today, also past midnight. */
  pinnedDay: Day | null;
  isEarlier: boolean;
  /** The present minute of the day. */
  minute: number;
  onClose: () => void;
}
