import type { Page } from '@playwright/test';
import { stringsIn } from '../src/i18n/strings';
import { aMeal } from '../src/testing/builders';
import { momentAt } from '../src/testing/moments';
import { button } from './support/app';
import { add, rows, startDiary } from './support/diary';
import { expect, test } from './support/test';

const chip = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name, exact: true });
const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

for (const [language, dish] of [
  ['en', 'Lentil soup with bread and mushrooms'],
  ['nl', 'Linzensoep met brood en champignons'],
] as const) {
  const { common, diary } = stringsIn(language);
  const { contents, onion } = diary.meal;
  const nameField = (page: Page) => page.getByRole('textbox', { name: diary.meal.name });
  const guess = (content: string) => diary.meal.spokenGuess.replace('{{content}}', content);

  test(`${language}: an answer is remembered for the dish and applied to its earlier meal`, async ({
    page,
  }) => {
    const earlier = aMeal({ ...momentAt('2027-01-13T07:00'), mealName: dish });
    await startDiary(page, { language, data: { entries: [earlier] } });
    await expect(rows(page)).toContainText(`${contents['onion-garlic']}?`);
    await add(page, diary.types.meal, language);
    await nameField(page).fill(dish.toUpperCase());
    await expect(choice(page, onion.probably)).toBeChecked();
    await expect(chip(page, contents.GOS)).toBeChecked();
    await choice(page, onion.no).click();
    await chip(page, diary.meal.earlier_one).click();
    await button(page, common.save).click();
    await expect(rows(page)).toHaveCount(2);
    await expect(rows(page).filter({ hasText: contents['onion-garlic'] })).toHaveCount(0);

    await add(page, diary.types.meal, language);
    await nameField(page).fill(dish);
    await expect(choice(page, onion.no)).toBeChecked();
  });

  test(`${language}: guesses are marked, and a chip answers for itself alone`, async ({ page }) => {
    await startDiary(page, { language });
    await add(page, diary.types.meal, language);
    await nameField(page).fill('Lasagne');
    await expect(chip(page, guess(contents.wheat))).toHaveText(`${contents.wheat}?`);
    for (const content of [contents.wheat, contents.lactose, contents.fatty])
      await chip(page, guess(content)).click();
    await chip(page, contents.wheat).click();
    await expect(chip(page, contents.wheat)).toBeChecked();
    await expect(choice(page, onion.probably)).toBeChecked();
  });
}
