import type { Page } from '@playwright/test';
import { aScan } from '../src/testing/builders';
import { button, startApp } from './support/app';
import { field } from './support/scanning';
import { expect, test } from './support/test';

const SCANS = [
  aScan({ createdAt: 3000, productName: 'Crème brûlée', ingredientsText: 'milk, sugar' }),
  aScan({ createdAt: 2000, productName: 'Rice cakes', ingredientsText: 'rice 99%, salt' }),
  aScan({ createdAt: 1000, barcode: '09529999999993', status: 'notFound', ingredientsText: '' }),
];

const rows = (page: Page) => page.getByTestId('history').getByRole('button');
const searchBox = (page: Page) => field(page, 'Search by name, barcode or ingredient');

async function openHistory(page: Page, scans = SCANS) {
  await startApp(page, { data: { scans } });
  await button(page, 'Scan history').click();
}

test('a swipe deletes a scan, and undo brings it back in view', async ({ page }) => {
  await openHistory(page);
  const { x, y, width } = (await button(page, /^Crème/).boundingBox())!;
  await page.mouse.move(x + width - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(rows(page)).toHaveText([/Rice/, /Barcode/]);
  await button(page, 'Undo').click();
  await expect(button(page, /^Crème/)).toBeInViewport({ ratio: 1 });
});

test('a scan can be deleted with the keyboard', async ({ page }) => {
  await openHistory(page);
  await button(page, 'Edit').press('Enter');
  await button(page, 'Delete Rice cakes').press('Enter');
  await button(page, 'Done').press('Enter');
  await expect(rows(page)).toHaveCount(2);
  await expect(button(page, /^Rice/)).toBeHidden();
});

test('a double tap deletes one scan, not the one that moves up too', async ({ page }) => {
  await openHistory(page);
  await button(page, 'Edit').click();
  await button(page, 'Delete Crème brûlée').dblclick({ delay: 100 });
  await button(page, 'Undo').click();
  await button(page, 'Done').click();
  await expect(rows(page)).toHaveCount(3);
});

test('scrolling reaches the oldest scan, and a search starts at the top', async ({ page }) => {
  const scans = Array.from({ length: 130 }, (_, age) =>
    aScan({ createdAt: 1000 - age, productName: `Item ${age}` }),
  );
  await openHistory(page, scans);
  await page.getByTestId('history').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /^Item 129,/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await searchBox(page).fill('item');
  await expect(button(page, /^Item 0,/)).toBeInViewport();
});
