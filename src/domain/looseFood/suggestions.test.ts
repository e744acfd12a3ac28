import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runToEnd } from '../patterns/slices';
import { readLooseFood } from './readLooseFood';
import { indexProducts, isFoodText, suggestionsFor } from './suggestions';

function suggested(typed: string, products: string[] = []) {
  const own = products.map((name) => ({ name, scanId: name, barcode: null }));
  return suggestionsFor(typed, runToEnd(indexProducts(own)), 'nl').map(({ name }) => name);
}

test('completes foods and dishes in both languages, whatever the case, accents and spaces', () => {
  assert.equal(suggested('bloemk')[0], 'bloemkool');
  assert.equal(suggested(' CAULI')[0], 'cauliflower');
  assert.equal(suggested('nasigor')[0], 'nasi goreng');
  assert.equal(suggested('creme fr')[0], 'crème fraîche');
  assert.ok(suggested('goreng').includes('nasi goreng'));
});

test('completes through a wrong, missing, extra or swapped letter', () => {
  for (const typed of [
    'bloenkool',
    'blomko',
    'bloeemkool',
    'lboemkool',
    'bloemkolo',
    'vloemkool',
    'loemkool',
  ])
    assert.equal(suggested(typed)[0], 'bloemkool', typed);
});

test('assumes no slip in a few letters, or in what fits as typed', () => {
  assert.deepEqual(suggested('xui'), []);
  assert.ok(suggested('melk').every((name) => name.includes('melk')));
});

test('offers a food once, not beside its plural', () => {
  assert.equal(suggested('champig').filter((name) => /^champignons?$/.test(name)).length, 1);
});

test('a name comes before the longer ones that start with it, but not one of the other language', () => {
  assert.equal(suggested('lasagn')[0], 'lasagne');
  assert.equal(suggested('pizz')[0], 'pizza');
  assert.equal(suggested('tomat')[0], 'tomaten');
  assert.equal(suggested('champi')[0], 'champignons');
});

test('a misspelling that the readers know completes to the right name, once', () => {
  assert.deepEqual(suggested('stampo'), ['stamppot']);
  assert.deepEqual(suggested('broc').slice(0, 2), ['broccoli', 'brochette']);
  for (const [misspelled, name] of Object.entries({
    pannekoek: 'pannenkoek',
    paddestoel: 'paddenstoel',
    tumeric: 'turmeric',
    humus: 'hummus',
  })) {
    assert.equal(suggested(misspelled)[0], name, misspelled);
    assert.deepEqual(readLooseFood(misspelled).unknownWords, [], misspelled);
  }
});

test('a Latin name, an enzyme or a part of a name is not offered', () => {
  for (const name of ['allium', 'salmo', 'gerste', 'varkens', 'garlicky', 'lactobacillus'])
    assert.ok(!suggested(name).includes(name), name);
});

test('the user’s products come first, newest first, and leave room for foods', () => {
  const products = ['Appel A', 'Appel B', 'Appel C', 'Appel D', 'Bio appelsap'];
  assert.deepEqual(suggested('app', products).slice(0, 4), ['Appel A', 'Appel B', 'Appel C', 'appel']);
  assert.deepEqual(suggested('zorbx', ['AH Zorbex light']), ['AH Zorbex light']);
});

test('letters make a food, but not a slip in a barcode or a link', () => {
  for (const text of ['ui', '7up', 'E420', 'kaas 48+']) assert.ok(isFoodText(text), text);
  for (const text of ['', 'u', '8712 3456', '87I23456789O6', 'https://example.org/01/1'])
    assert.ok(!isFoodText(text), text);
});

test('the plain food comes first, through a plural or a slip', () => {
  const inEnglish = (typed: string) => suggestionsFor(typed, [], 'en').map(({ name }) => name);
  assert.equal(inEnglish('eggs')[0], 'egg');
  assert.ok(!inEnglish('eggs').includes('Greggs'));
  assert.equal(inEnglish('aple')[0], 'apple');
  assert.equal(inEnglish('pot')[0], 'potato');
});

test('offers a name that can be judged by its words, and completes its last word', () => {
  assert.deepEqual(suggested('rode ui'), ['rode ui']);
  for (const name of ['white bread', 'red onion', 'apple pie', 'uiensoep'])
    assert.equal(suggested(name)[0], name);
  assert.equal(suggested('kip met rij')[0], 'kip met rijst');
  assert.deepEqual(suggested('zorbex met rij'), []);
});

test('a Dutch compound is completed from its food and the start of its dish', () => {
  const offered = (typed: string) => suggestionsFor(typed, [], 'nl').map(({ name }) => name);
  assert.deepEqual(
    ['Appelta', 'linzenso', 'blorfso', 'appel'].map((typed) => offered(typed)[0]),
    ['Appeltaart', 'linzensoep', undefined, 'appel'],
  );
  assert.ok(!offered('aple').includes('ale'));
});
