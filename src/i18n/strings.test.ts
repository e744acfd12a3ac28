import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HIGHEST_SCORE } from '../domain/diary/entries';
import { FORMATS } from './formats';
import { stringsIn } from './strings';

function flatten(value: unknown, path = ''): [string, string][] {
  if (typeof value === 'string') return [[path, value]];
  return Object.entries(value as object).flatMap(([key, child]) => flatten(child, `${path}.${key}`));
}

const english = new Map(flatten(stringsIn('en')));
const dutch = new Map(flatten(stringsIn('nl')));
const placeholders = (text = '') => [...new Set(text.match(/{{\w+}}/g))].sort();

test('both languages have the same strings, with the same placeholders', () => {
  assert.deepEqual([...dutch.keys()].sort(), [...english.keys()].sort());
  for (const [key, text] of english) assert.deepEqual(placeholders(dutch.get(key)), placeholders(text), key);
});

test('no string is empty, or calls anything safe', () => {
  for (const [key, text] of [...english, ...dutch]) {
    assert.notEqual(text.trim(), '', key);
    assert.doesNotMatch(text, /\b(un)?safe\b|\b(on)?veilig/i, key);
  }
});

test('no string has the highest score typed into it', () => {
  const typed = new RegExp(`(0–|out of |max\\. |van de )${HIGHEST_SCORE}\\b`);
  for (const [key, text] of [...english, ...dutch]) assert.doesNotMatch(text, typed, key);
});

test('numbers, dates and lists follow the language', () => {
  assert.equal(FORMATS.nl.number(0.5, 2), '0,50');
  assert.equal(FORMATS.en.number(12.5), '12.5');
  assert.equal(FORMATS.nl.date(new Date(2027, 4, 6)), '6 mei 2027');
  assert.equal(FORMATS.nl.date(new Date(2027, 4, 6), 'EEE, EEEE'), 'do, donderdag');
  assert.equal(FORMATS.nl.list(['ui', 'prei', 'melk']), 'ui, prei en melk');
  assert.equal(FORMATS.en.list(['onion']), 'onion');
  assert.equal(FORMATS.en.list(['onion and garlic', 'coffee']), 'onion and garlic, and coffee');
});
