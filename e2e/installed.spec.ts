import type { Page } from '@playwright/test';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sirv from 'sirv';
import { writeServiceWorker } from '../scripts/web/installable';
import { stringsIn } from '../src/i18n/strings';
import { onionDiary } from '../src/testing/onionDiary';
import { button, openTab, startApp, verdictBadge } from './support/app';
import { barcode, label, test as cameraTest } from './support/camera';
import { exportedData } from './support/data';
import { printedPage } from './support/insights';
import { UNKNOWN_BARCODE } from './support/products';
import { BUILD, expect, serve } from './support/test';

const { scan, common, profile, onboarding } = stringsIn('en');
const PATH = '/any/path';
const READ = { timeout: 60_000 };

/** The folder that the host serves under `PATH`, or none while there is no signal. */
let hosted: string | null;

const test = cameraTest.extend({
  appUrl: [
    ({}, use) =>
      serve(use, (request, response) => {
        if (!hosted || !request.url?.startsWith(PATH)) return response.destroy();
        request.url = request.url.slice(PATH.length);
        sirv(hosted, { dev: true })(request, response);
      }),
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, use) => use(`${appUrl}${PATH}/`),
  serviceWorkers: 'allow',
});

test.beforeEach(() => void (hosted = BUILD));

const untilInstalled = (page: Page) => page.evaluate(async () => void (await navigator.serviceWorker.ready));

test('installs under any path, and then reads a barcode and a label and prints without signal', async ({
  page,
  context,
  holdUp,
}) => {
  await page.goto('./');
  await expect(page.getByText(onboarding.browserTab)).toBeVisible();
  await startApp(page, { data: { entries: onionDiary() } });
  await untilInstalled(page);
  const browser = await context.newCDPSession(page);
  const { errors, data, url } = await browser.send('Page.getAppManifest');
  const manifest = JSON.parse(data!);
  expect({ errors, ...manifest }).toMatchObject({ errors: [], display: 'standalone', start_url: '.' });
  for (const { src } of manifest.icons) await expect(await page.request.get(new URL(src, url).href)).toBeOK();

  hosted = null;
  await browser.send('Network.clearBrowserCache');
  await holdUp(barcode(UNKNOWN_BARCODE));
  await page.goto('./?from=a-link');
  await expect(page.getByText(`Barcode ${UNKNOWN_BARCODE}`, { exact: true })).toBeVisible(READ);
  await holdUp(label('Ingredients: onion, sunflower oil, black pepper, salt.'));
  await button(page, scan.photo.take).click({ delay: 500 });
  await button(page, scan.editor.analyse).click(READ);
  await expect(verdictBadge(page)).toHaveAccessibleName(new RegExp(common.verdicts.unsuitable));

  await holdUp();
  await button(page, common.back).click();
  await openTab(page, common.tabs.Insights);
  await button(page, new RegExp(`^${profile.summary}`)).click();
  expect(await printedPage(page)).toContain('Fructans');
});

/** Makes the browser look for a new version, and tells how that ended. */
const fetchUpdate = (page: Page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing!;
    await new Promise((resolve) => worker.addEventListener('statechange', resolve));
    return worker.state;
  });

test('a new version arrives whole, at the next start, and leaves the data alone', async ({ page, context }, {
  outputDir,
}) => {
  await startApp(page, { data: { entries: onionDiary() } });
  await untilInstalled(page);
  const { entries } = await exportedData(page);

  const [next, nextPage] = [join(outputDir, 'next'), join(outputDir, 'next/index.html')];
  cpSync(BUILD, next, { recursive: true });
  const oldHtml = readFileSync(nextPage, 'utf8');
  const newHtml = oldHtml.replace('<body>', '<body data-version="next">');
  writeFileSync(nextPage, newHtml);
  await writeServiceWorker(next);

  writeFileSync(nextPage, oldHtml);
  hosted = next;
  expect(await fetchUpdate(page), 'half uploaded').toBe('redundant');

  writeFileSync(nextPage, newHtml);
  expect(await fetchUpdate(page)).toBe('installed');
  expect(await page.evaluate(async () => (await fetch('index.html')).text())).toBe(oldHtml);

  hosted = null;
  await page.close();
  await expect(async () => {
    const restarted = await context.newPage();
    await restarted.goto('./');
    const version = await restarted.locator('body').getAttribute('data-version');
    if (!version) await restarted.close();
    expect(version).toBe('next');
  }).toPass({ timeout: 20_000 });
  expect((await exportedData(context.pages()[0]!)).entries).toEqual(entries);
});
