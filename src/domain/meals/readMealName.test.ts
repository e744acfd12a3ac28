import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONTENTS, isGuess, LIKELY } from '../foods/contents';
import { readMealName } from './readMealName';

const chance = (name: string, content: string) => readMealName(name).chances[content as 'wheat'];
const onion = (name: string) => chance(name, 'onion-garlic');
const likelyIn = (name: string) => CONTENTS.filter((each) => chance(name, each) >= LIKELY).join(' ');

function readsAs(read: (name: string) => unknown, cases: Record<string, unknown>) {
  assert.deepEqual(Object.fromEntries(Object.keys(cases).map((name) => [name, read(name)])), cases);
}
const holds = (cases: Record<string, string>) => readsAs(likelyIn, cases);

test('only a food that is named outright is certain', () => {
  assert.equal(onion('Lekker uiensoepje'), 1);
  assert.equal(chance('2 appels', 'sorbitol'), 1);
  assert.equal(chance('dadels', 'fructans'), 1);
  for (const name of ['bolognese', 'Thai curry with spicy fried rice and sambal', 'onoin']) {
    assert.ok(isGuess(onion(name)) && onion(name) >= LIKELY, name);
  }
  assert.deepEqual(readMealName('boterham met hummus en knoflook').foodIds, ['wheat', 'chickpea', 'garlic']);
  assert.deepEqual(readMealName('gf toast, no onion').foodIds, []);
});

test('the kind of dish and the cuisine tell what the foods do not', () => {
  holds({
    'carrot soup': 'onion-garlic',
    'Marokkaanse kip': 'onion-garlic',
    erwtensoep: 'onion-garlic GOS other-fructans',
    'flat white': 'lactose coffee',
    'twee pintjes': 'alcohol',
    frietjes: 'fatty',
    'romige kip': 'onion-garlic lactose fatty',
    'boterham met kaas': 'wheat',
  });
});

test('an open recipe is never free of onion, and plain food is', () => {
  for (const name of ['', 'blorf', 'rijst met blorf', 'gevulde paprika', 'citroenkip']) {
    assert.ok(onion(name) >= 0.15, name);
  }
  for (const name of ['water', 'kiwi', 'zwarte koffie', 'Oma’s blorfcake'])
    assert.ok(onion(name) < 0.05, name);
  assert.ok(chance('tomato soup', 'sorbitol') > 0);
  assert.ok(chance('brownie', 'sorbitol') > 0);
});

test('an unknown dinner is not like an unknown snack, and the occasion gives way to a food', () => {
  assert.ok(onion('avondeten') > 0.6 && onion('tussendoortje') < 0.15);
  assert.deepEqual(readMealName('dinner: banana').chances, readMealName('banana').chances);
});

test('a pie, a sauce or a cuisine means onion only in a savoury meal', () => {
  for (const name of ['chicken pie', 'vis met saus', 'hartige muffins'])
    assert.ok(onion(name) >= LIKELY, name);
  for (const name of ['cherry pie', 'chocoladesaus', 'Mexican brownies']) assert.ok(onion(name) < 0.1, name);
  assert.ok(onion('pompoenmuffins') < onion('muffins met kip'));
});

test('side dishes and what goes on bread add little onion', () => {
  assert.ok(onion('zalm met aardappelen, sperziebonen en broccoli') < LIKELY);
  assert.ok(onion('boterham gegrilde kip') <= onion('gegrilde kip') - 0.1);
});

test('what is left out or replaced is not there', () => {
  holds({
    'soep zonder ui': '',
    'soup without onions, garlic or mushrooms': '',
    'soep zonder ui met knoflook': 'onion-garlic',
    'garlic soup, no onion': 'onion-garlic',
    'ui- en knoflookvrije soep': '',
    'rice w/o garlic': '',
    'thee zonder suiker en een appel': 'fructose sorbitol',
    'aardappel i.p.v. brood': '',
    'tosti instead of bread': 'wheat',
    'chowder zonder melk': 'onion-garlic',
    'free range eggs': '',
  });
  assert.ok(onion('curry zonder ui en knoflook') < onion('curry zonder ui'));
  assert.ok(onion('Thai beef curry with noodles, no onion') <= 0.2);
});

test('a free-from word reaches its own food and every guess, but no other named food', () => {
  holds({
    'glutenvrij brood': '',
    'gf toast': '',
    'brood zonder tarwe': '',
    'yoghurt, lactose free': '',
    'gluten and dairy free pancakes': '',
    'tosti van glutenvrij brood': '',
    'cappuccino met lactosevrije melk': 'coffee',
    'glutenvrij brood en een cracker': 'wheat',
    'oat latte and Blorf yoghurt': 'lactose coffee',
    'low FODMAP garlic bread': '',
    'decaf latte': 'lactose',
    'Heineken 0,0': '',
    '10% stout': 'alcohol',
    'milde curry': 'onion-garlic',
  });
});

