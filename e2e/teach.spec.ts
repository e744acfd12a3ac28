import { checkDigitOf } from '../src/domain/barcodes/barcode';
import { stringsIn } from '../src/i18n/strings';
import { button, startApp, verdictBadge } from './support/app';
import { barcode, label, test } from './support/camera';
import { exportedData } from './support/data';
import { add } from './support/diary';
import { UNKNOWN_BARCODE } from './support/products';
import { chooseMode, field } from './support/scanning';
import { expect } from './support/test';

const { scan, common } = stringsIn('en');
const READ = { timeout: 60_000 };
const FOODS = ['rice', 'onion', 'mushrooms'];

test('one new product after another takes two taps each, and no typing', async ({ page, holdUp }) => {
  const products = FOODS.map((food, index) => {
    const digits = String(952_888_800_000 + index);
    return { food, digits: digits + checkDigitOf(digits) };
  });
  await startApp(page);
  await page.evaluate(() => {
    const inputs: string[] = [];
    for (const type of ['pointerdown', 'keydown', 'input'])
      addEventListener(type, () => inputs.push(type), true);
    Object.assign(window, { inputs });
  });

  for (const { food, digits } of products) {
    await holdUp(barcode(digits));
    await expect(page.getByText(`Barcode ${digits}`, { exact: true })).toBeVisible(READ);
    await holdUp(label(`Ingredients: ${food}, sunflower oil, black pepper, salt.`));
    // Turning the pack takes a moment.
    await button(page, scan.photo.take).click({ delay: 500 });
    await button(page, scan.editor.analyse).click(READ);
    await expect(verdictBadge(page)).toBeVisible();
    await expect(button(page, scan.result.uncertain.checkList)).toBeHidden();
    await expect(page.getByRole('heading', { name: `${food}, sunflower oil, black pepper` })).toBeVisible();
  }

  const inputs = await page.evaluate<string[]>('inputs');
  expect(new Set(inputs)).toEqual(new Set(['pointerdown']));
  expect(inputs.length).toBe(2 * products.length);
  await holdUp();
  await button(page, common.back).click();
  expect((await exportedData(page)).taughtProducts).toMatchObject(
    products.map(({ food, digits }) => ({
      barcode: `0${digits}`,
      ingredientsText: expect.stringContaining(food),
    })),
  );
});

test('a list that runs round a can takes a second photo, and is joined without repeats', async ({
  page,
  holdUp,
}) => {
  const lines = [
    'Ingredients: water, tomatoes, sunflower oil, carrot,',
    'modified maize starch, sugar, potatoes, herbs (basil,',
    'oregano), black pepper, garlic powder, citric acid.',
  ];
  const part = (from: number, to?: number) => label(lines.map((line) => line.slice(from, to)).join('\n'));
  await holdUp(part(0, 35));
  await startApp(page);
  await chooseMode(page, 'list');
  await button(page, scan.photo.take).click();
  await expect(page.getByText(scan.editor.mayGoOn)).toBeVisible(READ);

  await holdUp(part(20));
  await button(page, scan.editor.photographRest).click();
  await button(page, scan.photo.take).click();
  await expect(field(page, scan.editor.text)).toHaveValue(lines.join('\n'), READ);
});

test('a list that runs off the photo gives no sure green until the user says that it is whole', async ({
  page,
  holdUp,
}) => {
  const list =
    'Ingredients: tomatoes, water, carrot, sugar, sunflower oil, rice flour, salt, basil, black pepper, citric acid';
  await holdUp(label(list, 445));
  await startApp(page);
  await chooseMode(page, 'list');
  await button(page, scan.photo.take).click();
  await expect(page.getByText(scan.editor.mayGoOn)).toBeVisible(READ);
  await button(page, scan.editor.analyse).click();
  await expect(page.getByText(scan.result.uncertain.looksCut)).toBeVisible();

  await button(page, scan.result.uncertain.checkList).click();
  await page.getByRole('checkbox', { name: scan.editor.isWhole }).click();
  await button(page, scan.editor.analyse).click();
  await expect(verdictBadge(page)).toHaveAccessibleName(common.verdicts.suitable);
  await expect(page.getByText(scan.result.uncertain.title)).toBeHidden();
});

test('on a very short screen the shutter is in sight, and the other controls in reach', async ({
  page,
  holdUp,
}) => {
  await startApp(page, { language: 'nl' });
  const nl = stringsIn('nl').scan;
  await holdUp(barcode(UNKNOWN_BARCODE));
  await page.getByText(nl.lookup.needed.notFound.title).waitFor();
  await page.setViewportSize({ width: 320, height: 380 });
  await expect(button(page, nl.photo.take)).toBeInViewport({ ratio: 1 });
  await button(page, nl.typed.list).click();
  await expect(page.getByText(`Barcode ${UNKNOWN_BARCODE}. `)).toBeAttached();
});

test('a message lies above the shutter', async ({ page }) => {
  await startApp(page);
  await chooseMode(page, 'list');
  await add(page, 'Feeling fine');
  await expect(async () => {
    const shutter = (await button(page, scan.photo.take).boundingBox())!;
    const undo = (await button(page, common.undo).boundingBox())!;
    expect(undo.y + undo.height).toBeLessThanOrEqual(shutter.y);
  }).toPass({ timeout: 15_000 });
});

test('a keyboard that shrinks the window leaves the cursor in the field', async ({ page }) => {
  await startApp(page);
  await field(page, scan.typed.label).click();
  await page.setViewportSize({ width: 390, height: 440 });
  await expect(button(page, scan.sample)).toBeHidden();
  await expect(field(page, scan.typed.label)).toBeFocused();
});
