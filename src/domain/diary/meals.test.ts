import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal } from '../../testing/builders';
import { likelyContents } from './mealContents';
import { contentsOfMeal, groupMeals } from './meals';

function likelyIn(...names: string[]) {
  const [meal] = groupMeals(names.map((mealName) => aMeal({ mealName, mealId: 'one' })));
  return likelyContents(contentsOfMeal(meal!).chances);
}

test('the guesses for foods that were saved together do not add up', () => {
  assert.deepEqual(likelyIn('grilled chicken', 'roast carrots', 'salad', 'ketchup', 'blorf'), []);
});

test('the milk that is logged with cereal takes the place of the guessed milk', () => {
  assert.deepEqual(likelyIn('cornflakes', 'kiwi'), ['lactose']);
  assert.deepEqual(likelyIn('cornflakes', 'almond milk'), []);
  assert.deepEqual(likelyIn('porridge', 'lactose-free milk'), []);
});
