import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sharedName } from './privacy';

test('without notes, a name keeps only what is known to be about food', () => {
  const expected = {
    'Fluoxetine 20mg': '…',
    'Toast, insulin 12 units': 'Toast, …',
    'Koffie met paracetamol 500mg': 'Koffie met …',
    'Yoghurt + 2 x Zyxorin 0,5 mg': 'Yoghurt + …',
    'Toast and peppermint oil': 'Toast and …',
    'Toast, iron': 'Toast, …',
    'Thee 💊': 'Thee …',
    'Rice Прозак': 'Rice …',
  };
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map((name) => [name, sharedName(name, false)])),
    expected,
  );
  for (const name of [
    'Bouillontablet',
    '2 boterhammen met kaas',
    'Crème brûlée (gluten-free)',
    'Lunch',
    'Bier 0.0',
    '200g rice',
  ])
    assert.equal(sharedName(name, false), name);
  assert.equal(sharedName('Fluoxetine 20mg', true), 'Fluoxetine 20mg');
});
