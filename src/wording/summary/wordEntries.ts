import { clockText, dateOfDay, dayOf, minuteOfDay } from '../../domain/diary/days';
import type { MealEntry, Moment } from '../../domain/diary/entries';
import { contentsOf, likelyGroups } from '../../domain/diary/mealContents';
import { isGuess } from '../../domain/meals/contents';
import type { Voice } from '../voice';

/** On the clock that the entry was logged on. */
export const wordMoment = (moment: Moment, { date }: Voice): string =>
  `${date(dateOfDay(dayOf(moment)), 'EEE d MMM')}, ${clockText(minuteOfDay(moment))}`;

/** "lactose, fructans?"; empty without any. */
export function wordGroups(meal: MealEntry, { t }: Voice): string {
  const { chances } = contentsOf(meal);
  return likelyGroups(chances)
    .map((group) => t(`common.groupsInSentence.${group}`) + (isGuess(chances[group]) ? '?' : ''))
    .join(', ');
}
