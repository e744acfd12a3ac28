import type { StoredSettings } from '../domain/settings';
import type { Database } from './database';

export async function selectSettings(db: Database): Promise<Partial<StoredSettings>> {
  const rows = await db.getAllAsync<{ key: string; value: string }>('SELECT key, value FROM settings', []);
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export async function selectSetting<Key extends keyof StoredSettings>(
  db: Database,
  key: Key,
): Promise<StoredSettings[Key] | null> {
  const row = await db.getFirstAsync<{ value: string }>('SELECT value FROM settings WHERE key = ?', [key]);
  return row && JSON.parse(row.value);
}

export async function upsertSettings(db: Database, settings: Partial<StoredSettings>): Promise<void> {
  for (const [key, value] of Object.entries(settings)) {
    await db.runAsync('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}
