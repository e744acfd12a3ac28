import { DatabaseRefusal, inTransaction, type Database } from '../database';
import { settingsAndTolerances } from './001-settings-and-tolerances';
import { scansAndProducts } from './002-scans-and-products';
import { diary } from './003-diary';
import { noteTags } from './004-note-tags';

/** A released migration never changes. Add the next one instead. */
const MIGRATIONS: readonly string[] = [settingsAndTolerances, scansAndProducts, diary, noteTags];

export async function migrate(db: Database, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  const version =
    (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []))?.user_version ?? 0;
  if (version > migrations.length) throw new DatabaseRefusal('newerVersion');
  if (version === migrations.length) return;
  await inTransaction(db, () =>
    db.execAsync(`${migrations.slice(version).join('\n')} PRAGMA user_version = ${migrations.length};`),
  );
}
