import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOn, momentAt } from '../../testing/moments';
import { dateMeant, dayMeantBy, dayPicked, nightsToAsk, type MeantDay } from './nights';

const JANUARY = dayOn('2027-01-01') - 1;
const on = (dayAndTime: string) => momentAt(`2027-01-${dayAndTime}`);
const opened = (opening: string, now: string, isStored = false) => dayMeantBy(on(opening), isStored, on(now));

/** On the 14th: the date that the hour gets, and the dates that the form asks about. */
const at = (meant: MeantDay, hour: number) =>
  [dateMeant(meant, hour * 60, JANUARY + 14), ...nightsToAsk(meant, hour * 60, JANUARY + 14)].map(
    (day) => day - JANUARY,
  );

test('03:00 added to an earlier day follows its dinner, and the form asks', () => {
  const yesterday = opened('13T08:00', '14T08:00');
  assert.deepEqual(at(yesterday, 3), [14, 13, 14]);
  assert.deepEqual(at(yesterday, 5), [13]);
  assert.deepEqual(at(opened('14T08:00', '14T08:00'), 3), [14]);
});

test('a stored entry moves to the nearer night, and stays in the one that it is in', () => {
  assert.deepEqual(at(opened('12T23:00', '14T08:00', true), 1), [13, 12, 13]);
  assert.deepEqual(at(opened('12T06:00', '14T08:00', true), 4), [12, 12, 13]);
  assert.deepEqual(at(opened('12T02:00', '14T01:00', true), 3), [12]);
});

test('in the small hours 19:00 is last evening, but a form about last night stays on today', () => {
  const stillUp = opened('14T00:20', '14T00:20');
  assert.deepEqual([at(stillUp, 19), at(stillUp, 0)], [[13], [14]]);
  assert.deepEqual(at(opened('14T03:00', '14T08:00'), 6), [14]);
});

test('a date that is picked for a time in the small hours is kept, and the form asks', () => {
  assert.deepEqual(at(dayPicked(JANUARY + 12, 3 * 60), 3), [12, 12, 13]);
  assert.deepEqual(at(dayPicked(JANUARY + 12, 9 * 60), 3), [13, 12, 13]);
});
