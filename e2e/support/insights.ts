import type { Page } from '@playwright/test';
import { DAY, dayOf } from '../../src/domain/diary/days';
import type { DiaryEntry } from '../../src/domain/diary/entries';
import type { Language } from '../../src/domain/language';
import { exampleDiary } from '../../src/domain/patterns/exampleDiary';
import { daysAgo } from '../../src/testing/onionDiary';
import { button } from './app';

const EXAMPLE_DAYS = 28;

/** A full diary up to yesterday, with stool forms and notes: the example's four weeks over and over. */
export function fullDiary(days: number, language: Language = 'en'): DiaryEntry[] {
  const today = dayOf(daysAgo(0, 0));
  const weeks = exampleDiary(today - 1, language);
  return Array.from({ length: Math.ceil(days / EXAMPLE_DAYS) }, (_, round) =>
    weeks.map((entry, index) => ({
      ...entry,
      id: `${round}-${index}`,
      ...(entry.type === 'meal' && { mealId: `${round}-${index}` }),
      at: entry.at - round * EXAMPLE_DAYS * DAY,
      text: index % 17 === 0 ? `Note ${round}-${index}: slept badly, and ate in a hurry on the train.` : '',
      ...(entry.type === 'symptom' && index % 3 === 0 && { stoolForm: 2 + (index % 5) }),
    })),
  )
    .flat()
    .filter((entry) => dayOf(entry) >= today - days);
}

/** Taps the button, and returns the page for which the browser's print dialog would have opened. */
export async function printedPage(page: Page, label = 'Share PDF'): Promise<string> {
  const printing = await page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) =>
      document.addEventListener(
        'load',
        ({ target }) => {
          if (!(target instanceof HTMLIFrameElement)) return;
          const frame = target.contentWindow!;
          frame.print = () => {
            resolve(`<!doctype html>${frame.document.documentElement.outerHTML}`);
            frame.dispatchEvent(new Event('afterprint'));
          };
        },
        true,
      ),
    ),
  }));
  await button(page, label).click();
  return printing.evaluate(({ html }) => html);
}

/** The printable part of A4 in CSS pixels, which WebKit prints larger. */
export const PAPERS = { chromium: { width: 697, height: 1026 }, webKit: { width: 653, height: 962 } };

/** Opens printed HTML in a tab of its own. */
export async function openOnPaper(page: Page, html: string, size = PAPERS.chromium): Promise<Page> {
  const paper = await page.context().newPage();
  await paper.setViewportSize(size);
  await paper.emulateMedia({ media: 'print' });
  await paper.setContent(html);
  return paper;
}
