import { mealReadingOf, type MealReading } from './mealGroupsOf';
import { readLabel } from './readLabel';

export function readMealName(name: string): MealReading {
  const { foods, confidence } = readLabel(name.replace(/\s+/g, ','));
  return mealReadingOf(foods, confidence === 1);
}
