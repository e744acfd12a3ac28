import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestDatabase } from '../../testing/sqlite';
import { migrate } from './migrate';

const FIRST = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept');";
const SECOND = 'ALTER TABLE notes ADD COLUMN day INTEGER;';

async function afterFirst() {
  const db = openTestDatabase();
  await migrate(db, [FIRST]);
  return { db, notes: () => db.getAllAsync('SELECT * FROM notes', []) };
}

test('runs only the migrations that a database has not had', async () => {
  const { db, notes } = await afterFirst();
  await migrate(db, [FIRST, SECOND]);
  await migrate(db, [FIRST, SECOND]);
  assert.deepEqual(await notes(), [{ text: 'kept', day: null }]);
});

test('a migration that fails halfway changes nothing, and can run again', async () => {
  const { db, notes } = await afterFirst();
  await assert.rejects(migrate(db, [FIRST, SECOND, 'DELETE FROM notes; SELECT * FROM missing;']), /missing/);
  assert.deepEqual(await notes(), [{ text: 'kept' }]);
  await migrate(db, [FIRST, SECOND]);
  assert.deepEqual(await notes(), [{ text: 'kept', day: null }]);
});

test('a database from a newer version is refused and left alone', async () => {
  const { db, notes } = await afterFirst();
  await assert.rejects(migrate(db, []), { reason: 'newerVersion' });
  assert.deepEqual(await notes(), [{ text: 'kept' }]);
});
