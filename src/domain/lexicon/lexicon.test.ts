import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '../language';
import { familyOf, FOOD_FAMILIES } from './families';
import { foodById, FOODS } from './foods';
import * as grammar from './grammar';
import * as portions from './portions';
import * as products from './products';
import * as relations from './relations';
import { SOURCES } from './sources';
import { NEVER_GUESSED } from './spelling';
import { findTerm, keysOf, visitNames, type Meaning } from './terms';
import { PROCESSING_LISTS } from './unofferedNames';
import { ADVICE_WORDS, SENTENCE_WORDS } from './words/proseWords';

function allMeanings() {
  const meanings = new Map<Meaning, Record<string, string>>();
  visitNames((meaning, names, language) =>
    meanings.set(meaning, { ...meanings.get(meaning), [language]: names }),
  );
  return meanings;
}

test('no name has two meanings', () => {
  const owners = new Map<string, Meaning>();
  const clashes: string[] = [];
  visitNames((meaning, names) => {
    for (const key of keysOf(names)) {
      const owner = owners.get(key) ?? meaning;
      if (owner !== meaning) clashes.push(`${key}: ${owner.id} and ${meaning.id}`);
      owners.set(key, owner);
    }
  });
  assert.deepEqual(clashes, []);
});

test('every entry has names in both languages, and none is empty', () => {
  for (const [{ id }, names] of allMeanings()) {
    if (names.foreign && !names.en) continue;
    for (const language of LANGUAGES)
      assert.ok(keysOf(names[language] ?? '').every(Boolean), `${id} in ${language}`);
  }
});

test('every food has a plain id of its own, a source, and a calm reason in both languages', () => {
  assert.equal(new Set(FOODS.map((food) => food.id)).size, FOODS.length);
  for (const { id, groups, reason, source } of FOODS) {
    assert.match(id, /^[a-z]+(-[a-z]+)*$/);
    assert.ok(groups.length > 0, id);
    assert.ok(source === 'general' || SOURCES[source].url.startsWith('http'), id);
    assert.notEqual(reason.en, reason.nl, id);
    for (const language of LANGUAGES) {
      assert.match(reason[language], /^\p{Lu}.{10,110}\.$/u, id);
      assert.doesNotMatch(reason[language], /safe|veilig/i, id);
    }
  }
});

test('weights follow the classes', () => {
  const fits = {
    potent: (weight: number) => weight >= 90 && weight <= 100,
    amount: (weight: number) => weight >= 50 && weight <= 80,
    doubtful: (weight: number) => (weight >= 30 && weight <= 40) || (weight > 0 && weight <= 10),
  };
  for (const food of FOODS)
    assert.ok(Number.isInteger(food.weight) && fits[food.class](food.weight), food.id);
});

test('dishes and relations name only what the lexicon has', () => {
  const meanings = [...allMeanings().keys()];
  for (const { dish } of meanings) {
    for (const id of dish?.holds ?? []) assert.ok(foodById(id), id);
  }
  const { CLEARINGS, YIELDS_TO, COLOURINGS, NAMED_MORE_EXACTLY, ALLERGEN_WORDS, ...lists } = relations;
  const named = [
    ...Object.entries(CLEARINGS).flatMap(([id, clearing]) => [id, ...Object.values(clearing).flat()]),
    ...Object.entries(YIELDS_TO).flat(2),
    ...Object.entries({ ...COLOURINGS, ...NAMED_MORE_EXACTLY }).flat(),
    ...Object.values(FOOD_FAMILIES).flat(),
    ...portions.CONCENTRATES,
    ...[products.PRODUCT_KINDS, products.MADE_OF_A_FOOD, products.NO_SOURCE, PROCESSING_LISTS].flat(),
    ...Object.values(lists).flat(),
  ];
  const ids = new Set(meanings.map((meaning) => meaning.id));
  assert.deepEqual(
    named.filter((id) => !ids.has(id)),
    [],
  );
  assert.deepEqual(
    [ALLERGEN_WORDS, ADVICE_WORDS, SENTENCE_WORDS].flatMap(keysOf).filter((key) => !findTerm(key)),
    [],
  );
});

test('nothing clears onion or garlic', () => {
  const cleared = Object.values(relations.CLEARINGS).flatMap((clearing) => Object.values(clearing).flat());
  for (const id of ['onion', 'shallot', 'garlic']) assert.ok(!cleared.includes(id), id);
});

test('a food is found by its id, with the name to show', () => {
  assert.deepEqual(foodById('onion')?.name, { en: 'onion', nl: 'ui' });
  assert.equal(foodById('constructor'), undefined);
});

test('the words that steer the reading are written as the lexicon holds them', () => {
  const { CLASS_NAMES, MADE_OF_ANYTHING, POLYOL_FUNCTIONS } = grammar;
  const sets = [
    CLASS_NAMES,
    MADE_OF_ANYTHING,
    POLYOL_FUNCTIONS,
    NEVER_GUESSED,
    ...Object.values({ ...portions, ...products }),
  ];
  const words = sets.flatMap((set) => (set instanceof Set ? [...set] : []));
  assert.deepEqual(
    words.filter((word) => findTerm(word)?.key !== word),
    [],
  );
});

test('a food is found in its family', () => {
  assert.deepEqual(['leek', 'rye', 'milk'].map(familyOf), ['onion-garlic', 'wheat', undefined]);
});
