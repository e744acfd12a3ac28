import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal } from '../../testing/builders';
import { LIKELY } from '../foods/contents';
import type { MealEntry } from './entries';
import { cooksWithOnionOn, withKitchenAnswer, type KitchenAnswer } from './kitchen';
import { countKitchenDoubts, reasonToAsk } from './kitchenDoubts';
import { contentsOf, countsAsHomemade } from './mealContents';

const no = (since: number | null) => ({ cooksWithOnion: false, since });
const yes = (since: number | null) => ({ cooksWithOnion: true, since });
const onDays = (...answers: KitchenAnswer[]) =>
  [9, 10, 20, 30].map((day) => cooksWithOnionOn(answers.reduce(withKitchenAnswer, []), day));

test('an answer holds from its day until the next one', () => {
  assert.deepEqual(onDays(no(10)), [undefined, false, false, false]);
  assert.deepEqual(onDays(no(null), yes(20), no(30)), [false, false, true, false]);
});

test('the same answer with another day corrects that day', () => {
  assert.deepEqual(onDays(yes(null), no(10), no(20)), [true, true, false, false]);
});

test('an answer replaces those that began after it', () => {
  assert.deepEqual([no(10), yes(20), no(null)].reduce(withKitchenAnswer, []), [no(null)]);
});

const hasOnion = (mealName: string, said: Partial<MealEntry> = {}) =>
  contentsOf(aMeal({ mealName, cooksWithOnion: false, ...said })).chances['onion-garlic'] >= LIKELY;

test('in a kitchen without onion, a home-made dish has none unless its name says so', () => {
  for (const name of ['Curry', 'soup with canned tomatoes', 'zelfgemaakte pesto', 'rice with stock']) {
    assert.ok(!hasOnion(name) && hasOnion(name, { cooksWithOnion: true }), name);
    assert.ok(countsAsHomemade(aMeal({ mealName: name })), name);
  }
  for (const name of ['preisoep', 'onoin soup', 'soup with chorizo']) assert.ok(hasOnion(name), name);
  assert.ok(contentsOf(aMeal({ mealName: 'Curry', cooksWithOnion: false })).chances.fructans < LIKELY);
});

test('what was bought or eaten out keeps its usual chance', () => {
  for (const name of [
    'curry from the takeaway',
    'Soup, canned',
    'bliksoep',
    'AH lasagne',
    'hummus',
    'Big Mac',
    'curry with hummus',
  ])
    assert.ok(hasOnion(name) && !countsAsHomemade(aMeal({ mealName: name })), name);
  assert.ok(hasOnion('Curry', { scanId: 'a scan without a list' }));
});

test('what the user says of a meal comes before their kitchen', () => {
  assert.ok(hasOnion('Curry', { isHomemade: false }));
  assert.ok(!hasOnion('hummus', { isHomemade: true }));
  assert.ok(hasOnion('Curry', { answers: { 'onion-garlic': true } }));
});

test('the question is asked once, and again when three more dishes contradict the answer', () => {
  const dishes = ['Curry', 'Soup', 'Stew', 'Big Mac', 'Kiwi'].map((mealName) => ({
    mealName,
    answers: { 'onion-garlic': false },
  }));
  assert.deepEqual(
    [null, [yes(null)], [no(null)]].map((kitchen) => countKitchenDoubts(dishes, kitchen)),
    [3, 3, 0],
  );
  assert.equal(reasonToAsk(null, 0, null), 'first');
  assert.equal(reasonToAsk(null, 2, 0), null);
  assert.equal(reasonToAsk([yes(null)], 3, 0), 'corrections');
  assert.equal(reasonToAsk([yes(null)], 5, 3), null);
});
