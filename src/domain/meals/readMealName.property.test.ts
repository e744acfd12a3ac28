import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { CATALOGUE, namesOf } from '../foods/catalogue';
import { FRUCTAN_CONTENTS } from '../foods/contents';
import { KINDS } from '../foods/kinds';
import { keysOf } from '../words/term';
import { MEAL_WORD_LISTS } from './mealDictionary';
import { nameWords } from './nameWords';
import { readMealName } from './readMealName';

const keys = MEAL_WORD_LISTS.flatMap(({ names }) => keysOf(names));
const names = [
  ...MEAL_WORD_LISTS.flatMap((list) => list.names.split(/,\s*/)),
  ...CATALOGUE.flatMap((food) => [...namesOf(food, 'en'), ...namesOf(food, 'nl')]),
];
const anyName = fc
  .array(fc.oneof(fc.constantFrom(...names), fc.string({ unit: 'binary', maxLength: 8 }), fc.string()), {
    maxLength: 6,
  })
  .chain((parts) => fc.constantFrom(' ', '', ', ', '-').map((gap) => parts.join(gap)));
const seeded = { seed: 14, numRuns: 1500 };

test('each word is listed once', () => {
  assert.deepEqual(
    keys.filter((key, at) => keys.indexOf(key) !== at),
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
      assert.ok(FRUCTAN_CONTENTS.every((part) => chances[part] <= chances.fructans));
      assert.ok(kind in KINDS || kind === 'medicine');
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
