import { DAY, HOUR, type Day } from '../domain/diary/days';
import { PORTIONS, type DiaryEntry, type Moment } from '../domain/diary/entries';
import { foodById } from '../domain/foods/catalogue';
import type { Conclusion } from '../domain/foodTests/conclusion';
import { DAYS_WITHOUT, type FoodTest } from '../domain/foodTests/foodTest';
import { newTest } from '../domain/foodTests/standing';
import { aMeal, aSymptom } from './builders';

/** On the clock of Amsterdam in winter. */
export const onDay = (day: Day, hour: number): Moment => ({
  at: day * DAY + (hour - 1) * HOUR,
  utcOffsetMinutes: 60,
});

export const aFoodTest = (fields: Partial<FoodTest> & { firstDay: Day }): FoodTest => ({
  ...newTest(`test-${fields.firstDay}`, 'onion', fields.firstDay, onDay(fields.firstDay, 8)),
  ...fields,
});

/** Two plain meals and three calm check-ins, with `rise` more bloating and pain from the afternoon on. */
export const aPlainDay = (day: Day, rise: number = 0): DiaryEntry[] => [
  aMeal({ ...onDay(day, 8), mealName: 'Kiwi' }),
  aSymptom({ ...onDay(day, 11), bloating: day % 2 }),
  aSymptom({ ...onDay(day, 16), bloating: 1 + rise, pain: rise }),
  aMeal({ ...onDay(day, 18), mealName: 'Kiwi and orange' }),
  aSymptom({ ...onDay(day, 21), gas: day % 2, bloating: rise, pain: rise }),
];

/** A test with its days in the diary. With all three portions it has ended; with fewer, the diary stops there. */
export function aTestedFood({
  firstDay,
  foodId = 'onion',
  reacts = false,
  portions = PORTIONS.length,
}: {
  firstDay: Day;
  foodId?: string;
  reacts?: boolean;
  portions?: number;
}): { test: FoodTest; entries: DiaryEntry[] } {
  const isWhole = portions === PORTIONS.length;
  const meals = PORTIONS.slice(0, portions).map((portion, index) =>
    aMeal({ ...onDay(firstDay + DAYS_WITHOUT + index, 12), mealName: foodById(foodId)!.name.en, portion }),
  );
  const days = Array.from({ length: DAYS_WITHOUT + portions + Number(isWhole) }, (_, index) =>
    aPlainDay(firstDay + index, reacts && meals[index - DAYS_WITHOUT] ? index + 2 : 0),
  );
  const portionMealIds = meals.map(({ mealId }) => mealId);
  return {
    test: aFoodTest({ firstDay, foodId, portionMealIds, ending: isWhole ? 'finished' : null }),
    entries: [...days.flat(), ...meals].sort((a, b) => a.at - b.at),
  };
}

/** "reaction small", "noReaction", "unclear slips" */
export function inWords(conclusion: Conclusion): string {
  if (conclusion.result === 'reaction') return `reaction ${conclusion.fromPortion}`;
  return conclusion.result === 'unclear' ? `unclear ${conclusion.reason}` : conclusion.result;
}
