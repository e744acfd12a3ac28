import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aNote, aSymptom } from '../../testing/builders';
import type { DailyMean } from '../diary/dailyMeans';
import { DAY } from '../diary/days';
import { UNRATED } from '../diary/entries';
import { courseOf, openingMeasure } from './course';
import { dailySeries } from './dailySeries';
import { dietChanges, progressOf } from './progress';
import { datedIndexes } from './wordedChart';

const TODAY = 20_000;
const daysBack = (days: number) => ({ at: (TODAY - days + 0.5) * DAY, utcOffsetMinutes: 0 });
const rated = (from: number, days: number, pain: number) =>
  Array.from({ length: days }, (_, index) => aSymptom({ ...daysBack(from + index), pain }));
const dietChange = (days: number) => aNote({ ...daysBack(days), tags: ['diet-change'] });

test('the last week is held against the week before, and each day counts once', () => {
  const entries = [
    ...rated(0, 3, 2),
    ...rated(6, 1, 6),
    ...rated(6, 1, 6),
    ...rated(7, 7, 8),
    ...rated(14, 5, 0),
  ];
  assert.deepEqual(progressOf(entries, TODAY, 'symptoms'), {
    score: 3,
    ratedDays: 4,
    earlier: { score: 8, ratedDays: 7, when: 'weekBefore' },
  });
});

test('two days make no comparison, and an empty week no figure', () => {
  assert.deepEqual(progressOf([...rated(0, 2, 2), ...rated(7, 7, 8)], TODAY, 'symptoms'), {
    score: 2,
    ratedDays: 2,
    earlier: null,
  });
  assert.deepEqual(progressOf([...rated(0, 7, 2), ...rated(7, 2, 8)], TODAY, 'symptoms'), {
    score: 2,
    ratedDays: 7,
    earlier: null,
  });
  assert.equal(progressOf(rated(7, 7, 8), TODAY, 'symptoms'), null);
});

test('from a week to eight weeks after a change of diet, the week is held against the old diet', () => {
  const after = (days: number) =>
    progressOf([...rated(0, days + 1, 3), dietChange(days), ...rated(days + 1, 14, 9)], TODAY, 'symptoms')!
      .earlier!;
  assert.deepEqual(after(20), { score: 9, ratedDays: 14, when: 'beforeDiet' });
  assert.deepEqual(
    [5, 6, 56, 57].map((days) => after(days).when),
    ['weekBefore', 'beforeDiet', 'beforeDiet', 'weekBefore'],
  );
  assert.equal(
    progressOf([...rated(0, 21, 3), dietChange(20)], TODAY, 'symptoms')!.earlier!.when,
    'weekBefore',
  );
});

test('each measure has its own figure, and a diary of stools opens on those', () => {
  const stools = [1, 4, 4, 7].map((stoolForm, back) =>
    aSymptom({ ...daysBack(back), ...UNRATED, stoolForm }),
  );
  const course = courseOf([...stools, ...rated(0, 2, 6)], TODAY);
  const { pain, gas, stools: unusual } = course.progress;
  assert.deepEqual([pain!.score, gas!.score, unusual!.score, unusual!.ratedDays], [6, 0, 0.5, 4]);
  assert.deepEqual([course, courseOf(stools, TODAY)].map(openingMeasure), ['symptoms', 'stools']);
});

test('a diet that is tagged day after day changed once', () => {
  assert.deepEqual(dietChanges([3, 20, 18, 19].map(dietChange)), [TODAY - 20, TODAY - 3]);
});

const days = (...values: (number | null)[]) =>
  values.map((symptoms, day) => ({ day, symptoms, stress: null }) as DailyMean);

test('a day at zero counts towards the mean, and a missing day does not', () => {
  const series = dailySeries(days(0, null, 12, 6), 'symptoms');
  assert.deepEqual(series.values, [0, null, 12, 6]);
  assert.deepEqual(series.overview, { loggedDays: 3, mean: 6, highest: 12, highestDay: 2 });
  assert.equal(dailySeries(days(0, 3), 'stress').overview, null);
});

test('the axis holds the highest day', () => {
  assert.equal(dailySeries(days(20), 'symptoms').axisTop, 20);
  assert.equal(dailySeries(days(20.5), 'symptoms').axisTop, 40);
});

test('the last day always gets a date', () => {
  assert.deepEqual(datedIndexes(14, 4), [1, 5, 9, 13]);
  assert.deepEqual(datedIndexes(7, 14), [0, 1, 2, 3, 4, 5, 6]);
});
