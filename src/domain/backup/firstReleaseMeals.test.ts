import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answersOfDish, withMealAnswers } from './firstReleaseMeals';

const dish = (groups: string[] | null, foodIds: string[] = [], doubtfulGroups: string[] = []) => ({
  mealName: 'Stew',
  groups,
  doubtfulGroups,
  foodIds,
});
const OTHERS = { fructose: false, lactose: false, GOS: false, sorbitol: false, mannitol: false };

test('a remembered dish answers for what it surely held and lacked', () => {
  assert.deepEqual(answersOfDish(dish(['fructans'], ['wheat'])), {
    ...OTHERS,
    wheat: true,
    'onion-garlic': false,
    'other-fructans': false,
  });
  assert.deepEqual(answersOfDish(dish(['fructans'])), { ...OTHERS, 'other-fructans': true });
});

test('what was doubtful or unknown gets no answer', () => {
  assert.deepEqual(answersOfDish(dish(null)), {});
  assert.deepEqual(answersOfDish(dish(['fructans'], [], ['fructans'])), OTHERS);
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
