import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { aMeal, aSymptom } from '../../testing/builders';
import { momentAt } from '../../testing/moments';
import { HOUR } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import { outcomesOnTimeline } from './mealOutcomes';
import { runToEnd } from './slices';
import { buildTimeline } from './timeline';

const lunch = aMeal(momentAt('2027-01-04T12:00'));
const after = (ms: number, bloating: number) => aSymptom({ at: lunch.at + ms, bloating });
const outcomesOf = (...entries: DiaryEntry[]) =>
  runToEnd(outcomesOnTimeline(runToEnd(buildTimeline(entries)))).map(({ outcome, delayHours }) => [
    outcome,
    delayHours,
  ]);

test('the window runs from 2 to 24 hours, both ends included', () => {
  assert.deepEqual(outcomesOf(lunch, after(2 * HOUR - 1, 9), after(2 * HOUR, 3)), [[3, 2]]);
  assert.deepEqual(outcomesOf(lunch, after(24 * HOUR, 4), after(24 * HOUR + 1, 9)), [[4, 24]]);
});

test('the outcome is the highest total of the four symptoms, at its first time', () => {
  const worst = { ...after(5 * HOUR, 1), pain: 2, gas: 3, urgency: 4 };
  assert.deepEqual(outcomesOf(after(9 * HOUR, 10), worst, lunch, after(3 * HOUR, 9)), [[10, 5]]);
});

test('an all-zero entry is an outcome, but no entry or only a stool form is none', () => {
  const stoolOnly = {
    ...after(3 * HOUR, 0),
    bloating: null,
    pain: null,
    gas: null,
    urgency: null,
    stoolForm: 6,
  };
  assert.deepEqual(outcomesOf(lunch, after(3 * HOUR, 0)), [[0, 3]]);
  assert.deepEqual(outcomesOf(lunch, stoolOnly, after(HOUR, 8)), []);
});

test('the window counts elapsed time across clock changes and travel', () => {
  const followed = (meal: string, symptom: string) =>
    outcomesOf(aMeal(momentAt(meal)), aSymptom({ ...momentAt(symptom), gas: 5 }));
  assert.deepEqual(followed('2027-03-27T12:00+01:00', '2027-03-28T13:00+02:00'), [[5, 24]]);
  assert.deepEqual(followed('2027-03-28T01:00+01:00', '2027-03-28T03:30+02:00'), []);
  assert.deepEqual(followed('2027-10-30T12:00+02:00', '2027-10-31T11:30+01:00'), []);
  assert.deepEqual(followed('2027-01-04T12:00+01:00', '2027-01-04T11:00-05:00'), [[5, 5]]);
});

test('the sliding maximum agrees with looking at every entry', () => {
  const hours = fc.integer({ min: 0, max: 80 });
  fc.assert(
    fc.property(fc.array(hours), fc.array(fc.tuple(hours, fc.nat(10))), (mealHours, ratings) => {
      const expected = [...mealHours]
        .sort((a, b) => a - b)
        .map((meal) =>
          ratings.filter(([hour]) => hour >= meal + 2 && hour <= meal + 24).map(([, gas]) => gas),
        )
        .filter((totals) => totals.length > 0)
        .map((totals) => Math.max(...totals));
      const outcomes = outcomesOf(
        ...mealHours.map((hour) => aMeal({ at: hour * HOUR })),
        ...ratings.map(([hour, gas]) => aSymptom({ at: hour * HOUR, gas })),
      );
      assert.deepEqual(
        outcomes.map(([outcome]) => outcome),
        expected,
      );
    }),
    { seed: 1 },
  );
});
