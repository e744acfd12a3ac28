import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bandsOf } from './calibration';

test('a band sets the chance of its titles against their lines, and leaves out what is unclear', () => {
  const recipes = [
    { title: 'Onion soup', ingredients: ['2 onions'] },
    { title: 'Raw carrots', ingredients: ['1 tsp garlic-infused oil'] },
    { title: 'Raw spinach', ingredients: ['1 clove Garlic'] },
    { title: 'Rice', ingredients: ['1 cup salsa'] },
  ];
  assert.deepEqual(bandsOf(recipes, 'onion-garlic'), [
    { band: 'exactly 0', recipes: 2, said: 0, real: 0.5 },
    { band: 'exactly 1', recipes: 1, said: 1, real: 1 },
  ]);
});
