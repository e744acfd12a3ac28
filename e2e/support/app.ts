import type { Locator, Page } from '@playwright/test';
import { writeBackup, type Backup } from '../../src/domain/backup/backupFile';
import type { Language } from '../../src/domain/language';
import { stringsIn } from '../../src/i18n/strings';
import { aBackup } from '../../src/testing/builders';

export const button = (page: Page | Locator, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name, exact: true }).click();

/** The large badge on Scan Result. */
export const verdictBadge = (page: Page): Locator => page.getByTestId('verdict').getByRole('img').first();

export async function chooseFile(page: Page, opener: Locator, text: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  // A slow press, so that choosing twice in a row is not taken for a double tap.
  await opener.click({ delay: 500 });
  await (
    await chooser
  ).setFiles({ name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

/** Goes through onboarding to Scan as a user does, restoring `data` on the way when there is any. */
export async function startApp(
  page: Page,
  { language = 'en', data }: { language?: Language; data?: Partial<Backup> } = {},
): Promise<void> {
  const { onboarding, profile, common } = stringsIn(language);
  await page.goto('./');
  await page.getByRole('radio', { name: language === 'nl' ? 'Nederlands' : 'English' }).click();
  if (data) {
    await button(page, onboarding.restore).click();
    await chooseFile(page, button(page, profile.restore.choose), writeBackup(aBackup(data)));
    await button(page, profile.restore.start).click();
  }
  for (let slide = 0; slide < 3; slide += 1) await button(page, onboarding.next).click();
  await button(page, onboarding.disclaimer.accept).click();
  await button(page, onboarding.skip).or(button(page, onboarding.finish)).click();
  await page.getByRole('tab', { name: common.tabs.Scan }).waitFor();
}
