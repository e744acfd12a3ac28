import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATALOGUE, foodById } from '../foods/catalogue';
import type { Swap } from '../foods/swaps';
import { readLabel } from '../labels/readLabel';
import { assess } from '../scoring/assess';
import { levelsOf, type ToleranceLevels } from '../scoring/tolerances';
import { canStandIn, productOf } from './productOf';
import { swapsForIngredients, swapsForProduct } from './swapsFor';

const nameOf = ({ name, foodId }: Swap) => name?.en ?? foodId;

function forCook(text: string, chosen: Partial<ToleranceLevels> = {}) {
  const levels = { ...levelsOf([]), ...chosen };
  const found = swapsForIngredients(assess(readLabel(text), levels), levels);
  return Object.fromEntries(found.map(({ foodId, swaps }) => [foodId, swaps.map(nameOf)]));
}

function forPack(name: string | null, text: string, chosen: Partial<ToleranceLevels> = {}) {
  const levels = { ...levelsOf([]), ...chosen };
  const reading = readLabel(text, { isScanned: true });
  return swapsForProduct(productOf(name, reading), assess(reading, levels), levels).map(nameOf);
}

test('every swap has a name, or a food that exists', () => {
  for (const { name, foodId } of CATALOGUE.flatMap(({ swaps }) => swaps))
    assert.ok(foodId ? foodById(foodId) : name, foodId);
});

test('a swap is left out when the user avoids its food, or the group that limits it', () => {
  assert.deepEqual(forCook('apple'), { apple: ['orange', 'kiwi'] });
  assert.deepEqual(forCook('apple', { foods: { kiwi: 'avoid' } }), { apple: ['orange'] });
  assert.deepEqual(forCook('cauliflower', { sorbitol: 'avoid' }), { cauliflower: ['celeriac'] });
  assert.deepEqual(forCook('raisins', { fructans: 'avoid' }), {});
});

test('none is given for a green, a tolerated food or a small amount', () => {
  assert.deepEqual(forCook('rice, cream'), {});
  assert.deepEqual(Object.keys(forCook('milk, onion, honey 1%', { lactose: 'tolerates' })), ['onion']);
});

test('wheat is swapped as what it is used for, and alike foods share one line', () => {
  assert.deepEqual(Object.values(forCook('spaghetti, salt')), [['rice or corn pasta']]);
  assert.deepEqual(forCook('couscous'), { couscous: ['quinoa', 'rice'] });
  assert.deepEqual(Object.keys(forCook('onion, shallot, garlic, milk')).sort(), ['garlic', 'milk', 'onion']);
});

const PACKS: [string | null, string, string | undefined][] = [
  [null, 'sugar, cocoa butter, whole milk powder, cocoa mass, emulsifier (soya lecithin)', 'dark-chocolate'],
  [null, 'water, hulled soya beans 8%, sugar, calcium carbonate, salt', 'almond-drink'],
  [null, 'tarwebloem, water, gist, zout, sojabloem', 'gluten-free bread'],
  [null, 'durum wheat semolina, water', 'rice or corn pasta'],
  [null, 'milk, strawberries, sugar, live cultures', 'lactose-free yoghurt'],
  [null, 'milk, cultures, rennet', undefined],
  [null, 'halfvolle melk', 'lactose-free milk'],
  [null, 'sweeteners (sorbitol, xylitol), gum base', 'a kind sweetened with sugar'],
  [null, 'wheat flour, tomato, cheese, water, yeast', undefined],
  ['Milk chocolate with biscuit', 'sugar, milk powder, wheat flour', 'dark-chocolate'],
  ['Koekjes melkchocolade', 'tarwebloem, suiker, melkpoeder', 'gluten-free biscuits'],
  ['Yoghurt aardbei', 'melk, aardbei', 'lactose-free yoghurt'],
  ['Tomatensoep', 'tomaat, ui', 'soup without onion or garlic'],
  ['Gluten-free bread', 'rice flour, water, inulin, yeast', undefined],
  ['Dark chocolate', 'cocoa mass, inulin', undefined],
  ['Sour bears', 'sugar, apple juice, gelatine', undefined],
];

for (const [name, text, first] of PACKS)
  test(`a pack of ${name ?? text} gets ${first ?? 'no swap'}`, () =>
    assert.equal(forPack(name, text)[0], first));

test('a product stands in for one of its own sort only', () => {
  const pairs = [
    ['bread', 'rye-bread'],
    ['milk', 'almond-drink'],
    ['pesto', 'pesto'],
    ['bread', 'cracker'],
    ['pesto', 'gravy'],
    ['cake', 'breadcrumbs'],
  ];
  assert.deepEqual(
    pairs.map(([wanted, other]) => canStandIn(foodById(wanted!)!, foodById(other!)!)),
    [true, true, true, false, false, false],
  );
});
