import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reads } from '../../../testing/labelReads';
import { readLabel } from '../readLabel';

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

reads('a statement that closes with "and" or its verb runs to that end', {
  'rice. May contain nuts, milk and honey.': '',
  'rice. May contain traces of garlic, onion.': '',
  'rijst. Kan sporen van ei, ui, prei bevatten.': '',
  'rice, made where they may contain egg, milk and celery, honey': 'honey',
  'rice. Contains wheat and milk ingredients.': '',
  'rice. May contain nuts, garlic': 'garlic',
});

reads('a claim at the end of a sentence covers all its foods', {
  'rijst. Ui- en knoflookvrij.': '',
  'rijst. Gluten-, tarwe- en lactosevrij.': '',
  'rice. Low FODMAP, onion & garlic free.': '',
  'rice. Milk and wheat may be present.': '',
  'rice. Onion, salt, oil and sugar free.': 'onion',
  'rice. Onion, gluten free.': 'onion',
  'milk, egg and gluten free': 'milk',
});

reads('in a list, "without" a part or a plain food ends at "and"', {
  'olijven zonder pit en knoflook': 'garlic',
  'olives without stones and garlic, salt': 'garlic',
  'saus zonder ui en knoflook, zout': '',
  'tomaat zonder zout of knoflook': '',
});

reads('a limit on lactose is no lactose', {
  'melk, lactase. Lactosegehalte minder dan 0,01%.': '',
  'milk (lactose <0.1 g/100 ml)': '',
  'cheese. Less than 0.01% lactose.': '',
  'yoghurt zonder lactose, suiker': '',
  'sugar, less than 2% lactose': 'lactose',
  'suiker, lactose 0,1%': 'lactose',
});

reads('instructions and sales talk after the list are left out', {
  'rijst. Bereiding: fruit de ui, voeg water toe, roer de melk erdoor.': '',
  'rijst. Zelf toevoegen: 1 ui, 250 g champignons, 100 ml melk.': '',
  'rice. Chop the onion. Stir in the milk.': '',
  'rice. A great alternative to wheat pasta.': '',
  'rice. Nutrition: 30 g with 125 ml skimmed milk': '',
});

reads('but no list is taken for them', {
  'rice. The sauce has garlic in it.': 'savoury-preparation garlic',
  'rice. The filling is made of milk.': 'milk',
  'Rijstwafel. Met een laagje honing aan de bovenkant.': 'honey',
  'verwerkt eucheumawier, melk': 'milk',
  'This is a bar with honey': 'honey',
  'rice. Stir fry vegetables with garlic': 'savoury-preparation garlic',
  'rice. Meat alternative with onion': 'onion',
  'rice. Pork chop with onion': 'onion',
  'rice. Spice mix with garlic': 'spices garlic',
  'rijst. Bereiding: ui, zout': 'onion',
  'rice. This is our recipe, milk, sugar': 'milk',
  'rice. Stir the rice, 20% milk': 'milk',
  'rice. This is the wheat flour sugar oil egg yeast salt': 'wheat',
});

reads('a stray full stop does not end "may contain"', {
  'rice. May contain egg, mustard. wheat and milk.': '',
  'rice. May contain egg and mustard. Wheat, milk.': 'wheat milk',
  'rice. May contain egg. Wheat, sugar.': 'wheat',
  'May contain egg. Wheat, milk.': 'wheat milk',
});

reads('a table ends at a trigger that is no row of it', {
  'rice. Fat 2 g, lactose 1 g, fibre 3 g, salt 1 g': '',
  'rice. Fat 2 g, salt 1 g, garlic, oil 5 g': 'garlic',
});

test('what a jam says of its fruit is no ingredient', () => {
  for (const text of [
    'frambozen, suiker. Bereid met 50 g vruchten per 100 g.',
    'rhubarb, sugar. Prepared with 35g of fruit per 100g.',
  ])
    assert.deepEqual(readLabel(text).unmatchedTokens, [], text);
});
