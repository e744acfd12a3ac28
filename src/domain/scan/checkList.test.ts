import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLabel } from '../labels/readLabel';
import { marksToCheck, missesASide } from './checkList';

const goesOn = (text: string) => missesASide(readLabel(text));

test('only unknown and repaired words are to be checked', () => {
  const text = 'rice, 0nion, garlic, zorbex, salt. May contain nuts.';
  const words = marksToCheck(readLabel(text)).map(({ start, end }) => text.slice(start, end));
  assert.deepEqual(words, ['0nion', 'zorbex']);
});

test('a list may go on round the pack when its lines end in broken words', () => {
  assert.ok(
    goesOn('water, tomato, rice, sunfl\nsugar, salt, carrot, pota\nbasil, pepper, egg, vin\nstarch, leek.'),
  );
  assert.ok(!goesOn('water, tomato, rice,\nsugar, salt, carrot,\nbasil, pepper.'));
  assert.ok(
    !goesOn('water, xqz, tomato, qqv, rice, vvx\nsugar, zzk, salt, carrot, kkq\nbasil, xxj, pepper, egg.'),
  );
});
