import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { MEAL_WORD_LISTS } from '../lexicon/meals/mealWordLists';
import { termIndex } from '../lexicon/terms';
import { FOOD_KINDS, FRUCTAN_CONSTITUENTS } from './contents';
import { nameWords } from './nameWords';
import { readMealName } from './readMealName';
import { keysOfNames } from './vocabulary';

const keys = MEAL_WORD_LISTS.flatMap(({ names }) => keysOfNames(names));
const names = MEAL_WORD_LISTS.flatMap(({ names: list }) => list.split(',').map((name) => name.trim())).filter(
  (name) => !name.startsWith('@'),
);
const anyName = fc
  .array(fc.oneof(fc.constantFrom(...names), fc.string({ unit: 'binary', maxLength: 8 }), fc.string()), {
    maxLength: 6,
  })
  .chain((parts) => fc.constantFrom(' ', '', ', ', '-').map((gap) => parts.join(gap)));
const seeded = { seed: 14, numRuns: 1500 };

test('each name is listed once, and each borrowed list exists', () => {
  assert.deepEqual(
    keys.filter((key, at) => keys.indexOf(key) !== at),
    [],
  );
  const ids = new Set([...termIndex().values()].map(({ id }) => `@${id}`));
  assert.deepEqual(
    keys.filter((key) => key.startsWith('@') && !ids.has(key)),
    [],
  );
});

test('every listed name is read as one known word', () => {
  const isOneWord = (name: string) => {
    const [word, ...rest] = nameWords(name);
    return word?.sense && !word.isGuess && rest.length === 0;
  };
  assert.deepEqual(
    names.filter((name) => !isOneWord(name)),
    [],
  );
});

test('any text gives chances from 0 to 1, with fructans at least each of its parts', () => {
  fc.assert(
    fc.property(anyName, (name) => {
      const { chances, kind } = readMealName(name);
      assert.ok(Object.values(chances).every((chance) => chance >= 0 && chance <= 1));
      assert.ok(FRUCTAN_CONSTITUENTS.every((part) => chances[part] <= chances.fructans));
      assert.ok(FOOD_KINDS.includes(kind));
    }),
    seeded,
  );
});

test('case and outer spaces change nothing', () => {
  const listed = fc.array(fc.constantFrom(...names), { maxLength: 4 }).map((parts) => parts.join(' '));
  fc.assert(
    fc.property(listed, (name) => {
      assert.deepEqual(readMealName(` ${name.toUpperCase()} `), readMealName(name));
    }),
    seeded,
  );
});
