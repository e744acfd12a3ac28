import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLabel } from '../readLabel';

/** Each ingredient is read after rice and salt, and gives that kind of gap or none. */
function gives(kind: string | undefined, ingredients: string[]) {
  for (const text of ingredients)
    assert.equal(readLabel(`rice, salt, ${text}, oil`).gaps[0]?.kind, kind, text);
}

test('a word that is unknown, guessed or a stump is a gap', () => {
  gives('unknownWord', ['knof', 'blorf oil', 'suiket', 'cheese & on', 'whole k', 'u']);
  gives(undefined, ['vitamins (A, C, D)', 'acesulfame K', 'sugar 5 g', 'garlc']);
});

test('so is an ingredient whose contents are not named', () => {
  gives('unnamedContents', ['groenten', 'lemon sauce', 'marinated chicken', 'sweeteners', 'plant extracts']);
  gives('unnamedContents', ['colour (vegetable juice)']);
  gives(undefined, ['sauce (tomato)', 'citrus fruit', 'sweetener aspartame', 'aspartame (sweetener)']);
  gives(undefined, ['orange juice and concentrate', 'tomatoes (pieces, juice)', 'ham, in blokjes']);
});

test('so is a food with a portion limit, unless there is little of it', () => {
  gives('portionLimit', ['broccoli', 'grapefruit juice 50%', 'green beans 40%']);
  gives(undefined, ['broccoli 2%', 'venkelzaad', 'green beans']);
});

test('so is a name that is harmless only when joined across a line break', () => {
  gives('lostComma', ['rice\nmilk', 'wheat\r\nstarch', 'garlic\noil', 'coconut\nmilk']);
  gives(undefined, ['cocoa\nbutter', 'sinaas-\nappel', 'wheat\nflour']);
});

const kindsIn = (text: string) => readLabel(text).gaps.map(({ kind, token }) => `${kind} ${token}`);

test('so is such a name in a list that has lost other commas', () => {
  assert.deepEqual(kindsIn('salt sugar, rice milk, oil'), ['lostComma rice milk']);
  assert.deepEqual(kindsIn('water, tarwe zetmeel, zout peper'), ['lostComma tarwe zetmeel']);
  assert.deepEqual(kindsIn('RICE MILK SUGAR SALT'), ['lostComma rice milk sugar salt']);
  for (const text of [
    'salt, sugar, rice milk, sunflower oil',
    'salt sugar, rice milk, oil, water, pepper, cocoa, citric acid',
    'zout peper, _tarwe_zetmeel, rijstmelk',
    'salt sugar, butter (pasteurised milk)',
    'salt sugar, rice milk, milk',
  ])
    assert.deepEqual(kindsIn(text), [], text);
});

test('a gap is named once, as printed', () => {
  assert.deepEqual(readLabel('Rice, Lemon Sauce 4%, lemon sauce').gaps, [
    { kind: 'unnamedContents', token: 'lemon sauce' },
  ]);
});
