import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { LANGUAGES } from '../src/domain/language';
import { TOUCH_TARGET } from '../src/theme/tokens';
import { button, openTab, startApp } from './support/app';
import { test } from './support/camera';
import { NOW } from './support/diary';
import { expect } from './support/test';
import { TOURS } from './support/tour';

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

async function seriousViolations(page: Page): Promise<string[]> {
  // The other mode opens a tab for each run, which only pages with frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

/** Runs in the page. */
function layoutFaults(target: number): string[] {
  const controls =
    'button, [role=button], input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const shown = [...document.querySelectorAll<HTMLElement>('#root *, [role=dialog] *')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
  );
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  return shown.flatMap((element) => {
    const { left, right, bottom, width, height } = element.getBoundingClientRect();
    const isControl = element.matches(controls);
    const isText = element.matches('[dir=auto]') && !isControl;
    const faults = {
      'too small': isControl && Math.round(Math.min(width, height)) < target,
      unlabelled: isControl && !element.ariaLabel,
      'off the side': (isControl || isText) && (left < 0 || right > innerWidth) && !scrollsSideways(element),
      'out of view in its sheet': element.matches('[role=dialog] [role=radio]') && bottom > innerHeight,
      'cut off': isText && element.scrollWidth > element.clientWidth + 1,
    };
    return Object.entries(faults).flatMap(([fault, found]) =>
      found ? `${fault}: ${element.ariaLabel ?? element.textContent}` : [],
    );
  });
}

for (const language of LANGUAGES) {
  for (const [part, tour] of Object.entries(TOURS)) {
    test(`${part} in ${language}: every screen is accessible, and fits a narrow phone`, async ({ page }) => {
      await page.clock.setSystemTime(NOW);
      await tour(page, language, async (name, landmark) => {
        await landmark.waitFor();
        await expect.poll(() => page.evaluate(layoutFaults, TOUCH_TARGET), { message: name }).toEqual([]);
        // Roles and contrast are the same in both languages.
        if (language === 'nl') expect.soft(await seriousViolations(page), name).toEqual([]);
      });
    });
  }
}

test('the keyboard enters a sheet, chooses with Space, stays inside, and comes back', async ({ page }) => {
  await startApp(page);
  await openTab(page, 'Profile');
  await button(page, /^Your tolerances/).press('Enter');
  await button(page, /^Lactose/).press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();

  for (const key of ['Tab', 'Tab', 'Space']) await page.keyboard.press(key);
  await expect(page.getByRole('radio', { name: /^I tolerate it/ })).toBeChecked();
  for (const key of ['Shift+Tab', 'Shift+Tab']) await page.keyboard.press(key);
  await expect(button(page, 'Done')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(button(page, /^Lactose. I tolerate it/)).toBeFocused();
});
