import type { DayContext } from './clocks';
import { loggedIn } from './dayQuestions';
import { minuteOfDay, type Day } from './days';
import { isRating } from './entries';
import { followUpOf, type FollowUp } from './followUp';
import { partOfDay, wakingDayOf } from './partsOfDay';

const REVIEW_FROM = 20 * 60;

/** The days on which the user last waved each question away. */
export interface Dismissals {
  followUpDismissedDay: Day | null;
  reviewDismissedDay: Day | null;
}

export type Prompt = { day: Day } & ({ kind: 'review' } | ({ kind: 'followUp' } & FollowUp));

/** The Diary's one question: by day about last night's meal, and late about the day, until its evening is rated. */
export function promptOf(context: DayContext, dismissals: Dismissals): Prompt | null {
  const { entries, now } = context;
  const day = wakingDayOf(now);
  if (minuteOfDay(now) >= REVIEW_FROM || partOfDay(now) === 'night') {
    const isDone = dismissals.reviewDismissedDay === day || loggedIn(entries, day, 'evening').some(isRating);
    return isDone ? null : { kind: 'review', day };
  }
  const followUp = dismissals.followUpDismissedDay === day ? null : followUpOf(context);
  return followUp && { kind: 'followUp', day, ...followUp };
}
