import type { TFunction } from 'i18next';
import { clockText, dateOfDay, dayOf, minuteOfDay } from '../../../domain/diary/days';
import type { MealEntry, Moment } from '../../../domain/diary/entries';
import type { Formats } from '../../../i18n/formats';

/** The user's language: its sentences and its formats. */
export interface Voice extends Formats {
  t: TFunction;
}

const LONGEST_NAME = 60;

/** Keeps a long meal name from filling the first page. The day-by-day table has it in full. */
export function shortened(name: string): string {
  const characters = [...name];
  return characters.length > LONGEST_NAME ? `${characters.slice(0, LONGEST_NAME - 1).join('')}…` : name;
}

/** On the clock that the entry was logged on. */
export const wordMoment = (moment: Moment, { date }: Voice): string =>
  `${date(dateOfDay(dayOf(moment)), 'EEE d MMM')}, ${clockText(minuteOfDay(moment))}`;

/** "lactose, fructans?"; empty without any. */
export const wordGroups = ({ groups, doubtfulGroups }: MealEntry, { t }: Voice): string =>
  (groups ?? [])
    .map((group) => t(`common.groupsInSentence.${group}`) + (doubtfulGroups.includes(group) ? '?' : ''))
    .join(', ');
