import { LANGUAGES } from '../src/domain/language';
import { productKeyOf } from '../src/domain/scan/productKey';
import { stringsIn } from '../src/i18n/strings';
import { aScan } from '../src/testing/builders';
import { button, startApp, verdictBadge } from './support/app';
import { field } from './support/scanning';
import { expect, test } from './support/test';

const CAULIFLOWER = { en: 'Cauliflower', nl: 'Bloemkool' };

for (const language of LANGUAGES) {
  const { common, scan } = stringsIn(language);
  const food = CAULIFLOWER[language];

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
    await button(page, new RegExp(`^${food}, .* 75.g$`)).click();
    await expect(verdictBadge(page)).toHaveAccessibleName(common.verdicts.suitable);
    await button(page, common.back).click();

    await button(page, scan.fit.share).click();
    await expect(page.getByText(scan.fit.copied)).toBeVisible();
    const text = await page.evaluate(() => navigator.clipboard.readText());
    expect(text).toContain(`${food.toLowerCase()} 75\u00a0g`);
    expect(text).toContain('- Rice crackers');
    await button(page, scan.fit.close).click();
    await expect(button(page, scan.sample)).toBeVisible();
  });
}
