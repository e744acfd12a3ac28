import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATALOGUE } from '../foods/catalogue';
import * as clearings from '../foods/clearings';
import { PRODUCT_WORDS, UNPREPARED } from '../words/madeProduct';
import { SHARED_LISTS } from '../words/sharedTerms';
import { NEVER_GUESSED } from '../words/spelling';
import { keysOf, TERM_LANGUAGES } from '../words/term';
import * as certainty from './certainty/vocabulary';
import * as ingredients from './ingredients/vocabulary';
import { LABEL_LISTS, labelDictionary } from './labelDictionary';
import * as matches from './matches/vocabulary';
import { ADVICE_WORDS, SENTENCE_WORDS } from './sections/directionWords';
import * as sections from './sections/vocabulary';
import * as shared from './vocabulary';

const dictionary = labelDictionary();

test('no word is empty or stands in two lists', () => {
  const keys = [...SHARED_LISTS, ...LABEL_LISTS].flatMap((list) => [
    ...new Set(keysOf(TERM_LANGUAGES.flatMap((language) => list[language] ?? []).join())),
  ]);
  assert.deepEqual(
    keys.filter((key, at) => !key || keys.indexOf(key) !== at),
    [],
  );
});

test('the rules name only ids that the dictionary has', () => {
  const { CLEARINGS, YIELDS_TO } = clearings;
  const named = [
    ...Object.entries(CLEARINGS).flatMap(([id, clearing]) => [id, ...Object.values(clearing).flat()]),
    ...Object.entries(YIELDS_TO).flat(2),
    ...Object.entries({ ...matches.COLOURINGS, ...matches.NAMED_MORE_EXACTLY }).flat(),
    ...[clearings, certainty, ingredients, matches, sections, shared].flatMap((rules) =>
      Object.values(rules).filter(Array.isArray).flat(),
    ),
  ];
  const ids = new Set([...dictionary.terms.values(), ...CATALOGUE].map(({ id }) => id));
  assert.deepEqual(
    named.filter((id) => !ids.has(id)),
    [],
  );
});

test('the words that steer the reading are written as the dictionary holds them', () => {
  const sets = [
    certainty.CLASS_NAMES,
    certainty.MADE_OF_ANYTHING,
    certainty.POLYOL_FUNCTIONS,
    certainty.SEASONING_FORMS,
    ingredients.CONCENTRATED_FORMS,
    ingredients.DRIED_FORMS,
    ingredients.FAT_GRADES,
    ingredients.FAT_NAMES,
    NEVER_GUESSED,
    PRODUCT_WORDS,
    UNPREPARED,
  ];
  assert.deepEqual(
    sets.flatMap((set) => [...set]).filter((word) => dictionary.find(word)?.key !== word),
    [],
  );
  assert.deepEqual(
    [sections.ALLERGEN_WORDS, ADVICE_WORDS, SENTENCE_WORDS]
      .flatMap(keysOf)
      .filter((key) => !dictionary.find(key)),
    [],
  );
});
