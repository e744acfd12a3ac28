import { clockText, dateOfDay, dayOf, minuteOfDay } from '../../domain/diary/days';
import type { MealEntry, Moment } from '../../domain/diary/entries';
import type { Voice } from '../voice';

/** On the clock that the entry was logged on. */
export const wordMoment = (moment: Moment, { date }: Voice): string =>
  `${date(dateOfDay(dayOf(moment)), 'EEE d MMM')}, ${clockText(minuteOfDay(moment))}`;

/** "lactose, fructans?"; empty without any. */
export const wordGroups = ({ groups, doubtfulGroups }: MealEntry, { t }: Voice): string =>
  (groups ?? [])
    .map((group) => t(`common.groupsInSentence.${group}`) + (doubtfulGroups.includes(group) ? '?' : ''))
    .join(', ');
