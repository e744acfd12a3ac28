import assert from 'node:assert/strict';
import { test } from 'node:test';
import { samplesAmong, type BundledProduct } from './productLookup';
import { openScan, withAnswer } from './scanLists';

const product = (barcode: string, language?: 'nl' | 'en'): BundledProduct => ({
  barcode,
  language,
  productName: 'A name',
  ingredientsText: 'water',
});

test("samples are in the user's language, or else whatever the file has with a name and a list", () => {
  const [dutch, plain] = [product('1', 'nl'), product('2')];
  const file = [dutch, plain, { barcode: '3', productName: 'No list', language: 'en' } as const];
  assert.deepEqual(samplesAmong(file, 'nl'), [dutch]);
  assert.deepEqual(samplesAmong(file, 'en'), [dutch, plain]);
});

test("a lookup's overlong list is cut, and the scan says so", () => {
  const scan = withAnswer(openScan('id', 1, '09529999999993'), { ingredientsText: 'rice, '.repeat(600) });
  assert.deepEqual([scan.status, scan.ingredientsText.length, scan.textWasCut], ['ready', 3000, true]);
});
