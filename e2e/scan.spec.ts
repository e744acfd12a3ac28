import type { Page } from '@playwright/test';
import { stringsIn } from '../src/i18n/strings';
import { button, openTab, startApp, verdictBadge } from './support/app';
import { barcode, inverted, label, test, turned } from './support/camera';
import { knownProduct, UNKNOWN_BARCODE } from './support/products';
import { chooseMode, field } from './support/scanning';
import { expect } from './support/test';

const { scan, common } = stringsIn('en');
const [FIRST, SECOND] = [knownProduct(1), knownProduct(2)];

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** Gives a count of the camera streams that are open. */
async function watchCamera(page: Page) {
  await page.addInitScript(() => {
    const streams: MediaStream[] = [];
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(wanted);
      streams.push(stream);
      return stream;
    };
    Object.assign(window, { openStreams: () => streams.filter((stream) => stream.active).length });
  });
  return () => page.evaluate('openStreams()');
}

test('a barcode reaches its verdict with no tap, and is scanned once while it stays in view', async ({
  page,
  holdUp,
}) => {
  await holdUp(barcode(FIRST.barcode));
  await startApp(page);
  await expect(verdictBadge(page)).toContainText(FIRST.verdict);
  await expect(heading(page, FIRST.name)).toBeVisible();

  await button(page, common.back).click();
  await expect(page.getByText(scan.barcode.held)).toBeVisible();
  await button(page, scan.history.title).click();
  await expect(page.getByRole('button', { name: FIRST.name })).toHaveCount(1);

  await button(page, common.back).click();
  await button(page, scan.barcode.again).click();
  await expect(heading(page, FIRST.name)).toBeVisible();

  await holdUp(barcode(SECOND.barcode));
  await button(page, common.back).click();
  await expect(heading(page, SECOND.name)).toBeVisible();
});

for (const [symbol, digits] of [
  ['EAN-8', '95200002'],
  ['UPC-A', '042100005264'],
] as const) {
  test(`${symbol} is read as it is printed`, async ({ page, holdUp }) => {
    await holdUp(barcode(digits));
    await startApp(page);
    await expect(page.getByText(`Barcode ${digits}`, { exact: true })).toBeVisible();
  });
}

test('of two codes in view, only the one in the frame is read', async ({ page, holdUp }) => {
  await holdUp(barcode(FIRST.barcode, -420));
  await startApp(page);
  await expect(page.getByText(scan.barcode.outsideFrame)).toBeVisible();

  await openTab(page, common.tabs.Profile);
  await holdUp(barcode(FIRST.barcode, -420), barcode(SECOND.barcode));
  await openTab(page, common.tabs.Scan);
  await expect(heading(page, SECOND.name)).toBeVisible();
});

test('an unknown product is taught from a photo of its Dutch label, and then answers offline', async ({
  page,
  context,
  holdUp,
}) => {
  const nl = stringsIn('nl');
  await holdUp(barcode(UNKNOWN_BARCODE));
  await startApp(page, { language: 'nl' });
  await expect(page.getByText(nl.scan.lookup.needed.notFound.title)).toBeVisible();

  await holdUp(
    label('Ingrediënten: water, tomaten 30%, ui, wortel, zonnebloemolie, knoflook, suiker, zout, rijst.'),
    label('Proef ook onze honing en appelsap', -670),
  );
  await button(page, nl.scan.lookup.needed.photograph).click();
  await button(page, nl.scan.photo.take).click();
  const text = field(page, nl.scan.editor.text);
  await expect(text).toHaveValue(/^Ingrediënten: water,\stomaten\s30%,\sui,.*knoflook,.*rijst\.$/s, {
    timeout: 60_000,
  });
  await field(page, nl.scan.editor.name).fill('Tomatensaus');
  await button(page, nl.scan.editor.analyse).click();
  await expect(verdictBadge(page)).toHaveAccessibleName(nl.common.verdicts.unsuitable);
  await expect(button(page, /^knoflook, Fructanen/)).toBeVisible();

  // Another product first: the one just scanned would wait for a tap.
  await context.setOffline(true);
  await holdUp(barcode(SECOND.barcode));
  await button(page, nl.common.back).click();
  await expect(page.getByText(nl.scan.lookup.needed.offline.text)).toBeVisible();
  await holdUp(barcode(UNKNOWN_BARCODE));
  await button(page, nl.common.back).click();
  await expect(heading(page, 'Tomatensaus')).toBeVisible();
  await expect(verdictBadge(page)).toHaveAccessibleName(nl.common.verdicts.unsuitable);
});

const SAUCE =
  'Ingredients: water, tomatoes, carrot, sunflower oil, onion, sugar, modified maize starch, salt, garlic, basil, oregano, black pepper, citric acid, rice flour.';

for (const [how, picture] of Object.entries({
  'light on a dark ground': () => inverted(label(SAUCE)),
  'lying sideways': () => turned(label(SAUCE), 90),
}))
  test(`a list is read whole when it is ${how}`, async ({ page, holdUp }) => {
    await holdUp(picture());
    await startApp(page);
    await chooseMode(page, 'list');
    await button(page, scan.photo.take).click();
    const whole = new RegExp(SAUCE.replaceAll(' ', '\\s'));
    await expect(field(page, scan.editor.text)).toHaveValue(whole, { timeout: 90_000 });
  });

test('acceptance 5: a photo of a blank page shows "No text found"', async ({ page }) => {
  await startApp(page);
  await chooseMode(page, 'list');
  await button(page, scan.photo.take).click();
  await expect(page.getByText('No text found, try better light')).toBeVisible({ timeout: 60_000 });
});

test('without text recognition a list can be typed, and a later photo tries again', async ({
  page,
  holdUp,
}) => {
  await holdUp(label('Ingredients: rice, salt'));
  await page.route('**/recognition/worker.js', (route) => route.abort());
  await startApp(page);
  await chooseMode(page, 'list');
  await button(page, scan.photo.take).click();
  await expect(page.getByText(scan.photo.unreadable)).toBeVisible();
  await button(page, scan.typed.list).click();
  await expect(field(page, scan.editor.text)).toBeEditable();

  await page.unrouteAll();
  await button(page, common.back).click();
  await button(page, scan.photo.take).click();
  await expect(field(page, scan.editor.text)).toHaveValue('Ingredients: rice, salt', { timeout: 60_000 });
});

test('the camera stops off the tab and under a sheet, and the recogniser waits for its first use', async ({
  page,
}) => {
  const openStreams = await watchCamera(page);
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  await startApp(page);
  await expect(page.getByText(scan.barcode.aim)).toBeVisible();
  expect(await openStreams()).toBe(1);

  await button(page, scan.sample).click();
  await expect(page.getByRole('dialog', { name: scan.lookup.samples.title })).toBeVisible();
  await expect.poll(openStreams).toBe(0);
  await button(page, common.close).click();
  await expect.poll(openStreams).toBe(1);

  await openTab(page, common.tabs.Profile);
  await expect.poll(openStreams).toBe(0);
  await openTab(page, common.tabs.Scan);
  await expect.poll(openStreams).toBe(1);
  expect(requested.filter((url) => url.includes('/recognition/'))).toEqual([]);
});

test('a barcode decoder that fails to load is named, and is tried again', async ({ page, holdUp }) => {
  await holdUp(barcode(FIRST.barcode));
  await page.route('**/zxing_reader.wasm', (route) => route.abort());
  await startApp(page);
  await expect(page.getByText(scan.barcode.noDecoder)).toBeVisible();
  await page.unrouteAll();
  await expect(heading(page, FIRST.name)).toBeVisible();
});
