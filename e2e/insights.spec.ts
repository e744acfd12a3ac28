import type { Page } from '@playwright/test';
import { daysAgo, onionDiary, typedMeal } from '../src/testing/onionDiary';
import { button, openTab, startApp } from './support/app';
import { add } from './support/diary';
import { field } from './support/scanning';
import { expect, test } from './support/test';

test.use({ timezoneId: 'UTC' });

const NEED_MORE = 'Need at least 7 days with meals and symptoms';
const fructans = (page: Page) => button(page, /^Fructans,/);

async function openInsights(page: Page, ...start: [Parameters<typeof startApp>[1]?]) {
  await startApp(page, ...start);
  await openTab(page, 'Insights');
}

async function saveAsYesterdaysLunch(page: Page) {
  await page.getByLabel('Date', { exact: true }).fill(new Date(daysAgo(1, 12).at).toISOString().slice(0, 10));
  await page.getByLabel('Time', { exact: true }).fill('12:00');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

test('acceptance 9: with fewer than 7 logged days, Insights asks for more', async ({ page }) => {
  await openInsights(page, { data: { entries: onionDiary({ days: 6 }) } });
  await expect(page.getByText(NEED_MORE)).toBeVisible();
  await expect(page.getByText('6 of 7 days so far')).toBeVisible();
  await expect(fructans(page)).toHaveCount(0);
});

test('acceptance 10: ten days with typed onion meals list fructans as a possible link', async ({ page }) => {
  const entries = onionDiary({ onionMeal: (back) => (back > 1 ? typedMeal('Onion soup') : null) });
  await openInsights(page, { data: { entries } });
  await expect(fructans(page)).toContainText('4 meals');

  await add(page, /^Meal/);
  await field(page, 'What did you eat or drink?').fill('Omelette with onion');
  await saveAsYesterdaysLunch(page);
  await openTab(page, 'Insights');

  // 24 after each onion meal, over a mean of (5 × 24 + 5 × 1 + 10 × 0) / 20.
  await expect(fructans(page)).toHaveAccessibleName(/Stands out, Possible link, 5 meals, lift 3\.8×/);
  await expect(fructans(page)).toContainText('Possible link');
});
