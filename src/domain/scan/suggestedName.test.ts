import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLabel } from '../labels/readLabel';
import { suggestedName } from './suggestedName';

for (const [text, name] of Object.entries({
  'Romige tomatensoep\nIngrediënten: water, tomaat, room': 'Romige tomatensoep',
  '400 g e\nNL: PINDAKAAS.\nINGREDIËNTEN: pinda, zout': 'pindakaas',
  'Organic\nIngredients: oats, raisins': 'oats, raisins',
  'Ingrediënten: water, _tomaten_ 30,5%, ui*, zout, wor-\ntel, prei.': 'tomaten, ui, wortel',
  'lngredients: Chocolate (Sugar, Cocoa [Mass, Butter]), Xqzrt, Rice\nFlour, Egg (3%)':
    'chocolate, rice flour, egg',
  'Suitable for vegetarians\nIngredients: rice, salt': 'rice, salt',
  'Mild curry paste\nKeep refrigerated\nIngredients: rice': 'Mild curry paste',
  'rice, salt': 'rice, salt',
  'rice\ncarrot\negg\nleek': 'rice, carrot, egg',
  '.': null,
}))
  test(`${JSON.stringify(text)} goes by ${name}`, () => assert.equal(suggestedName(readLabel(text)), name));
