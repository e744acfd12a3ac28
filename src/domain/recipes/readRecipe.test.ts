import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readRecipe } from './readRecipe';

const foodsIn = (text: string, servings?: number) => readRecipe(text, { servings })!.foods;
const withRice = (line: string) => `300 g rice\n${line}\n2 eggs`;
const metRijst = (line: string) => `300 g rijst\n${line}\n2 eieren`;

const table =
  <Value>(read: (text: string) => Value) =>
  (name: string, cases: Record<string, Value>) =>
    test(name, () =>
      assert.deepEqual(Object.fromEntries(Object.keys(cases).map((text) => [text, read(text)])), cases),
    );

const idsIn = (text: string) =>
  foodsIn(text)
    .map(({ foodId }) => foodId)
    .sort()
    .join(' ');
const finds = table(idsIn);
const findsInLine = table((line) => idsIn(withRice(line)));
const findsInDutchLine = table((line) => idsIn(metRijst(line)));
const weighs = table((line) => {
  const grams = foodsIn(withRice(line))[0]?.serving?.grams;
  return grams === undefined ? null : Math.round(grams);
});
const judges = table((line) =>
  foodsIn(withRice(line))
    .map(({ amount }) => amount)
    .join(' '),
);

describe('what is a recipe', () => {
  const tells = table((text) => readRecipe(text) !== null);

  tells('quantities make one, on lines or between commas, before or after their foods', {
    '20 g sweet potato': true,
    '200 g rijst, 100 ml melk, zout': true,
    'Havermout 40 g\nMelk: 200 ml': true,
    'Serves 4\nsalt\n500 ml milk': true,
    'rice\nmilk\nsalt': false,
  });

  tells('a label, a table, a front or a foreign recipe is none', {
    'Ingredients: apples, sugar.\nMade with: 140 g apples per 100 g': false,
    'Fat 3 g\nProtein 2 g\nLactose 4 g\nPolyols 1 g': false,
    '12 g sugar\n1 g salt': false,
    'Halfvolle melk 1 L\nvers': false,
    '300 g GINGER NUT': false,
    '40 g\nOATS': false,
    'CHICKEN AND RICE\nServes 2\n400 g': false,
    '2 biscuits (25 g) contain': false,
    '8 oranges (74%), 1 apple': false,
    '8 oranges (74%)\n1 apple (26%)': false,
    '200 g Mehl\n2 Zwiebeln\n3 Eier': false,
  });
});

describe('grams', () => {
  weighs('household measures weigh by the food', {
    '1 cup flour': 125,
    '1 tbsp honey': 21,
    '10 almonds': 12,
    '2 medjool dates': 48,
    '500 ml chicken or beef stock': 500,
    '2 sticks celery': 80,
    '1 tin chickpeas, drained': 240,
    '1 x 400 g tin chickpeas': 240,
    '1 x 400 ml tin coconut milk': 400,
    'handful of hazelnuts': 25,
  });

  weighs('what is weighed dry counts as it is eaten', {
    '100 g spaghetti': 240,
    '100 g cooked spaghetti': 100,
    '100 g red lentils': 240,
    '100 g linzen uit blik': 100,
    '100 g chickpeas': 100,
    '100 g dried chickpeas': 240,
  });

  weighs('no weight is made up', {
    'a little milk': null,
    '1 pack mushrooms': null,
    '1 head celery': null,
    '2 trays strawberries': null,
    '6 cauliflower florets': null,
    '10 g dried mushrooms': null,
    '1 tsp salt and milk': null,
    '1 tsp salt 2 apples': null,
  });

  weighs('lines of one food add up, and a bracket that repeats it does not', {
    '100 g flour\n50 g flour': 150,
    '200 g mashed banana (2 bananas)': 200,
  });

  judges('a line without a quantity is not hidden by a small one', { '1 tsp milk\nmilk': 'usual' });

  judges('what only holds a food shows at most that there is little of it', {
    '1/4 tsp honey mustard': 'small',
    '1 cup honey mustard': 'usual',
  });

  test('a copied table keeps each quantity with its food', () => {
    for (const text of ['10 g\nbloem\n300 g\nrijst\n2\neieren', 'bloem\n10 g\nrijst\n300 g\neieren\n2'])
      assert.equal(foodsIn(text)[0]?.serving?.grams, 10, text);
  });
});

