import { FODMAP_GROUPS } from '../src/domain/fodmapGroups';
import { LANGUAGES } from '../src/domain/language';
import { stringsIn } from '../src/i18n/strings';
import { button, openTab, startApp, verdictBadge } from './support/app';
import { field, typeIngredients } from './support/scanning';
import { expect, test } from './support/test';

const WORDS = {
  en: {
    food: 'Sweet potato',
    recipe:
      'Autumn soup\nServes 2\n300 g sweet potato\n1 leek, green leaves only\n1 l low FODMAP stock\nMethod\nBoil and blend.',
    change: /less sweet potato: up to 130\sg/,
    servings: '4 servings',
  },
  nl: {
    food: 'Zoete aardappel',
    recipe:
      'Herfstsoep\nVoor 2 personen\n3 ons zoete aardappel\n1 prei, alleen het groen\n1 l FODMAP-arme bouillon\nBereiding\nKook en pureer.',
    change: /minder zoete aardappel: hooguit 130\sg/,
    servings: '4 porties',
  },
};

for (const language of LANGUAGES) {
  const { common, scan } = stringsIn(language);
  const words = WORDS[language];

  test(`a food is judged by its amount, and a recipe per serving (${language})`, async ({ page }) => {
    const tolerances = FODMAP_GROUPS.map((group) => ({
      group,
      level: 'avoid' as const,
      updatedAt: Date.now(),
    }));
    await startApp(page, { language, data: { tolerances } });

    await field(page, scan.typed.label).fill(`500 g ${words.food}`);
    await page.keyboard.press('Enter');
    await expect(verdictBadge(page)).toHaveAccessibleName(common.verdicts.unsuitable);
    await page.getByRole('radio', { name: /66\sg/ }).click();
    await expect(verdictBadge(page)).toHaveAccessibleName(common.verdicts.suitable);
    await button(page, scan.result.logAsEaten).click();
    await button(page, common.save).click();
    await openTab(page, common.tabs.Diary);
    await expect(page.getByText(`${words.food} (66 g)`).first()).toBeVisible();

    await openTab(page, common.tabs.Scan);
    await typeIngredients(page, words.recipe, { language });
    await expect(page.getByTestId('verdict')).toContainText(words.change);
    await button(page, scan.amounts.recipe.more).dblclick();
    await expect(verdictBadge(page)).toHaveAccessibleName(common.verdicts.suitable);
    await expect(page.getByText(`${words.food} · 75 g`)).toBeVisible();

    await button(page, common.back).click();
    await button(page, scan.history.title).click();
    await page.getByText(words.recipe.split('\n')[0]!, { exact: true }).last().click();
    await expect(page.getByText(words.servings)).toBeVisible();
  });
}
