import type { Page } from '@playwright/test';
import { STAND_IN_SUMMARY } from '../server/src/testing/standInModel';
import { DAY } from '../server/src/time';
import { aMeal, aScan } from '../src/testing/builders';
import { button, openTab, startApp, verdictBadge } from './support/app';
import { test } from './support/backend';
import { exportedData } from './support/data';
import { expect } from './support/test';

const scan = aScan({
  source: 'barcode',
  barcode: '09520000000004',
  productName: 'Mystery dip',
  ingredientsText: 'zorbex, quillam, garlic, salt',
});
const data = { scans: [scan], entries: [aMeal({ scanId: scan.id })] };

async function openScan(page: Page) {
  await openTab(page, 'Scan');
  await button(page, 'Scan history').click();
  await button(page, /^Mystery dip/).click();
}

async function startTrial(page: Page) {
  await startApp(page, { data });
  await openTab(page, 'Profile');
  await button(page, /^Subscription/).click();
  await button(page, 'Start free trial').click();
}

async function startSignedIn(page: Page) {
  await startTrial(page);
  await button(page, /^Account/).click();
  await page.getByLabel('Email address').fill('anna@example.com');
  await page.getByLabel('Password', { exact: true }).fill('long enough');
  await button(page, 'Create account').dblclick();
  await expect(button(page, 'Account. anna@example.com')).toBeVisible();
}

test('acceptance 6: a free user who taps AI on an uncertain scan gets the paywall', async ({
  page,
  backend,
}) => {
  await startApp(page, { data });
  await openScan(page);
  await expect(verdictBadge(page)).toHaveAccessibleName(/uncertain/);
  await button(page, 'AI analysis').click();

  await expect(page.getByText('7 days free, then €3.99 a month')).toBeVisible();
  await expect(button(page, 'Start free trial')).toBeVisible();
  await expect(button(page, 'Restore purchase')).toBeVisible();
  expect(backend.requests).toEqual([]);
});

test('acceptance 7: a premium user gets AI advice beside the verdict, and only the text is sent', async ({
  page,
  backend,
}) => {
  await startSignedIn(page);
  await openScan(page);
  await button(page, 'AI analysis').click();
  await button(page, 'Send').click();

  const advice = page.getByTestId('ai-advice');
  await expect(advice).toContainText(STAND_IN_SUMMARY);
  await expect(advice.getByRole('img')).toHaveText([/Probably not suitable/, /Try with caution/]);
  await expect(verdictBadge(page)).toContainText('Probably not suitable');
  expect(backend.requests.map(({ call }) => call)).toEqual([
    'POST /auth/register',
    'PUT /me/entitlement',
    'POST /ai/analyse',
  ]);
  const body = JSON.stringify({ ingredientsText: scan.ingredientsText });
  expect(backend.requests.at(-1)).toMatchObject({ body, language: 'en' });
  expect(backend.world.model.requests.map((request) => request.body.messages.at(-1)?.content)).toEqual([
    body,
  ]);

  await page.reload();
  const exported = await exportedData(page);
  expect(exported.scans[0]?.aiResult?.summary).toBe(STAND_IN_SUMMARY);
  await openScan(page);
  await expect(advice).toContainText(STAND_IN_SUMMARY);
});

test('each way the server fails is named, and the verdict stays', async ({ page, backend }) => {
  await startSignedIn(page);
  await openScan(page);
  const expectReason = async (reason: string) => {
    await expect(page.getByRole('alert').filter({ hasText: 'AI not available now' })).toContainText(reason);
    await expect(verdictBadge(page)).toContainText('Probably not suitable');
  };
  const analyseUntil = (reason: string) =>
    // A tap within half a second of the last counts as a double tap.
    button(page, 'AI analysis')
      .click({ delay: 500 })
      .then(() => expectReason(reason));

  backend.reachable = false;
  await button(page, 'AI analysis').click();
  await button(page, 'Send').click();
  await expectReason('Check your connection');

  backend.reachable = true;
  backend.world.model.reply = () => ({ content: 'I would rather chat.' });
  await analyseUntil('no usable answer');
  backend.world.now += 7 * DAY;
  await analyseUntil("doesn't know your subscription");
  backend.world.now += 90 * DAY;
  await analyseUntil('Sign in again');

  await button(page, 'Sign in').click({ delay: 500 });
  await page.getByLabel('Password', { exact: true }).fill('long enough');
  await page.keyboard.press('Enter');
  await expectReason('for anna@example.com');
});

test('deleting all data waits for the server, removes the account and signs out', async ({
  page,
  backend,
}) => {
  const accounts = () => backend.server.db.selectFrom('accounts').select('email').execute();
  await startSignedIn(page);
  backend.reachable = false;
  await button(page, /^Delete all data/).click();
  await button(page, 'Delete all data').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByText(/Nothing on this phone was deleted yet/)).toBeVisible();
  expect(await accounts()).toHaveLength(1);

  backend.reachable = true;
  await button(page, 'Try again').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByText('A verdict that fits you')).toBeVisible();
  expect(await accounts()).toEqual([]);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);

  await startApp(page);
  await openTab(page, 'Profile');
  await expect(button(page, 'Subscription. Free version')).toBeVisible();
  await expect(button(page, /^Account. Optional/)).toBeVisible();
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`breathing, with reduced motion set to ${reducedMotion}, ends in a stress entry`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });
    await startTrial(page);
    await button(page, /^Breathing exercise/).click();
    await button(page, 'Start').click();
    const width = async () => (await page.getByTestId('breathing-circle').boundingBox())?.width ?? 0;
    const instruction = page.getByRole('status').filter({ hasText: 'Breathe' });
    await expect(instruction).toHaveText('Breathe in');
    const atFirst = await width();
    await expect(instruction).toHaveText('Breathe out');
    expect((await width()) > atFirst).toBe(reducedMotion === 'no-preference');

    await button(page, 'Finish now').click();
    await button(page, 'Log stress').click();
    await expect(page.getByRole('slider', { name: /stress/i })).toBeVisible();
  });
}
