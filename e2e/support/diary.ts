import { expect, type Locator, type Page } from '@playwright/test';
import type { Backup } from '../../src/domain/backup/backupFile';
import type { Language } from '../../src/domain/language';
import { stringsIn } from '../../src/i18n/strings';
import { button, openTab, startApp } from './app';

/** A Wednesday, in the tests' time zone. */
export const NOW = '2027-01-13T10:15:00+01:00';

/** Opens the Diary with the clock running from `now`. */
export async function startDiary(
  page: Page,
  { now = NOW, ...start }: { now?: string; language?: Language; data?: Partial<Backup> } = {},
): Promise<void> {
  await page.clock.install({ time: now });
  await startApp(page, start);
  await openTab(page, stringsIn(start.language ?? 'en').common.tabs.Diary);
}

/** The timeline's entries, whose labels start with their time. */
export const rows = (page: Page): Locator =>
  page.getByTestId('timeline').getByRole('button', { name: /^\d\d:\d\d,/ });

/** Waits until a screen reader would say these of the entries, from the top down. */
export function expectRows(page: Page, ...labels: (string | RegExp)[]): Promise<void> {
  // The list reuses its rows in any order.
  const said = () =>
    rows(page).evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.ariaLabel),
    );
  return expect
    .poll(said)
    .toEqual(labels.map((label) => (typeof label === 'string' ? label : expect.stringMatching(label))));
}

/** Taps "+" and then something in its sheet. */
export async function add(page: Page, name: string | RegExp, language: Language = 'en'): Promise<void> {
  await button(page, stringsIn(language).common.tabs.add).click();
  await button(page.getByRole('dialog'), name).click();
}

/** The same for something under the sheet's "More". */
export async function addMore(page: Page, name: string, language: Language = 'en'): Promise<void> {
  await add(page, stringsIn(language).diary.add.more, language);
  await button(page.getByRole('dialog'), name).click();
}
