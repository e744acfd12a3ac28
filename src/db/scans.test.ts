import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listedIn } from '../domain/diary/listedContents';
import { productKeyOf } from '../domain/scan/productKey';
import type { Scan } from '../domain/scan/scan';
import { searchesFor } from '../domain/scan/search';
import { aMeal, aScan } from '../testing/builders';
import { migratedDatabase } from '../testing/sqlite';
import { upsertEntries } from './entries';
import { selectHistoryPage, upsertScans } from './scans';
import { selectStarredKeys, setStar } from './stars';
import { selectAllRows } from './rows';

async function found(scans: Scan[], typed: string) {
  const db = await migratedDatabase();
  await upsertScans(db, scans);
  const pages = searchesFor(typed).map((search) =>
    selectHistoryPage(db, { ...search, after: null, size: 10 }),
  );
  return (await Promise.all(pages)).flat().map(({ id }) => id);
}

const SCANS = [
  aScan({ id: 'dessert', createdAt: 4, productName: 'Crème Brûlée', ingredientsText: 'Room (30%), suiker' }),
  aScan({ id: 'nuts', createdAt: 3, productName: 'Mix', ingredientsText: "_pinda's_, zout" }),
  aScan({ id: 'upc', createdAt: 2, barcode: '00036000291452', ingredientsText: 'water, sugar' }),
  aScan({ id: 'soup', createdAt: 1, productName: 'Tomatensoep', ingredientsText: 'water, ui, room' }),
];

for (const [typed, ids] of Object.entries({
  '': ['dessert', 'nuts', 'upc', 'soup'],
  '  ': ['dessert', 'nuts', 'upc', 'soup'],
  'creme BRULEE': ['dessert'],
  RÖÖM: ['dessert', 'soup'],
  'room, soep': ['soup'],
  'room (30%)': ['dessert'],
  'pinda’s': ['nuts'],
  'pinda´s.': ['nuts'],
  '“room\u200b”–soep': ['soup'],
  '%': ['dessert'],
  _: ['nuts'],
  w_ter: [],
  "' OR 1 --": [],
  '0 36000-29145 2': ['upc'],
  '0036000291452': ['upc'],
  '29145': ['upc'],
  '0.36000.29145.2 >': ['upc'],
  '０３６０００２９１４５２': ['upc'],
  '36000 291': ['upc'],
  'https://id.gs1.org/01/00036000291452/10/A1': ['upc'],
  null: [],
})) {
  test(`a search for "${typed}" finds ${ids.join(', ') || 'nothing'}`, async () => {
    assert.deepEqual(await found(SCANS, typed), ids);
  });
}

test('pages lose and repeat no scan, also among scans of one instant', async () => {
  const db = await migratedDatabase();
  const scans = Array.from({ length: 10 }, (_, index) => aScan({ createdAt: Math.floor(index / 4) }));
  await upsertScans(db, scans);
  const seen: Scan[] = [];
  for (let page = 0; page < 5; page += 1)
    seen.push(...(await selectHistoryPage(db, { terms: [], after: seen.at(-1) ?? null, size: 3 })));
  assert.deepEqual(seen, scans.reverse());
});

const scansOf = (texts: string[]) =>
  texts.map((ingredientsText, age) => aScan({ id: ingredientsText, createdAt: 100 - age, ingredientsText }));

test('a whole word or its food comes before the start of a word, and that before a part', async () => {
  const texts = [
    'suiker, kruiden',
    'uitgelekte tomaat',
    'uienpoeder',
    'zout, _ui_.',
    'suiker, zilverui',
    'rijst',
  ];
  assert.deepEqual(await found(scansOf(texts), 'ui'), [texts[2], texts[3], texts[4], texts[1], texts[0]]);
});

test('a word is found where it broke over two lines', async () => {
  const texts = ['knof-\nlook', 'ui, knof\r\nlookpoeder', 'knof - look', '_knof_- look', 'knof\u00adlook'];
  assert.deepEqual((await found(scansOf(texts), 'knoflook')).sort(), [...texts].sort());
});

