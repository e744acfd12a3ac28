import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answersOfDish, withMealAnswers } from './firstReleaseMeals';

const dish = (groups: string[] | null, foodIds: string[] = [], doubtfulGroups: string[] = []) => ({
  mealName: 'Stew',
  groups,
  doubtfulGroups,
  foodIds,
});

test('a remembered dish answers for what was ticked, and leaves the rest open', () => {
  assert.deepEqual(answersOfDish(dish(['fructans'], ['wheat'])), { wheat: true });
  assert.deepEqual(answersOfDish(dish(['fructans', 'GOS'])), { 'other-fructans': true, GOS: true });
});

test('"No groups" is a no, and so is a named food that was tapped away', () => {
  assert.deepEqual(Object.values(answersOfDish(dish([]))!), Array(8).fill(false));
  assert.deepEqual(answersOfDish({ ...dish(['lactose'], ['milk']), mealName: 'Garlic prawns' }), {
    lactose: true,
    'onion-garlic': false,
  });
});

test('what was doubtful or unknown gets no answer', () => {
  assert.deepEqual(answersOfDish(dish(null)), {});
  assert.deepEqual(answersOfDish(dish(['fructans'], [], ['fructans'])), {});
  for (const doubtful of [
    dish(['fructans'], ['wheat', 'stock']),
    dish(['fructans'], ['onion'], ['fructans']),
  ]) {
    assert.equal(answersOfDish(doubtful)?.['onion-garlic'], undefined);
  }
});

test('only a meal that is as its remembered dish gets its answers', () => {
  const stew = dish(['lactose'], ['milk']);
  const meal = { ...stew, mealName: 'STEW', scanId: null };
  const others = [
    { ...meal, scanId: 'scan' },
    { ...meal, groups: null },
    { ...meal, mealName: 'Pie' },
    null,
    3,
  ];
  assert.deepEqual(withMealAnswers([meal, ...others], [stew]), [
    { ...meal, answers: answersOfDish(stew) },
    ...others,
  ]);
  assert.deepEqual(withMealAnswers([meal], ['no dish']), [meal]);
});
