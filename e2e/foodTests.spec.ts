import { LANGUAGES, type Language } from '../src/domain/language';
import { stringsIn } from '../src/i18n/strings';
import { aMeal, aScan } from '../src/testing/builders';
import { aPlainDay, onDay } from '../src/testing/foodTests';
import { button, openTab, verdictBadge } from './support/app';
import { rows, startDiary } from './support/diary';
import { filled, FIRST, moveClock } from './support/foodTests';
import { openOnPaper, printedPage } from './support/insights';
import { typeBarcode } from './support/scanning';
import { expect, test } from './support/test';

const WORDS = {
  en: {
    onion: 'onion',
    soup: 'Onion soup',
    sauce: 'Onion sauce',
    bread: 'Bread',
    suspect: /^Onion and garlic/,
  },
  nl: { onion: 'ui', soup: 'Uiensoep', sauce: 'Uiensaus', bread: 'Brood', suspect: /^Ui en knoflook/ },
};
const SAUCE = { barcode: '09521234567899', ingredientsText: 'tomaten, ui, zout' };
const BREAD = { barcode: '09529999999993', ingredientsText: 'tarwebloem, water, gist, zout' };

/** Two weeks in which onion soup was followed by a bad afternoon, for someone who thought that fructans were fine. */
function twoWeeks(language: Language) {
  const { soup, sauce, bread } = WORDS[language];
  const soupDays = [-14, -11, -9, -6, -4, -2];
  const entries = Array.from({ length: 14 }, (_, index) => index - 14).flatMap((day) =>
    soupDays.includes(day)
      ? [...aPlainDay(FIRST + day, 5), aMeal({ ...onDay(FIRST + day, 12), mealName: soup })]
      : aPlainDay(FIRST + day),
  );
  const { at } = onDay(FIRST - 3, 12);
  const products = [
    { ...SAUCE, productName: sauce },
    { ...BREAD, productName: bread },
  ];
  return {
    entries,
    tolerances: [{ group: 'fructans', level: 'tolerates', updatedAt: at } as const],
    scans: products.map((product) => aScan({ ...product, createdAt: at })),
    taughtProducts: products.map((product) => ({
      ...product,
      textWasCut: false,
      photoShows: null,
      source: 'manual' as const,
      confirmedAt: at,
    })),
  };
}

for (const language of LANGUAGES) {
  test(`from a suspect, through a test, to the shop and the PDF, in ${language}`, async ({ page }) => {
    const { common, foodTests, profile, summary, tolerances } = stringsIn(language);
    const { onion, sauce, suspect } = WORDS[language];
    const card = page.getByTestId('test-card');
    const scan = async ({ barcode }: { barcode: string }) => {
      await openTab(page, common.tabs.Scan);
      await typeBarcode(page, barcode.slice(1), { language });
    };
    const back = () => button(page, common.back).click();
    const feelFine = async (day: number, hour: number) => {
      await moveClock(page, day, hour);
      await button(card, foodTests.card.fine).click();
      await expect(button(card, foodTests.card.fine)).toBeHidden();
    };
    const feelBad = async (day: number) => {
      await moveClock(page, day, 17);
      await button(card, foodTests.card.symptoms).click();
      for (const symptom of [0, 1]) await page.getByRole('slider').nth(symptom).fill('7');
      await button(page, common.save).click();
      await expect(rows(page).filter({ hasText: '14/40' })).toBeVisible();
    };

    await startDiary(page, { language, data: twoWeeks(language), now: '2027-01-13T09:00:00+01:00' });
    await openTab(page, common.tabs.Insights);
    await button(page, suspect).first().click();
    await button(page, foodTests.start.this).click();
    await expect(page.getByText(foodTests.start.warning)).toBeVisible();
    await button(page, foodTests.start.begin).click();
    // Yesterday was without onion, and counts.
    await expect(card).toContainText(filled(foodTests.card.progress, { day: 2, days: 8 }));

    await scan(SAUCE);
    await expect(verdictBadge(page)).toHaveText(new RegExp(`${common.verdicts.suitable}$`));
    await expect(page.getByText(filled(foodTests.scan.holds, { foods: onion }))).toBeVisible();
    await back();
    await openTab(page, common.tabs.Diary);

    for (const day of [0, 1, 2]) {
      await feelFine(day, 11);
      await feelFine(day, 20);
      await button(card, foodTests.card.keep).click();
      await expect(card).toContainText(foodTests.card.kept);
    }
    for (const [index, size] of Object.values(foodTests.sizes).entries()) {
      await feelFine(3 + index, 9);
      await moveClock(page, 3 + index, 12);
      await button(card, filled(foodTests.card.eat, { size })).click();
      await expect(button(card, filled(foodTests.card.eat, { size }))).toBeHidden();
      await feelBad(3 + index);
      if (index < 2) await button(card, foodTests.choices.goOn).click();
      await expect(button(card, foodTests.choices.goOn)).toBeHidden();
    }
    await feelFine(6, 14);
    await moveClock(page, 7, 9);
    await button(card, foodTests.card.see).click();

    const portion = filled(foodTests.portion, { size: foodTests.sizes.small });
    await expect(page.getByText(filled(foodTests.result.reaction, { food: onion, portion }))).toBeVisible();
    await expect(page.getByTestId('test-chart').getByRole('img')).toHaveCount(8);
    await button(page, filled(foodTests.offer.accept, { level: tolerances.levels.avoid })).click();
    await expect(page.getByText(foodTests.offer.changed_one)).toBeVisible();
    await expect(button(page, new RegExp(`^${sauce}, ${common.verdicts.unsuitable}`))).toBeVisible();
    await back();
    await expect(card).toBeHidden();

    await scan(SAUCE);
    await expect(verdictBadge(page)).toHaveAccessibleName(common.verdicts.unsuitable);
    await back();
    await scan(BREAD);
    await expect(verdictBadge(page)).toHaveAccessibleName(common.verdicts.suitable);
    await back();

    await openTab(page, common.tabs.Profile);
    await button(page, new RegExp(`^${profile.summary}`)).click();
    const paper = await openOnPaper(page, await printedPage(page, summary.share));
    const row = new RegExp(`${onion}.*${filled(foodTests.result.brief.reaction, { portion })}`, 'i');
    await expect(paper.locator('.tests tbody tr')).toHaveText(row);
  });
}
