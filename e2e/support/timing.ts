import type { Locator } from '@playwright/test';

/**
 * Milliseconds, measured inside the page, from a click to the first painted frame in which `selector` matches
 * an element (that holds `text`, when given). Nothing may match before the click.
 */
export function timeClick(target: Locator, selector: string, text = ''): Promise<number> {
  return target.evaluate(
    async (element: HTMLElement, [wanted, wantedText]) => {
      const start = performance.now();
      element.click();
      do await new Promise(requestAnimationFrame);
      while (![...document.querySelectorAll(wanted)].some((each) => each.textContent?.includes(wantedText)));
      await new Promise((resolve) => setTimeout(resolve));
      return performance.now() - start;
    },
    [selector, text] as const,
  );
}
