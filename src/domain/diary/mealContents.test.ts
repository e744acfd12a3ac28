import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aNote, aScan } from '../../testing/builders';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { isGuess, LIKELY, type Chances } from '../foods/contents';
import { readMealName } from '../meals/readMealName';
import type { MealEntry } from './entries';
import { listedIn } from './listedContents';
import { contentsOf, likelyContents } from './mealContents';
import { contentsOfMeal, groupMeals, noteOfMeal } from './meals';

const likelyGroups = (chances: Chances) => FODMAP_GROUPS.filter((group) => chances[group] >= LIKELY);
const chancesOf = (fields: Partial<MealEntry>) => contentsOf(aMeal(fields)).chances;
const scanned = (mealName: string, ingredientsText: string): Partial<MealEntry> => ({
  mealName,
  scanId: 'scan',
  ...listedIn(aScan({ ingredientsText })),
});

test('an answer is certain, and the rest is still read from the name', () => {
  const chances = chancesOf({ mealName: 'Lentil soup', answers: { 'onion-garlic': false, spicy: true } });
  assert.deepEqual([chances['onion-garlic'], chances.spicy], [0, 1]);
  assert.deepEqual(likelyGroups(chances), ['GOS']);
  assert.equal(chances.lactose, readMealName('Lentil soup').chances.lactose);
  assert.deepEqual(contentsOf(aMeal({ mealName: 'garlic bread', answers: { wheat: false } })).foodIds, [
    'garlic',
  ]);
});

test('a list settles the FODMAPs, and the name the rest', () => {
  const meal = aMeal(scanned('Spicy bolognese', 'tomato, wheat flour, cream'));
  const { chances, foodIds } = contentsOf(meal);
  assert.deepEqual([chances['onion-garlic'], chances.wheat, chances.fructans], [0, 1, 1]);
  assert.deepEqual(likelyContents(chances), ['wheat', 'lactose', 'spicy']);
  assert.ok(isGuess(chances.lactose));
  assert.deepEqual(foodIds, ['wheat', 'cream', 'tomato']);
  assert.ok(isGuess(chancesOf(scanned('Crackers', 'wheat flour, stock'))['onion-garlic']));
  assert.equal(chancesOf({ ...meal, answers: { wheat: false } }).fructans, 0);
});

test('a trace on a label is no exposure, unless it may hide onion', () => {
  assert.deepEqual(likelyContents(chancesOf(scanned('Flakes', 'maize, barley malt extract, salt'))), []);
  assert.deepEqual(likelyContents(chancesOf(scanned('Flakes', 'maize, spices, salt'))), ['onion-garlic']);
});

test('a list that was not understood clears nothing', () => {
  assert.equal(chancesOf(scanned('Soup', 'rice, salt')).fructans, 0);
  assert.ok(chancesOf(scanned('Soup', 'rice, blorf, qwzx')).fructans > 0.5);
  assert.equal(listedIn(aScan({ ingredientsText: 'rice, salt', textWasCut: true })).groups, null);
  assert.equal(listedIn(aScan({ ingredientsText: 'rice, salt, oil (sunflower,' })).groups, null);
  assert.equal(listedIn(aScan({ ingredientsText: 'Sea salt & vinegar' })).groups, null);
});

test('a cut list is sure of the triggers that it shows, and leaves the rest to the name', () => {
  const { chances, foodIds } = contentsOf(aMeal(scanned('Soup', 'milk, wheat flour, oil (sunflower,')));
  assert.deepEqual([chances.lactose, chances.wheat], [1, 1]);
  assert.equal(chances['onion-garlic'], readMealName('Soup').chances['onion-garlic']);
  assert.deepEqual(foodIds, ['milk', 'wheat']);
  assert.equal(chancesOf(scanned('Soup', 'milk, wheat flour, oil'))['onion-garlic'], 0);
});

test('fructans of no named source are certain, and their source is a guess by the name', () => {
  const meal = aMeal({ mealName: 'Soup', scanId: 'scan', groups: ['fructans'] });
  const { chances } = contentsOf(meal);
  assert.equal(chances.fructans, 1);
  assert.ok(
    isGuess(chances.wheat) && isGuess(chances['onion-garlic']) && chances['onion-garlic'] > chances.wheat,
  );
  assert.ok(chancesOf({ ...meal, answers: { 'onion-garlic': false } }).fructans < 1);
  const [withTea] = groupMeals([meal, aMeal({ mealId: meal.mealId, mealName: 'Water' })]);
  assert.equal(contentsOfMeal(withTea!).chances.fructans, 1);
});

test('what the first release read in a name still counts, as a guess, and hides nothing', () => {
  const chances = chancesOf({
    mealName: 'Lentil soup',
    groups: ['sorbitol', 'mannitol'],
    doubtfulGroups: ['mannitol'],
  });
  assert.deepEqual(likelyGroups(chances), ['fructans', 'GOS', 'sorbitol', 'mannitol']);
  assert.ok(isGuess(chances.sorbitol));
});

test('foods saved together are one meal', () => {
  const entries = [
    aMeal({ mealId: 'a', mealName: 'Beer', text: 'Out' }),
    aNote(),
    aMeal({ mealId: 'b', mealName: 'Kiwi' }),
    aMeal({ mealId: 'a', mealName: 'Onion soup', text: 'Late' }),
  ];
  const [dinner, snack, ...rest] = groupMeals(entries);
  assert.deepEqual([dinner?.foods, snack?.foods, rest], [[entries[0], entries[3]], [entries[2]], []]);
  const { chances, kind, foodIds } = contentsOfMeal(dinner!);
  assert.deepEqual(
    [likelyContents(chances), kind, foodIds],
    [['onion-garlic', 'alcohol'], 'soup', ['beer', 'onion']],
  );
  assert.equal(noteOfMeal(dinner!), 'Out\nLate');
});

test('a small amount on a label is no exposure', () => {
  const { chances } = contentsOf(
    aMeal(scanned('Bread', 'Ingredients: wheat flour, water, salt, soya flour')),
  );
  assert.deepEqual([chances.wheat, chances.GOS], [1, 0]);
});
