import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOn, momentAt } from '../../testing/moments';
import { partOfDay, wakingDayOf, wakingPartOf } from './partsOfDay';

test('a part of the day starts on its hour', () => {
  const times = ['04:59', '05:00', '11:59', '12:00', '16:59', '17:00', '23:59'];
  assert.deepEqual(
    times.map((time) => partOfDay(momentAt(`2027-01-13T${time}`))),
    ['night', 'morning', 'morning', 'afternoon', 'afternoon', 'evening', 'evening'],
  );
});

test('the small hours are the evening of the day before', () => {
  const late = momentAt('2027-01-13T00:40');
  assert.deepEqual([wakingDayOf(late), wakingPartOf(late)], [dayOn('2027-01-12'), 'evening']);
  assert.equal(wakingDayOf(momentAt('2027-01-13T05:00')), dayOn('2027-01-13'));
});
