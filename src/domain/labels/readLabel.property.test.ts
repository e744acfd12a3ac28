import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { CATALOGUE, namesOf, triggerOf } from '../foods/catalogue';
import { usualTriggers } from '../foods/holdings';
import { assess } from '../scoring/assess';
import { levelsOf } from '../scoring/tolerances';
import { labelDictionary } from './labelDictionary';
import { readLabel } from './readLabel';

const RUNS = { seed: 20270106, numRuns: Number(process.env.PROPERTY_RUNS ?? 300) };
const LEVELS = ['tolerates', 'limited', 'unknown', 'avoid'] as const;

const lexiconWord = fc.constantFrom(...labelDictionary().terms.keys());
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
      'peper',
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
  return { verdict, score, confidence, uncertain, foods: matches.map((match) => match.foodId).sort() };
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

test('spacing, and the order of the ingredients after the first, change nothing in a list without salt', () => {
  const shuffled = plainList.chain((list) =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
  );
  fc.assert(
    fc.property(shuffled, fc.constantFrom(',', ' ,  ', ',\n', ';\u00a0'), ([list, reordered], separator) => {
      const spaced = ['rice', ...reordered].map((name) => name.replace(' ', '  ')).join(separator);
      assert.deepEqual(outcome(` ${spaced} `), outcome(['rice', ...list].join(', ')));
    }),
    RUNS,
  );
});

test('nor do empty lines or an invisible mark around a text, however it ends', () => {
  const ends = fc.constantFrom('rice', 'white choc', 'bay', 'ham', 'salt & lime', 'rice milk', 'oil (');
  const blank = fc.constantFrom('', ' ', '\n', '\r\n\r\n', '\t', '\u00a0', '\ufeff');
  fc.assert(
    fc.property(
      fc.constantFrom('', 'water, ', 'salt sugar, ', 'water\n'),
      ends,
      blank,
      blank,
      (start, end, before, after) =>
        assert.deepEqual(outcome(before + start + end + after), outcome(start + end)),
    ),
    RUNS,
  );
});

test('a stricter tolerance, for a group or a food, never lowers the score', () => {
  const ownFoods = ['onion', 'garlic', 'wheat', 'milk', 'spices'];
  const ranks = fc.array(fc.nat(3), { minLength: 11, maxLength: 11 });
  fc.assert(
    fc.property(plainList, fc.subarray(ownFoods), ranks, ranks, (list, foodIds, one, other) => {
      const scoreAt = (rankOf: (at: number) => number) => {
        const groups = FODMAP_GROUPS.map((group, at) => ({ group, level: LEVELS[rankOf(at)]! }));
        const foods = foodIds.map((foodId, at) => ({ foodId, level: LEVELS[rankOf(groups.length + at)]! }));
        return assess(readLabel(list.join(', ')), levelsOf(groups, foods)).score;
      };
      assert.ok(scoreAt((at) => Math.max(one[at]!, other[at]!)) >= scoreAt((at) => one[at]!));
    }),
    RUNS,
  );
});

const freeNames = fc.array(
  fc.constantFrom(
    'rice',
    'zout',
    'sunflower oil',
    'wheat starch',
    'citric acid',
    'E330',
    'kip 40%',
    'suiker',
  ),
  { minLength: 1, maxLength: 6 },
);
const nonsense = fc.stringMatching(/^[qxz][qxzjv]{3,9}$/);

function isSureGreen(text: string) {
  const { verdict, uncertain } = outcome(text);
  return verdict === 'suitable' && !uncertain;
}

test('a list that is cut inside a bracket is never a sure green', () => {
  fc.assert(
    fc.property(freeNames, freeNames, fc.nat(), (main, sub, cut) => {
      const start = `${main.join(', ')}, marinade (`;
      const inside = sub.join(', ');
      assert.ok(isSureGreen(`${start}${inside})`));
      assert.ok(!isSureGreen(start + inside.slice(0, cut % (inside.length + 1))));
    }),
    RUNS,
  );
});

test('a list with an unknown word anywhere in it is never a sure green', () => {
  fc.assert(
    fc.property(freeNames, nonsense, fc.nat(), fc.constantFrom('', ','), (names, word, place, comma) => {
      const words = names.join(', ').split(' ');
      words.splice(place % (words.length + 1), 0, word + comma);
      assert.ok(!isSureGreen(words.join(' ')));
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
  fc.assert(
    fc.property(plainList, nonsense, (list, word) =>
      readLabel([...list, word].join(', ')).unmatchedTokens.includes(word),
    ),
    RUNS,
  );
});

test('every name of every trigger food is read as that food, among other ingredients', () => {
  for (const food of CATALOGUE.filter(triggerOf)) {
    const id = food.countsAs;
    // Standing alone, this oil is no trigger.
    if (id === 'garlic-oil') continue;
    for (const name of [...namesOf(food, 'en'), ...namesOf(food, 'nl')]) {
      const found = readLabel(`chicken, ${name}, water`).foods.map((food) => food.foodId);
      assert.deepEqual(found, [id, ...usualTriggers(food).map((trigger) => trigger.id)], name);
    }
  }
});