test('another base takes the place of milk or wheat', () => {
  holds({
    'soya latte': 'coffee',
    'cappuccino haver': 'coffee',
    'yoghurt haver': '',
    'porridge with almond milk': '',
    boekweitcrackers: '',
    'rice and bread': 'wheat',
    'oat biscuits': 'wheat',
  });
});

test('drink that is cooked in is hardly alcohol', () => {
  for (const name of ['kip in witte wijn', 'rum cake', 'biersaus'])
    assert.ok(chance(name, 'alcohol') < 0.2, name);
  for (const name of ['kip en witte wijn', 'bier pizza']) assert.equal(chance(name, 'alcohol'), 1, name);
});

test('a name reads the same however it is typed', () => {
  const same = [
    ['mac and cheese', 'Mac & Cheese', "mac 'n' cheese", 'MAC-N-CHEESE ', 'mac\u00a0and\u200b cheese'],
    ['crème brûlée', 'creme brulee', 'cre\u0300me bru\u0302le\u0301e'],
    ['kroket', 'kroketten', 'kroketjes', '2x kroket'],
    ['gehaktbal', 'gehaktballetjes', 'gehakt ballen'],
    ['kip soep', 'kippensoep', 'kippesoepje'],
    ['zoete aardappel friet', 'zoete aardappelfriet'],
    ['pizza', 'pizza 😋❤️', '🍕', '🍕️'],
  ];
  for (const [first = '', ...others] of same) {
    for (const other of others)
      assert.deepEqual(readMealName(other).chances, readMealName(first).chances, other);
  }
});

test('a slip is repaired as a guess, but a real word is not made into a food', () => {
  for (const name of ['spagetti', 'lasange', 'sandwhich'])
    assert.equal(likelyIn(name).includes('wheat'), true, name);
  assert.equal(likelyIn('Zwolsesoep'), 'onion-garlic');
  assert.ok(chance('champignondinges', 'mannitol') >= LIKELY);
  holds({ lever: '', pager: '', suiker: '', ginsters: '' });
  readsAs((name) => readMealName(name).isUnderstood, {
    'rijst met kip': true,
    spagetti: false,
    'rijst met blorf': false,
    groot: false,
  });
});

test('a meal has the kind of its main food', () => {
  readsAs((name) => readMealName(name).kind, {
    'pasta salad': 'salad',
    'kaas broodje': 'bread',
    'yoghurt met muesli': 'dairy',
    'koffie en een tosti': 'bread',
    appelsap: 'drink',
    blorf: 'meal',
    'Imodium blorf 2 mg': 'medicine',
    'Movicol in water': 'medicine',
    'paracetamol met yoghurt': 'dairy',
    pilll: 'meal',
  });
  assert.equal(onion('Imodium blorf 2 mg'), 0);
});

test('a plain food holds what it holds, however it is described', () => {
  for (const name of ['tinned chickpeas', 'raw red peppers', 'olijfolie', 'plain rice'])
    assert.equal(onion(name), 0, name);
  for (const name of [
    'kip',
    'rice',
    'tofu',
    'steamed spinach',
    'gf fusilli',
    'shiitake mushrooms',
    'beef steak',
  ])
    assert.equal(onion(name), 0.02, name);
  assert.equal(chance('tea', 'lactose'), 0);
  assert.ok(onion('potato chips') <= 0.1 && onion('Blorfco, salt') <= 0.1);
});

test('one pan has one onion: more foods make a guess no likelier', () => {
  assert.equal(onion('chicken soup with leftover rice, carrots and spinach'), onion('soup'));
  assert.equal(likelyIn('chicken, rice, carrots, spinach, tofu, peppers, potato, salmon'), '');
  assert.equal(likelyIn('oats, almonds and hazelnuts'), '');
  assert.equal(likelyIn('pasta met gehakt'), 'onion-garlic wheat');
  assert.ok(chance('blorf', 'fructans') < LIKELY);
});

test('a recipe or a product is never called free of wheat or milk', () => {
  for (const name of ['grandma’s carrots', 'pork with prunes', 'peanut crunch', 'chia pudding', 'ham'])
    assert.ok(chance(name, 'wheat') > 0 && chance(name, 'lactose') > 0, name);
});

