import type { Page } from '@playwright/test';
import { UNRATED } from '../src/domain/diary/entries';
import { listedIn } from '../src/domain/diary/listedContents';
import { aMeal, aNote, aScan, aStress, aSymptom } from '../src/testing/builders';
import { daysAgo, onionDiary, typedMeal } from '../src/testing/onionDiary';
import { button, openTab, startApp } from './support/app';
import { exportedData } from './support/data';
import { add } from './support/diary';
import { fullDiary } from './support/insights';
import { field, typeIngredients } from './support/scanning';
import { expect, test } from './support/test';

test.use({ timezoneId: 'UTC' });

const NEED_MORE = 'Need at least 7 days with meals and symptoms';
const fructans = (page: Page) => button(page, /^Fructans,/);
const onion = (page: Page) => button(page, /^Onion and garlic,/);

async function openInsights(page: Page, ...start: [Parameters<typeof startApp>[1]?]) {
  await startApp(page, ...start);
  await openTab(page, 'Insights');
}

async function saveAsYesterdaysLunch(page: Page) {
  await page.getByLabel('Date', { exact: true }).fill(new Date(daysAgo(1, 12).at).toISOString().slice(0, 10));
  await page.getByLabel('Time', { exact: true }).fill('12:00');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

test('acceptance 9: with fewer than 7 logged days, Insights asks for more', async ({ page }) => {
  await openInsights(page, { data: { entries: onionDiary({ days: 6 }) } });
  await expect(page.getByText(NEED_MORE)).toBeVisible();
  await expect(page.getByText('6 of 7 days so far')).toBeVisible();
  await expect(fructans(page)).toHaveCount(0);
});

test('acceptance 10: ten days with typed onion meals list fructans as a possible link', async ({ page }) => {
  const entries = onionDiary({ onionMeal: (back) => (back > 1 ? typedMeal('Onion soup') : null) });
  await openInsights(page, { data: { entries } });
  await expect(fructans(page)).toContainText('4 meals');

  await add(page, /^Meal/);
  await field(page, 'What did you eat or drink?').fill('Omelette with onion');
  await saveAsYesterdaysLunch(page);
  await openTab(page, 'Insights');

  // 24 after each onion meal, over a mean of (5 × 24 + 5 × 1 + 10 × 0) / 20.
  await expect(fructans(page)).toHaveAccessibleName(/Stands out, Possible link, 5 meals, lift 3\.8×/);
  await expect(fructans(page)).toContainText('Possible link');
});

test('ten days with scanned onion meals list fructans as a possible link too', async ({ page }) => {
  const scan = aScan({ productName: 'Ready meal', ingredientsText: 'rice, onion, salt' });
  const scanned = {
    mealName: 'Ready meal',
    scanId: scan.id,
    ...listedIn(scan),
  };
  const entries = onionDiary({ onionMeal: (back) => (back > 1 ? scanned : null) });
  await startApp(page, { data: { scans: [scan], entries } });

  await typeIngredients(page, 'water, onions, salt', { name: 'Tin from the shop' });
  await button(page, 'Log as eaten').click();
  await saveAsYesterdaysLunch(page);
  await openTab(page, 'Insights');

  await expect(fructans(page)).toHaveAccessibleName(/Stands out, Possible link, 5 meals, lift 3\.8×/);
  await fructans(page).click();
  await expect(button(page, /^Tin from the shop/)).toBeVisible();
});

test('the evidence leads to the tolerance sheet, and to a meal and back', async ({ page }) => {
  await openInsights(page, { data: { entries: onionDiary() } });
  await expect(page.getByText(/Talk it over with a dietitian/)).toBeVisible();
  await onion(page).click();
  await expect(page.getByText('After these meals (5)').locator('..')).toContainText('24.0');
  await expect(page.getByText('After other meals (5)').locator('..')).toContainText('1.0');
  await expect(page.getByText(/^What rises, \d+ to \d+ hours later/)).toBeVisible();
  await expect(page.getByText(/^8\.0 instead of 0\.\d/).locator('..')).toContainText('Bloating');

  await button(page, 'Onion and garlic. Same as fructans').click();
  await page.getByRole('radio', { name: /^A little is fine/ }).click();
  await button(page, 'Done').click();
  await expect(button(page, 'Onion and garlic. A little is fine')).toBeVisible();

  await button(page, /^Onion soup\. Yesterday, 12:00/).click();
  await expect(field(page, 'What did you eat or drink?')).toHaveValue('Onion soup');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'The meals' })).toBeVisible();
});

