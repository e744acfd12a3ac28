import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findServings } from './servings';

const says = (name: string, servings: number | null, texts: string[]) =>
  test(name, () => {
    for (const text of texts) assert.equal(findServings(`soup\n${text}\n2 eggs`).servings, servings, text);
  });

says('servings are read in both languages', 4, [
  'serves 4',
  'serves four',
  'prep: 10 min | servings: 4 | easy',
  'servings\n4',
  'yield: 4 servings',
  'ingredients for 4',
  'voor 4 personen',
  'ingredienten (4 pers.)',
  'aantal porties: 4',
  'makes 4 large muffins',
  'voor 4 stuks',
]);

says('of a range the lower end counts, which gives the larger serving', 4, ['serves 4-6', '4 a 6 personen']);

says('who eats comes before what is made', 4, ['makes 12 pancakes, serves 4']);

says('a volume, a time or an ingredient is no number of servings', null, [
  'makes 2 cups',
  'makes 2.5 litres',
  'voor 20 minuten',
  '2 portions of rice',
  'per 1 portie',
  'serves 0',
  'serves 5000',
  'servings',
]);
