import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mealGroupsOf } from './mealGroupsOf';
import { readLabel } from './readLabel';
import { readMealName } from './readMealName';

function groupsAre(cases: Record<string, string[] | null>) {
  assert.deepEqual(
    Object.fromEntries(Object.keys(cases).map((name) => [name, readMealName(name).groups])),
    cases,
  );
}

test('a name shows the groups of the foods in it', () => {
  groupsAre({
    uiensoep: ['fructans'],
    'Lekker uiensoepje': ['fructans'],
    '2 appels': ['fructose', 'sorbitol'],
    'boterham met kaas': ['fructans'],
    'hummus wrap': ['fructans', 'GOS'],
  });
  assert.deepEqual(readMealName('spaghetti with garlic').foodIds, ['wheat', 'garlic']);
});

test('a dish shows its usual recipe, and as doubtful what only many recipes have', () => {
  groupsAre({
    cappuccino: ['lactose'],
    'thai green curry': ['fructans'],
    'mac n cheese': ['lactose', 'fructans'],
    pannenkoeken: ['lactose', 'fructans'],
    erwtensoep: ['fructans', 'GOS'],
  });
  assert.deepEqual(readMealName('broodje kroket').doubtfulGroups, ['lactose']);
  assert.deepEqual(readMealName('havermelk'), {
    groups: ['GOS'],
    doubtfulGroups: ['GOS'],
    foodIds: ['oats'],
  });
});

test('what the name rules out is taken from the recipe', () => {
  assert.deepEqual(readMealName('pasta zonder ui').foodIds, ['wheat']);
  assert.deepEqual(readMealName('pizza without onion and garlic').foodIds, ['wheat']);
  assert.deepEqual(readMealName('rijst zonder ui met knoflook').foodIds, ['garlic']);
  groupsAre({
    'glutenvrij brood': [],
    'gf toast': [],
    'rice w/o garlic': [],
    'glutenvrije pannenkoeken': ['lactose'],
    'lactose-free latte': [],
    'cappuccino met havermelk': ['GOS'],
  });
});

test('only plain food is known to hold nothing', () => {
  groupsAre({ 'rijst met wortel': [], 'a cup of black coffee': [], omelet: [] });
  for (const name of [
    '',
    'soep',
    'curry',
    'chili',
    'lunch',
    'rijst met blorf',
    'gevulde paprika',
    'zonder ui',
    'groot',
  ]) {
    assert.equal(readMealName(name).groups, null, name);
  }
});

test('a scanned meal has the groups of its label, and is unknown if that was not understood', () => {
  assert.deepEqual(mealGroupsOf(readLabel('wheat flour, cream, spices')), {
    groups: ['lactose', 'fructans'],
    doubtfulGroups: ['lactose'],
    foodIds: ['wheat', 'cream', 'spices'],
  });
  assert.deepEqual(mealGroupsOf(readLabel('rice, salt')).groups, []);
  assert.equal(mealGroupsOf(readLabel('rice, blorf')).groups, null);
  assert.equal(mealGroupsOf(readLabel('rice, salt', { wasCut: true })).groups, null);
});

test('a creamy meal may hold lactose', () => {
  for (const name of ['creamy chicken', 'romige kip met rijst']) {
    assert.deepEqual(readMealName(name).doubtfulGroups, ['lactose'], name);
  }
  assert.equal(readMealName('lactosevrije romige kip').groups?.includes('lactose') ?? false, false);
});
