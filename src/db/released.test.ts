import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { readBackup } from '../domain/backup/backupFile';
import { exportedSettingsOf, settingsSchema } from '../domain/settings';
import { NO_USER_DATA } from '../testing/builders';
import * as firstRelease from '../testing/released/1.0.0/contents';
import * as secondRelease from '../testing/released/2.0.0/contents';
import { migratedDatabase, openTestDatabase } from '../testing/sqlite';
import { replaceUserData, selectUserData } from './allData';
import { selectDishesNamed } from './dishes';
import { selectEntriesBetween, selectMealsNamedLike } from './entries';
import { migrate } from './migrations/migrate';
import { selectHistoryPage } from './scans';
import { selectSettings } from './settings';

const RELEASES = { '1.0.0': firstRelease, '2.0.0': secondRelease };

const fixture = (release: string, name: string) =>
  readFileSync(join(__dirname, '../testing/released', release, name));
const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

async function openReleasedDatabase(release: string, t: TestContext) {
  const folder = mkdtempSync(join(tmpdir(), 'released-'));
  writeFileSync(join(folder, 'phone.db'), gunzipSync(fixture(release, 'phone.db.gz')));
  const db = openTestDatabase(join(folder, 'phone.db'));
  t.after(() => {
    db.close();
    rmSync(folder, { recursive: true });
  });
  await migrate(db);
  return db;
}

for (const [release, { settings, exportedSettings, exportedAt, ...tables }] of Object.entries(RELEASES)) {
  const userData = { ...NO_USER_DATA, ...tables };

  test(`the database of ${release} opens with every field and setting`, async (t) => {
    const db = await openReleasedDatabase(release, t);
    assert.deepEqual(await selectUserData(db), userData);
    assert.deepEqual(await selectSettings(db), settings);
    const known = settingsSchema.partial();
    assert.deepEqual(known.decode(known.encode(await selectSettings(db))), settings);
  });

  test(`the rows of ${release} are still found by name and search`, async (t) => {
    const db = await openReleasedDatabase(release, t);
    assert.deepEqual(idsOf(await selectMealsNamedLike(db, 'TOMATEN', 5)), ['meal-linked']);
    assert.deepEqual(idsOf(await selectHistoryPage(db, { terms: ['echalote'], after: null, size: 5 })), [
      'scan-photographed',
    ]);
  });

  test(`the export of ${release} restores with every field`, async () => {
    const read = readBackup(fixture(release, 'export.json').toString());
    assert.ok('backup' in read);
    assert.deepEqual(
      { ...read.backup },
      { exportedAt, ...exportedSettingsOf({}), ...exportedSettings, ...userData },
    );

    const db = await migratedDatabase();
    await replaceUserData(db, read.backup);
    assert.deepEqual(await selectUserData(db), userData);
  });
}

test('the rows of 1.0.0 keep their day, and are found without case or accents', async (t) => {
  const db = await openReleasedDatabase('1.0.0', t);
  assert.deepEqual(idsOf(await selectEntriesBetween(db, 20_603, 20_603)), [
    'symptom-fine',
    'symptom-stool-only',
    'stress',
  ]);
  assert.deepEqual(idsOf(await selectMealsNamedLike(db, 'CREME', 5)), ['meal-doubtful']);
  assert.deepEqual(await selectDishesNamed(db, ['rijst']), [firstRelease.dishes[2]]);
});
