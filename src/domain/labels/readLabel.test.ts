import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_LABEL_LENGTH } from './labelReading';
import { readLabel } from './readLabel';

/** The ids of the foods found, with "?" after a guess and "^" after one before the heading. */
function foodsIn(text: string) {
  const signs = { guessedSpelling: '?', beforeHeading: '^', doubtfulFood: '' };
  return readLabel(text)
    .foods.map(({ foodId, doubt }) => foodId + (doubt ? signs[doubt] : ''))
    .join(' ');
}

function reads(rule: string, cases: Record<string, string>) {
  test(rule, () => {
    assert.deepEqual(Object.fromEntries(Object.keys(cases).map((text) => [text, foodsIn(text)])), cases);
  });
}

describe('separators', () => {
  reads('one trigger never hides another', {
    'apple & pear juice': 'apple pear',
    'prei en linzen': 'leek lentil',
    'Oil. Garlic. Oil.': 'garlic',
    'rice • garlic • oil': 'garlic',
    'rice – garlic – oil': 'garlic',
    'rice/garlic/oil': 'garlic',
    'WATER HONEY ROASTED CASHEWS SALT': 'honey cashew',
    'almonds milk powder': 'almond milk-powder',
  });

  reads('a line break wraps in a text with commas and separates in one without', {
    'sugar, oat\nmilk': 'oats',
    'oat\nmilk': 'oats milk',
    'garlic\r\noil\r\nsalt 0,5%': 'garlic',
  });

  reads('a broken word is joined when that gives a known one', {
    'zout, champig-\nnons': 'mushroom',
    'kikker - erwten': 'chickpea',
    'water, knof-\nlookgranulaat': 'garlic',
    'sinaas-\nappelsap': '',
    'melk - zuur': 'milk',
  });
});

describe('words', () => {
  reads('case, accents, allergen marks and Unicode forms make no difference', {
    'Gedroogde ÚI*': 'onion',
    _rogge_bloem: 'rye',
    ｇａｒｌｉｃ: 'garlic',
    knoﬂook: 'garlic',
    'tar\u00adwe\u200bmeel': 'wheat',
    'cre\u0300me frai\u0302che': 'cream',
    'prei1, honing²': 'leek honey',
  });

  reads('Dutch compounds are split into known parts, never searched for substrings', {
    perensapconcentraat: 'pear',
    karnemelkpoeder: 'buttermilk',
    'zoete aardappelpuree': 'sweet-potato',
    kokosmelkpoeder: 'coconut',
    'rietsuiker, fruitpectine, boekweitmeel, kerstomaatjes, granaatappelsap, honingmeloen, kruidnagel': '',
  });

  reads('a shared ending belongs to each word', {
    'prei- en wortelpoeder': 'leek',
    'tarwe-, mais- en rijstzetmeel': '',
    'soja- of raapolie': '',
    'soybean and palm oil': '',
    'hazelnuts and palm oil': 'hazelnut',
    'tarwe en maiszetmeel': 'wheat',
  });

  reads('a longer phrase claims its words', {
    'peanut butter, cream of tartar, vanilla beans, cherry tomatoes, garlic-infused oil': '',
    'butter beans': 'beans',
    'glucose-fructose syrup': 'glucose-fructose-syrup',
    'fructose-glucose syrup': 'fructose-syrup',
  });

  reads('flour, pasta and bread mean wheat unless another source is named', {
    'flour, water': 'wheat',
    'rice flour, maismeel, meel van boekweit, sesamzaadpasta': '',
    'noodles (rice flour, water)': '',
    'gluten-free breadcrumbs': '',
    'gluten-free wheat flour': 'wheat',
    'chickpea flour': 'chickpea',
  });

  reads('an E-number stands for its additive, as does a number after a function', {
    'e-965, E 421, INS 953(i)': 'maltitol mannitol isomalt',
    'sweeteners (950, 967)': 'xylitol',
    'sorbitol (E420)': 'sorbitol',
    'rice 420 g, calcium 420 mg, E4200, E422, E202': '',
  });

  reads('a slip is repaired as a guess, and under five letters only a look-alike is', {
    'rice, h0ney': 'honey?',
    'rice, galric': 'garlic?',
    'rice, gar/ic': 'garlic?',
    'rice, rnilk': 'milk?',
    'rijst, tarvebloem': 'wheat?',
    'rijst, tarwezetmeei, aarfappelzetmeel': '',
    'rijst, bietcnsap': 'beetroot?',
    'rice, coconut rnilk': 'coconut?',
    'rice, silk, mile, union, money': '',
    'garlc, garlic': 'garlic',
  });

  reads('an unknown neighbour or compound hides no trigger', {
    'blorf onions': 'onion',
    'knoflookblorf, zout': 'garlic?',
    'blorfmelk, zout': 'milk?',
    'tropeaui, zout': 'onion?',
    'rice, salt, oil. Look for the logo.': '',
  });
});

