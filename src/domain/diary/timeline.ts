import type { DiaryEntry, MealEntry } from './entries';
import { groupMeals, type Meal } from './meals';

/** What has one card: foods that were saved together, or any other entry. */
export type TimelineItem = (Meal & { type: 'meal' }) | Exclude<DiaryEntry, MealEntry>;

export function timelineOf(entries: readonly DiaryEntry[]): TimelineItem[] {
  const meals = groupMeals(entries);
  return entries.flatMap((entry): TimelineItem[] => {
    if (entry.type !== 'meal') return [entry];
    return meals.filter(({ foods }) => foods[0] === entry).map((meal) => ({ ...meal, type: 'meal' }));
  });
}

/** An item is opened and deleted by its first entry. */
export const entriesOf = (item: TimelineItem): [DiaryEntry, ...DiaryEntry[]] =>
  item.type === 'meal' ? item.foods : [item];
