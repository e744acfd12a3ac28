import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkDigitOf, parseBarcode, printedDigits } from './barcode';

const whole = (digits: string) => digits + checkDigitOf(digits);

test('UPC-A, its EAN-13 form and its key are one product', () => {
  for (const spelling of ['036000291452', '0036000291452', '00036000291452'])
    assert.deepEqual(parseBarcode(spelling), { key: '00036000291452', kind: 'product' });
});

test('a code is read as people type and paste it', () => {
  const spellings = [
    '9 520001 000010',
    ' 9-520001–000010\n',
    '9\u00a0520001\u200b000010 >',
    '\u202a9.520001.000010\u202c',
    '９５２０００１００００１０',
  ];
  for (const typed of spellings)
    assert.deepEqual(parseBarcode(typed), { key: '09520001000010', kind: 'product' });
});

test('a fault is named', () => {
  assert.deepEqual(parseBarcode('952000100001O'), { fault: 'characters' });
  assert.deepEqual(parseBarcode('952 000'), { fault: 'length', digitCount: 6 });
  assert.deepEqual(parseBarcode('95200010000100'), { fault: 'length', digitCount: 14 });
  assert.deepEqual(parseBarcode(''), { fault: 'length', digitCount: 0 });
  assert.deepEqual(parseBarcode('9520001000011'), { fault: 'checkDigit' });
});

test('the prefix gives the kind, except in an EAN-8', () => {
  const starts = {
    inShop: ['021234567890', '21234567890', '201234567890', '291234567890'],
    book: ['977123456700', '978030640615', '979123456789'],
    coupon: ['51234567890', '980123456789', '984123456789', '991234567890'],
    product: ['2012345', '0212345', '9781234', '501234567890', '191234567890', '301234567890'],
  };
  for (const [kind, codes] of Object.entries(starts))
    for (const code of codes.map(whole))
      assert.deepEqual(parseBarcode(code), { key: code.padStart(14, '0'), kind }, code);
});

test('a key is printed as on the pack', () => {
  for (const digits of ['95200002', '00123457', '036000291452', '9520001000010'])
    assert.equal(printedDigits(digits.padStart(14, '0')), digits);
});

test('any one wrong digit is caught, and printing a key loses nothing', () => {
  const codes = fc.stringMatching(/^(\d{7}|\d{11}|\d{12})$/).map(whole);
  fc.assert(
    fc.property(codes, fc.nat(), fc.integer({ min: 1, max: 9 }), (code, position, slip) => {
      assert.deepEqual(parseBarcode(printedDigits(code.padStart(14, '0'))), parseBarcode(code));
      const mistyped = [...code].map((digit, at) =>
        at === position % code.length ? (+digit + slip) % 10 : digit,
      );
      assert.deepEqual(parseBarcode(mistyped.join('')), { fault: 'checkDigit' });
    }),
    { seed: 1 },
  );
});
