import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { reads } from '../../testing/labelReads';
import { MAX_LABEL_LENGTH } from './labelReading';
import { readLabel } from './readLabel';

describe('separators', () => {
  test('the full stops of "o.a." and "e.g." separate nothing', () => {
    assert.deepEqual(readLabel('zout, groente (o.a. wortel), oil (e.g. olive)').unmatchedTokens, []);
  });

  reads('one trigger never hides another', {
    'apple & pear juice': 'apple pear',
    'prei en linzen': 'leek lentil',
    'Oil. Garlic. Oil.': 'garlic',
    'rice • garlic • oil': 'garlic',
    'rice – garlic – oil': 'garlic',
    'rice/garlic/oil': 'garlic',
    'rijst|ui|zout': 'onion',
    'WATER HONEY ROASTED CASHEWS SALT': 'honey cashew',
    'almonds milk powder': 'almond milk-powder',
  });

  reads('a line break wraps in a text with commas and separates in one without', {
    'sugar, oat\nmilk': 'oats',
    'oat\nmilk': 'oats milk',
    'butter\n(milk)': '',
    'garlic\r\noil\r\nsalt 0,5%': 'garlic',
  });

  reads('a recipe has an ingredient a line, whatever commas it holds', {
    '100 g rice\nmilk\n1 egg, beaten': 'milk',
    '- rijst\n- bloem, gezeefd': 'wheat',
    'rijst\nmelk\nei, geklopt': 'milk',
    'sugar, salt, rice\nmilk, oil,\n3% cocoa': '',
    'sugar, rice\nmilk\nEnergy 9 kJ\nFat 1 g\nSalt 1 g': '',
  });

  reads('a recipe’s measures hide nothing', {
    '250 ml room\n2 el honing\n1 kan melk': 'cream honey milk',
    'rijst 350mle, zout': '',
  });

  reads('a broken word is joined when that gives a known one', {
    'zout, champig-\nnons': 'mushroom',
    'kikker - erwten': 'chickpea',
    'zonne - bloemolie, zonne - bloempitten': '',
    'rode - ui': 'onion',
    'water, knof-\nlookgranulaat': 'garlic',
    'sinaas-\nappelsap': '',
    'melk - zuur': 'milk',
    'rijst, zout, druiven - suiker': '',
    'rijst, zout, knoflook - olie': 'garlic',
    'rice, G A R L I C': 'garlic',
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
    granaatappelsap: 'pomegranate',
    'rietsuiker, fruitpectine, boekweitmeel, kerstomaatjes, honingmeloen, kruidnagel': '',
  });

  reads('a shared ending belongs to each word', {
    'prei- en wortelpoeder': 'leek',
    'tarwe-, mais- en rijstzetmeel': '',
    'soja- of raapolie': '',
    'appel-, melk- en citroenzuur': '',
    'kers- en pruimtomaten': '',
    'melk- en pure chocolade': 'milk-chocolate',
    'soybean and palm oil': '',
    'hazelnuts and palm oil': 'hazelnut',
    'tarwe en maiszetmeel': 'wheat',
  });

  reads('a longer phrase claims its words', {
    'peanut butter, cream of tartar, vanilla beans, cherry tomatoes, garlic-infused oil': '',
    'butter beans': 'beans',
    'glucose-fructose syrup': 'glucose-fructose-syrup',
    'fructose-glucose syrup': 'fructose-syrup',
    'glucose/fructose syrup': 'glucose-fructose-syrup',
    'glucose - fructose - zout': 'fructose',
    'bloemsuiker, melkvetten, galactose, wheat-derived dextrose': '',
    'witte boontjes': 'beans',
  });

  reads('garlic oil is doubtful where a comma may be missing', {
    'rice, roasted garlic oil, knoflookolie, oil infused with garlic': '',
    'rice, garlic oil salt': 'garlic-oil',
    'salt onion oil': 'garlic-oil',
    'zout, knoflook olie': 'garlic-oil',
  });

  reads('the green of leek and spring onion is no trigger', {
    'spring onion (green tops only), groene deel van prei': '',
    'leek (white and green parts)': 'leek',
    'onion (green tops)': 'onion',
  });

  reads('a fruit or vegetable that is named as a colour counts as a trace', {
    'sugar, beet juice (for color)': 'beetroot-colouring',
    'suiker, kleurende concentraten (zoete aardappel, appel)': 'sweet-potato-colouring fruit-colouring',
    'kleurstof: caroteen, rode biet': 'beetroot',
    'cherries (cherries, colour)': 'cherry',
    'apple sugar colour': 'apple',
    'apple colour: caramel': 'apple',
    'colour (onion extract)': 'onion',
  });

  reads('flour, pasta and bread mean wheat unless another source is named', {
    'flour, water': 'wheat',
    'rice flour, maismeel, meel van boekweit, sesamzaadpasta': '',
    'noodles (rice flour, water)': '',
    'gluten-free breadcrumbs': '',
    'gluten-free wheat flour': 'wheat',
    'chickpea flour': 'chickpea',
    'bran, salt': 'wheat',
    'rice bran, citroenpasta': '',
  });

  reads('an E-number stands for its additive, as does a number after a function', {
    'e-965, E 421, INS 953(i)': 'maltitol mannitol isomalt',
    'sweeteners (950, 967)': 'xylitol',
    'sorbitol (E420)': 'sorbitol',
    'water, E-\n965, E - 421, E 9\n67': 'maltitol mannitol xylitol',
    'rice 420 g, calcium 420 mg, biotin 420 µg, vitamin 421 IU, E4200, E422, E202': '',
  });

  reads('a slip is repaired as a guess, and under five letters only a look-alike is', {
    'rice, h0ney': 'honey?',
    'rice, galric': 'garlic?',
    'rice, gar/ic': 'garlic?',
    'rice, rnilk': 'milk?',
    'rijst, u1, mclk, tarvvebloern': 'onion? milk? wheat?',
    'rice, 0n10n': 'onion?',
    'rijst, tarvebloem': 'wheat?',
    'rice, driedonio': 'onion?',
    'rijst, tarwezetmeei, aarfappelzetmeel': '',
    'rijst, bietcnsap': 'beetroot?',
    'rice, coconut rnilk': 'coconut?',
    'rice, silk, mile, union, money': '',
    'rice, modellen, quarp, dreadfully, stockholder': '',
    'garlc, garlic': 'garlic',
  });

  reads('an unknown neighbour or compound hides no trigger', {
    'blorf onions': 'onion',
    'knoflookblorf, zout': 'garlic?',
    'blorfmelk, zout': 'milk?',
    'tropeaui, zout': 'onion?',
    'blorfdeeg, zout': 'wheat?',
    'Paprika, Knoblauchgranulat': 'garlic?',
    'rice, salt, oil. Look for the logo.': '',
  });
});

