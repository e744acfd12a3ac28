import { dayOf, minuteOfDay, type Day } from './days';
import type { Moment } from './entries';
import { dateOfTime, isInSmallHours, PART_STARTS } from './partsOfDay';

/**
 * The day that a form's user is thinking of. "Monday at 03:00" is the night before Monday's meals by the
 * calendar, and the night after them to most people.
 */
export interface MeantDay {
  day: Day;
  /** Whether a time in the small hours is in the night after the day. */
  nightAfter: boolean;
  /** The form opened in that night, so there is nothing to ask. */
  isSure: boolean;
}

/** A stored entry moves to the nearer night, and a new one to the night after. */
export function dayMeantBy(opening: Moment, isStored: boolean, now: Moment): MeantDay {
  const [day, minute] = [dayOf(opening), minuteOfDay(opening)];
  if (!isInSmallHours(minute))
    return { day, nightAfter: !isStored || minute >= PART_STARTS.afternoon, isSure: false };
  // Whoever is still up means the evening before by "19:00".
  const isStillUp = !isStored && isInSmallHours(minuteOfDay(now));
  return { day: isStillUp ? day - 1 : day, nightAfter: isStillUp, isSure: true };
}

/** A date that is picked holds for the time that the form then shows. */
export const dayPicked = (day: Day, minute: number): MeantDay => ({
  day,
  nightAfter: !isInSmallHours(minute),
  isSure: false,
});

export const dateMeant = ({ day, nightAfter }: MeantDay, minute: number, today: Day): Day =>
  nightAfter && day < today ? dateOfTime(day, minute) : day;

/** The two dates to choose from, or none. */
export const nightsToAsk = ({ day, isSure }: MeantDay, minute: number, today: Day): Day[] =>
  isInSmallHours(minute) && day < today && !isSure ? [day, day + 1] : [];
