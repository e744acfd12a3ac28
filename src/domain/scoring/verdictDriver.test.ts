import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLabel } from '../labels/readLabel';
import { assess } from './assess';
import { levelsOf, type ToleranceLevels } from './tolerances';
import { verdictDriverOf } from './verdictDriver';

function driver(text: string, chosen: Partial<ToleranceLevels> = {}) {
  const levels = { ...levelsOf([]), ...chosen };
  const { kind, matches } = verdictDriverOf(assess(readLabel(text), levels));
  return [kind, ...matches.map((match) => match.foodId).sort()];
}

test('names each food that reaches the verdict by itself', () => {
  assert.deepEqual(driver('milk, onion, inulin'), ['byThemselves', 'inulin', 'onion']);
  assert.deepEqual(driver('milk, onion, salt'), ['byThemselves', 'onion']);
});

test('names the foods that reach it only together', () => {
  assert.deepEqual(driver('milk, honey', { lactose: 'limited', fructose: 'unknown' }), [
    'addsUp',
    'honey',
    'milk',
  ]);
});

test('says so when tolerated foods add up', () => {
  assert.deepEqual(driver('onion, inulin', { fructans: 'tolerates' }), [
    'toleratedAddsUp',
    'inulin',
    'onion',
  ]);
});

test('tolerated foods are not blamed when another food is enough', () => {
  assert.deepEqual(driver('milk, honey, onion', { lactose: 'tolerates', fructose: 'tolerates' }), [
    'byThemselves',
    'onion',
  ]);
});

test('tolerated foods that only tip the balance do not hide the main cause', () => {
  assert.deepEqual(driver('onion, milk, cream', { fructans: 'limited', lactose: 'tolerates' }), [
    'addsUp',
    'milk',
    'onion',
  ]);
});

test('a green result names what was found, and claims nothing of unknown words', () => {
  assert.deepEqual(driver('rice, onion', { fructans: 'tolerates' }), ['tolerated', 'onion']);
  assert.deepEqual(driver('rice, salt'), ['noTriggers']);
  assert.deepEqual(driver('rice, salt, water, blorf'), ['noTriggersRecognised']);
  assert.deepEqual(driver('blorf, zindle'), ['noList']);
});
