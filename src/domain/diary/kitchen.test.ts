import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cooksWithOnionOn, withKitchenAnswer, type KitchenAnswer } from './kitchen';

const no = (since: number | null) => ({ cooksWithOnion: false, since });
const yes = (since: number | null) => ({ cooksWithOnion: true, since });
const onDays = (...answers: KitchenAnswer[]) =>
  [9, 10, 20, 30].map((day) => cooksWithOnionOn(answers.reduce(withKitchenAnswer, []), day));

test('an answer holds from its day until the next one', () => {
  assert.deepEqual(onDays(no(10)), [undefined, false, false, false]);
  assert.deepEqual(onDays(no(null), yes(20), no(30)), [false, false, true, false]);
});

test('the same answer with another day corrects that day', () => {
  assert.deepEqual(onDays(yes(null), no(10), no(20)), [true, true, false, false]);
});

test('an answer replaces those that began after it', () => {
  assert.deepEqual([no(10), yes(20), no(null)].reduce(withKitchenAnswer, []), [no(null)]);
});
