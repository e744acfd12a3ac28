import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLabel } from '../../domain/labels/readLabel';
import type { Language } from '../../domain/language';
import { assess } from '../../domain/scoring/assess';
import { levelsOf, type ToleranceLevels } from '../../domain/scoring/tolerances';
import { FORMATS } from '../../i18n/formats';
import { i18n } from '../../i18n/i18n';
import { wordReason, wordVerdict } from './wordVerdict';

const worded = (text: string, levels: Partial<ToleranceLevels> = {}, language: Language = 'en') =>
  wordVerdict(assess(readLabel(text), { ...levelsOf([]), ...levels }), {
    t: i18n.getFixedT(language),
    ...FORMATS[language],
  });

const SENTENCES: [string, Partial<ToleranceLevels>, string][] = [
  ['milk, sugar', { lactose: 'avoid' }, 'Contains milk, which you avoid.'],
  ['milk, sugar', { lactose: 'limited' }, 'Contains milk, of which you tolerate only a little.'],
  ['milk, sugar', { lactose: 'tolerates' }, 'Contains milk, which you tolerate.'],
  ['milk, sugar', {}, 'Contains milk (lactose).'],
  ['garlic bread, salt', { foods: { wheat: 'tolerates' } }, 'Contains garlic (fructans).'],
  ['coffee, roasted chicory 38%', {}, 'Contains 38% roasted chicory (fructans).'],
  ['rice, sauce (water, onion 40%)', {}, 'Contains onion (fructans).'],
  ['rice, dried roasted red onion pieces 4%', {}, 'Contains onion (fructans).'],
  ['rice, garlc 4%', {}, 'Seems to contain garlic (fructans).'],
  ['sugar, shortbread', {}, 'Seems to contain wheat (fructans).'],
  ['rice, garlc, inulin', {}, 'Contains inulin (fructans).'],
  [
    'kidney beans',
    { GOS: 'tolerates', fructans: 'avoid' },
    'Contains beans, and so fructans, which you avoid.',
  ],
  ['kidney beans', { foods: { beans: 'avoid' } }, 'Contains beans, which you avoid.'],
  ['honey 35%, sugar, rice', { fructose: 'avoid' }, 'Contains 35% honey, which you avoid.'],
  ['wheat flour, onion, salt', { fructans: 'avoid' }, 'Contains onion and wheat, which you avoid.'],
  ['wheat flour, sugar, milk', {}, 'Contains wheat and milk. Together they add up.'],
  ['sugar, wheat flour, milk', {}, 'Contains wheat and milk. Together they add up.'],
  ['rice, sugar, honey 0.8%', { fructose: 'avoid' }, 'Only 0.8% honey.'],
  ['rice, sugar, contains 2% or less of: honey, salt', {}, 'Only a small amount of honey.'],
  ['rice, sugar (honey 1%, salt)', {}, 'Only a small amount of honey.'],
  ['rice, salt. Contains: wheat.', {}, 'No FODMAP triggers in this part of the list.'],
  ['sugar, lactose', {}, 'Contains lactose.'],
  ['sugar, apple, apple powder', {}, 'Contains apple in more than one form, and that adds up.'],
  [
    'onion, wheat flour, barley flour',
    { fructans: 'tolerates' },
    'You tolerate onion and wheat one by one, but here they add up.',
  ],
  ['wheat flour, onion, cream', { fructans: 'tolerates' }, 'Contains cream and onion. Together they add up.'],
  ['rice, cream, salt', {}, 'Contains cream. That counts only lightly.'],
  ['potatoes, oil, spices', {}, 'No clear triggers. There may be a trace in “spices”.'],
  ['rice, stock', { foods: { onion: 'avoid' } }, 'Contains “stock”, which may hide onion or garlic.'],
  [
    'rice, onion, sorbitol',
    { fructans: 'tolerates', foods: { onion: 'avoid' } },
    'Contains onion, which you avoid.',
  ],
];

for (const [text, levels, sentence] of SENTENCES)
  test(`"${text}" with ${JSON.stringify(levels)}: ${sentence}`, () =>
    assert.equal(worded(text, levels).sentence, sentence));

test('Dutch has its own sentences and a decimal comma', () => {
  assert.equal(worded('melk, suiker', { lactose: 'avoid' }, 'nl').sentence, 'Bevat melk, en dat vermijd je.');
  assert.equal(worded('rijst, suiker, 0,8% honing', {}, 'nl').sentence, 'Bevat maar 0,8% honing.');
});

test('a green names a potent food, unless that food was itself set as tolerated', () => {
  assert.match(worded('rice, garlic', { fructans: 'tolerates' }).caveat!, /small amount of garlic/);
  assert.equal(worded('rice, garlic', { foods: { garlic: 'tolerates' } }).caveat, null);
});

test('doubt that leaves a red as it is gets no banner and no sentence', () => {
  const { banner, doubt } = worded('tomato, onion, spices');
  assert.equal(banner, false);
  assert.equal(doubt, '');
});

test('a warning has a short reason, and a green none', () => {
  const reasons = ['tomato, onion 44%, garlic', 'sugar, wheat flour, milk', 'rice, garlc', 'rice, cream'].map(
    (text) => wordReason(assess(readLabel(text), levelsOf([])), { t: i18n.getFixedT('en'), ...FORMATS.en }),
  );
  assert.deepEqual(reasons, ['44% onion', 'wheat, milk', 'garlic?', '']);
});

test('a tag on an amber says why, without naming traces', () => {
  assert.equal(
    worded('rice, mushrooms, stock, cranberries').doubt,
    'For “stock”, it depends on the kind or the amount.',
  );
});

test('a doubt is said once', () => {
  assert.equal(worded('potatoes, oil, spices').doubt, '');
  assert.equal(worded('stock, rice').doubt, '');
  assert.equal(worded('blorf, zindle').doubt, 'No ingredient was recognised.');
  assert.match(worded('rice, salt, water, blorf').doubt, /^The app can't place “blorf”\.$/);
});
