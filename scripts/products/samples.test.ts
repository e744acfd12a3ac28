import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FODMAP_GROUPS } from '../../src/domain/fodmapGroups';
import { readLabel } from '../../src/domain/labels/readLabel';
import { LANGUAGES } from '../../src/domain/language';
import { isSampleBarcode, samplesAmong } from '../../src/domain/scan/productLookup';
import { assess } from '../../src/domain/scoring/assess';
import { VERDICTS } from '../../src/domain/scoring/assessment';
import { levelsOf } from '../../src/domain/scoring/tolerances';
import { readSamples } from './readSamples';

const { products, refusals } = readSamples();

test('about sixty samples are named as samples, under the example prefix', () => {
  assert.deepEqual(refusals, []);
  assert.ok(products.length >= 60);
  for (const { barcode, productName = '', language } of products) {
    assert.ok(isSampleBarcode(barcode), barcode);
    assert.match(productName, language === 'nl' ? /^Voorbeeld: / : /^Sample: /);
  }
});

for (const language of LANGUAGES) {
  test(`the ${language} samples cover every group and verdict, and a name without a list`, () => {
    const assessments = samplesAmong(products, language).map(({ ingredientsText = '' }) =>
      assess(readLabel(ingredientsText), levelsOf([])),
    );
    const groups = assessments.flatMap(({ matches }) =>
      matches.filter((match) => match.certain).map((match) => match.group),
    );
    assert.deepEqual(new Set(groups), new Set(FODMAP_GROUPS));
    assert.deepEqual(new Set(assessments.map(({ verdict }) => verdict)), new Set(VERDICTS));
    assert.ok(assessments.some(({ verdict, uncertain }) => uncertain && verdict !== 'unknown'));
    assert.ok(products.some((product) => product.language === language && !product.ingredientsText));
  });
}
