import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { levelsOf, type ToleranceLevels } from '../scoring/tolerances';
import { assessLooseFood, readLooseFood } from './readLooseFood';
import { foodIndex } from './suggestions';

const judged = (name: string, levels: Partial<ToleranceLevels> = {}) =>
  assessLooseFood(readLooseFood(name), { ...levelsOf([]), ...levels });
const recipe = (name: string) =>
  readLooseFood(name).recipe.flatMap(({ content, isUsual }) => (isUsual ? content : []));

test('a food is its own main ingredient, and follows its tolerance', () => {
  assert.equal(judged('Bloemkool', { mannitol: 'avoid' }).score, 0.8);
  assert.equal(
    judged('cauliflower', { mannitol: 'avoid', foods: { cauliflower: 'tolerates' } }).verdict,
    'suitable',
  );
});

test('a plain food is not given what a cook or a diary would add to it', () => {
  for (const name of ['kip', 'rice', 'koffie', 'boerenkool']) assert.equal(judged(name).score, 0, name);
  assert.deepEqual(
    judged('pasta').matches.map(({ foodId }) => foodId),
    ['wheat'],
  );
});

test('a dish holds its named foods and its usual recipe, each once', () => {
  assert.deepEqual(recipe('nasi goreng'), ['onion-garlic']);
  assert.ok(recipe('chinese takeaway').includes('onion-garlic'));
  assert.deepEqual(recipe('appeltaart'), ['wheat']);
  assert.deepEqual(
    judged('uiensoep').matches.map(({ foodId }) => foodId),
    ['onion'],
  );
  assert.deepEqual(recipe('pizza zonder ui en knoflook'), ['wheat']);
});

test('a recipe’s onion or garlic counts once, as the one that is tolerated least', () => {
  assert.equal(
    judged('nasi goreng', { fructans: 'tolerates', foods: { garlic: 'avoid' } }).verdict,
    'unsuitable',
  );
  const tolerated = { onion: 'tolerates', garlic: 'tolerates' } as const;
  assert.equal(judged('nasi goreng', { fructans: 'avoid', foods: tolerated }).verdict, 'suitable');
});

test('a food that the user singled out keeps a dish that may hold it from being green', () => {
  const tolerant = levelsOf(FODMAP_GROUPS.map((group) => ({ group, level: 'tolerates' })));
  const avoiding = (foodId: string) => judged('fruitsalade', { ...tolerant, foods: { [foodId]: 'avoid' } });
  assert.equal(avoiding('chickpea').verdict, 'suitable');
  assert.equal(avoiding('apple').verdict, 'caution');
  assert.deepEqual(
    avoiding('apple').matches.map(({ foodId }) => foodId),
    ['apple', 'recipe:sorbitol'],
  );
});

test('what is made from a recipe is never a sure green', () => {
  for (const name of ['rijst', 'walnuts']) assert.equal(judged(name).uncertain, false, name);
  for (const name of ['sushi', 'glutenvrij brood', 'drop', 'chicken and rice', 'crisps'])
    assert.deepEqual([judged(name).verdict, judged(name).uncertain], ['suitable', true], name);
});

test('nor is a product that packs add to, though its name shows no trigger', () => {
  for (const name of ['Kipfilet', 'ham', 'cooked chicken', 'mayo', 'hint of lime'])
    assert.deepEqual([judged(name).verdict, judged(name).uncertain], ['suitable', true], name);
  for (const name of ['kip', 'verse zalm', 'brown rice', 'gekookt ei', 'cheddar'])
    assert.equal(judged(name).uncertain, false, name);
});

test('an unknown word is never green, whatever stands beside it and however much is tolerated', () => {
  const tolerant = levelsOf(FODMAP_GROUPS.map((group) => ({ group, level: 'tolerates' })));
  const names = foodIndex('nl').flatMap(({ item }, at) => (at % 20 === 0 ? item.name : []));
  for (const name of ['zorbex', 'wortl', 'rood', 'paracetamol', '', ...names.map((each) => `${each} zorbex`)])
    assert.notEqual(judged(name, tolerant).verdict, 'suitable', name);
});

test('a word in another script is unknown too', () => {
  assert.equal(judged('rijst лук').verdict, 'unknown');
});

test('beside an unknown word a known trigger still warns, and the word is given as typed', () => {
  assert.equal(judged('zorbex met ui').verdict, 'unsuitable');
  assert.deepEqual(readLooseFood('Bloemkol met rijst').unknownWords, ['Bloemkol']);
});
