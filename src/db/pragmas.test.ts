import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { openTestDatabase } from '../testing/sqlite';
import { migrate } from './migrations/migrate';
import { PRAGMAS } from './pragmas';
import { selectSettings, upsertSettings } from './settings';

test('a connection that a reload left open does not lock out the next', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'reload-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const launch = async () => {
    const db = openTestDatabase(join(folder, 'phone.db'));
    t.after(db.close);
    await db.execAsync(PRAGMAS);
    await migrate(db);
    return db;
  };

  await upsertSettings(await launch(), { language: 'nl' });
  const afterReload = await launch();
  await upsertSettings(afterReload, { onboardedAt: 1 });
  assert.deepEqual(await selectSettings(afterReload), { language: 'nl', onboardedAt: 1 });
});
