import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { checkProducts } from './checkProducts';
import { readRows } from './readRows';

const check = (file: string | Buffer) => checkProducts(readRows(Buffer.from(file)));

const NAME = 'Crème brûlée';
const TEXT = 'Room, suiker, eieren en pinda’s; geëmulgeerde olie (1,5%)';
const PRODUCT = { barcode: '00036000291452', productName: NAME, ingredientsText: TEXT, language: undefined };
const CLEAN = `barcode,name,text\n036000291452,${NAME},"${TEXT}"\n`;

for (const [form, file] of Object.entries({
  'plain CSV': CLEAN,
  'a byte-order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
  'Windows-1252': Buffer.from(CLEAN.replace('’', '\x92'), 'latin1'),
  'UTF-16 with tabs': Buffer.from(`\ufeffEAN\tName\tIngredients\n036000291452\t${NAME}\t${TEXT}`, 'utf16le'),
  'a Dutch sheet under a title': `sep=;\nOnze producten, 2027;;\n;;\nIngrediënten;Naam;Streepjescode\n"${TEXT}";${NAME};036000291452\n;;\n`,
  'a lost leading zero': CLEAN.replace('036', '36'),
  'a barcode saved as a decimal': CLEAN.replace('452', '452.0'),
  'a barcode kept as a formula': CLEAN.replace('036000291452', '="036000291452"'),
  'the same row twice': `${CLEAN}0036000291452,${NAME},"${TEXT}"`,
  'JSON Lines with nested records': JSON.stringify({
    code: '036000291452',
    product_name: NAME,
    ingredients: [{ id: 'en:milk' }],
    ingredients_text: TEXT,
  }),
  'JSON Lines': `\n${JSON.stringify({ id: 7, barcode: 36000291452, name: NAME, text: TEXT })}\r\n`,
})) {
  test(`reads ${form}`, () => assert.deepEqual(check(file), { products: [PRODUCT], refusals: [] }));
}

for (const [row, cause] of [
  ['9520001000011,Name,rice', /check digit/],
  ['95200,Name,rice', /8, 12 or 13 digits/],
  ['9.52E+12,Name,rice', /rounded/],
  [',Name,rice', /no barcode/],
  ['2112345002507,Name,rice', /shop's own code/],
  ['9520001000010,,N/A', /neither a name nor ingredients/],
  ['9520001000010,Soup,water, onion', /more cells than the header/],
] as const) {
  test(`refuses the row "${row}" by its number, and keeps the others`, () => {
    const { products, refusals } = check(`${CLEAN}\n${row}`);
    assert.deepEqual(products, [PRODUCT]);
    assert.equal(refusals.length, 1);
    assert.match(refusals[0]!, /^Row 4 is refused/);
    assert.match(refusals[0]!, cause);
  });
}

for (const [header, row, cause] of [
  ['barcode,name,text,language', '9520001000027,Soep,Rijst,ui', /"ui" is not Dutch or English/],
  ['barcode,name,text,language', '9520001000027,Soep,Rijst,enzymen', /"enzymen" is not Dutch or English/],
  ['barcode,name,text,brand,size', '9520001000027,Soep,Rijst,zout,ui', /seems to go on in "ui"/],
  ['barcode;text;name', '9520001000027;Rijst;knoflook', /seems to go on in "knoflook"/],
  ['barcode,name,text,brand', '9520001000027,Soep, mild,"rijst, ui"', /seems to go on in "rijst, ui"/],
] as const) {
  test(`refuses "${row}", whose list runs on into the next columns`, () => {
    const { products, refusals } = check(`${header}\n${row}`);
    assert.deepEqual(products, []);
    assert.match(refusals[0]!, cause);
  });
}

test('keeps a list that is whole, whatever the next columns hold', () => {
  const { products, refusals } = check(
    `barcode,text,name,language
9520001000010,"Rijst",Crackers voor bij uiensoep,nl-BE
9520001000027,Melk,Volle melk,Nederlands
9520001000034,"rice, salt",Onion crackers,English
9520002000019,Rice,Basmati,`,
  );
  assert.deepEqual(refusals, []);
  assert.deepEqual(
    products.map(({ language }) => language),
    ['nl', 'nl', 'en', undefined],
  );
  assert.deepEqual(check('barcode;text;name\n9520001000034;rice, salt;Onion crackers').refusals, []);
});

test('reads Windows-1252 as that, however few accents it has', () => {
  const list = 'suiker, maïszetmeel, salmiak';
  const { products } = check(Buffer.from(`barcode,name,text\n9520001000010,X,"${list}"`, 'latin1'));
  assert.equal(products[0]?.ingredientsText, list);
});

test('refuses both rows that give one barcode different lists', () => {
  const { products, refusals } = check(`${CLEAN}036000291452,${NAME},rice`);
  assert.deepEqual(products, []);
  assert.deepEqual(
    refusals.map((refusal) => refusal.slice(0, 5)),
    ['Row 2', 'Row 3'],
  );
});

test('refuses a whole file with the cause', () => {
  assert.throws(() => check('036000291452,Name,rice'), /No header row/);
  assert.throws(() => check(`${CLEAN}9520001000010,"Soup,rice\n9520001000027,Name,rice`), /Row 3 .* quote/);
  assert.throws(() => check(CLEAN + '9520001000010,Name,rice\n'.repeat(5000)), /5001 rows/);
  assert.equal(check(CLEAN + '9520001000010,Name,rice\n'.repeat(4999)).products.length, 2);
});

test('the command writes the file, and leaves it when a later run fails', (context) => {
  const folder = mkdtempSync(join(tmpdir(), 'products-'));
  context.after(() => rmSync(folder, { recursive: true }));
  const [input, output] = [join(folder, 'in.csv'), join(folder, 'out.json')];
  const run = (file: string) => {
    writeFileSync(input, file);
    const args = ['--import', 'tsx', join(__dirname, 'build.ts'), input, '--out', output];
    return spawnSync(process.execPath, args, { encoding: 'utf8' });
  };

  assert.equal(run(CLEAN).status, 0);
  const failed = run('barcode,name,text\n123,Name,rice');
  assert.equal(failed.status, 1);
  assert.match(failed.stderr, /Row 2 is refused[^]*no usable product[^]*unchanged/);
  assert.equal(JSON.parse(readFileSync(output, 'utf8'))[0].ingredientsText, TEXT);
  assert.deepEqual(readdirSync(folder), ['in.csv', 'out.json']);
});
