import type { Page } from '@playwright/test';
import { stringsIn } from '../src/i18n/strings';
import { button, openTab, startApp, verdictBadge } from './support/app';
import { barcode, inverted, label, symbol, test, turned } from './support/camera';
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
  await expect(heading(page, SECOND.name)).toBeVisible();
});

test('every kind of code on a pack is read, two of one product give one scan, and other QR codes none', async ({
  page,
  holdUp,
}) => {
  const link = (digits: string) => `https://id.gs1.org/01/0${digits}/10/A1`;
  const codes = {
    '95200002': () => [barcode('95200002')],
    '036000291452': () => [barcode('036000291452')],
    '042100005264': () => [symbol('upce', '04252614')],
    '9521234567899': () => [symbol('qrcode', link('9521234567899'))],
    '9520000000011': () => [symbol('gs1datamatrix', '(01)09520000000011(10)AB1(17)271231')],
    [UNKNOWN_BARCODE]: () => [barcode(UNKNOWN_BARCODE, -130), symbol('qrcode', link(UNKNOWN_BARCODE), 170)],
  };
  await holdUp(symbol('qrcode', FIRST.barcode));
  await startApp(page);
  await expect(page.getByText(scan.barcode.tip)).toBeVisible({ timeout: 20_000 });
  for (const [digits, items] of Object.entries(codes)) {
    await holdUp(...items());
    await expect(page.getByText(`Barcode ${digits}`, { exact: true })).toBeVisible();
  }
  await button(page, scan.history.title).click();
  await expect(page.getByTestId('history').getByRole('button')).toHaveCount(Object.keys(codes).length);
});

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
  await button(page, nl.scan.photo.take).click();
  const text = field(page, nl.scan.editor.text);
  await expect(text).toHaveValue(/^Ingrediënten: water,\stomaten\s30%,\sui,.*knoflook,.*rijst\.$/s, {
    timeout: 60_000,
  });
  await field(page, nl.scan.editor.name).fill('Tomatensaus');
  await button(page, nl.scan.editor.analyse).click();
  await expect(verdictBadge(page)).toHaveAccessibleName(nl.common.verdicts.unsuitable);
  await expect(button(page, /^knoflook, Fructanen/)).toBeVisible();

  await context.setOffline(true);
  await holdUp(barcode(SECOND.barcode));
  await expect(page.getByText(nl.scan.lookup.needed.offline.title)).toBeVisible();
  await holdUp(barcode(UNKNOWN_BARCODE));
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