describe('per serving', () => {
  judges('small ends at 1.25 low portions, and moderate at 2.5', {
    '15 g almonds': 'small',
    '16 g almonds': 'moderate',
    '30 g almonds': 'moderate',
    '31 g almonds': 'main',
    '1 g garlic': 'usual',
  });

  test('the user’s servings overrule the text’s, and without either there is one', () => {
    const text = '200 g flour\n2 eggs';
    const grams = [foodsIn(text), foodsIn(`Serves 4\n${text}`), foodsIn(`Serves 4\n${text}`, 10)];
    assert.deepEqual(
      grams.map(([food]) => food?.serving?.grams),
      [200, 50, 20],
    );
  });
});

describe('cooks’ notes', () => {
  findsInLine('the green part is low, and any of the white is not', {
    '4 scallions (dark green parts only), sliced': '',
    '1 leek, greens only, white part discarded': '',
    '1 leek, green parts only (save the white for someone else)': '',
    '1 leek, white and pale green parts only': 'leek',
    '1 cup leek tops': '',
    '2 shallots (green tops only)': '',
    'green tops of 3 spring onions': '',
    '2 spring onions,\ngreen tops only': '',
    '2 spring onions, white and green parts': 'spring-onion',
    '2 spring onions (including green tops)': 'spring-onion',
    '1 leek, without the green leaves': 'leek',
    '1 leek, dark green parts removed': 'leek',
    '1 onion and 2 spring onions, green part only': 'onion',
  });

  findsInLine('an infused oil holds no garlic, and garlic beside it does', {
    '1 tbsp oil (garlic-infused)': '',
    '2 tbsp olive oil or garlic infused oil': '',
    '1 tbsp shallot-infused vegetable oil': '',
    '1 tbsp garlic olive oil': '',
    '1 tsp garlic replacer': '',
    '2 tbsp garlic chives': '',
    '1 pinch asafoetida (for an onion flavour)': '',
    '1 tbsp garlic-infused oil or 1 clove garlic': 'garlic',
    '2 cloves garlic in oil': 'garlic',
    '1 tsp garlic-flavoured salt': 'garlic',
  });

  findsInLine('a product can be low or free of something, and a plain food cannot', {
    '500 ml low FODMAP chicken stock': '',
    '500 ml stock (made with a low-FODMAP stock cube)': '',
    '500 ml onion- and garlic-free broth': '',
    '500 ml stock (check for onion, garlic or leek)': '',
    '500 ml broth, without onion, garlic or celery': '',
    "500 ml stock (one that doesn't have onion)": '',
    '4 gluten-free burger buns': '',
    '200 g rice vermicelli noodles': '',
    '200 g vermicelli noodles': 'wheat',
    '2 slices low FODMAP bread (wheat or spelt)': '',
    '1 cup milk (lactose free if required)': '',
    '200 g pasta, gluten-free': '',
    '200 g pasta (not gluten-free)': 'wheat',
    '1 cup milk (not lactose-free)': 'milk',
    '200 g gluten-free oats': 'oats',
    '1 low FODMAP onion': 'onion',
    '200 g chicken without skin, onion': 'onion',
    '1 cup no salt added stock': 'stock',
    '2 tbsp pesto (optional)': idsIn(withRice('pesto')),
  });

  findsInDutchLine('the same in Dutch', {
    '2 lente-uitjes, alleen het groen': '',
    'het groene gedeelte van 1 prei': '',
    '1 el olijfolie met knoflooksmaak': '',
    '1 el knoflookolie': '',
    '1 bouillonblokje (zonder ui en knoflook)': '',
    '1 l FODMAP-arme bouillon': '',
    '1 ui(en)': 'onion',
    '2 el honing of ahornsiroop': '',
    '1 l kippen- of groentebouillon': 'stock',
  });

  findsInLine('of a choice, the option without a trigger counts, or else the first', {
    '2 tbsp honey or maple syrup': '',
    '1 cup milk (or water)': '',
    '1 apple or pear': 'apple',
    '1 l chicken or vegetable stock': 'stock',
    '1 cup vanilla or strawberry yogurt': 'strawberry yoghurt',
    '2 cups flour, or more as needed': 'wheat',
    '2 tbsp chives or onion': 'onion',
  });

  test('an option that is not counted is named', () => {
    assert.deepEqual(readRecipe(withRice('2 tbsp honey or maple syrup'))?.recipe.passedOver, ['honey']);
  });

  test('what cooks say of an ingredient is understood, and an unknown food is not', () => {
    const text = withRice(
      '2 carrots, scrubbed and halved lengthwise\n1 tbsp oil (such as Acme)\n1 tsp salt, 2 tsp zorbleberry',
    );
    assert.deepEqual(readRecipe(text)?.unmatchedTokens, ['zorbleberry']);
  });
});