test('the chart leaves gaps, and its figures can be read as text', async ({ page }) => {
  const entries = [
    aSymptom({ ...daysAgo(20, 9), pain: 9 }),
    aSymptom({ ...daysAgo(4, 9), pain: 2 }),
    aSymptom({ ...daysAgo(4, 18), pain: 5 }),
    aSymptom(daysAgo(3, 9)),
    aSymptom({ ...daysAgo(1, 9), gas: 7 }),
    aStress({ ...daysAgo(1, 9), stressLevel: 8 }),
    aSymptom({ ...daysAgo(1, 10), ...UNRATED, stoolForm: 6 }),
    aNote({ ...daysAgo(16, 9), tags: ['diet-change'] }),
  ];
  await openInsights(page, { data: { entries } });
  const symptoms = page.getByRole('img', { name: /^Symptoms, daily average/ });
  await expect(symptoms).toHaveAccessibleName(/Logged on 3 of 14 days, 3\.5 on average/);
  await expect(symptoms.locator('circle')).toHaveCount(3);
  const drawnSteps = await symptoms
    .locator('path:not([stroke=transparent])')
    .evaluateAll((paths) => paths.flatMap((path) => path.getAttribute('d')?.match(/L/g) ?? []).length);
  expect(drawnSteps).toBe(1);

  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(symptoms).toHaveAccessibleName(/Logged on 4 of 30 days/);
  await button(page, 'Show as a list').click();
  await expect(page.getByRole('listitem')).toHaveCount(30);
  await expect(page.getByRole('listitem').nth(1)).toHaveAccessibleName(/Symptoms 7\.0, Stress 8\.0$/);
  await expect(page.getByRole('listitem').nth(3)).toHaveAccessibleName(/Symptoms 0\.0, Stress not logged$/);
  await expect(page.getByText(/^A Change of diet, /)).toBeVisible();

  await page.getByRole('radio', { name: 'Pain' }).click();
  await expect(page.getByRole('listitem').nth(4)).toHaveAccessibleName(/Pain 3\.5,/);
  await page.getByRole('radio', { name: 'Stool' }).click();
  await expect(page.getByRole('img', { name: /^Stool/ }).locator('circle')).toHaveCount(1);
});

test('someone who rates only when it hurts sees their trigger, and how silence was read', async ({
  page,
}) => {
  const entries = onionDiary({ days: 18 }).filter((entry) => entry.type !== 'symptom' || entry.pain);
  await openInsights(page, { data: { entries } });
  await expect(onion(page)).toHaveAccessibleName(/Stands out/);
  await expect(page.getByText(/hours without a complaint count as calm/)).toBeVisible();
});

test('dishes whose onion is unknown are answered right there', async ({ page }) => {
  const dishes = ['Tuna salad', 'Chicken salad', 'Omelette', 'Fried rice', 'Vegetable soup', 'Pasta salad'];
  const entries = Array.from({ length: 18 }, (_, day) => [
    aSymptom(daysAgo(day + 1, 9)),
    aMeal({ ...daysAgo(day + 1, 12), mealName: dishes[day % dishes.length] }),
    aSymptom({ ...daysAgo(day + 1, 17), pain: (day * day) % 5 }),
  ]).flat();
  await openInsights(page, { data: { entries } });
  await expect(page.getByText('Do you cook with onion or garlic?')).toBeVisible();
  await button(page, 'Yes').click({ delay: 500 });
  const question = page.getByText(/^Is there onion or garlic in your/);
  const passed = await question.innerText();
  await button(page, 'Not sure').click({ delay: 500 });
  await expect(question).not.toHaveText(passed);
  await page.reload();
  await openTab(page, 'Insights');
  await expect(question).not.toHaveText(passed);

  const answered = await question.innerText();
  await button(page, 'No').click({ delay: 500 });
  await expect(page.getByText(answered)).toBeHidden();
  await button(page, 'Undo').click({ delay: 500 });
  await expect(question).toHaveText(answered);
});

test('groups that always come together are said to be inseparable', async ({ page }) => {
  await openInsights(page, { data: { entries: onionDiary({ onionMeal: () => typedMeal('Apple') }) } });
  await expect(button(page, /^Fructose, Stands out/)).toContainText(
    /comes with .*sorbitol.*can't tell them apart/,
  );
});

test('symptoms that follow stress and not food are told so', async ({ page }) => {
  const entries = Array.from({ length: 28 }, (_, day) => {
    const stressLevel = (day * 4) % 9;
    return [
      aMeal({ ...daysAgo(day + 1, 12), ...typedMeal(day % 2 ? 'Onion soup' : 'Rice') }),
      aStress({ ...daysAgo(day + 1, 14), stressLevel }),
      aSymptom({ ...daysAgo(day + 1, 17), pain: stressLevel, gas: day % 3 }),
    ];
  }).flat();
  await openInsights(page, { data: { entries } });
  await expect(page.getByText('No food stands out so far')).toBeVisible();
  await expect(page.getByText('More symptoms with more stress')).toBeVisible();
  await expect(page.getByText(/^Not enough meals to tell: fructose, lactose, GOS/)).toBeVisible();
});

test('the example changes nothing, and leads to nothing of the user', async ({ page }) => {
  await openInsights(page);
  await expect(page.getByText('0 of 7 days so far')).toBeVisible();
  await button(page, 'See an example').click();
  await fructans(page).click();
  await expect(page.getByRole('heading', { name: 'The meals' })).toBeVisible();
  await expect(page.getByRole('group', { name: /Symptom score \d+ afterwards/ }).first()).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(1);

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(page.getByText('0 of 7 days so far')).toBeVisible();
  expect(await exportedData(page)).toMatchObject({ entries: [], dishes: [], tolerances: [] });
});

test('a diary of several pages is counted whole', async ({ page }) => {
  const entries = fullDiary(300);
  await openInsights(page, { data: { entries } });
  const meals = entries.filter(({ type }) => type === 'meal').length;
  await expect(page.getByText(new RegExp(`[Bb]ased on (\\d+ of )?${meals} meals`))).toBeVisible();
});
