import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLabel } from '../readLabel';

function amounts(rule: string, cases: Record<string, string>) {
  const amountsIn = (text: string) => readLabel(text).foods.map(({ amount }) => amount);
  test(rule, () => {
    assert.deepEqual(
      Object.fromEntries(Object.keys(cases).map((text) => [text, amountsIn(text).join(' ')])),
      cases,
    );
  });
}

amounts('the first ingredient is main, water aside', {
  'milk, honey': 'main usual',
  'Ingrediënten: water, tarwemeel': 'main',
  'natural mineral water, apple juice': 'main',
  'salt, milk': 'usual',
  'blorf, milk, salt': 'usual',
  'SUGAR SALT HONEY': 'usual',
  'dough (wheat flour, milk), ham': 'main usual',
  'ham, sauce (milk, salt)': 'usual',
  'sauce (peas 18%, carrots 7%), rice': 'usual',
  'Zutaten: Milch, Zucker': 'usual',
});

amounts('a share of 30% or more is main, within that of its heading', {
  'rice, apple 30%, pear 29,9%': 'main usual',
  'rice, filling 10% (apple 80%, sugar)': 'usual',
  'rice, 100% pure honey': 'usual',
  'rice, yoghurt 40% (milk, yoghurt)': 'main',
});

amounts('a share of 2% or less is small', {
  'rice, honey (2%), 2,1% apple, 0,8% tarwebloem': 'small usual small',
  'rice, honey (less than 1%), milk': 'small usual',
  'rice, topping 1% (wheat flour, sugar)': 'small',

  'rice, icing (sugar, honey 1%), honey': 'usual',
  'rice, icing (sugar, honey 1%), h0ney': 'usual',
});

amounts('so is a share that keeps 250 g of the product within the low portion', {
  'rice, strawberries 26%, almonds 5%': 'small usual',
  'rice, dried strawberries 10%, pea flour 6%': 'usual usual',
  'rice, chickpeas 10%, beans 7%': 'usual small',
  'water, almonds 2.3%, salt': 'small',
  'water, oats 10%, salt': 'main',
  'almonds 2%, water': 'usual',
});

amounts('so is what a printed list names after its salt, or after a share of 2% or less', {
  'Ingredients: rice, apple, sea salt, honey, topping (milk, sugar)': 'usual small small',
  'rice, salt, emulsifier: lecithin, honey': 'small',
  'rijst, cacao 1,5%, honing': 'small',
  'rice, salt, honey': 'usual',
  'Ingredients: salt, wheat flour, sugar': 'usual',
  'Ingredients: water, salt, wheat flour': 'usual',
  'Ingredients: starch, salt 12%, wheat flour': 'usual',
  'Ingredients: rice, salt, honey, chicken 20%': 'usual',
  'Ingredients: potato, salt and vinegar coating (wheat flour, sugar)': 'usual',
  'Ingredients: rice, butter with salt, apple': 'usual',
  'Ingredients: rice, cheese 2% fat, apple': 'usual',
  'Ingrediënten: suiker, salmiakzout, tarwebloem': 'usual',
});

amounts('order holds within one level of brackets, one part and one sentence', {
  'Ingredients: rice, ham (pork, salt, honey), apple': 'small usual',
  'Ingredients: rice, ham (pork, salt, apple, sugar': 'usual',
  'Ingredients: rice, ham pork, salt), apple': 'usual',
  'Ingredients: rice, salt, Sauce: milk, honey': 'usual usual',
  'Ingredients: rice, salt, Sauce contains milk, honey': 'usual usual',
  'Ingrediënten: rijst, zout, vulling (appel, suiker)': 'usual',
  'Ingredients: rice, salt. Milk, sugar': 'usual',
  'Ingredients: 200 g rice, salt, 200 ml milk': 'usual',
  'Ingredients:\nrice\nsalt\nmilk': 'usual',
});

test('a scanned list has an order without a heading, and a small amount is certain', () => {
  const found = (isScanned: boolean) =>
    readLabel('rice, salt, cream', { isScanned }).foods.map(({ amount, doubt }) => [amount, doubt]);
  assert.deepEqual([found(true), found(false)], [[['small', null]], [['usual', 'doubtfulFood']]]);
});

amounts('"2% or less of" holds to the end of its bracket or sentence', {
  'ham, milk, contains 2% or less of: salt, honey, acid: E330, apple': 'usual small small',
  'ham, contains less than 1% salt, honey': 'small',
  'ham, brine (water, 2% or less of honey), milk': 'small usual',
  'ham (water, 2% or less of salt, milk': 'usual',
  'ham, less than 2% of salt. Milk, sugar': 'usual',
  'ham, less than 2% of salt, icing: sugar, milk': 'usual',
  'ham, less than 2% silicon dioxide, honey': 'usual',
  'ham, contains less than 1% fat, honey': 'usual',
  'ham, contains 5% or less of honey': 'usual',
});

amounts('potent foods and concentrates are never small', {
  'rice, onion 0.1%, whey 1%, stock 1%, fructose 1%': 'usual usual usual usual',
  'Ingredients: rice, salt, garlic, milk powder, apple concentrate': 'usual usual usual',
  'rijst, 1% appelstroop, 1% yoghurtpoeder, 1% appelpoeder': 'usual usual small',
});

amounts('a heading, a note or a shared ending can make a concentrate', {
  'Ingredients: rice, salt, fruit juice concentrates (apple, pear)': 'usual usual',
  'Ingredients: rice, salt, apple and pear juice concentrate': 'usual usual',
  'Ingredients: rice, salt, milk (powder)': 'usual',
  'Ingredients: rice, salt, plant concentrates (apple, pear)': 'small small',
  'rice, dried vegetables 20% (sweet potato)': 'usual usual',
});

amounts('dried leek is a seasoning, as onion powder is', {
  'Ingrediënten: aardappelzetmeel, zout, preipoeder': 'usual',
  'Ingredients: potato, salt, leek': 'small',
});

amounts('a fat content, or a figure that may be another’s, is no share', {
  'rice, milk 1.5% fat': 'usual',
  'rice, milk (1.5% fat)': 'usual',
  'rijst, halfvolle melk 1,5%': 'usual',
  'rijst, slagroom 35% vet': 'usual',
  'coffee, milk 1.5%, honey': 'usual usual',
  'rice, 2% milk': 'usual',
  'rice, milk (2%)': 'small',
  'rice, reduced fat milk 40%': 'main',
  'rijst, kwark 0%': 'usual',
  'rijst, honing zout 1%': 'usual',
  'rijst 41, 2% honing': 'usual',
});

test('only a share is shown as the percentage', () => {
  const shown = (text: string) => readLabel(text).foods.map(({ percentage }) => percentage);
  assert.deepEqual(shown('melk 1,5%, 0,8% honing, kwark 0%'), [null, 0.8, null]);
});
