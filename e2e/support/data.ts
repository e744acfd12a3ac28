import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { readBackup, type Backup } from '../../src/domain/backup/backupFile';
import { button, openTab } from './app';

/** Everything that the app has stored, read as a user can: through "Export all data". Starts from any tab. */
export async function exportedData(page: Page): Promise<Backup> {
  await openTab(page, 'Profile');
  const download = page.waitForEvent('download');
  await button(page, /^Export all data/).click();
  await button(page, 'Yes, I have it').click();
  const file = readBackup(await readFile(await (await download).path(), 'utf8'));
  if ('refusal' in file) throw new Error(`The export cannot be restored: ${JSON.stringify(file.refusal)}`);
  return file.backup;
}
