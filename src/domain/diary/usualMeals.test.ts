import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal } from '../../testing/builders';
import { momentAt } from '../../testing/moments';
import { groupMeals, nameOfMeal } from './meals';
import { usualMeals } from './usualMeals';

const eaten = (mealName: string, dayAndTime: string) =>
  aMeal({ mealName, ...momentAt(`2027-01-${dayAndTime}`) });
const meals = [
  eaten('Pizza', '13T18:00'),
  eaten('Salad', '13T12:30'),
  eaten('porridge', '13T08:00'),
  eaten('Tea', '12T23:45'),
  eaten('Salad', '12T12:30'),
  eaten('Porridge', '12T08:00'),
];
const names = (hour: number, count: number) =>
  usualMeals(groupMeals(meals), hour * 60, count).map(nameOfMeal);

test('leads with what is eaten around this time, across midnight too', () => {
  assert.equal(names(7, 4)[0], 'porridge');
  assert.equal(names(13, 4)[0], 'Salad');
  assert.equal(names(0.5, 4)[0], 'Tea');
});

test('offers each dish once, and always the last meal', () => {
  assert.equal(names(7, 9).length, 4);
  assert.deepEqual(names(7, 2), ['porridge', 'Pizza']);
  assert.deepEqual(usualMeals([], 0, 5), []);
});

test('the same foods in another order are the same meal', () => {
  const together = (mealId: string, ...foods: string[]) =>
    foods.map((mealName) => aMeal({ mealId, mealName }));
  const all = groupMeals([
    ...together('a', 'Toast', 'Tea'),
    ...together('b', 'tea', 'toast'),
    ...together('c', 'Tea'),
  ]);
  assert.deepEqual(usualMeals(all, 0, 5).map(nameOfMeal), ['Toast, Tea', 'Tea']);
});
