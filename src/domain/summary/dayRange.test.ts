import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lengthOf, rangeEnding, rangeSince, withEndMoved } from './dayRange';

const TODAY = 1000;
const range = rangeEnding(TODAY, 14);

test('a summary opens on the whole diary, and on two weeks at least', () => {
  assert.deepEqual(
    [TODAY + 1, 995, 958, 1].map((day) => lengthOf(rangeSince(day, TODAY))),
    [14, 14, 43, 90],
  );
});

test('the other end stays where it can', () => {
  assert.deepEqual(withEndMoved(range, 'first', 911, TODAY), { first: 911, last: 1000 });
  assert.deepEqual(withEndMoved(range, 'last', 993, TODAY), { first: 987, last: 993 });
});

test('the other end follows past 90 days and under 7', () => {
  assert.deepEqual(withEndMoved(range, 'first', 910, TODAY), { first: 910, last: 999 });
  assert.deepEqual(withEndMoved(range, 'last', 900, TODAY), { first: 894, last: 900 });
  assert.deepEqual(withEndMoved(range, 'first', 999, TODAY), { first: 994, last: 1000 });
});

test('any choices leave 7 to 90 days that end by today', () => {
  const move = fc.tuple(fc.constantFrom('first', 'last'), fc.integer({ min: 700, max: 1100 }));
  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const result = moves.reduce((last, [end, day]) => withEndMoved(last, end, day, TODAY), range);
      return lengthOf(result) >= 7 && lengthOf(result) <= 90 && result.last <= TODAY;
    }),
    { seed: 1 },
  );
});
