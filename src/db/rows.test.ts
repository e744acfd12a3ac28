import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { readBackup, writeBackup } from '../domain/backup/backupFile';
import { TABLE_NAMES, tableNamed } from '../domain/backup/userTables';
import { diaryEntrySchema, ENTRY_TYPES } from '../domain/diary/entries';
import { migratedDatabase } from '../testing/sqlite';
import { aUsedPhone } from '../testing/usedPhone';
import { columnsOf, rowAsJson } from './columns';
import { selectAllRows, upsertRows } from './rows';

const phone = aUsedPhone({ entries: 40, scans: 4, now: Date.UTC(2027, 0, 6) });
const namesOf = (rows: { name: string }[]) => rows.map(({ name }) => name).sort();

test('the migrated database has the registered tables, the settings and no others', async () => {
  const db = await migratedDatabase();
  assert.deepEqual(
    namesOf(await db.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'", [])),
    [...TABLE_NAMES, 'settings'].sort(),
  );
});

for (const name of TABLE_NAMES) {
  test(`the columns and key of ${name} are those of its schema`, async () => {
    const db = await migratedDatabase();
    const columns = await db.getAllAsync<{ name: string; pk: number }>(`PRAGMA table_info(${name})`, []);
    assert.deepEqual(namesOf(columns), columnsOf(name).sort());
    assert.deepEqual(namesOf(columns.filter(({ pk }) => pk)), [tableNamed(name).key]);
  });

  test(`${name} come back whole from the database and from an export`, async () => {
    assert.notEqual(phone[name].length, 0, `aUsedPhone needs a row of ${name}`);
    const db = await migratedDatabase();
    await upsertRows(db, name, phone[name]);
    const stored = await selectAllRows(db, name);
    assert.deepEqual(stored, phone[name]);
    assert.deepEqual(readBackup(writeBackup({ ...phone, [name]: stored })), { backup: phone });
  });
}

test('every type of entry has a schema, and takes part in that round trip', () => {
  const types = new Set(ENTRY_TYPES);
  assert.deepEqual(new Set(diaryEntrySchema.options.map(({ shape }) => shape.type.value)), types);
  assert.deepEqual(new Set(phone.entries.map(({ type }) => type)), types);
});

test('a field that would come back changed is refused', () => {
  for (const field of [z.string().optional(), z.string().default(''), z.date()])
    assert.throws(() => rowAsJson(z.object({ field })), /No column holds/);
});
