import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOn, momentAt } from '../../testing/moments';
import { clockText, dayOf, minuteOfDay, offsetText, weekStartOf } from './days';

test('a moment keeps the day and hour of its own clock', () => {
  const tokyo = momentAt('2027-01-13T00:30+09:00');
  assert.equal(dayOf(tokyo), dayOn('2027-01-13'));
  assert.equal(clockText(minuteOfDay(tokyo)), '00:30');
});

test('weeks start on Monday, before 1970 too', () => {
  assert.equal(weekStartOf(dayOn('2027-01-17')), dayOn('2027-01-11'));
  assert.equal(weekStartOf(dayOn('2027-01-11')), dayOn('2027-01-11'));
  assert.equal(weekStartOf(dayOn('1969-12-21')), dayOn('1969-12-15'));
});

test('offsets are written as people know them', () => {
  const texts = [0, 540, 600, 345, -210].map((utcOffsetMinutes) => offsetText({ at: 0, utcOffsetMinutes }));
  assert.deepEqual(texts, ['UTC', 'UTC+9', 'UTC+10', 'UTC+5:45', 'UTC−3:30']);
});
