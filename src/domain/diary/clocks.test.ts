import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockIn, dayOn, momentAt } from '../../testing/moments';
import { momentAmong, momentShowing, movedTo, readingsOf } from './clocks';

const amsterdam = clockIn('Europe/Amsterdam');

const inBangkok = (now: string, ...entries: string[]) => ({
  deviceClock: clockIn('Asia/Bangkok'),
  now: momentAt(`${now}+07:00`),
  entries: entries.map(momentAt),
});

test("moving on the device's clock follows summer time", () => {
  const move = (minute: number) =>
    movedTo(momentAt('2027-03-27T18:00'), amsterdam, dayOn('2027-03-28'), minute);
  assert.deepEqual(move(90), momentAt('2027-03-28T01:30+01:00'));
  assert.deepEqual(move(150), momentAt('2027-03-28T03:30+02:00'));
  assert.deepEqual(move(18 * 60), momentAt('2027-03-28T18:00+02:00'));
});

test('every half hour of a day on which the clocks change is the one that `Date` finds', () => {
  for (const [zone, date] of [
    ['Europe/Amsterdam', '2026-10-25'],
    ['America/Los_Angeles', '2027-03-14'],
    ['America/Los_Angeles', '2026-11-01'],
    ['Pacific/Auckland', '2026-09-27'],
    ['Australia/Lord_Howe', '2027-04-04'],
  ] as const) {
    process.env.TZ = zone;
    for (let minute = 0; minute < 1440; minute += 30) {
      const expected = new Date(1970, 0, 1 + dayOn(date), 0, minute).getTime();
      assert.equal(momentShowing(clockIn(zone), dayOn(date), minute).at, expected, `${zone} ${minute}`);
    }
  }
});

test('moving on another clock stays on that clock', () => {
  const moved = movedTo(momentAt('2027-01-13T08:00+09:00'), amsterdam, dayOn('2027-01-12'), 9 * 60);
  assert.deepEqual(moved, momentAt('2027-01-12T09:00+09:00'));
});

test('picking the same day and minute moves nothing, in the hour that occurs twice too', () => {
  const second = momentAt('2026-10-25T02:30:41+01:00');
  assert.deepEqual(movedTo(second, amsterdam, dayOn('2026-10-25'), 150), second);
});

test("yesterday's dinner, logged in Bangkok, is on the clock of yesterday's lunch in Amsterdam", () => {
  const around = inBangkok('2027-01-13T08:00', '2027-01-12T12:30', '2027-01-13T07:30+07:00');
  assert.deepEqual(readingsOf(around, dayOn('2027-01-12'), 18 * 60), [
    momentAt('2027-01-12T18:00+01:00'),
    momentAt('2027-01-12T18:00+07:00'),
  ]);
});

test("that day's entries count before nearer ones of another day", () => {
  const around = inBangkok('2027-01-13T08:00', '2027-01-12T07:00');
  assert.equal(momentAmong(around, dayOn('2027-01-12'), 22 * 60).utcOffsetMinutes, 60);
});

test('on a day without entries the nearest clock counts, and the present is one', () => {
  const around = inBangkok('2027-01-13T08:00', '2027-01-09T20:00');
  assert.equal(momentAmong(around, dayOn('2027-01-10'), 8 * 60).utcOffsetMinutes, 60);
  assert.equal(momentAmong(around, dayOn('2027-01-12'), 18 * 60).utcOffsetMinutes, 420);
});

test('a clock on which the time is still to come is not taken', () => {
  const around = inBangkok('2027-01-13T08:00', '2027-01-13T01:00');
  assert.deepEqual(momentAmong(around, dayOn('2027-01-13'), 3 * 60), momentAt('2027-01-13T03:00+07:00'));
});

test('the start of summer time at home is no other clock', () => {
  const entries = [momentAt('2027-03-27T18:00')];
  const home = { deviceClock: amsterdam, now: momentAt('2027-03-30T09:00+02:00'), entries };
  assert.deepEqual(readingsOf(home, dayOn('2027-03-28'), 8 * 60), [momentAt('2027-03-28T08:00+02:00')]);
});
