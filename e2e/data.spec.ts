import type { Page } from '@playwright/test';
import { truncate, writeFile } from 'node:fs/promises';
import { writeBackup } from '../src/domain/backup/backupFile';
import { aUsedPhone } from '../src/testing/usedPhone';
import { button, chooseFile, openTab, startApp } from './support/app';
import { exportedData } from './support/data';
import { storedFiles } from './support/storage';
import { expect, test } from './support/test';

async function deleteAllData(page: Page) {
  await openTab(page, 'Profile');
  await button(page, /^Delete all data/).click();
  await button(page, 'Delete all data').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByText('A verdict that fits you')).toBeVisible();
}

/** Leaves the app, and says whether anything that the site stored holds this text. */
async function storageHolds(page: Page, text: string) {
  const files = await storedFiles(page);
  const items = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  return [...files, items].some((stored) => stored.includes(text));
}

test('acceptance 12: deleting all data empties History and Diary, and onboarding shows on the next launch', async ({
  page,
}) => {
  await startApp(page, { data: aUsedPhone({ entries: 200, scans: 20 }) });
  expect(await storageHolds(page, 'Onion soup')).toBe(true);
  await page.goto('/');
  await deleteAllData(page);
  for (const trace of ['Onion soup', 'knoflook', 'Curry', 'limited'])
    expect(await storageHolds(page, trace), trace).toBe(false);

  await startApp(page);
  await button(page, 'Scan history').click();
  await expect(page.getByText('No scans yet')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Diary');
  await expect(page.getByText('Log your first meal or how you feel')).toBeVisible();
});

test('export, delete and restore give back identical data at 30,000 entries', async ({ page }) => {
  const phone = aUsedPhone({ entries: 30_000, scans: 500 });
  await startApp(page, { data: phone });
  const exported = await exportedData(page);
  await deleteAllData(page);
  await startApp(page, { data: exported });
  const { exportedAt, language } = phone;
  expect(writeBackup({ ...(await exportedData(page)), exportedAt, language }) === writeBackup(phone)).toBe(
    true,
  );
});

test('a refused file names its cause and changes nothing; a good one is shown, confirmed and restored', async ({
  page,
}) => {
  const present = aUsedPhone({ entries: 8, scans: 2 });
  const other = aUsedPhone({ entries: 24, scans: 3, now: Date.UTC(2026, 4, 4, 10) });
  const file = writeBackup(other);
  await startApp(page, { data: present });
  await openTab(page, 'Profile');
  await button(page, /^Restore from a file/).click();

  const refusals = [
    ['name;date', 'not an export of this app'],
    [file.slice(0, 500), 'damaged or was cut short'],
    [file.replace(/"version":\d+/, '"version":99'), 'newer version'],
    [file.replace('"avoid"', '"never"'), 'damaged, at tolerances[1].level'],
  ] as const;
  for (const [text, cause] of refusals) {
    await chooseFile(page, button(page, 'Choose a file'), text);
    await expect(page.getByRole('alert')).toContainText(cause);
  }

  await chooseFile(page, button(page, 'Choose a file'), file);
  await expect(page.getByText('Exported on 4 May 2026, 12:00')).toBeVisible();
  await expect(page.getByText('Diary entries').locator('../..')).toContainText(
    /Replaces 8 on this phone\s*24/,
  );
  await button(page, 'Restore').click();
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();
  expect((await exportedData(page)).entries).toEqual(present.entries);

  await button(page, /^Restore from a file/).click();
  await chooseFile(page, button(page, 'Choose a file'), file);
  await button(page, 'Restore').click();
  await button(page, 'Replace and restore').click();
  await expect(page.getByText('Your data is restored.')).toBeVisible();
  expect((await exportedData(page)).entries).toEqual(other.entries);
});

test('a file of over 50 MB is restored, and one that no export can be is refused unread', async ({
  page,
}, testInfo) => {
  const phone = aUsedPhone({ entries: 8, scans: 0 });
  const choose = async (path: string) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a file').click({ delay: 500 });
    await (await chooser).setFiles(path);
  };
  const [large, tooLarge] = [testInfo.outputPath('large.json'), testInfo.outputPath('too-large.json')];
  await writeFile(large, writeBackup(phone).padEnd(51_000_000));
  await writeFile(tooLarge, '');
  await truncate(tooLarge, 200_000_001);

  await startApp(page);
  await openTab(page, 'Profile');
  await button(page, /^Restore from a file/).click();
  await choose(tooLarge);
  await expect(page.getByRole('alert')).toContainText('larger than 200 MB');
  await choose(large);
  await button(page, 'Restore').click();
  await button(page, 'Replace and restore').click();
  await expect(page.getByText('Your data is restored.')).toBeVisible();
  expect((await exportedData(page)).entries).toEqual(phone.entries);
});

test('the browser is asked to keep the data when it runs short of space', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => Boolean((document.documentElement.dataset.persist = 'asked'));
  });
  await startApp(page);
  await expect(page.locator('html')).toHaveAttribute('data-persist', 'asked');
});

test('a browser without storage is named as the cause', async ({ page }) => {
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'storage'));
  await page.goto('/');
  await expect(page.getByText(/^This browser gives the app no storage/)).toBeVisible();
});

test('a second tab says that the app is open elsewhere, and opens once the first is closed', async ({
  page,
  context,
}) => {
  await startApp(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(/already open in another tab/)).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expect(second.getByRole('tab', { name: 'Scan' })).toBeVisible();
});
