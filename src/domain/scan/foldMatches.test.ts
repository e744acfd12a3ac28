import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLabel } from '../labels/readLabel';
import { assess } from '../scoring/assess';
import { levelsOf, type ToleranceLevels } from '../scoring/tolerances';
import { foldMatches } from './foldMatches';

function fold(text: string, levels: Partial<ToleranceLevels> = {}) {
  const { shown, folded, kinds } = foldMatches(assess(readLabel(text), { ...levelsOf([]), ...levels }));
  return [shown.map(({ token }) => token).sort(), folded.length, kinds];
}

test('small, repeated and tolerated rows fold into one', () => {
  assert.deepEqual(fold('wheat flour, milk, wheat bran, honey 1%', { lactose: 'tolerates' }), [
    ['wheat flour'],
    3,
    ['small', 'repeated', 'tolerated'],
  ]);
});

test('one minor row is not folded', () => {
  assert.deepEqual(fold('onion, honey 1%'), [['honey', 'onion'], 0, []]);
});

test('tolerated foods stay in sight when they add up to a warning', () => {
  const levels = { lactose: 'tolerates', fructans: 'tolerates', fructose: 'tolerates' } as const;
  assert.deepEqual(fold('milk, onion, honey', levels), [['honey', 'milk', 'onion'], 0, []]);
});
