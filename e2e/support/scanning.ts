import type { Page } from '@playwright/test';
import type { Language } from '../../src/domain/language';
import { stringsIn } from '../../src/i18n/strings';
import { button } from './app';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const chooseMode = (page: Page, mode: 'barcode' | 'list', language: Language = 'en'): Promise<void> =>
  page.getByRole('radio', { name: stringsIn(language).scan.modes[mode], exact: true }).click();

/** From the Scan tab, types an ingredient list and analyses it. Ends on Scan Result. */
export async function typeIngredients(
  page: Page,
  text: string,
  { name, language = 'en' }: { name?: string; language?: Language } = {},
): Promise<void> {
  const { typed, editor } = stringsIn(language).scan;
  await chooseMode(page, 'list', language);
  await button(page, typed.list).click();
  await field(page, editor.text).fill(text);
  if (name) await field(page, editor.name).fill(name);
  await button(page, editor.analyse).click();
  await button(page, editor.analyse).waitFor({ state: 'hidden' });
}

/** From the Scan tab, types a barcode and looks it up. */
export async function typeBarcode(
  page: Page,
  digits: string,
  { language = 'en' }: { language?: Language } = {},
): Promise<void> {
  const { typed } = stringsIn(language).scan;
  await chooseMode(page, 'barcode', language);
  await field(page, typed.label).fill(digits);
  await button(page, typed.lookUp).click();
}
