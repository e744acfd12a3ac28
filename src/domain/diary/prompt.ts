import type { DayContext } from './clocks';
import { loggedIn } from './dayQuestions';
import { minuteOfDay, type Day } from './days';
import { isRating, type DiaryEntry } from './entries';
import { followUpOf, type FollowUp } from './followUp';
import { isInSmallHours, wakingDayOf } from './partsOfDay';

const REVIEW_FROM = 20 * 60;

/** Whether it is late enough to look back on the day. */
export const isTimeForReview = (minute: number): boolean => minute >= REVIEW_FROM || isInSmallHours(minute);

const closesDay = (entry: DiaryEntry): boolean =>
  entry.type === 'symptom' && (entry.symptomTags.includes('no-stool') || isRating(entry));

/** The days on which the user last waved each question away. */
export interface Dismissals {
  followUpDismissedDay: Day | null;
  reviewDismissedDay: Day | null;
}

export type Prompt = { day: Day } & ({ kind: 'review' } | ({ kind: 'followUp' } & FollowUp));

/** The Diary's one question: by day about last night's meal, and late about the day, until its evening is answered. */
export function promptOf(context: DayContext, dismissals: Dismissals): Prompt | null {
  const { entries, now } = context;
  const day = wakingDayOf(now);
  if (isTimeForReview(minuteOfDay(now))) {
    const isDone = dismissals.reviewDismissedDay === day || loggedIn(entries, day, 'evening').some(closesDay);
    return isDone ? null : { kind: 'review', day };
  }
  const followUp = dismissals.followUpDismissedDay === day ? null : followUpOf(context);
  return followUp && { kind: 'followUp', day, ...followUp };
}
