import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { readBackup } from '../domain/backup/backupFile';
import { settingsSchema } from '../domain/settings';
import { NO_USER_DATA } from '../testing/builders';
import * as contents from '../testing/release1/contents';
import { migratedDatabase, openTestDatabase } from '../testing/sqlite';
import { replaceUserData, selectUserData } from './allData';
import { selectDishesNamed } from './dishes';
import { selectEntriesBetween, selectMealsNamedLike } from './entries';
import { migrate } from './migrations/migrate';
import { selectHistoryPage } from './scans';
import { selectSettings } from './settings';

const { settings, ...tables } = contents;
const userData = { ...NO_USER_DATA, ...tables };
const fixture = (name: string) => readFileSync(join(__dirname, '../testing/release1', name));
const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

async function openReleasedDatabase(t: TestContext) {
  const folder = mkdtempSync(join(tmpdir(), 'release1-'));
  writeFileSync(join(folder, 'phone.db'), gunzipSync(fixture('phone.db.gz')));
  const db = openTestDatabase(join(folder, 'phone.db'));
  t.after(() => {
    db.close();
    rmSync(folder, { recursive: true });
  });
  await migrate(db);
  return db;
}

test("the first release's database opens with every field and setting", async (t) => {
  const db = await openReleasedDatabase(t);
  assert.deepEqual(await selectUserData(db), userData);
  assert.deepEqual(await selectSettings(db), settings);
  const known = settingsSchema.partial();
  assert.deepEqual(known.decode(known.encode(await selectSettings(db))), settings);
});

test("the first release's rows are still found by day, name and search", async (t) => {
  const db = await openReleasedDatabase(t);
  assert.deepEqual(idsOf(await selectEntriesBetween(db, 20_603, 20_603)), [
    'symptom-fine',
    'symptom-stool-only',
    'stress',
  ]);
  assert.deepEqual(idsOf(await selectMealsNamedLike(db, 'CREME', 5)), ['meal-doubtful']);
  assert.deepEqual(await selectDishesNamed(db, ['rijst']), [userData.dishes[2]]);
  assert.deepEqual(idsOf(await selectHistoryPage(db, { terms: ['echalote'], after: null, size: 5 })), [
    'scan-photographed',
  ]);
});

test("the first release's export restores with every field", async () => {
  const read = readBackup(fixture('export.json').toString());
  assert.ok('backup' in read);
  const chosen = { language: 'nl', summaryOmitsNotes: null, hiddenTags: null };
  assert.deepEqual({ ...read.backup }, { exportedAt: 1_780_400_000_000, ...chosen, ...userData });

  const db = await migratedDatabase();
  await replaceUserData(db, read.backup);
  assert.deepEqual(await selectUserData(db), userData);
});
