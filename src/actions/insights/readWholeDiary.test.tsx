import { replaceUserData } from '../../db/allData';
import { write } from '../../db/connection';
import { deleteEntries, upsertEntries } from '../../db/entries';
import type { DiaryEntry } from '../../domain/diary/entries';
import { aBackup, aMeal } from '../../testing/builders';
import { onDay } from '../../testing/foodTests';
import { replaceStoredData } from '../profile/replaceStoredData';
import { readWholeDiary } from './readWholeDiary';

const TODAY = 20_500;
const meal = (id: string, daysAgo: number) => aMeal({ ...onDay(TODAY - daysAgo, 12), id, mealName: id });
const restore = (entries: DiaryEntry[]) =>
  replaceStoredData((db) => replaceUserData(db, aBackup({ entries })));
const readDiary = async () =>
  (await readWholeDiary(TODAY, new AbortController().signal)).sort((a, b) => a.at - b.at);

test('reads again only the entries that were stored or deleted since', async () => {
  const [old, moved, gone] = [meal('old', 9000), meal('moved', 3), meal('gone', 2)];
  await restore([old, moved, gone, meal('tomorrow', -1)]);
  const before = await readDiary();
  expect(before).toEqual([old, moved, gone]);

  const stored = [meal('moved', 400), meal('new', 0)];
  await write((db) => upsertEntries(db, stored));
  await write((db) => deleteEntries(db, [gone.id]));
  const after = await readDiary();
  expect(after).toEqual([old, ...stored]);
  expect(after[0]).toBe(before[0]);
});

test('keeps nothing of a write that failed, or of a diary that was replaced', async () => {
  const entries = [meal('stays', 1)];
  await restore(entries);
  await readDiary();
  const failing = write(async (db) => {
    await deleteEntries(db, ['stays']);
    throw new Error('Disk full');
  });
  await expect(failing).rejects.toThrow();
  expect(await readDiary()).toEqual(entries);

  await restore([]);
  expect(await readDiary()).toEqual([]);
});
