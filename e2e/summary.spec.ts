import type { Page } from '@playwright/test';
import type { Backup } from '../src/domain/backup/backupFile';
import { dayOf } from '../src/domain/diary/days';
import { LANGUAGES, type Language } from '../src/domain/language';
import { stringsIn } from '../src/i18n/strings';
import { withWebKitScale } from '../src/services/printing/paper';
import { daysAgo, onionDiary } from '../src/testing/onionDiary';
import { aPlan } from '../src/testing/plans';
import { button, openTab, startApp } from './support/app';
import { crowdedDiary } from './support/crowdedDiary';
import { openOnPaper, PAPERS, printedPage } from './support/insights';
import { expect, test } from './support/test';

test.use({ timezoneId: 'UTC' });

async function openSummary(page: Page, data?: Partial<Backup>, language: Language = 'en') {
  const { common, profile } = stringsIn(language);
  await startApp(page, { data, language });
  await openTab(page, common.tabs.Insights);
  await button(page, new RegExp(`^${profile.summary}`)).click();
}

test('acceptance 11: the PDF of 14 days holds the tolerances and the chart', async ({ page }) => {
  await openSummary(page, {
    entries: onionDiary(),
    tolerances: [{ group: 'lactose', level: 'avoid', updatedAt: Date.parse('2026-03-04T12:00Z') }],
  });
  await expect(page.getByRole('radio', { name: '14', exact: true })).toBeChecked();
  await expect(page.getByText('I avoid it')).toBeVisible();

  const paper = await openOnPaper(page, await printedPage(page));
  await expect(paper.getByRole('row', { name: /^Lactose/ })).toHaveText(/4 Mar 2026.*I avoid it/);
  await expect(
    paper.getByRole('row', { name: /^Fructans through onion and garlic Stands out 5 0 24\.0 1\.0 3\.8×$/ }),
  ).toBeVisible();
  const chart = paper.getByRole('img', { name: /^Symptoms.*Logged on 10 of 14 days/ });
  await expect(chart.locator('rect')).toHaveCount(10);
  await expect(paper.locator('.diary tbody tr')).toHaveCount(14);
  await expect(paper.getByText(/gives no medical advice/)).toBeVisible();
  expect((await paper.pdf({ preferCSSPageSize: true })).toString('latin1')).toMatch(
    /MediaBox \[0 0 59[45][.\d]* 84[12]/,
  );
  await expect(page.locator('iframe')).toHaveCount(0);
});

for (const language of LANGUAGES) {
  test(`90 full days with long names, many tests and many exceptions fit page one, in ${language}`, async ({
    page,
  }) => {
    await openSummary(page, crowdedDiary(language), language);
    await page.getByRole('radio', { name: '90', exact: true }).click();
    await page.getByRole('img', { name: /90 da/ }).first().waitFor();

    const html = await printedPage(page, stringsIn(language).summary.share);
    const onIos = await openOnPaper(page, withWebKitScale(html), PAPERS.webKit);
    expect((await onIos.locator('.later').boundingBox())!.y).toBeLessThan(PAPERS.webKit.height);
    const paper = await openOnPaper(page, html);
    const { width, height } = paper.viewportSize()!;
    expect((await paper.locator('.later').boundingBox())!.y).toBeLessThan(height);
    // What has no room there follows behind it.
    await expect(paper.locator('.tests tbody tr')).toHaveCount(10);
    await expect(paper.locator('.mark')).toHaveCount(20);
    expect(await paper.locator('.later .across tr').count()).toBeGreaterThan(15);
    expect(await paper.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(width);
  });
}

test('a crowded page with a plan keeps its phases and tests on page one', async ({ page }) => {
  const crowded = crowdedDiary('nl');
  const amounts = { small: '1 eetlepel', normal: '2 eetlepels', large: '3 eetlepels' };
  const [firstDay, testingFrom] = [dayOf(daysAgo(130, 12)), dayOf(daysAgo(89, 12))];
  const foodTests = crowded.foodTests.slice(0, 9).map((each) => ({ ...each, amounts }));
  await openSummary(page, { ...crowded, foodTests, plans: [aPlan({ firstDay, testingFrom })] }, 'nl');
  await page.getByRole('radio', { name: '90', exact: true }).click();
  await page.getByRole('img', { name: /90 da/ }).first().waitFor();

  const html = await printedPage(page, stringsIn('nl').summary.share);
  const paper = await openOnPaper(page, withWebKitScale(html), PAPERS.webKit);
  expect((await paper.locator('.later').boundingBox())!.y).toBeLessThan(PAPERS.webKit.height);
  await expect(paper.locator('.phases tbody tr')).toHaveCount(3);
  await expect(paper.locator('body > .challenges tbody tr')).toHaveCount(9);
});
