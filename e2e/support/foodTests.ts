import type { Page } from '@playwright/test';
import { onDay } from '../../src/testing/foodTests';
import { dayOn } from '../../src/testing/moments';

export const FIRST = dayOn('2027-01-13');

export const filled = (text: string, values: Record<string, string | number>) =>
  text.replace(/\{\{(\w+)\}\}/g, (_, name) => String(values[name]));

/** To that hour, so many days after the first. */
export async function moveClock(page: Page, day: number, hour: number) {
  await page.clock.setSystemTime(onDay(FIRST + day, hour).at);
  await page.clock.fastForward('01:00');
}
