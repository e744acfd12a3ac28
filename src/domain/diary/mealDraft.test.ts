import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aScan } from '../../testing/builders';
import type { RememberedDish } from './entries';
import type { Correction } from './mealContents';
import {
  BLANK_MEAL,
  draftOfMeal,
  draftToRepeat,
  linkedTo,
  mealFieldsOf,
  renamed,
  unlinked,
  type MealDraft,
} from './mealDraft';

const typed = (name: string, ...corrections: Correction[]) => ({ ...renamed(BLANK_MEAL, name), corrections });
const groupsOf = (draft: MealDraft, ...dishes: RememberedDish[]) => mealFieldsOf(draft, dishes).groups;
const dish: RememberedDish = { mealName: 'Crème van oma', groups: ['GOS'], doubtfulGroups: [], foodIds: [] };
const scan = aScan({ ingredientsText: 'milk, sugar' });

test('a typed name gives its groups, or none that are known', () => {
  assert.deepEqual(groupsOf(typed('uiensoep')), ['fructans']);
  assert.deepEqual(groupsOf(typed('spaghetti with garlic')), ['fructans']);
  assert.equal(groupsOf(typed('Qwzx')), null);
  assert.equal(groupsOf(typed('  ')), null);
});

test('a remembered dish counts under any spelling of its name', () => {
  assert.deepEqual(groupsOf(typed(' CREME  van Oma'), dish), ['GOS']);
});

test('a chip outlasts further typing, but "no groups" does not', () => {
  const withMilk = typed('Qwzx', { kind: 'food', foodId: 'milk', present: true });
  assert.deepEqual(groupsOf(renamed(withMilk, 'Qwzx with garlic')), ['lactose', 'fructans']);
  const plain = typed('Qwzx', { kind: 'none', present: true });
  assert.deepEqual(groupsOf(plain), []);
  assert.deepEqual(groupsOf(renamed(plain, 'Qwzx with garlic')), ['fructans']);
});

test("a linked scan decides the groups, whatever the meal's name", () => {
  const linked = linkedTo(typed('uiensoep'), scan, 'Vla');
  assert.equal(linked.mealName, 'uiensoep');
  assert.deepEqual(groupsOf(linked), ['lactose']);
  assert.deepEqual(groupsOf(unlinked(linked, 'Vla')), ['fructans']);
  assert.deepEqual(unlinked(linkedTo(BLANK_MEAL, scan, 'Vla'), 'Vla'), BLANK_MEAL);
});

test('a stored meal keeps its groups, also under a new name when its scan is gone', () => {
  const stored = aMeal({ mealName: dish.mealName, groups: ['sorbitol'] });
  assert.deepEqual(groupsOf(draftOfMeal(stored), dish), ['sorbitol']);
  assert.deepEqual(groupsOf(renamed(draftOfMeal({ ...stored, scanId: 'gone' }), 'garlic')), ['sorbitol']);
});

test('renaming a stored meal reads the new name, and keeps what chips had added', () => {
  const stored = aMeal({ mealName: 'garlic', groups: ['lactose', 'fructans'], foodIds: ['garlic', 'milk'] });
  const { groups, foodIds } = mealFieldsOf(renamed(draftOfMeal(stored), 'honey'), []);
  assert.deepEqual(
    [groups, foodIds],
    [
      ['fructose', 'lactose'],
      ['honey', 'milk'],
    ],
  );
});

test('a repeated meal takes what was learnt since', () => {
  const stored = aMeal({ mealName: dish.mealName, groups: ['sorbitol'] });
  assert.deepEqual(groupsOf(draftToRepeat(stored, [])), ['sorbitol']);
  assert.deepEqual(groupsOf(draftToRepeat(stored, [dish]), dish), ['GOS']);
  assert.deepEqual(groupsOf(draftToRepeat({ ...stored, scanId: 'scan' }, [dish]), dish), ['sorbitol']);
  assert.deepEqual(groupsOf(draftToRepeat(aMeal({ mealName: 'uiensoep' }), [])), ['fructans']);
});
