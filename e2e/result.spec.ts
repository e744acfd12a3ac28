import type { Page } from '@playwright/test';
import { button, openTab, startApp, verdictBadge } from './support/app';
import { typeIngredients } from './support/scanning';
import { expect, test } from './support/test';

const level = (page: Page, name: string) => page.getByRole('radio', { name: new RegExp(`^${name}`) });

async function analyseMilkAvoidingLactose(page: Page) {
  await startApp(page);
  await openTab(page, 'Profile');
  await button(page, /^Your tolerances/).click();
  await button(page, /^Lactose/).click();
  await level(page, 'I avoid it').click();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await openTab(page, 'Scan');
  await typeIngredients(page, 'milk, sugar', { name: 'Sweet milk' });
}

test('acceptance 2: with lactose avoided, "milk, sugar" gives caution or higher, with milk under lactose', async ({
  page,
}) => {
  await analyseMilkAvoidingLactose(page);
  await expect(verdictBadge(page)).toHaveAccessibleName(/^(Try with caution|Probably not suitable)$/);
  await expect(button(page, /^milk, Lactose, You avoid this, First ingredient/)).toBeVisible();
});

test('acceptance 3: changing lactose to tolerates on that result updates the verdict without a rescan', async ({
  page,
}) => {
  await analyseMilkAvoidingLactose(page);
  await button(page, 'Adjust tolerance').click();
  await level(page, 'I tolerate it').click();
  await expect(page.getByTestId('verdict')).toContainText('Suitable');
  // Undo is offered once the choice is stored.
  await expect(button(page, 'Undo')).toBeEnabled();
  await button(page, 'Done').click();
  await expect(verdictBadge(page)).toHaveAccessibleName('Suitable');

  await page.reload();
  await button(page, 'Scan history').click();
  await expect(button(page, /^Sweet milk.*Suitable/)).toHaveCount(1);
});

test('a sheet closes by Escape and by a tap beside it, and opens again', async ({ page }) => {
  await startApp(page);
  await typeIngredients(page, 'milk');
  for (const close of [() => page.keyboard.press('Escape'), () => page.mouse.click(195, 20)]) {
    await button(page, 'Adjust tolerance').click();
    await button(page, 'Done').hover();
    // Any sooner, a tap beside the sheet counts as half of a double tap.
    await page.waitForTimeout(500);
    await close();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});
