import { dateOfDay, dayOf, momentOf } from '../domain/diary/days';
import type { DiaryEntry, MealEntry } from '../domain/diary/entries';
import { readMealName } from '../domain/labels/readMealName';
import { aMeal, aSymptom } from './builders';

/** A moment some days back, on this machine's clock. */
export const daysAgo = (days: number, hour: number) =>
  momentOf(dateOfDay(dayOf(momentOf(new Date())) - days, hour * 60));

export const typedMeal = (mealName: string): Partial<MealEntry> => ({ mealName, ...readMealName(mealName) });

export const BAD = { bloating: 8, pain: 6, gas: 7, urgency: 3 };
const GOOD = { bloating: 1 };

interface OnionDiary {
  days?: number;
  /** The lunch of an onion day; null leaves it for the test to log. */
  onionMeal?: (daysBack: number) => Partial<MealEntry> | null;
}

/** Up to yesterday: onion for lunch and a bad afternoon on odd days back, rice and a good one on the others. */
export function onionDiary({ days = 10, onionMeal = () => typedMeal('Onion soup') }: OnionDiary = {}) {
  return Array.from({ length: days }, (_, index): DiaryEntry[] => {
    const back = days - index;
    const isOnionDay = back % 2 === 1;
    const lunch = isOnionDay ? onionMeal(back) : typedMeal('Rice');
    return [
      aSymptom(daysAgo(back, 9)),
      ...(lunch ? [aMeal({ ...daysAgo(back, 12), ...lunch })] : []),
      aSymptom({ ...daysAgo(back, 17), ...(isOnionDay ? BAD : GOOD) }),
    ];
  }).flat();
}