test('a UPC-E finds the scan of its UPC-A', async () => {
  assert.deepEqual(await found([aScan({ id: 'can', barcode: '00042100005264' })], '0 425261 4'), ['can']);
});

test("each product has one row, whatever a shop's code says, and its star follows a correction", async () => {
  const db = await migratedDatabase();
  const salad = { productName: 'Salad', ingredientsText: 'potato' };
  const typed = aScan({ id: 'typed', createdAt: 6 });
  await upsertScans(db, [
    aScan({ id: 'soup, old recipe', createdAt: 1, barcode: '09520001000027', ingredientsText: 'leek' }),
    aScan({ id: 'soup', createdAt: 2, barcode: '09520001000027' }),
    aScan({ id: 'small salad', createdAt: 3, barcode: '02112345001005', ...salad }),
    aScan({ id: 'salad', createdAt: 4, barcode: '02112345002507', ...salad }),
    aScan({ id: 'stew', createdAt: 5, barcode: '02112345002507', ingredientsText: 'beef' }),
    typed,
  ]);
  const rows = async (starred: boolean) =>
    (await selectHistoryPage(db, { terms: [], after: null, size: 9, starred, perProduct: true })).map(
      ({ id }) => id,
    );
  assert.deepEqual(await rows(false), ['typed', 'stew', 'salad', 'soup']);

  await setStar(db, productKeyOf(typed), true);
  await upsertScans(db, [{ ...typed, productName: 'Crackers' }]);
  assert.deepEqual(await rows(true), ['typed']);
});

test('a star leaves a name that no scan has any more, and stays with one that another still has', async () => {
  const db = await migratedDatabase();
  const [one, other] = [aScan({ id: 'one' }), aScan({ id: 'other' })];
  const renamed = { ...one, productName: 'Crackers' };
  await upsertScans(db, [one, other]);
  await setStar(db, productKeyOf(one), true);
  await upsertScans(db, [renamed]);
  assert.deepEqual(await selectStarredKeys(db), [one, renamed].map(productKeyOf).sort());

  await upsertScans(db, [{ ...other, productName: 'Crackers' }]);
  await setStar(db, productKeyOf(renamed), false);
  await upsertScans(db, [one, other]);
  assert.deepEqual(await selectStarredKeys(db), []);
});

async function mealAfter(scan: Scan, change: Partial<Scan>, logged = listedIn(scan)) {
  const db = await migratedDatabase();
  await upsertScans(db, [scan]);
  await upsertEntries(db, [aMeal({ ...logged, scanId: scan.id })]);
  await upsertScans(db, [{ ...scan, ...change }]);
  const [meal] = await selectAllRows(db, 'entries');
  return meal?.type === 'meal' && meal.groups;
}

test("a logged meal follows a name that changes what its scan's list says", async () => {
  const scan = aScan({ productName: null, ingredientsText: 'water, soybeans, wheat, salt' });
  assert.deepEqual(await mealAfter(scan, {}), ['fructans', 'GOS']);
  assert.deepEqual(await mealAfter(scan, { productName: 'Soy sauce' }), []);
});

test('a group that the first release let a user add to a scanned meal outlasts a harmless correction', async () => {
  const scan = aScan({ ingredientsText: 'rice,salt' });
  const withMilk = { groups: ['lactose'], doubtfulGroups: [], foodIds: [] } as const;
  const correction = { productName: 'Rice cakes', ingredientsText: 'rice, salt' };
  assert.deepEqual(await mealAfter(scan, correction, withMilk), ['lactose']);
});

test('the key under which a star is stored stays the same', () => {
  assert.equal(
    productKeyOf(aScan({ productName: 'Crème', ingredientsText: 'room, suiker' })),
    '727833486b97539a',
  );
});