describe('sub-lists', () => {
  reads('a source note or the recipe of a low food gives no trigger', {
    'glucose syrup (wheat), vegetable oil (soya, palm), zetmeel van tarwe': '',
    'cheddar (pasteurised milk, salt), butter (cream, salt)': '',
    'soy sauce (water, soya beans, wheat flour)': '',
    'geitenmelk, zout, zuursel, microbieel stremsel': '',
    'oil (expeller pressed non-GMO high oleic soybean, canola), soybean salad oil': '',
    'milk, cream, sugar, lactase': '',
    'milk, enzyme (lactase)': '',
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
    'lactosevrije kaas melkpoeder': 'milk-powder',
    'melk, kaas (melk, stremsel)': 'milk',
    'yoghurt, milk (milk, lactase)': 'yoghurt',
  });

  reads('milk with rennet is fresh cheese unless it is salted', {
    'magere melk, zuursel, stremsel': 'fresh-cheese',
    'melk, kaas, zout, stremsel': 'milk',
    'Kwark. Ingrediënten: melk, zout, stremsel': 'quark',
  });

  reads('a title clears the recipe of a low food, as a heading does', {
    'Soy sauce. Ingredients: water, soybeans, wheat, garlic': 'garlic',
    'Tofu: water, sojabonen, nigari': '',
    'Mozzarella. Milk, salt, citric acid': '',
    'Cheese. Milk, sugar': 'milk',
  });

  test('so does the product’s name, if it names that food alone and the list opens as its recipe', () => {
    const foodsOf = (productName: string, text: string) =>
      readLabel(text, { productName }).foods.map((food) => food.foodId);
    assert.deepEqual(foodsOf('Blorf tofu naturel', 'water, sojabonen'), []);
    assert.deepEqual(foodsOf('Tofu burger', 'water, sojabonen'), ['soybean']);
    assert.deepEqual(foodsOf('Tofu, silken', 'water, soybeans'), ['soybean']);
    assert.deepEqual(foodsOf('Soy sauce', 'rice, wheat'), ['wheat']);
    assert.deepEqual(foodsOf('Dried cranberries', 'cranberries, sugar'), ['dried-cranberry']);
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
    'rice, chicken curry': 'savoury-preparation',
    'rice, ranch': 'savoury-preparation',
    'rijst, barbecue': 'savoury-preparation',
    'rice, curry leaves': '',
    'rijst, curry 1%, (komijn, kurkuma)': '',
    'rice, pesto (basil, oil)': '',
  });

  reads('any other dish without a sub-list stands for its usual recipe', {
    'sugar, pretzel pieces': 'wheat',
    'cider, sugar': 'apple',
    'water, vinegar (cider), cider and wine vinegar, appelciderazijn': '',
    'chocolate milk': 'milk',
    'pretzels (corn starch, salt), gluten-free cake': '',
    'sugar, cheesecake flavoured pieces, flavouring (tiramisu)': '',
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

describe('confidence', () => {
  test('is the share of distinct tokens that are matched or wholly known', () => {
    const { confidence, unmatchedTokens } = readLabel(
      'rice, rice, milk, Blorf Oil 2%, salt. May contain zindle.',
    );
    assert.deepEqual([confidence, unmatchedTokens], [0.75, ['blorf oil']]);
  });

  test('does not count sales talk after the list', () => {
    const { confidence, marks } = readLabel('rice, salt. We think you will love it.');
    assert.deepEqual([confidence, marks], [1, [{ kind: 'leftOut', start: 12, end: 37 }]]);
  });

  test('nor a stray letter after it', () => {
    assert.equal(readLabel('rice, salt. (Q)').confidence, 1);
  });

  test('falls for an unknown word beside a trigger, and for a recipe that is not given', () => {
    assert.deepEqual(readLabel('blorf garlic').unmatchedTokens, ['blorf']);
    assert.deepEqual(readLabel('rice, omelette, sauce').unmatchedTokens, ['omelette', 'sauce']);
    assert.deepEqual(readLabel('rice, sauce (water, salt)').unmatchedTokens, []);
  });

  test('a text that is mostly unknown or foreign is no list, whatever traces it names', () => {
    const texts = ['', '12%, ()', 'organic', 'blorf, zindle, E330', 'blorf, zindle, wug, spices'];
    for (const text of [...texts, 'Zucker, Salz, Aroma, Dextrose, Paprika', 'May contain milk']) {
      const { isList, foods } = readLabel(text);
      assert.deepEqual([isList, foods], [false, []], text);
    }
    assert.equal(readLabel('blorf, zindle, wug, milk').foods.length, 1);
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
    assert.equal(readLabel('rice', { wasCut: true }).wasCut, true);
    assert.equal(readLabel(`${full.slice(1)}🍞`).text, full.slice(1));
  });
});

test('a stray ending does not keep a word out of its phrase', () => {
  assert.equal(readLabel('rice, sweet potatoe, salt').foods[0]?.foodId, 'sweet-potato');
});
