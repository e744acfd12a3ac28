import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATALOGUE, foodById } from '../foods/catalogue';
import { readLabel } from '../labels/readLabel';
import { assess } from './assess';
import { swapsFor } from './swapsFor';
import { levelsOf, type ToleranceLevels } from './tolerances';

function swaps(text: string, chosen: Partial<ToleranceLevels> = {}) {
  const levels = { ...levelsOf([]), ...chosen };
  const found = swapsFor(assess(readLabel(text), levels), levels);
  return Object.fromEntries(found.map(({ foodId, swaps }) => [foodId, swaps.map(({ name }) => name.en)]));
}

test('every swap is made of a food that exists', () => {
  for (const { madeOf } of CATALOGUE.flatMap(({ swaps }) => swaps))
    assert.ok(!madeOf || foodById(madeOf), madeOf);
});

test('a swap is left out when the user avoids its food or that food’s group', () => {
  assert.deepEqual(swaps('milk'), { milk: ['lactose-free milk', 'almond drink'] });
  assert.deepEqual(swaps('milk', { GOS: 'avoid' }), { milk: ['lactose-free milk'] });
  assert.deepEqual(swaps('milk', { foods: { almond: 'avoid' } }), { milk: ['lactose-free milk'] });
  assert.equal(swaps('milk', { GOS: 'avoid', foods: { almond: 'tolerates' } }).milk!.length, 2);
  assert.deepEqual(swaps('raisins', { fructans: 'avoid' }), {});
});

test('none is given for a green, a tolerated food or a small amount', () => {
  assert.deepEqual(swaps('rice, cream'), {});
  assert.deepEqual(Object.keys(swaps('milk, onion, honey 1%', { lactose: 'tolerates' })), ['onion']);
});

test('wheat is swapped as what it is used for, and alike foods share one line', () => {
  assert.match(swaps('spaghetti, salt').wheat![0]!, /^pasta or noodles/);
  assert.deepEqual(swaps('couscous').wheat, ['quinoa', 'rice']);
  assert.deepEqual(Object.keys(swaps('onion, shallot, garlic, milk, honey')), ['onion', 'milk', 'honey']);
});