describe('sub-lists', () => {
  reads('a source note or the recipe of a low food gives no trigger', {
    'glucose syrup (wheat), vegetable oil (soya, palm), zetmeel van tarwe': '',
    'cheddar (pasteurised milk, salt), butter (cream, salt)': '',
    'soy sauce (water, soya beans, wheat flour)': '',
    'geitenmelk, zout, zuursel, microbieel stremsel': '',
    'milk, cream, sugar, lactase': '',
    'sugar, flavourings, (contain milk, barley)': '',
    'lactose-free yoghurt (milk), melk (lactosevrij)': '',
    'melk (bevat lactose), bouillon (bevat selderij)': 'milk stock',
    'whey powder (milk), yoghurt (milk, cultures)': 'whey yoghurt',
  });

  reads('nothing more than those sources is cleared', {
    'cheese (milk, garlic, whey)': 'garlic whey',
    'soy sauce (wheat, onion)': 'onion',
    'onion flavouring': 'onion',
    'aroma (tarwebloem)': 'wheat',
    'emulsifier (soya flour)': 'soy-flour',
    'flavouring (sugar, salt, milk, honey)': 'milk honey',
    'preservative: calcium propionate milk': 'milk',
    'cheese sauce (milk, butter)': 'milk',
    'dextrose (tarwe, melk, suiker': 'milk',
    'flour, milk, salt, enzymes': 'wheat milk',
    'melk, suiker, tomaat, stremsel': 'milk',
    'lactose-free milk, milk powder': 'milk-powder',
  });

  reads('a heading is dropped only when its sub-list shows the same group', {
    'milk chocolate (sugar, milk powder)': 'milk-powder',
    'stock (salt, leek)': 'leek',
    'stock (salt, carrot)': 'stock',
    'garlic (spices)': 'garlic spices',
    'apples (fructose)': 'apple fructose',
  });

  reads('a preparation that usually holds onion or garlic is doubtful unless its sub-list is given', {
    'rice, pesto': 'savoury-preparation',
    'rice, pesto (basil, oil)': '',
  });

  reads('the same token counts once', {
    'onion, Dried Onions, ui': 'onion',
    'onion, onion powder': 'onion onion',
    'spices, herbs, spice extract': 'spices',
  });

  reads('a flavouring counts only in a savoury list', {
    'chicken, sugar, flavouring': 'flavouring',
    'sugar, cocoa butter, flavouring, salt': '',
    'potato starch, sugar, flavouring': '',
    'chicken, lemon flavouring': '',
  });
});

describe('what is no ingredient', () => {
  reads('statements are left out', {
    'rice. May also contain traces of wheat, soya and milk.': '',
    'rijst. Dit product kan tarwe, soja en melk bevatten.': '',
    'rice. Contains: milk, wheat. This product contains soya.': '',
    'rice. Produced on equipment shared with milk and wheat.': '',
    'rice. Not suitable for milk allergy sufferers.': '',
    'rijst. Vrij van ui, knoflook en lactose.': '',
    'rice. Onion and garlic free.': '',
    'rijst. Kan sporen van ei. melk en tarwe bevatten.': '',
    'rice. Serve with yoghurt, honey and apple.': '',
    'rice. Store at room temperature. Best before date: see lid.': '',
    'rijst. Voedingswaarde: energie 10 kJ, waarvan polyolen 2 g, lactose <0,1 g': '',
  });

  reads('no statement swallows the list after it', {
    'sugar, may contain nuts, milk, salt': 'milk',
    'zout, kan sporen van noten bevatten, knoflook': 'garlic',
    'rice. May contain nuts, milk wheat flour, sugar': 'wheat',
    'rice. May contain soya Topping: milk': 'milk',
    'May contain nuts Ingredients milk, sugar': 'milk',
    'Suitable for vegetarians milk, sugar': 'milk',
    'rice (may contain milk), lentils': 'lentil',
    'rijst\nkan sporen van noten bevatten\nmelk': 'milk',
    'Keep cool honey, sugar': 'honey',
    'Delicious with milk, wheat flour, sugar, salt': 'wheat',
    'tomatoes, no added sugar, garlic': 'garlic',
    'dadels zonder pit knoflook': 'date garlic',
  });

  reads('American lists that open like a statement are read', {
    'CONTAINS MILK, SUGAR, COCOA': 'milk',
    'salt, contains less than 2% of: milk, wheat': 'milk wheat',
    'oil, may contain one or more of the following: milk, soybeans': 'milk soybean',
  });

  reads('a trigger before the heading is kept as uncertain', {
    'Knoflooksaus. Ingrediënten: olie, azijn': 'garlic^',
    'Appelmoes. Ingrediënten: appel, suiker': 'apple',
    'wheat flour, sugar, salt. *Ingredient from a rice farm': 'wheat',
  });

  reads('one Dutch or English section is read, and no other hides a trigger', {
    'Ingredients: milk, sugar. Ingrediënten: melk, suiker.': 'milk',
    'FR: lait, sucre, sel NL: melk, suiker, zout DE: Milch, Zucker, Salz': 'milk',
    'Ingrédients: beurre (lait), sucre, sel. Ingrediënten: boter (melk), suiker, zout.': '',
    'rijst, knoflook. Potatoes, sunflower oil, sugar, salt.': 'garlic',
    'tomates, oignon, paprika, dextrose': 'onion?',
  });
});

