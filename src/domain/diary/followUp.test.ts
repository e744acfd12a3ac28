import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aSymptom } from '../../testing/builders';
import { clockIn, momentAt } from '../../testing/moments';
import { UNRATED, type DiaryEntry } from './entries';
import { followUpOf } from './followUp';

const deviceClock = clockIn('Europe/Amsterdam');
const on = (dayAndTime: string) => momentAt(`2027-01-${dayAndTime}`);
const dinner = aMeal(on('12T18:30'));
const offered = (now: string, ...entries: DiaryEntry[]) =>
  followUpOf({ entries, now: on(now), deviceClock })?.times.map(({ name }) => name) ?? null;

test('offers the times that have passed and lie 2 to 24 hours after the meal', () => {
  assert.deepEqual(offered('13T10:00', dinner), ['evening', 'night', 'morning', 'now']);
  assert.deepEqual(offered('13T06:00', dinner), ['evening', 'night', 'now']);
  assert.deepEqual(offered('13T18:31', dinner), ['evening', 'night', 'morning']);
  assert.deepEqual(offered('13T10:00', aMeal(on('12T21:00'))), ['night', 'morning', 'now']);
  assert.deepEqual(offered('13T10:00', aMeal(on('13T01:30'))), ['morning', 'now']);
});

test('asks only about last night, and not before the morning', () => {
  assert.equal(offered('13T10:00', aMeal(on('12T16:59')), aMeal(on('13T07:00'))), null);
  assert.equal(offered('14T10:00', dinner), null);
  assert.equal(offered('13T00:30', dinner), null);
});

test('a rating in the window answers it; an early one or a stool form alone does not', () => {
  assert.equal(offered('13T10:00', dinner, aSymptom(on('12T20:30'))), null);
  assert.ok(offered('13T10:00', dinner, aSymptom(on('12T20:29'))));
  assert.ok(offered('13T10:00', dinner, aSymptom({ ...on('13T07:00'), ...UNRATED, stoolForm: 4 })));
});

test("names the foods of the night's last meal", () => {
  const late = [aMeal(on('12T21:00')), aMeal(on('12T21:00'))];
  assert.deepEqual(followUpOf({ entries: [dinner, ...late], now: on('13T10:00'), deviceClock })?.meals, late);
});

test('after a night flight, last evening is still on the clock of its dinner', () => {
  const landed = { entries: [dinner], now: on('13T15:00+07:00'), deviceClock: clockIn('Asia/Bangkok') };
  assert.deepEqual(followUpOf(landed)?.times[0], { name: 'evening', moment: on('12T22:30') });
});
