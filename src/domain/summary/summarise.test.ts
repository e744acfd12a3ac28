import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aNote, aStress, aSymptom } from '../../testing/builders';
import { BAD, daysAgo, onionDiary } from '../../testing/onionDiary';
import { dayOf } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import { runToEnd } from '../patterns/slices';
import { rangeEnding } from './dayRange';
import { summarise } from './summarise';

const lastDays = (length: number, entries: DiaryEntry[]) =>
  runToEnd(summarise(entries, rangeEnding(dayOf(daysAgo(0, 12)), length)));

test('averages rated symptoms, and counts stool forms and logged days', () => {
  const summary = lastDays(7, [
    aSymptom({ ...daysAgo(6, 0), bloating: 6, pain: 1, stoolForm: 6 }),
    aSymptom({ ...daysAgo(1, 9) }),
    aSymptom({ ...daysAgo(1, 10), bloating: null, pain: null, gas: null, urgency: null, stoolForm: 6 }),
    aStress(daysAgo(0, 8)),
    aSymptom({ ...daysAgo(7, 23), ...BAD, stoolForm: 1 }),
  ]);
  assert.equal(summary.ratings, 2);
  assert.deepEqual(summary.symptomMeans, { bloating: 3, pain: 0.5, gas: 0, urgency: 0 });
  assert.deepEqual(
    summary.stoolForms.filter(({ count }) => count > 0),
    [{ form: 6, count: 2 }],
  );
  assert.equal(summary.daysWithEntries, 3);
  assert.equal(summary.diary.length, 7);
});

test('the gates and the baseline are those of the range', () => {
  const entries = [...onionDiary(), aSymptom({ ...daysAgo(20, 9), ...BAD })];
  const fortnight = lastDays(14, entries);
  assert.equal(fortnight.findings.baseline, (5 * 24 + 5 * 1) / 20);
  assert.equal(fortnight.topPatterns[0]?.key, 'fructans');
  assert.equal(fortnight.topPatterns[0]?.exposures, 5);

  const week = lastDays(7, entries);
  assert.equal(week.findings.loggedDays, 6);
  assert.deepEqual(week.topPatterns, []);
});

test('the highest meals are those that symptoms followed, worst first', () => {
  const mealThen = (back: number, mealName: string, pain: number) => [
    aMeal({ ...daysAgo(back, 12), mealName }),
    aSymptom({ ...daysAgo(back, 16), pain }),
  ];
  const { highestMeals } = lastDays(14, [
    ...mealThen(8, 'Mild', 2),
    ...mealThen(6, 'Worst', 9),
    ...mealThen(4, 'Fine', 0),
    aMeal({ ...daysAgo(2, 12), mealName: 'No follow-up' }),
  ]);
  assert.deepEqual(
    highestMeals.map(({ meal, outcome }) => `${meal.mealName} ${outcome}`),
    ['Worst 9', 'Mild 2'],
  );
});

test('notes are the text of any entry, oldest first', () => {
  const { notes } = lastDays(7, [
    aNote({ ...daysAgo(1, 9), text: 'second' }),
    aMeal({ ...daysAgo(2, 9), text: 'first' }),
    aStress({ ...daysAgo(3, 9), text: ' ' }),
  ]);
  assert.deepEqual(
    notes.map(({ text }) => text),
    ['first', 'second'],
  );
});
