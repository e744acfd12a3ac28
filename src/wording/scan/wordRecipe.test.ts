import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FODMAP_GROUPS } from '../../domain/fodmapGroups';
import { foodById } from '../../domain/foods/catalogue';
import { readRecipe } from '../../domain/recipes/readRecipe';
import { assess } from '../../domain/scoring/assess';
import { levelsOf } from '../../domain/scoring/tolerances';
import { FORMATS } from '../../i18n/formats';
import { i18n } from '../../i18n/i18n';
import { wordLowPortion } from './wordAmounts';
import { wordRecipe, wordRecipeMatch } from './wordRecipe';

const voice = { t: i18n.getFixedT('en'), ...FORMATS.en };
const AVOIDS = { ...levelsOf([]), ...Object.fromEntries(FODMAP_GROUPS.map((group) => [group, 'avoid'])) };
const plain = (text?: string | null) => text?.replaceAll('\u00a0', ' ');

function worded(lines: string) {
  const reading = readRecipe(`Serves 4\n300 g rice\n${lines}`)!;
  const assessment = assess(reading, AVOIDS);
  const { matches } = assessment;
  const rows = matches.map((match) => wordRecipeMatch(match, matches, voice));
  return { ...wordRecipe(reading, reading.recipe, assessment, AVOIDS, voice), rows };
}

test('the verdict names the one change that makes a recipe suitable, if there is one', () => {
  const cases = {
    '600 g sweet potato': 'Suitable with less sweet potato: up to 260 g in the whole recipe.',
    '1 onion\n2 cloves garlic\n1 tsp mixed herbs': 'Suitable without the onion and garlic.',
    '2 leeks': 'Suitable if you use only the green part of the leek.',
    '1 l milk': 'Suitable without the milk.',
    '1 l milk\n1 onion': undefined,
    '1 tbsp milk': undefined,
  };
  for (const [lines, change] of Object.entries(cases))
    assert.equal(plain(worded(lines).caveat), change, lines);
});

test('a verdict that comes from an amount or from stacking says so', () => {
  assert.equal(
    plain(worded('600 g sweet potato').sentence),
    'More than a low portion of sweet potato: 150 g per serving.',
  );
  assert.equal(worded('160 g oats\n40 g almonds').sentence, 'Oats and almonds are each low, but add up.');
});

test('a row gives the grams in a serving, and no place on a label', () => {
  const rows = worded('400 g pasta\nmilk').rows.map(({ quantity, facts }) => [plain(quantity), ...facts]);
  assert.deepEqual(rows, [['240 g cooked'], [undefined, 'Amount not known']]);
});

test('a food says its low portion, or that it has none', () => {
  assert.deepEqual(
    ['sweet-potato', 'garlic', 'apple', 'salsify', 'carrot'].map((id) =>
      plain(wordLowPortion(foodById(id)!, voice)),
    ),
    [
      'Up to about 66 g (half a cup) is usually low in mannitol. That is an estimate.',
      'It has no low portion: even a little can count.',
      'It has no low portion: even a little can count.',
      'The app knows no low portion for it.',
      undefined,
    ],
  );
});
