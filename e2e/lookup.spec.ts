import type { Page } from '@playwright/test';
import { button, startApp, verdictBadge } from './support/app';
import { exportedData } from './support/data';
import { knownProduct, UNKNOWN_BARCODE } from './support/products';
import { field, typeBarcode } from './support/scanning';
import { expect, test } from './support/test';

const SHOP_BARCODE = '2112345002507';
const product = knownProduct();

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const goBack = (page: Page) => button(page, 'Back').click();

async function enterList(page: Page, text: string, name?: string) {
  await field(page, 'Ingredients').fill(text);
  if (name) await field(page, 'Product name (optional)').fill(name);
  await button(page, 'Analyse').click();
}

async function teach(page: Page, barcode: string, text: string, name?: string) {
  await typeBarcode(page, barcode);
  await button(page, 'Type the list').click();
  await enterList(page, text, name);
  await expect(verdictBadge(page)).toBeVisible();
}

test('acceptance 4: offline, a barcode is saved as lookup pending, with the offer to switch to ingredient mode', async ({
  page,
  context,
}) => {
  await startApp(page);
  await context.setOffline(true);
  await typeBarcode(page, product.barcode);
  await expect(heading(page, 'Lookup pending')).toBeVisible();
  await expect(page.getByText(/You're offline.*switch to the ingredient list/)).toBeVisible();
  await expect(button(page, 'Photograph the ingredient list')).toBeVisible();

  await goBack(page);
  await button(page, 'Scan history').click();
  await button(page, /^Barcode \d+, Lookup pending, Today/).click();
  await button(page, 'Type the list').click();
  await enterList(page, 'garlic, salt');
  await expect(verdictBadge(page)).toHaveAccessibleName('Probably not suitable');

  await context.setOffline(false);
  await goBack(page);
  await goBack(page);
  expect((await exportedData(page)).scans).toMatchObject([
    { status: 'ready', ingredientsText: 'garlic, salt' },
  ]);
});

test('a pending scan resolves on reconnection, and the message leads to it', async ({ page, context }) => {
  await startApp(page);
  await context.setOffline(true);
  await typeBarcode(page, product.barcode);
  await goBack(page);
  await context.setOffline(false);
  await expect(page.getByText(`${product.name} was looked up, and has a verdict.`)).toBeVisible();
  await button(page, 'View').click();
  await expect(verdictBadge(page)).toContainText(product.verdict);
});

test('the queue survives a restart, and resolves at launch', async ({ page, context }) => {
  await startApp(page);
  await context.setOffline(true);
  for (const barcode of [product.barcode, UNKNOWN_BARCODE, product.barcode]) {
    await typeBarcode(page, barcode);
    await goBack(page);
  }
  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/');
  await expect(page.getByText('2 lookups finished: 1 with a verdict, 1 still without a list.')).toBeVisible();
  await button(page, 'View').click();
  await expect(page.getByTestId('history').getByRole('button')).toHaveCount(2);
});

test('a taught product answers offline after a restart, can be corrected, and can be forgotten', async ({
  page,
  context,
}) => {
  await startApp(page);
  await teach(page, UNKNOWN_BARCODE, 'rice, salt', 'Crackers');
  await page.reload();
  await button(page, 'Scan history').waitFor();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await typeBarcode(page, UNKNOWN_BARCODE);
  await expect(heading(page, 'Crackers')).toBeVisible();
  await expect(verdictBadge(page)).toHaveAccessibleName('Suitable');

  await button(page, /^Entered by you, checked/).click();
  await button(page, 'Correct name or list').click();
  await enterList(page, 'rice, garlic, salt');
  await expect(verdictBadge(page)).toHaveAccessibleName('Probably not suitable');
  await expect(page.getByText('List replaced in 2 scans of this product')).toBeVisible();

  await button(page, /^Entered by you/).click();
  await button(page, /^Forget this product/).click();
  await expect(button(page, /^Your text, not remembered/)).toBeVisible();
  await goBack(page);
  await button(page, 'Scan history').click();
  await expect(button(page, /^Crackers, Probably not suitable/)).toHaveCount(2);
  await goBack(page);
  await typeBarcode(page, UNKNOWN_BARCODE);
  await expect(heading(page, 'Lookup pending')).toBeVisible();
});

test("a shop's own code is explained, and its list is reused only after asking", async ({ page }) => {
  await startApp(page);
  await typeBarcode(page, SHOP_BARCODE);
  await expect(heading(page, "A shop's own barcode")).toBeVisible();
  await goBack(page);
  await teach(page, SHOP_BARCODE, 'potato, onion', 'Potato salad');
  await goBack(page);
  await typeBarcode(page, SHOP_BARCODE);
  await expect(heading(page, 'Is this still Potato salad?')).toBeVisible();
  await expect(verdictBadge(page)).toBeHidden();
  await button(page, 'Yes, use this list').click();
  await expect(verdictBadge(page)).toHaveAccessibleName('Probably not suitable');
});

test('a newcomer can try a sample', async ({ page }) => {
  await startApp(page);
  await button(page, 'Try a sample').click();
  await button(page, product.name).first().click();
  await expect(verdictBadge(page)).toContainText(product.verdict);
  await expect(page.getByRole('dialog')).toBeHidden();
});
