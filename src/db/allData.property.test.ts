import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBackup, writeBackup } from '../domain/backup/backupFile';
import { momentOn } from '../domain/diary/clocks';
import { deviceClock } from '../i18n/deviceClock';
import { ENTRY_TYPES, SYMPTOM_TAGS } from '../domain/diary/entries';
import { dishAnswersOf, entriesOfDraft, entryDraftSchema, newDraft } from '../domain/diary/entryDraft';
import { dishTaught } from '../domain/diary/dishAnswers';
import { BLANK_MEAL, factsOf, holdingNone } from '../domain/diary/mealDraft';
import { openScan, withAnswer } from '../domain/scan/scanLists';
import { aBackup, aNote } from '../testing/builders';
import { migratedDatabase } from '../testing/sqlite';
import { replaceUserData, selectUserData, type UserData } from './allData';
import { selectDishesNamed } from './dishes';

process.env.TZ = 'Europe/Amsterdam';

const AWKWARD = [
  '\0',
  '\ud83d',
  '\udc00',
  '🧅',
  '\\',
  '\\u0000',
  '"',
  "'",
  '\n',
  ' ',
  '\u0301',
  '\ufeff',
  '[',
  '7',
];

/** Short, or within a few characters of the limit. */
const textUpTo = (limit: number) =>
  fc
    .tuple(
      fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength: 6 }),
      fc.constantFrom(0, limit, limit + 2),
    )
    .map(([start, length]) => start.padEnd(length, 'a'));

async function storeAndExport(data: Partial<UserData>) {
  const db = await migratedDatabase();
  await replaceUserData(db, aBackup(data));
  return { db, exported: aBackup({ ...(await selectUserData(db)), exportedAt: 0 }) };
}

test('whatever the form or a lookup accepts can be stored, exported and restored unchanged', async () => {
  const inputs = fc.record({
    type: fc.constantFrom(...ENTRY_TYPES),
    date: fc.date({ min: new Date('0001-01-01'), max: new Date('9999-12-30'), noInvalidDate: true }),
    name: textUpTo(200),
    text: textUpTo(1000),
    remedy: textUpTo(60),
    symptomTags: fc.subarray([...SYMPTOM_TAGS]),
    list: textUpTo(3000),
  });
  const property = fc.asyncProperty(inputs, async ({ type, date, name, list, ...typed }) => {
    const food = { ...BLANK_MEAL, mealName: name };
    const meal = holdingNone(food, factsOf(food, []), true);
    const draft = {
      ...newDraft(type, momentOn(deviceClock, date.getTime()), meal),
      ...typed,
      tags: ['medication' as const],
    };
    const accepted = entryDraftSchema(() => Infinity).safeParse(draft).success;
    const scan = openScan('scan', date.getTime(), '09520001000010');
    const { db, exported } = await storeAndExport({
      scans: [withAnswer(scan, { productName: name, ingredientsText: list })],
      entries: accepted ? entriesOfDraft(draft, ['entry'], []) : [],
      dishes: accepted ? dishAnswersOf(draft).map((answer) => dishTaught([], answer)) : [],
    });

    assert.deepEqual(readBackup(writeBackup(exported)), { backup: exported });
    assert.deepEqual((await storeAndExport(exported)).exported, exported);
    assert.deepEqual(await selectDishesNamed(db, [name]), exported.dishes);
  });
  await fc.assert(property, { seed: 8, numRuns: 300 });
});

test('only a NUL or half a character is replaced, and the rest of the text stays', async () => {
  const { exported } = await storeAndExport({ entries: [aNote({ text: 'a\0b\ud83d 🧅 \\u0000 \\ud83d' })] });
  assert.equal(exported.entries[0]?.text, 'a\ufffdb\ufffd 🧅 \\u0000 \\ud83d');
});
