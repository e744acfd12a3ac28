import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLabel } from '../readLabel';

function holds(fact: 'isList' | 'looksCut', expected: boolean, texts: string[]) {
  for (const text of texts) assert.equal(readLabel(text)[fact], expected, text);
}

test('a foreign list is no list, however many of its words are also ours', () => {
  holds('isList', false, [
    'Zutaten: Paprika, Chili, Oregano',
    'Ingrédients : quinoa, mangue, cacao',
    'Ingredienser: salt, pepper, dill, vann',
    'cacao, vanille, sucre, quinoa, mangue',
  ]);
  holds('isList', true, [
    'Ingrediënten/Ingrédients: rijst, water, zout',
    'Ingrediénten: maïs',
    'Ingrediënten: rijst. Le riz est un produit issu des sols du sud, avec un goût doux pour les salades',
    'cacao, vanille',
  ]);
});

test('nor is a table, with or without the product’s title', () => {
  holds('isList', false, [
    'Vetten 12 g. Suikers 4 g. Eiwitten 6 g. Zout 1,2 g.',
    'Sea salt & lime\nFat 3 g\nSalt 1 g',
    'Fat, Saturates, Sugars, Salt',
    'Paprika chips. Voedingswaarde',
  ]);
  holds('isList', true, [
    'rice, salt\nFat 3 g\nSalt 1 g',
    '100% rijst. Energie 1500 kJ',
    'rice 100 g\nsalt 2 g',
  ]);
});

test('nor are a table’s last rows, however their figures were read', () => {
  holds('isList', false, [
    'Salt 0.4 g',
    'Folic acid 109 50%',
    'Fibre 2g\nSalt 0.9g\nVitamin B6 1.1mg 79%\nZinc 3mg 30%',
    'Vezels 1,29\nEiwit 89\nZout 0,59',
    'Foliumzuur 129 48%\nIJzer 149 12%',
    'Salt\nCalcium\nIron\n0.2g\n120mg\n4mg',
    'Paprika chips\nZout 1,3 g\nCalcium 20 mg',
  ]);
  holds('isList', true, ['rice, calcium, iron, vitamin B12', 'water, sugar, vitamin C 60 mg']);
});

test('nor is a pack’s front', () => {
  const fronts = ['Sea salt & vinegar', 'Lemon rice', 'Paprika\nchips', 'Dark chocolate 72%', 'Beef strips'];
  const weighed = [
    'LEMON THINS 250 g',
    'Zeezout\nRozemarijn\n150 g',
    'Passata e 420g',
    'Tomato, basil 6 x 25 g',
  ];
  for (const text of [...fronts, ...weighed, 'Lime flavoured', 'Mayonaise', 'Vitamine D'])
    assert.equal(readLabel(text).isList, false, text);
  holds('isList', true, [
    'Rijst',
    'extra virgin olive oil',
    'olie van olijven',
    'verse kip',
    'rice\nwater\nsalt',
    '100 g ham\n2 eggs',
    '75 g rice',
    'ham, salt',
    'ham (pork)',
    'rice, salt. 500 g',
    'Ingredients: peanuts and salt',
    'pineapple water sugar',
  ]);
});

test('a front still warns of the food that it names, as its main one', () => {
  const { isFront, foods } = readLabel('Milk chocolate 100 g');
  assert.deepEqual([isFront, foods[0]?.foodId, foods[0]?.amount], [true, 'milk-chocolate', 'main']);
});

test('nor are directions', () => {
  holds('isList', false, [
    'Doe de rijst, het zout en de boter in een pan.',
    'Brush with oil, salt and pepper',
    'Basmati rijst. 10 minuten koken in water',
    'Bereiding: kook de rijst in water met zout.',
    'Koel bewaren. Zout',
    'Bereiden: 1 liter water, zout, 8 min',
    'Heat the oil. Salt, pepper and butter go in at the end.',
  ]);
  holds('isList', true, [
    'Easy cook rice',
    'rijst. Koel bewaren.',
    'Cheese (milk). Nutrition',
    'rice, salt. Boil the rice for 10 minutes.',
  ]);
});

test('nor is noise with a known word or two', () => {
  holds('isList', false, ['qzx ei wq vis ham', 'rice, blorf', 'blorf oats zindle']);
  holds('isList', true, ['RICE WATER SUGAR BLORF']);
});

test('a Latin species name or a foreign table leaves a list whole', () => {
  const texts = [
    'squid 98% (Loligo vulgaris, Illex argentinus)',
    'Ingrediënten: rijst.\nValori medi per 100 g\nGrassi / Fett 1 g\nGlucides / Kohlenhydrate 70 g\nSale / Salz 0 g',
  ];
  for (const text of texts) {
    const { isList, unmatchedTokens } = readLabel(text);
    assert.deepEqual([isList, unmatchedTokens], [true, []], text);
  }
  assert.equal(readLabel('rice, tomato (blorfa, wugus)').unmatchedTokens.length, 2);
});

