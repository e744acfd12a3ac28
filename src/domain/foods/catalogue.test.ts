import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '../language';
import { keysOf } from '../words/term';
import { CATALOGUE, foodById, TRIGGERS } from './catalogue';
import { CLEARINGS } from './clearings';
import { familyOf, FOOD_FAMILIES, MAY_HIDE_ONION } from './families';
import { SOURCES } from './sources';

test('every record has a plain id of its own', () => {
  const ids = CATALOGUE.map(({ id }) => id);
  assert.deepEqual(
    ids.filter((id, at) => ids.indexOf(id) !== at || !/^[a-z]+(-[a-z]+)*$/.test(id)),
    [],
  );
});

test('no name is empty or belongs to two records', () => {
  const owners = new Map([['', 'nothing']]);
  const clashes: string[] = [];
  for (const { id, record } of CATALOGUE) {
    for (const key of keysOf(
      [record.en, record.nl ?? [], record.variants ?? [], record.foreign ?? []].flat().join(),
    )) {
      const owner = owners.get(key) ?? id;
      if (owner !== id) clashes.push(`${key}: ${owner} and ${id}`);
      owners.set(key, owner);
    }
  }
  assert.deepEqual(clashes, []);
});

test('every trigger food has a source, and a calm reason in both languages', () => {
  for (const { id, groups, reason, record } of TRIGGERS) {
    assert.ok(groups.length > 0 && reason && record.source, id);
    assert.ok(record.source === 'general' || SOURCES[record.source].url.startsWith('http'), id);
    assert.notEqual(reason.en, reason.nl, id);
    for (const language of LANGUAGES) {
      assert.match(reason[language], /^\p{Lu}.{10,110}\.$/u, id);
      assert.doesNotMatch(reason[language], /safe|veilig/i, id);
    }
  }
});

test('weights follow the classes', () => {
  const fits = {
    potent: (weight: number) => weight >= 90 && weight <= 100,
    amount: (weight: number) => weight >= 50 && weight <= 80,
    doubtful: (weight: number) => (weight >= 30 && weight <= 40) || (weight > 0 && weight <= 10),
    free: () => false,
  };
  for (const food of TRIGGERS)
    assert.ok(Number.isInteger(food.weight) && fits[food.class](food.weight), food.id);
});

test('forms, recipes and families name only trigger foods', () => {
  const named = [
    ...CATALOGUE.flatMap(({ madeOf, record }) => madeOf.concat(record.formOf ?? [])),
    ...Object.values(FOOD_FAMILIES).flat(),
    ...MAY_HIDE_ONION,
  ];
  assert.deepEqual(
    named.filter((id) => !foodById(id)?.record.groups),
    [],
  );
});

test('nothing clears onion or garlic', () => {
  const cleared = Object.values(CLEARINGS).flatMap((clearing) => Object.values(clearing).flat());
  for (const id of ['onion', 'shallot', 'garlic']) assert.ok(!cleared.includes(id), id);
});

test('a food is found by its id, with the name to show', () => {
  assert.deepEqual(foodById('onion')?.name, { en: 'onion', nl: 'ui' });
  assert.equal(foodById('constructor'), undefined);
});

test('a food is found in its family', () => {
  assert.deepEqual(['leek', 'rye', 'milk'].map(familyOf), ['onion-garlic', 'wheat', undefined]);
});

test('a low portion has its groups, a source and a measure in both languages or neither', () => {
  for (const { id, lowPortion, hasNoLowPortion, record } of CATALOGUE) {
    if (!lowPortion || typeof record.lowPortion !== 'object') continue;
    assert.ok(lowPortion.grams > 0 && lowPortion.groups.length > 0 && lowPortion.sources.length > 0, id);
    assert.equal(!record.lowPortion.en, !record.lowPortion.nl, id);
    assert.ok(!hasNoLowPortion, id);
  }
});

test('a form shares the groups of its food, but not its portion', () => {
  assert.deepEqual(foodById('oat-drink')?.lowPortion?.groups, ['GOS']);
  assert.deepEqual(
    ['oats', 'oat-drink', 'dough'].map((id) => foodById(id)?.lowPortion?.grams),
    [40, 30, undefined],
  );
});
