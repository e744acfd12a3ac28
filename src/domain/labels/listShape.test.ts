import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLabel } from './readLabel';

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
    'sugar 100 g\nsalt 2 g',
  ]);
});

test('nor are directions', () => {
  holds('isList', false, [
    'Doe de rijst, het zout en de boter in een pan.',
    'Brush with oil, salt and pepper',
    'Basmati rijst. 10 minuten koken in water',
    'Koel bewaren. Zout',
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
