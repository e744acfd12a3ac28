import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aScan } from '../../testing/builders';
import { listedIn } from '../diary/listedContents';
import { assess } from '../scoring/assess';
import { levelsOf } from '../scoring/tolerances';
import type { Scan } from './scan';
import { openScan, readingOf } from './scanLists';
import { afterEntering, lossOf } from './teaching';

const KEY = '09529999999993';
const photo = (ingredientsText: string, photoShows: Scan['photoShows'] = null) =>
  aScan({ source: 'ocr', barcode: KEY, ingredientsText, photoShows });

const SAUCE = photo('Ingredients: onion, tomatoes, sugar, salt.');
const PARTS = [
  photo('Sugar, Rapeseed Oil, Salt, Basil.'),
  photo('Sugar, Rapeseed Oil, Salt. For allergens, see ingredients in bold.'),
  photo('Ingredients: tomatoes, sugar, salt', 'part'),
];
const confirmed = (scan: Scan): Scan => ({ ...scan, photoShows: 'whole' });

function isSureGreen(scan: Scan) {
  const { verdict, uncertain } = assess(readingOf(scan), levelsOf([]));
  return verdict === 'suitable' && !uncertain;
}

const remembered = (entered: Scan, earlier: Scan[] = []) =>
  afterEntering(openScan('new', 1, KEY), entered, 'correction', { scans: earlier, taught: null }, 1);

test('a good photo and a typed list are whole without a question', () => {
  assert.ok(isSureGreen(photo('Ingredients: rice, sugar, salt.')));
  assert.ok(isSureGreen(photo('lngrediënten: rijst, suiker, zout.')));
  assert.ok(isSureGreen(aScan({ ingredientsText: 'rice, sugar, salt' })));
});

for (const part of PARTS)
  test(`"${part.ingredientsText}" is a part until the user says that it is whole`, () => {
    assert.deepEqual(
      [isSureGreen(part), listedIn(part).groups, lossOf(SAUCE, part)],
      [false, null, 'mayBePart'],
    );
    const whole = confirmed(part);
    assert.deepEqual([isSureGreen(whole), listedIn(whole).groups, lossOf(SAUCE, whole)], [true, [], null]);
  });

test("a part is remembered as one, can be corrected, and leaves a forgotten product's scans alone", () => {
  const part = PARTS[2]!;
  const { scans, taught } = remembered(part, [SAUCE]);
  assert.deepEqual([scans.length, taught?.photoShows], [1, 'part']);
  assert.equal(lossOf(part, { ...part, ingredientsText: 'Ingredients: tomatoes, carrot' }), null);
});

test('saying that a list is whole reaches the product and all its scans', () => {
  const part = PARTS[2]!;
  const record = { scans: [part, { ...part, id: 'rescan' }], taught: remembered(part).taught };
  const { scans, taught } = afterEntering(part, confirmed(part), 'correction', record, 2);
  assert.deepEqual(
    [...scans, taught!].map(({ photoShows }) => photoShows),
    ['whole', 'whole', 'whole'],
  );
});

for (const text of [
  'SEA SALT & VINEGAR\nCRISPS\n150 g',
  'BASMATI RICE',
  'BACON, LETTUCE AND TOMATO',
  'Fat 3.1g\nSugars 8g\nSalt 1.1g',
])
  test(`a photo of ${JSON.stringify(text)} replaces no list, nor a part, and is not remembered`, () => {
    for (const scan of [SAUCE, PARTS[0]!]) assert.notEqual(lossOf(scan, photo(text)), null);
    assert.equal(remembered(photo(text)).taught, null);
  });

test('one food is remembered as a list once the user says so', () => {
  assert.equal(remembered(confirmed(photo('BASMATI RICE'))).taught?.ingredientsText, 'BASMATI RICE');
});
