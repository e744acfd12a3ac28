import type { Page } from '@playwright/test';
import { LANGUAGES, type Language } from '../src/domain/language';
import { stringsIn } from '../src/i18n/strings';
import { aMeal } from '../src/testing/builders';
import { momentAt } from '../src/testing/moments';
import { button, openTab } from './support/app';
import { add, rows, startDiary } from './support/diary';
import { expect, test } from './support/test';

const chip = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name, exact: true });
const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

function mealFormIn(language: Language) {
  const { common, diary, kitchen } = stringsIn(language);
  const { contents, origin } = diary.meal;
  const onion = contents['onion-garlic'];
  const nameField = (page: Page) => page.getByRole('textbox', { name: diary.meal.name });
  const guess = (content: string) => diary.meal.spokenGuess.replace('{{content}}', content);
  return { common, diary, kitchen, contents, origin, onion, nameField, guess };
}

test('nl: an answer is remembered for the dish and applied to its earlier meal', async ({ page }) => {
  const language = 'nl';
  const { common, diary, contents, onion, nameField, guess } = mealFormIn(language);
  const dish = 'Linzensoep met brood en champignons';
  const earlier = aMeal({ ...momentAt('2027-01-13T07:00'), mealName: dish });
  await startDiary(page, { language, data: { entries: [earlier] } });
  await expect(rows(page)).toContainText(`${contents['onion-garlic']}?`);
  await add(page, diary.types.meal, language);
  await nameField(page).fill(dish.toUpperCase());
  await expect(chip(page, contents.GOS)).toBeChecked();
  await chip(page, guess(onion)).click();
  await chip(page, diary.meal.earlier_one).click();
  await button(page, common.save).click();
  await expect(rows(page)).toHaveCount(2);
  await expect(rows(page).filter({ hasText: contents['onion-garlic'] })).toHaveCount(0);

  await add(page, diary.types.meal, language);
  await nameField(page).fill(dish);
  await expect(chip(page, onion)).not.toBeChecked();
});

test('en: guesses are marked, and a chip answers for itself alone', async ({ page }) => {
  const language = 'en';
  const { diary, contents, onion, nameField, guess } = mealFormIn(language);
  await startDiary(page, { language });
  await add(page, diary.types.meal, language);
  await nameField(page).fill('Lasagne');
  await expect(chip(page, guess(contents.wheat))).toHaveText(`${contents.wheat}?`);
  for (const content of [contents.wheat, contents.lactose, contents.fatty])
    await chip(page, guess(content)).click();
  await chip(page, contents.wheat).click();
  await expect(chip(page, contents.wheat)).toBeChecked();
  await expect(chip(page, guess(onion))).toBeChecked();
});

for (const language of LANGUAGES) {
  test(`${language}: the kitchen is asked once, a bought meal is eaten again, and Profile changes the answer`, async ({
    page,
  }) => {
    const { common, diary, kitchen, origin, onion, nameField, guess } = mealFormIn(language);
    const earlier = aMeal({ ...momentAt('2027-01-13T07:00'), mealName: 'Risotto' });
    const withOnion = rows(page).filter({ hasText: `${onion}?` });
    const sheet = page.getByRole('dialog');
    await startDiary(page, { language, data: { entries: [earlier] } });
    await expect(withOnion).toHaveCount(1);
    await add(page, diary.types.meal, language);
    await nameField(page).fill('nasi gor');
    await button(page, 'Nasi goreng').click();
    await button(page, kitchen.no).click();
    await button(sheet, common.save).click();
    await expect(chip(page, onion)).not.toBeChecked();
    await button(page, new RegExp(`^${origin.home}`)).click();
    await expect(chip(page, guess(onion))).toBeChecked();
    await button(page, common.save).click();
    await expect(rows(page)).toHaveCount(2);
    await expect(withOnion).toHaveText([/Nasi goreng/]);

    await button(page, diary.meal.again.replace('{{name}}', 'Nasi goreng')).click();
    await expect(page.getByText(origin.bought)).toBeVisible();
    await expect(page.getByText(kitchen.question)).toBeHidden();
    await button(page, common.save).click();
    await expect(withOnion).toHaveCount(2);

    await openTab(page, common.tabs.Profile);
    await button(page, `${kitchen.title}. ${kitchen.without}`).click();
    await choice(page, kitchen.yes).click();
    await button(sheet, common.save).click();
    await openTab(page, common.tabs.Diary);
    await expect(withOnion).toHaveCount(3);
  });
}