test('an unpaired bracket or an open end shows that a list is cut', () => {
  holds('looksCut', true, [
    'rice, mix (salt, pepper',
    'salt), rice, oil',
    'rice, salt,\n',
    'rice, salt and',
    'rice, salt, acid:',
    'rijst, zout, gedroogde',
    'rijst, zout, 2%',
    'rice, salt, from',
  ]);
  holds('looksCut', false, [
    'rice, salt 2%',
    'sugar, yellow 5',
    'sugar, vitamin A, C',
    'rice, salt, may contain nuts',
    'rice, salt. May contain nuts (pecan,',
    'rice, oil (extra virgin)',
    'rijst, zout. *biologische teelt',
    '100 g rice\n1 egg, beaten',
  ]);
});

test('so does a last word that breaks off, whatever its sign and whatever follows it', () => {
  const hyphens = ['-', '‐', '–', '—', '\u00ad', '¬', '~', '*-'];
  const others = ['...', '…', ' . . .', ' (...)', ' […]', ':', '/', ' -', ' &', ';'];
  const list = 'Tomaten, zout, basilicum, zuurteregelaar: citroen';
  for (const sign of [...hyphens, ...others])
    holds(
      'looksCut',
      true,
      ['', ' ', '\r\n', '.', '"'].map((after) => list + sign + after),
    );
  holds('looksCut', true, [`${list}-\nKoel bewaren.`, `${list}… Kan noten bevatten.`]);
  holds('looksCut', false, [
    list,
    `${list}.`,
    `${list}..`,
    `${list}*`,
    `${list}+.`,
    `${list} - kan noten bevatten`,
  ]);
  holds('looksCut', false, [`${list}-\nzuur`, 'rice, salt, vitamin B-12', 'rice, salt. Keep cool and dr-']);
});

test('so does an ellipsis in the list, but not one in the text around it', () => {
  holds('looksCut', true, ['… rice, salt', 'rice, ..., salt']);
  holds('looksCut', false, ['So tasty... Ingredients: rice, salt', 'rice, salt. May contain nuts...']);
});

test('so does a text that stops in what may be a part of a trigger’s name', () => {
  const ends = ['white choc', 'olie zoet', 'malted bay'];
  holds(
    'looksCut',
    true,
    ends.map((end) => `rice, salt, ${end}`),
  );
  const whole = [
    'butter',
    'water',
    'bay leaves',
    'collard greens',
    'bay.',
    'vitamin A',
    'sugar 5 g',
    'oil. Keep cool and dr',
  ];
  holds(
    'looksCut',
    false,
    whole.map((end) => `rice, salt, ${end}`),
  );
});

test('so does a list without a heading that opens in mid-sentence', () => {
  const starts = [', ', '; ', 'and ', 'of ', '(12%), ', '(sunflower), ', '3%, ', 'ten, '];
  holds(
    'looksCut',
    true,
    starts.map((start) => `${start}sugar, salt, oil.`),
  );
  holds('looksCut', false, [
    '• rice • salt',
    '(NL) rijst, zout',
    'red, white and blue potatoes, salt',
    'Ingredients: , rice',
  ]);
});

test('so does one that opens with what can’t be most of a food', () => {
  holds('looksCut', true, [
    'cocoa (4%), sugar, salt',
    'Emulsifier (lecithin), salt, vanilla.',
    'aroma, zout,\npeper',
  ]);
  holds('looksCut', false, [
    'cocoa (40%), sugar, salt',
    'citric acid, rice',
    'Citric acid, flavouring, aspartame.',
  ]);
});

test('so does an allergen line or a laxative warning that no ingredient accounts for', () => {
  holds('looksCut', true, [
    'Ingredients: rice, salt. Contains milk.',
    'Ingrediënten: rijst, zout. Allergenen: tarwe, soja.',
    'rice, butter. Allergy advice: contains milk and gluten.',
    'rijst, zout. Bevat ei.',
    'rijst, zout. Bevat koemelk.',
    'rice, salt. Contains dairy.',
    'rice, salt. Contains cashews.',
    'rice, salt. Contains: tree nuts (pistachio).',
    'rijst, zout. Bevat lupine.',
    'rice flour, salt. Contains wheat.',
    'gombasis, aroma. Overmatig gebruik kan een laxerend effect hebben.',
  ]);
  holds('looksCut', false, [
    'rice, butter. Contains milk.',
    'rice, flour. Contains wheat.',
    'rice, dextrose (wheat), lecithin. Contains: wheat, soy.',
    'rice, salt. Allergy advice: may contain milk.',
    'rice, salt. Made in a factory that also contains wheat.',
    'rice, salt. Contains no milk.',
    'gum base, E967. Excessive consumption may produce laxative effects.',
  ]);
});

test('the heading is the one that opens the list, and the title what stands above it but claims', () => {
  const { headingAt, title } = readLabel(
    'Rice cakes\nSuitable for vegetarians\nGluten free\nIngredients: rice',
  );
  assert.deepEqual([headingAt, title], [48, 'Rice cakes']);
  for (const text of ['rice, salt. See ingredients in bold', 'rice*, salt. *Organic ingredients'])
    assert.equal(readLabel(text).headingAt, null, text);
});

test('a unit joins no food into another word', () => {
  for (const text of ['200 g oats', '200g oat flakes', '200 gr oats', '1 l milk'])
    assert.equal(readLabel(text).foods.length, 1, text);
});

test('a net weight above a name shows the front of a pack', () => {
  holds('isList', false, ['300 g\nGINGER NUT']);
});
