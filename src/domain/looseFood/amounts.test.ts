import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listedIn } from '../diary/listedContents';
import { CATALOGUE } from '../foods/catalogue';
import { readMealName } from '../meals/readMealName';
import { openScan } from '../scan/scanLists';
import { levelsOf } from '../scoring/tolerances';
import { assessLooseFood, readLooseFood } from './readLooseFood';

const AVOIDS = { ...levelsOf([]), mannitol: 'avoid', fructans: 'avoid', GOS: 'avoid' } as const;
const verdictOf = (name: string) => assessLooseFood(readLooseFood(name), AVOIDS).verdict;

test('an amount is read before or after a name, as it is on the plate', () => {
  const cases = {
    '20 g sweet potato': 20,
    'Zoete aardappel (66 g)': 66,
    '2 ons champignons': 200,
    '1½ courgette': 294,
    'halve avocado': 90,
    '2 sneetjes brood': 70,
    'glas melk': 200,
    '100 g pasta': 100,
    '100 g dry pasta': 240,
    'a bowl of yoghurt': null,
    mushrooms: null,
  };
  for (const [name, grams] of Object.entries(cases))
    assert.equal(readLooseFood(name).single?.grams, grams, name);
});

test('the verdict follows the amount, unless the food has no low portion', () => {
  const names = ['20 g sweet potato', '150 g sweet potato', '500 g sweet potato', '1 g garlic'];
  assert.deepEqual(names.map(verdictOf), ['suitable', 'caution', 'unsuitable', 'unsuitable']);
});

test('each of several foods has its own amount', () => {
  assert.equal(verdictOf('20 g sweet potato with 10 almonds'), 'suitable');
  assert.equal(verdictOf('20 g sweet potato with mushrooms'), 'caution');
});

test('every plain food with a low portion can be given that amount, in both languages', () => {
  const unread = CATALOGUE.filter(({ lowPortion, type }) => lowPortion && type !== 'dish').flatMap(
    ({ name, lowPortion }) =>
      Object.values(name).filter(
        (each) => readLooseFood(`${each} (${lowPortion!.grams} g)`).single?.grams !== lowPortion!.grams,
      ),
  );
  assert.deepEqual(unread, []);
});

test('a free food counts for whoever avoids it', () => {
  assert.equal(
    assessLooseFood(readLooseFood('egg'), { ...AVOIDS, foods: { egg: 'avoid' } }).verdict,
    'unsuitable',
  );
});

test('an amount that Scan warns of is an exposure in the diary', () => {
  assert.equal(readMealName('halve avocado').chances.sorbitol, 1);
  assert.equal(readMealName('300 g broccoli').chances.sorbitol, 1);
  assert.ok(readMealName('50 g broccoli').chances.sorbitol < 0.1);
  assert.ok(readMealName('avocado').chances.sorbitol < 0.5);
});

test('a small amount is no exposure in the diary, by name or by recipe', () => {
  assert.ok(readMealName('Sweet potato (66 g)').chances.mannitol < 0.1);
  assert.ok(readMealName('Sweet potato (150 g)').chances.mannitol >= 0.5);
  const recipe = {
    ...openScan('s', 0, null),
    source: 'manual',
    ingredientsText: '80 ml milk\n8 eggs',
  } as const;
  assert.deepEqual([listedIn(recipe).groups, listedIn({ ...recipe, servings: 4 }).groups], [['lactose'], []]);
});
