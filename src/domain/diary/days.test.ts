import assert from 'node:assert/strict';
import { test } from 'node:test';
import { momentAt } from '../../testing/moments';
import { clockText, dayOf, minuteOfDay, momentToAddOn, movedTo, offsetText, weekStartOf } from './days';

process.env.TZ = 'Europe/Amsterdam';

const day = (date: string) => dayOf(momentAt(`${date}T12:00`));

test('a moment keeps the day and hour of its own clock', () => {
  const tokyo = momentAt('2027-01-13T00:30+09:00');
  assert.equal(dayOf(tokyo), day('2027-01-13'));
  assert.equal(clockText(minuteOfDay(tokyo)), '00:30');
});

test('weeks start on Monday, before 1970 too', () => {
  assert.equal(weekStartOf(day('2027-01-17')), day('2027-01-11'));
  assert.equal(weekStartOf(day('2027-01-11')), day('2027-01-11'));
  assert.equal(weekStartOf(day('1969-12-21')), day('1969-12-15'));
});

test("moving on the device's clock follows summer time", () => {
  const winter = momentAt('2027-03-27T18:00');
  assert.deepEqual(movedTo(winter, day('2027-03-28')), momentAt('2027-03-28T18:00+02:00'));
  assert.deepEqual(movedTo(winter, day('2027-03-28'), 150), momentAt('2027-03-28T03:30+02:00'));
});

test('moving on another clock stays on that clock', () => {
  const moved = movedTo(momentAt('2027-01-13T08:00+09:00'), day('2027-01-12'), 9 * 60);
  assert.deepEqual(moved, momentAt('2027-01-12T09:00+09:00'));
});

test('picking the same day and minute moves nothing, in the hour that occurs twice too', () => {
  const second = momentAt('2026-10-25T02:30:41+01:00');
  assert.deepEqual(movedTo(second, day('2026-10-25'), 150), second);
});

test('an addition happens now, or on the earlier day that is shown', () => {
  const now = momentAt('2027-01-13T10:15:30');
  assert.deepEqual(momentToAddOn(day('2027-01-13'), now, 1200), now);
  assert.deepEqual(momentToAddOn(day('2027-01-14'), now), now);
  assert.deepEqual(momentToAddOn(day('2027-01-10'), now), momentAt('2027-01-10T10:15'));
  assert.deepEqual(momentToAddOn(day('2027-01-10'), now, 1200), momentAt('2027-01-10T20:00'));
});

test('offsets are written as people know them', () => {
  const texts = [0, 540, 600, 345, -210].map((utcOffsetMinutes) => offsetText({ at: 0, utcOffsetMinutes }));
  assert.deepEqual(texts, ['UTC', 'UTC+9', 'UTC+10', 'UTC+5:45', 'UTC−3:30']);
});
