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
    inShop: ['021234567890', '041234567890', '41234567890', '21234567890', '201234567890', '291234567890'],
    book: ['977123456700', '978030640615', '979123456789'],
    coupon: ['51234567890', '980123456789', '984123456789', '991234567890'],
    product: ['2012345', '0012340', '9781234', '501234567890', '191234567890', '301234567890'],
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
  const codes = fc.stringMatching(/^([1-9]\d{6}|\d{11}|\d{12})$/).map(whole);
  fc.assert(
    fc.property(codes, fc.nat(), fc.integer({ min: 1, max: 9 }), (code, position, slip) => {
      assert.deepEqual(parseBarcode(printedDigits(code.padStart(14, '0'))), parseBarcode(code));
      const mistyped = [...code].map((digit, at) =>
        at === position % code.length ? (+digit + slip) % 10 : digit,
      );
      // Eight digits that start with a zero have a second chance, as a UPC-E.
      fc.pre(code.length > 8 || mistyped[0] !== 0);
      assert.deepEqual(parseBarcode(mistyped.join('')), { fault: 'checkDigit' });
    }),
    { seed: 1 },
  );
});

const keyOf = (...report: Parameters<typeof parseBarcode>) => {
  const barcode = parseBarcode(...report);
  return 'key' in barcode ? barcode.key : null;
};

test('a UPC-E is the product of its UPC-A, typed or read', () => {
  const pairs = {
    '04252614': '042100005264',
    '01234531': '012300000451',
    '01234543': '012340000053',
    '01234565': '012345000065',
  };
  for (const [upcE, upcA] of Object.entries(pairs)) {
    assert.equal(keyOf(upcE), `00${upcA}`);
    assert.equal(keyOf(upcE, 'upcE'), `00${upcA}`);
  }
  assert.deepEqual(parseBarcode('04252615'), { fault: 'checkDigit' });
});

test('eight digits that are valid both ways go by their symbol, and name the other key', () => {
  const [asUpcE, asEan8] = ['00012345000065', '00000001234565'];
  assert.deepEqual(parseBarcode('01234565'), { key: asUpcE, kind: 'product', twinKey: asEan8 });
  assert.deepEqual(parseBarcode('01234565', 'ean8'), { key: asEan8, kind: 'product', twinKey: asUpcE });
  assert.equal(keyOf('00123457'), '00000000123457');
  assert.equal(keyOf('00123457', 'upcE'), '00001234000057');
});

test('a GS1 link or DataMatrix is the product of its EAN', () => {
  const KEY = '09520001000010';
  const codes = [
    `https://id.gs1.org/01/${KEY}`,
    `HTTPS://BRAND.EXAMPLE/01/${KEY}/10/AB%2F1/21/7?17=271231`,
    `https://brand.example/nl/01/info/01/${KEY}/#top`,
    `http://brand.example/01/${KEY.slice(1)}`,
    `01${KEY}`,
    `\x1d01${KEY}1727123110AB1\x1d217`,
    `]d201${KEY}3103000250`,
    `\x1d10AB01\x1d1727123101${KEY}`,
    `(17)271231(01)${KEY}(10)AB1`,
  ];
  for (const code of codes) assert.equal(keyOf(code, 'square'), KEY, code);
  assert.equal(keyOf(` https://id.gs1.org/01/${KEY}\n`), KEY);
  assert.equal(keyOf(`01${whole('9952000100001')}`, 'square'), whole('9952000100001'));
});

test('any other square code is no product', () => {
  const codes = [
    'https://brand.example/win',
    '9520001000010',
    'https://brand.example/?next=/01/09520001000010',
    'https://brand.example/2027/01/09520001000010/news',
    'https://id.gs1.org/01/09520001000011',
    'https://id.gs1.org/01/095200010000100',
    '100109520001000010',
    'WIFI:S:0109520001000010;;',
  ];
  for (const code of codes) assert.equal(keyOf(code, 'square'), null, code);
});
