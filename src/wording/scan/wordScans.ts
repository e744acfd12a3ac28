import { printedDigits } from '../../domain/barcodes/barcode';
import { momentOn } from '../../domain/diary/clocks';
import { dayOf, type Day } from '../../domain/diary/days';
import { tidyName } from '../../domain/diary/mealDraft';
import { readList, type AnyReading } from '../../domain/recipes/readList';
import type { Scan } from '../../domain/scan/scan';
import { firstIngredients, printedTitle, suggestedName } from '../../domain/scan/suggestedName';
import { capitalised } from '../../i18n/formats';
import { i18n } from '../../i18n/i18n';
import { deviceClock } from '../../i18n/deviceClock';
import { shortened, type Voice } from '../voice';

/** A meal's name is stored, and shown in narrower places than a scan's title. */
const LIST_IN_MEAL_NAME = 40;

export const barcodeLabel = (barcode: string): string =>
  i18n.t('scan.lookup.barcode', { digits: printedDigits(barcode) });

export function nameFromList(reading: AnyReading): string | null {
  const name = reading.recipe ? shortened(tidyName(reading.recipe.name)) : suggestedName(reading);
  return name && capitalised(name);
}

/** What a scan is recognised by: its name, else one from its list, else how its text starts, else its barcode. */
export function scanTitle({ productName, ingredientsText, barcode }: Scan, reading?: AnyReading): string {
  if (productName) return productName;
  const text = tidyName(ingredientsText);
  if (text === '' && barcode) return barcodeLabel(barcode);
  return nameFromList(reading ?? readList(ingredientsText)) ?? shortened(text);
}

export function settledText(scans: readonly Scan[]): string {
  const [first] = scans;
  const total = scans.length;
  const found = scans.filter((scan) => scan.status === 'ready').length;
  if (first && total === 1)
    return i18n.t(`scan.lookup.settled.${found ? 'found' : 'listNeeded'}`, { name: scanTitle(first) });
  return i18n.t(`scan.lookup.settled.${found === total ? 'allFound' : 'several'}`, {
    total,
    found,
    open: total - found,
  });
}

/** A scan without a name goes by its title or first ingredients: one name for all of them would count as one dish. */
export function mealNameOfScan({ productName, ingredientsText }: Scan): string {
  if (productName) return productName;
  const reading = readList(ingredientsText);
  if (reading.recipe) return nameFromList(reading) ?? '';
  const title = printedTitle(reading);
  const ingredients = shortened(firstIngredients(reading) ?? tidyName(ingredientsText), LIST_IN_MEAL_NAME);
  return title ? capitalised(title) : i18n.t('diary.meal.unnamedScan', { ingredients });
}

export function wordScanTime(createdAt: number, today: Day, { t, time, date }: Voice): string {
  const recent = (['today', 'yesterday'] as const)[today - dayOf(momentOn(deviceClock, createdAt))];
  return recent ? t(`scan.history.${recent}`, { time: time(createdAt) }) : date(createdAt);
}
