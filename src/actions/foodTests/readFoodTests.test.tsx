import { write } from '../../db/connection';
import { upsertEntries } from '../../db/entries';
import { aSymptom } from '../../testing/builders';
import { aTestedFood, onDay } from '../../testing/foodTests';
import { readTestOutcome } from './readFoodTests';

const FIRST = 20_000;

test('an outcome is worked out again only after a change to the test or its days', async () => {
  const { test: over, entries } = aTestedFood({ firstDay: FIRST });
  await write((db) => upsertEntries(db, entries));
  const rate = (day: number) => write((db) => upsertEntries(db, [aSymptom({ ...onDay(day, 23), pain: 3 })]));
  const first = await readTestOutcome(over);

  await rate(first!.lastDay + 1);
  expect(await readTestOutcome(over)).toBe(first);
  await rate(first!.lastDay);
  expect((await readTestOutcome(over))!.result.days).not.toEqual(first!.result.days);
  expect((await readTestOutcome({ ...over, ending: 'symptoms' }))!.result.result).toBe('reaction');
});
