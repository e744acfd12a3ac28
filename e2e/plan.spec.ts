import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { readBackup, writeBackup } from '../src/domain/backup/backupFile';
import { LANGUAGES, type Language } from '../src/domain/language';
import { daysFrom } from '../src/domain/plan/plan';
import { stringsIn } from '../src/i18n/strings';
import { aScan } from '../src/testing/builders';
import { aPlainDay, aTestedFood } from '../src/testing/foodTests';
import { button, chooseFile, openTab, verdictBadge } from './support/app';
import { startDiary } from './support/diary';
import { filled, FIRST, moveClock } from './support/foodTests';
import { openOnPaper, printedPage } from './support/insights';
import { expect, test } from './support/test';

const days = (first: number, last: number, rise: number) =>
  daysFrom(first, last).flatMap((day) => aPlainDay(FIRST + day, rise));
const AMOUNTS = { small: '125 ml', normal: '250 ml', large: '375 ml' };
const GRAMS = { small: '40 g', normal: '80 g', large: '120 g' };

/** Someone with two bad weeks behind them starts the plan. The diary holds its four weeks already, this much worse than calm. */
async function startPlan(page: Page, language: Language, rise: number) {
  const strings = stringsIn(language);
  const { common, foodTests, plan, profile, summary } = strings;
  const tap = (start: string) => button(page, new RegExp(`^${start.split('{{')[0]}`)).click();
  const see = (text: string) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  const onPaper = async () => {
    await openTab(page, common.tabs.Profile);
    await tap(profile.summary);
    return openOnPaper(page, await printedPage(page, summary.share));
  };
  const data = {
    entries: [...days(-14, -1, 7), ...days(0, 27, rise)],
    scans: [aScan({ productName: 'Vla', ingredientsText: 'melk, suiker' })],
    tolerances: [{ group: 'fructose', level: 'limited', updatedAt: 0 } as const],
  };
  await startDiary(page, { language, data, now: '2027-01-13T09:00:00+01:00' });
  await openTab(page, common.tabs.Insights);
  await tap(foodTests.title);
  await tap(plan.title);
  await tap(plan.start.begin);
  await see(filled(plan.position.leavingOut, { week: 1, weeks: 4 }));
  return { ...strings, tap, see, onPaper, back: () => button(page, common.back).click({ delay: 500 }) };
}

for (const language of LANGUAGES) {
  test(`the whole plan, from the first day to the user's own diet, in ${language}`, async ({ page }) => {
    test.slow();
    const { common, foodTests, plan, profile, scan, tap, see, back, onPaper } = await startPlan(
      page,
      language,
      0,
    );
    const card = page.getByTestId('test-card');
    const feelFine = async (day: number, hour: number) => {
      await moveClock(page, day, hour);
      await button(card, foodTests.card.fine).click();
      await expect(button(card, foodTests.card.fine)).toBeHidden();
    };

    await moveClock(page, 28, 9);
    await openTab(page, common.tabs.Insights);
    await see(plan.effect.fewerSymptoms);
    await tap(plan.steps.beginTests);
    await tap(plan.steps.nextTest);
    for (const size of ['small', 'normal', 'large'] as const)
      await page
        .getByRole('textbox', { name: filled(foodTests.portion, { size: foodTests.sizes[size] }) })
        .fill(AMOUNTS[size]);
    await tap(foodTests.start.begin);
    await expect(card).toContainText(AMOUNTS.small);
    for (const [index, size] of Object.values(foodTests.sizes).entries()) {
      await moveClock(page, 28 + index, 12);
      await button(card, filled(foodTests.card.eat, { size })).click();
      await expect(button(card, foodTests.card.changeTime)).toBeVisible();
      await feelFine(28 + index, 16);
      await feelFine(28 + index, 21);
    }
    await moveClock(page, 32, 9);
    await tap(foodTests.card.see);
    await see(plan.steps.staysOut);
    await tap(plan.steps.nextTest);
    await tap(plan.checklist.skip);
    await see(filled(plan.position.testing, { done: 2, all: 9 }));
    await back();
    await back();

    await openTab(page, common.tabs.Scan);
    await tap(scan.history.title);
    await tap('Vla');
    await expect(verdictBadge(page)).toHaveAccessibleName(common.verdicts.unsuitable);
    await see(AMOUNTS.large);
    await back();
    await back();

    // The export comes back with the other seven tests in it, which would take minutes to tap through.
    await moveClock(page, 88, 9);
    await openTab(page, common.tabs.Profile);
    const download = page.waitForEvent('download');
    await tap(profile.export.title);
    await tap(profile.export.arrived);
    const file = readBackup(await readFile(await (await download).path(), 'utf8'));
    if ('refusal' in file) throw new Error(file.refusal.cause);
    for (const [index, foodId] of [
      'apricot',
      'celery',
      'chickpea',
      'wheat',
      'onion',
      'garlic',
      'raisin',
    ].entries()) {
      const tested = aTestedFood({ firstDay: FIRST + 32 + 8 * index, foodId, reacts: foodId === 'onion' });
      file.backup.foodTests.push({ ...tested.test, amounts: GRAMS });
      file.backup.entries.push(...tested.entries);
    }
    await tap(profile.restore.title);
    await chooseFile(page, button(page, profile.restore.choose), writeBackup(file.backup));
    await button(page, profile.restore.start).click();
    await button(page.getByRole('dialog'), profile.restore.confirm).click();

    await openTab(page, common.tabs.Diary);
    await tap(filled(plan.position.testing, { done: 9, all: 9 }));
    await tap(plan.steps.finish);
    await tap(plan.ownDiet.apply);
    await tap(common.undo);
    await moveClock(page, 88, 10);
    await tap(plan.ownDiet.apply);
    await see(plan.ownDiet.tolerates);
    await expect(button(page, new RegExp(`^Vla, ${common.verdicts.suitable}`))).toBeVisible();
    await back();
    await back();

    const paper = await onPaper();
    await expect(paper.locator('.phases tbody tr').first()).toHaveText(
      new RegExp(`^${plan.phases.baseline}.*10[.,]0$`),
    );
    await expect(paper.locator('body > .challenges tbody tr')).toHaveCount(8);
    await expect(paper.locator('.challenges')).toContainText(`${plan.checklist.skipped}: fructose`);
    await expect(paper.locator('.challenges .emphasised')).toContainText('40 g / 80 g / 120 g');
    expect((await paper.locator('.later').boundingBox())!.y).toBeLessThan(paper.viewportSize()!.height);
  });
}

test('someone whom leaving out does not help pauses, shortens, stops, and has their tolerances back', async ({
  page,
}) => {
  const { common, plan, tolerances, tap, see, back, onPaper } = await startPlan(page, 'nl', 7);
  await moveClock(page, 7, 9);
  await openTab(page, common.tabs.Insights);
  await tap(plan.steps.manage);
  await tap(plan.steps.pause);
  await see(plan.position.paused);
  await moveClock(page, 14, 9);
  await tap(plan.steps.resume);
  await page.getByRole('radio', { name: '2', exact: true }).click();
  await see(filled(plan.position.leavingOut, { week: 2, weeks: 2 }));
  await moveClock(page, 21, 9);
  await see(plan.effect.noFewer);
  await tap(plan.stop.title);
  await button(page.getByRole('dialog'), plan.stop.confirm).click();
  await see(plan.done.stopped);
  await back();
  const paper = await onPaper();
  await expect(paper.locator('.across')).toContainText(tolerances.levels.limited);
  await expect(paper.locator('.across')).not.toContainText(tolerances.levels.avoid);
});
