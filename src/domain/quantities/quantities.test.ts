import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blanked, findQuantities } from './findQuantities';
import { totalOf } from './totalOf';

function read(line: string) {
  const quantities = findQuantities(line);
  const total = totalOf(
    line,
    quantities.flatMap(({ measures }) => measures),
  );
  const rest = blanked(line, quantities)
    .replace(/[^a-z\d%]+/g, ' ')
    .trim();
  return `${total.map(({ count, unit }) => `${Number(count.toFixed(2))} ${unit}`).join(' + ')}: ${rest}`;
}

const reads = (name: string, cases: Record<string, string>) =>
  test(name, () =>
    assert.deepEqual(Object.fromEntries(Object.keys(cases).map((line) => [line, read(line)])), cases),
  );

reads('weights and volumes, in both languages', {
  '200g oats': '200 gram: oats',
  '2 lbs. apples': '907.2 gram: apples',
  '2 ons champignons': '200 gram: champignons',
  '1 pond spruitjes': '500 gram: spruitjes',
  '2 dl melk': '200 ml: melk',
  '4 fl. oz. milk': '120 ml: milk',
  '2 eetl. honing': '30 ml: honing',
  '3 cups of flour': '720 ml: flour',
  '2 glasses of milk': '400 ml: milk',
});

reads('fractions, decimals and thousands', {
  '½ tl honing': '2.5 ml: honing',
  '1½ cups milk': '360 ml: milk',
  '1 1/2 cups milk': '360 ml: milk',
  '1-1/2 cups milk': '360 ml: milk',
  '1 and 1/2 cups milk': '360 ml: milk',
  '0,5 l melk': '500 ml: melk',
  '.5 cup milk': '120 ml: milk',
  '1.000 g appels': '1000 gram: appels',
  '1,000 ml milk': '1000 ml: milk',
  '0,125 l room': '125 ml: room',
});

reads('numbers in words', {
  'ten almonds': '10 piece: almonds',
  'an apple': '1 piece: apple',
  'half an avocado': '0.5 piece: avocado',
  'half a cup of milk': '120 ml: milk',
  'a quarter of a cauliflower': '0.25 piece: cauliflower',
  '1/4 of a cup of milk': '60 ml: milk',
  'one and a half cups milk': '360 ml: milk',
  'een halve courgette': '0.5 piece: courgette',
  'anderhalve liter melk': '1500 ml: melk',
  'handje amandelen': '1 handful: amandelen',
  'glas melk': '200 ml: melk',
});

reads('of a range the upper end counts', {
  '2-3 el melk': '45 ml: melk',
  '2 a 3 appels': '3 piece: appels',
  '1/4 to 1/2 cup milk': '120 ml: milk',
  '100g-150g flour': '150 gram: flour',
  '2 tbsp to 1/4 cup milk': '60 ml: milk',
  '1 or 2 apples': '2 piece: apples',
});

reads('a container counts by its size', {
  '1 blik linzen': '1 tin: linzen',
  '2 x 400g tins chickpeas': '800 gram: chickpeas',
  '2x400g chickpeas': '800 gram: chickpeas',
  '2 (10 ounce) cans beans': '567 gram: beans',
  '1/2 (10 ounce) package peas': '141.75 gram: peas',
  'two 10-ounce cans beans': '567 gram: beans',
  '2 blikken bonen (a 400 g)': '800 gram: bonen',
  '2 cans (10 oz each) beans': '567 gram: beans',
  '½ blik bonen (200 g)': '200 gram: bonen',
});

reads('of two ways to say the same, the weight counts', {
  '2 courgettes (about 300 g)': '300 gram: courgettes',
  '2 courgettes (150 g each)': '300 gram: courgettes each',
  '1 cup (125 g) flour': '125 gram: flour',
  '200g/7oz flour': '200 gram: flour',
  '1 cup juice (from 2 lb)': '240 ml: juice from',
});

reads('parts add up', {
  '1 cup plus 2 tbsp flour': '240 ml + 30 ml: flour',
  '1 lb 2 oz flour': '453.6 gram + 56.7 gram: flour',
  '500g/1lb 2oz flour': '500 gram: flour',
});

reads('sizes, plurals in brackets, and a quantity after its food', {
  '2 large apples': '2.8 piece: apples',
  '1 heaped tbsp flour': '21 ml: flour',
  '2 teen(tjes) knoflook': '2 piece: knoflook',
  'melk: 200 ml': '200 ml: melk',
  'appels 2': '2 piece: appels',
  'a little milk': '1 vague: milk',
  '1 bunch celery': '1 vague: celery',
});

reads('a name or another figure is no quantity', {
  'half-and-half': ': half and half',
  '1 cup half and half': '240 ml: half and half',
  'half volle melk': ': half volle melk',
  'five spice': ': five spice',
  '1 cup 2% milk': '240 ml: 2% milk',
  '200 g 00 flour': '200 gram: 00 flour',
  '0nion, 1eek': ': 0nion 1eek',
  '1/0 cup milk': ': 1 0 cup milk',
  '20 minutes': ': 20 minutes',
  '200 g pak choi': '200 gram: pak choi',
});