describe('confidence', () => {
  test('is the share of distinct tokens that are matched or wholly known', () => {
    const { confidence, unmatchedTokens } = readLabel(
      'rice, rice, milk, Blorf Oil 2%, salt. May contain zindle.',
    );
    assert.deepEqual([confidence, unmatchedTokens], [0.75, ['blorf oil']]);
  });

  test('falls for an unknown word beside a trigger, and for a recipe that is not given', () => {
    assert.deepEqual(readLabel('blorf garlic').unmatchedTokens, ['blorf']);
    assert.deepEqual(readLabel('rice, omelette, sauce').unmatchedTokens, ['omelette', 'sauce']);
    assert.deepEqual(readLabel('rice, sauce (water, salt)').unmatchedTokens, []);
  });

  test('a text that is mostly unknown or foreign is not parsable, whatever traces it names', () => {
    const texts = ['', '12%, ()', 'organic', 'blorf, zindle, E330', 'blorf, zindle, wug, spices'];
    for (const text of [...texts, 'Zucker, Salz, Aroma, Dextrose, Paprika', 'May contain milk']) {
      const { parsable, foods } = readLabel(text);
      assert.deepEqual([parsable, foods], [false, []], text);
    }
    assert.ok(readLabel('blorf, zindle, wug, milk').parsable);
  });
});

describe('what the screen shows', () => {
  test('each food has its token, place and percentage', () => {
    const { foods } = readLabel(
      'Water, 12,5% Rode UI*, saus 20% (tomaat, prei (3%)), E420 sorbitol, SALT GARLIC OATS',
    );
    assert.deepEqual(
      foods.map(({ token, position, inSubList, percentage }) => [token, position, inSubList, percentage]),
      [
        ['rode ui', 2, false, 12.5],
        ['prei', 3, true, 3],
        ['sorbitol', 4, false, null],
        ['garlic', 5, false, null],
        ['oats', 5, false, null],
      ],
    );
  });

  test('marks point into the text as it was typed', () => {
    const text = '🍞 Cre\u0300me fraîche,  TARWEBLOEM, knofIook, blorf. Kan melk bevatten.';
    assert.deepEqual(
      readLabel(text).marks.map(({ kind, start, end }) => [kind, text.slice(start, end)]),
      [
        ['trigger', 'Cre\u0300me fraîche'],
        ['trigger', 'TARWEBLOEM'],
        ['guess', 'knofIook'],
        ['unknown', 'blorf'],
        ['leftOut', 'Kan melk bevatten'],
      ],
    );
  });

  test('a text is cut at its limit, and says so', () => {
    const full = 'rice, '.repeat(MAX_LABEL_LENGTH / 6);
    const { text, wasCut, foods } = readLabel(`${full}garlic`);
    assert.deepEqual([text, wasCut, foods], [full, true, []]);
    assert.equal(readLabel(`${full}\n`).wasCut, false);
    assert.equal(readLabel('rice', true).wasCut, true);
    assert.equal(readLabel(`${full.slice(1)}🍞`).text, full.slice(1));
  });
});
