import { DAY, MINUTE } from '../domain/diary/days';
import type { DiaryEntry, MealEntry } from '../domain/diary/entries';
import { aMeal, aSymptom } from './builders';

/** A moment some days back, on the UTC clock. */
export const daysAgo = (days: number, hour: number) => ({
  at: (Math.floor(Date.now() / DAY) - days) * DAY + hour * 60 * MINUTE,
  utcOffsetMinutes: 0,
});

export const typedMeal = (mealName: string): Partial<MealEntry> => ({ mealName });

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