test('a word that only describes another is no food', () => {
  holds({
    'wholegrain brown rice': '',
    'sherry vinegar': '',
    'crab cocktail': '',
    'cherry wood smoked ham': '',
    'water, peach flavoured': '',
    'honey roast ham': '',
    'soya and rapeseed oil': '',
    'cabbage roll': '',
    'alfredo sauce': 'onion-garlic lactose fatty',
    'pint of water': '',
    'Thai basil': 'spicy',
    'spring onion, green part': '',
    'crisp pear': 'fructose sorbitol',
    'rhubarb crisp': 'wheat fatty',
    'teff pancakes': 'lactose',
    'almond flour muffin': 'fatty',
  });
  assert.ok(isGuess(chance('yoghurt cake', 'lactose')));
  for (const name of ['bagel dip', 'tortilla']) assert.ok(isGuess(chance(name, 'wheat')), name);
});

test('what takes the place of garlic or milk rules it out', () => {
  holds({
    'stir fry with garlic oil': '',
    'soup with garlic-infused oil': '',
    cornflakes: 'lactose',
    'porridge with water': '',
    'walnut milk': '',
    'coconut milk ice cream': '',
    'Custard, vanilla, lactose free': '',
    'Schär, Blorf, white bread': '',
  });
});

test('a food that only lends its name is not eaten, in Dutch compounds too', () => {
  holds({
    amandelpasta: '',
    volkorenpasta: 'wheat',
    bierkaas: '',
    wijnbladeren: '',
    sojavla: '',
    'rye whisky': 'alcohol',
    'hot dog bun': 'wheat',
    'collard wrap': '',
    'butter for toast': '',
    'rice for dinner': '',
    'buckwheat chia crepe': 'lactose',
    'chocolate muffin': 'wheat fatty',
  });
});

test('bread, pasta and milk are only likely beside an unknown brand, or what they are imitated with', () => {
  for (const name of ['Blorf bread', 'courgette pasta', 'almond crackers', 'bloemkoolcouscous'])
    assert.equal(chance(name, 'wheat'), 0.9, name);
  for (const name of ['Blorf yoghurt', 'banana ice cream']) assert.equal(chance(name, 'lactose'), 0.9, name);
  for (const name of ['white bread', 'onion bagel', 'tuna pasta'])
    assert.equal(chance(name, 'wheat'), 1, name);
});

test('the name of a preparation, a cut or a repaired word leaves the recipe open', () => {
  for (const name of ['coconut squares', 'orange dream', 'apricot chops', 'bananna', 'blorf tea', 'potatoes'])
    assert.ok(chance(name, 'wheat') > 0 && chance(name, 'lactose') > 0, name);
  assert.ok(onion('crackers') > 0);
  for (const name of ['apple slices', 'frozen mango', 'groene thee'])
    assert.equal(chance(name, 'lactose'), 0, name);
  holds({ 'hot cocoa': 'lactose', 'milky tea': 'lactose', 'hot chocolate with water': '' });
  assert.ok(onion('salmon with dill') > onion('salmon with potatoes'));
});

test('a description after a comma belongs to the food before it', () => {
  holds({
    'bagel, seasoned': 'wheat',
    'dark chocolate, Mexican style': '',
    'chicken, marinated': 'onion-garlic',
  });
});

test('light, mild and alcohol-free speak of their own food alone', () => {
  holds({
    'light mayo': '',
    'halfvolle mayonaise': '',
    'magere ham en friet': 'fatty',
    'mild cheddar, vindaloo': 'onion-garlic spicy',
  });
});

test('a free-from range, or a leading gluten-free, reaches the food that it is said of', () => {
  holds({
    'Tesco free from bread': '',
    'gluten-free lemon and basil penne': '',
    'gluten-free oats and toast': 'wheat',
  });
  assert.equal(readMealName('free from bread').kind, 'bread');
});

test('a dish from someone else’s kitchen keeps its onion, whatever the user cooks', () => {
  readsAs((name) => readMealName(name).onionBesidesCook >= LIKELY, {
    "Blorf's marinara sauce": true,
    'Mum’s lasagne': true,
    'soep bij vrienden': true,
    falafel: true,
    "shepherd's pie": false,
    "taco's met kip": false,
    "homemade Blorf's soup": false,
  });
});

test('a dose, a dosage form or the ending of a drug makes a medicine', () => {
  readsAs((name) => readMealName(name).kind === 'medicine', {
    'Blorf 20mg': true,
    'Garlic, odourless, 500 mg': true,
    atorvastatine: true,
    'garlic capsules': true,
    'vitamin water': false,
    'coffee 95 mg': false,
    'blorf 5 mg with toast': false,
    sardine: false,
    bouillontablet: false,
  });
});
