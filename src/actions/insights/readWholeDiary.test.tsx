import { write } from '../../db/connection';
import { upsertEntries } from '../../db/entries';
import { aMeal } from '../../testing/builders';
import { onDay } from '../../testing/foodTests';
import { readWholeDiary } from './readWholeDiary';

const TODAY = 20_500;
const meal = (id: string, daysAgo: number) => aMeal({ ...onDay(TODAY - daysAgo, 12), id, mealName: id });

test('reads every entry up to the day once, across pages and empty years', async () => {
  const entries = [9000, 241, 122, 121, 120, 1, 0].map((daysAgo) => meal(`meal-${daysAgo}`, daysAgo));
  await write((db) => upsertEntries(db, [...entries, meal('tomorrow', -1)]));
  expect(await readWholeDiary(TODAY, new AbortController().signal)).toEqual(entries);
});
