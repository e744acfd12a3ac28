import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readList } from '../recipes/readList';
import { assess } from './assess';
import { levelsOf, type ToleranceLevels } from './tolerances';

const amountsIn = (text: string, levels: Partial<ToleranceLevels> = {}) =>
  assess(readList(text), { ...levelsOf([]), ...levels }).matches.map(
    ({ formId, amount }) => `${formId} ${amount}`,
  );

test('past one and a half low portions of a group, the largest food is moderate', () => {
  assert.deepEqual(amountsIn('20 g oats\n12 g almonds'), ['oats small', 'almond small']);
  assert.deepEqual(amountsIn('21 g oats\n12 g almonds'), ['almond moderate', 'oats small']);
});

test('fructans add up with GOS, and other groups do not', () => {
  assert.deepEqual(amountsIn('20 g bread\n12 g almonds'), ['almond moderate', 'bread small']);
  assert.deepEqual(amountsIn('20 ml milk\n12 g almonds'), ['milk small', 'almond small']);
});

test('a tolerated food neither makes a stack nor hides one', () => {
  const levels = { GOS: 'avoid', fructans: 'tolerates' } as const;
  assert.deepEqual(amountsIn('200 g bread\n12 g almonds', levels), ['bread main', 'almond small']);
  assert.equal(amountsIn('200 g bread\n12 g almonds\n13 g hazelnuts', levels)[0], 'almond moderate');
});

test('a food whose family counts already does not stand for its stack', () => {
  assert.ok(amountsIn('28 g bread\n10 g almonds\nflour').includes('almond moderate'));
});

test('a food that is free on a label counts only in excess, alone or together, and never turns red', () => {
  assert.deepEqual(amountsIn('50 g broccoli\n1 egg'), []);
  assert.deepEqual(amountsIn('50 g broccoli\n60 g green beans'), ['broccoli moderate', 'green-bean small']);
  assert.equal(assess(readList('1 kg broccoli'), { ...levelsOf([]), sorbitol: 'avoid' }).score, 0.4);
});

test('whoever avoids that food itself is warned of a low portion too', () => {
  assert.deepEqual(amountsIn('50 g broccoli\n1 egg', { foods: { broccoli: 'avoid' } }), ['broccoli usual']);
});
