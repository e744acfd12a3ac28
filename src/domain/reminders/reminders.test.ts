import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withTimeAdded, withTimeMoved, withTimeRemoved } from './reminders';

test('an added time fills the emptiest part of the day, up to three', () => {
  assert.deepEqual(withTimeAdded([480]), [480, 1260]);
  assert.deepEqual(withTimeAdded([660, 1250]), [660, 960, 1250]);
  assert.deepEqual(withTimeAdded([0, 1, 2]), [0, 1, 2]);
});

test('times stay in order and distinct, and there is always one', () => {
  assert.deepEqual(withTimeMoved([660, 960], 960, 90), [90, 660]);
  assert.deepEqual(withTimeMoved([660, 960], 960, 660), [660]);
  assert.deepEqual(withTimeRemoved([660, 960], 660), [960]);
  assert.deepEqual(withTimeRemoved([960], 960), [960]);
});
