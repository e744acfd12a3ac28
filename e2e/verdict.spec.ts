import { LANGUAGES } from '../src/domain/language';
import { productKeyOf } from '../src/domain/scan/productKey';
import { stringsIn } from '../src/i18n/strings';
import { aScan } from '../src/testing/builders';
import { button, openTab, startApp, verdictBadge } from './support/app';
import { field, typeIngredients } from './support/scanning';
import { expect, test } from './support/test';

const WORDS = {
  en: {
    bread: 'wheat flour, water, yeast, salt',
    avoided: 'Contains wheat, which you avoid.',
    family: 'Wheat and its relatives',
    slip: 'califlower',
    food: 'Cauliflower',
    swap: /^Broccoli, celeriac/,
    recipe: 'The usual recipe has onion or garlic.',
  },
  nl: {
    bread: 'tarwebloem, water, gist, zout',
    avoided: 'Bevat tarwe, en dat vermijd je.',
    family: 'Tarwe en verwante granen',
    slip: 'blomkool',
    food: 'Bloemkool',
    swap: /^Broccoli, knolselderij/,
    recipe: 'Het gewone recept bevat ui of knoflook.',
  },
};

for (const language of LANGUAGES) {
  const { common, scan, tolerances } = stringsIn(language);
  const words = WORDS[language];

  test(`someone who avoids every group but tolerates wheat gets green bread (${language})`, async ({
    page,
  }) => {
    const choose = (name: string) => page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
    await startApp(page, { language });
    await openTab(page, common.tabs.Profile);
    await button(page, new RegExp(`^${tolerances.title}`)).click();
    await button(page, tolerances.allGroups.set).click();
    await choose(tolerances.levels.avoid);
    await button(page, common.done).click();
    await button(page, common.back).click();
    await openTab(page, common.tabs.Scan);
    await typeIngredients(page, words.bread, { language });
    await expect(page.getByTestId('verdict')).toContainText(words.avoided);

    await page.getByRole('button', { expanded: false }).first().click();
    await button(page, /^(Adjust wheat|Tolerantie voor tarwe aanpassen)$/).click();
    await choose(words.family);
    await choose(tolerances.levels.tolerates);
    await expect(button(page, common.undo)).toBeEnabled();
    await button(page, common.done).click();
    await expect(verdictBadge(page)).toHaveAccessibleName(common.verdicts.suitable);

    await page.reload();
    await openTab(page, common.tabs.Profile);
    await button(page, new RegExp(`^${tolerances.title}`)).click();
    await expect(page.getByTestId('tolerances-fructans')).toContainText(words.family);
  });

  test(`the empty search shows the foods that fit, and shares them (${language})`, async ({
    page,
    context,
  }) => {
    const crackers = aScan({ productName: 'Rice crackers' });
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await startApp(page, {
      language,
      data: { scans: [crackers], stars: [{ productKey: productKeyOf(crackers) }] },
    });
    await field(page, scan.typed.label).click();
    await button(page, scan.fit.sections.vegetables).click();
    await button(page, new RegExp(`^${words.food}, .* 75.g$`)).click();
    await expect(verdictBadge(page)).toHaveAccessibleName(common.verdicts.suitable);
    await button(page, common.back).click();

    await button(page, scan.fit.share).click();
    await expect(page.getByText(scan.fit.copied)).toBeVisible();
    const text = await page.evaluate(() => navigator.clipboard.readText());
    expect(text).toContain(`${words.food.toLowerCase()} 75\u00a0g`);
    expect(text).toContain('- Rice crackers');
    await button(page, scan.fit.close).click();
    await expect(button(page, scan.sample)).toBeVisible();
  });

  test(`a food, a dish and an unknown word are looked up without a label (${language})`, async ({ page }) => {
    await startApp(page, { language });
    const lookUp = async (text: string) => {
      await field(page, scan.typed.label).fill(text);
      await page.keyboard.press('Enter');
    };
    await lookUp('nasi goreng');
    await expect(page.getByTestId('verdict')).toContainText(words.recipe);
    await expect(page.getByTestId('verdict')).toContainText(scan.food.recipe.differs);
    await button(page, common.back).click();

    await lookUp('zorbex');
    await expect(verdictBadge(page)).toHaveAccessibleName(common.verdicts.unknown);
    await button(page, common.back).click();

    await field(page, scan.typed.label).pressSequentially(words.slip);
    await button(page, words.food).click();
    await expect(verdictBadge(page)).toHaveAccessibleName(common.verdicts.caution);
    await expect(page.getByText(words.swap)).toBeVisible();
    await button(page, scan.result.logAsEaten).click();
    await button(page, common.save).click();
    await expect(page.getByRole('tab', { name: common.tabs.Diary })).toBeVisible();
    await openTab(page, common.tabs.Diary);
    await expect(button(page, new RegExp(words.food)).first()).toBeVisible();
  });
}
