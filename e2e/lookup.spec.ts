import type { Page } from '@playwright/test';
import { button, startApp, verdictBadge } from './support/app';
import { exportedData } from './support/data';
import { knownProduct } from './support/products';
import { field, typeBarcode } from './support/scanning';
import { expect, test } from './support/test';

const product = knownProduct();

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const goBack = (page: Page) => button(page, 'Back').click();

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
  await field(page, 'Ingredients').fill('garlic, salt');
  await button(page, 'Analyse').click();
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
