import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { FOODS } from '../lexicon/foods';
import { termIndex } from '../lexicon/terms';
import { assess } from '../scoring/assess';
import { levelsOf, type ToleranceLevels } from '../scoring/tolerances';
import { readLabel } from './readLabel';
import { readMealName } from './readMealName';

const RUNS = { seed: 20270106, numRuns: Number(process.env.PROPERTY_RUNS ?? 300) };
const LEVELS = ['tolerates', 'limited', 'unknown', 'avoid'] as const;

const lexiconWord = fc.constantFrom(...termIndex().keys());
const sign = fc.constantFrom(
  ...[...',;:.()[]-/&*_%\n'],
  ', ',
  ' ',
  ' - ',
  ' en ',
  '12,5%',
  'E420',
  'é',
  '🍞',
);
const labelLike = fc
  .array(fc.oneof(lexiconWord, sign, sign), { maxLength: 60, size: 'max' })
  .map((all) => all.join(''));
const anyText = fc.oneof(
  labelLike,
  fc.string({ unit: 'binary', size: 'medium' }),
  fc.string({ size: 'medium' }),
);
const plainList = fc.array(
  fc.constantFrom(
    ...[
      'rice',
      'zout',
      'sunflower oil',
      'tarwebloem',
      'skimmed milk',
      'apple juice',
      'uienpoeder',
      'wheat starch',
    ],
    ...['honing', 'E420', 'citric acid', 'spices', 'kokosmelk', 'blorf', 'chickpeas', 'cream', 'garlc'],
  ),
  { minLength: 1, maxLength: 10 },
);

function outcome(text: string) {
  const { verdict, score, confidence, uncertain, matches } = assess(readLabel(text), levelsOf([]));
  return { verdict, score, confidence, uncertain, rules: matches.map((match) => match.ruleId).sort() };
}

test('any text gives a result, with marks in order inside the text', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const reading = readLabel(text);
      const { score, confidence } = assess(reading, levelsOf([]));
      assert.ok(score >= 0 && score <= 1 && confidence >= 0 && confidence <= 1);
      assert.ok(reading.foods.every((food) => food.token !== '' && food.position >= 1));
      let at = 0;
      for (const { start, end } of reading.marks) {
        assert.ok(at <= start && start < end && end <= reading.text.length);
        at = end;
      }
      assert.ok(Array.isArray(readMealName(text).foodIds));
    }),
    RUNS,
  );
});

test('letter case changes nothing', () => {
  fc.assert(
    fc.property(labelLike, (text) => assert.deepEqual(outcome(text.toUpperCase()), outcome(text))),
    RUNS,
  );
});

test('spacing and the order of plain ingredients change nothing', () => {
  const shuffled = plainList.chain((list) =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
  );
  fc.assert(
    fc.property(shuffled, fc.constantFrom(',', ' ,  ', ',\n', ';\u00a0'), ([list, reordered], separator) => {
      const spaced = reordered.map((name) => name.replace(' ', '  ')).join(separator);
      assert.deepEqual(outcome(` ${spaced} `), outcome(list.join(', ')));
    }),
    RUNS,
  );
});

test('a stricter tolerance never lowers the score', () => {
  const ranks = fc.array(fc.nat(3), { minLength: 6, maxLength: 6 });
  const levels = (rankOf: (at: number) => number) =>
    Object.fromEntries(FODMAP_GROUPS.map((group, at) => [group, LEVELS[rankOf(at)]])) as ToleranceLevels;
  fc.assert(
    fc.property(plainList, ranks, ranks, (list, one, other) => {
      const reading = readLabel(list.join(', '));
      const mild = levels((at) => one[at]!);
      const strict = levels((at) => Math.max(one[at]!, other[at]!));
      assert.ok(assess(reading, strict).score >= assess(reading, mild).score);
    }),
    RUNS,
  );
});

test('garlic as first ingredient always shows fructans', () => {
  fc.assert(
    fc.property(anyText, (rest) =>
      readLabel(`garlic, ${rest}`).foods.some((food) => food.groups.includes('fructans')),
    ),
    RUNS,
  );
});

test('a nonsense word is always unmatched', () => {
  const nonsense = fc.stringMatching(/^[qxz][qxzjv]{3,9}$/);
  fc.assert(
    fc.property(plainList, nonsense, (list, word) =>
      readLabel([...list, word].join(', ')).unmatchedTokens.includes(word),
    ),
    RUNS,
  );
});

test('every name of every trigger food is read as that food, among other ingredients', () => {
  for (const { id, names } of FOODS) {
    // Standing alone, this oil is no trigger.
    if (id === 'garlic-oil') continue;
    for (const name of `${names.en}, ${names.nl}`.split(/,\s+/)) {
      const found = readLabel(`chicken, ${name}, water`).foods.map((food) => food.foodId);
      assert.deepEqual(found, [id], name);
    }
  }
});