describe('around the list', () => {
  const list = '200 g rice flour\n2 eggs';

  finds('a title, directions and notes add no ingredients', {
    [`Lemon bread\nPrep time: 5 min\n${list}`]: '',
    [`Best Sandwich Bread\n${list}`]: '',
    [`Cookies\nMy family loves these with milk.\nIngredients\n${list}`]: '',
    [`${list}\nMethod\nCream the eggs.\nKnead the dough with\n2 tbsp of the flour`]: '',
    [`${list}\n1. Sift the flour into a bowl\n2. Bake.`]: '',
    [`${list}\nNotes\nOnion is high in fructans.`]: '',
    [`${list}\nBereiding:\nBak het deeg. Lekker met knoflooksaus.`]: '',
  });

  table((text) => readRecipe(text)?.recipe.name)(
    'a recipe goes by its title, or else by its first ingredients',
    {
      [`Curry (serves 4)\n${list}`]: 'Curry',
      [list]: 'rice flour, eggs',
    },
  );

  finds('no ingredient is lost to them', {
    [`milk\n${list}`]: 'milk',
    [`Greek Yoghurt\n${list}`]: 'yoghurt',
    [`${list}\nEquipment\nwhisk\nFor the sauce\n1 apple`]: 'apple',
    [`Cake\nflour, sugar, cocoa, salt\nYou will need:\n${list}`]: 'wheat',
    [`Chicken stock\n${list}`]: 'stock',
    [`milk\n\n200 g rice\n\n2 eggs`]: 'milk',
    [`${list}\nFor the sauce: 1 apple`]: 'apple',
    [`${list}\nTip: use cold eggs\nhoney`]: 'honey',
    [`${list}\nMethod\nMix well.\nSauce\n2 tbsp honey\nmilk`]: 'honey milk',
    [`${list}\n100 g rice 200 ml milk`]: 'milk',
    [`${list}\n1 teen knof-\nlook`]: 'garlic',
  });

  finds('onion or garlic that only the directions name still counts', {
    [`${list}\nMethod\nFry an onion and add the eggs.`]: 'onion',
    [`${list}\n1 tbsp garlic-infused oil\nMethod\nHeat the garlic oil.`]: '',
    [`${list}\nMethod\nYou will not miss the onion.`]: '',
  });
});

findsInLine('an ingredient that is named after a dish is not that dish', {
  '300 g risotto rice': '',
  '300 g paellarijst': '',
  '1 lb beef stew meat': '',
  '300 g risotto': 'savoury-preparation',
});
