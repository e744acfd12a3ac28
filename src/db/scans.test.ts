import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Scan } from '../domain/scan/scan';
import { searchTermsOf } from '../domain/scan/search';
import { aScan } from '../testing/builders';
import { migratedDatabase } from '../testing/sqlite';
import { selectHistoryPage, upsertScans, warmUpSearch } from './scans';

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
  '%': ['dessert'],
  _: ['nuts'],
  w_ter: [],
  "' OR 1 --": [],
  '0 36000-29145 2': ['upc'],
  '0036000291452': ['upc'],
  '29145': ['upc'],
  null: [],
})) {
  test(`a search for "${typed}" finds ${ids.join(', ') || 'nothing'}`, async () => {
    const db = await migratedDatabase();
    await upsertScans(db, SCANS);
    await warmUpSearch(db);
    const found = await selectHistoryPage(db, { terms: searchTermsOf(typed), after: null, size: 10 });
    assert.deepEqual(
      found.map((scan) => scan.id),
      ids,
    );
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
