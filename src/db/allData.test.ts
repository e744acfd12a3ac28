import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { readBackup, writeBackup } from '../domain/backup/backupFile';
import { migratedDatabase, openTestDatabase } from '../testing/sqlite';
import { aUsedPhone } from '../testing/usedPhone';
import { deleteEverything, replaceUserData, selectUserData } from './allData';
import { inTransaction } from './database';
import { migrate } from './migrations/migrate';

test('export, delete and restore give back identical data at 30,000 entries', async () => {
  const phone = aUsedPhone({ entries: 30_000, scans: 1000 });
  const db = await migratedDatabase();
  await replaceUserData(db, phone);
  const file = writeBackup({ ...phone, ...(await selectUserData(db)) });

  await deleteEverything(db);
  const read = readBackup(file);
  assert.ok('backup' in read);
  await replaceUserData(db, read.backup);
  assert.deepEqual({ ...phone, ...(await selectUserData(db)) }, phone);
});

test('deleting everything empties every table there is', async () => {
  const db = await migratedDatabase();
  await replaceUserData(db, aUsedPhone({ entries: 16, scans: 4 }));
  await deleteEverything(db);
  for (const { name } of await db.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  )) {
    assert.deepEqual(await db.getAllAsync(`SELECT * FROM ${name}`, []), [], name);
  }
});

test('a restore that fills the disk keeps the data that was there', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'restore-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const db = openTestDatabase(join(folder, 'app.db'));
  await migrate(db);
  await replaceUserData(db, aUsedPhone({ entries: 16, scans: 4 }));
  const before = await selectUserData(db);

  await db.execAsync(`PRAGMA max_page_count = ${readFileSync(join(folder, 'app.db')).length / 4096 + 10}`);
  const restore = inTransaction(db, () => replaceUserData(db, aUsedPhone({ entries: 5000, scans: 4 })));
  await assert.rejects(restore, /full/);
  assert.deepEqual(await selectUserData(db), before);
  db.close();
});
