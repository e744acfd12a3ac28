import { printedDigits } from '../../domain/barcodes/barcode';
import { momentOn } from '../../domain/diary/clocks';
import { dayOf, type Day } from '../../domain/diary/days';
import { tidyName } from '../../domain/diary/mealDraft';
import type { Scan } from '../../domain/scan/scan';
import { i18n } from '../../i18n/i18n';
import { deviceClock } from '../../i18n/deviceClock';
import { shortened, type Voice } from '../voice';

/** A meal's name is stored, and shown in narrower places than a scan's title. */
const LIST_IN_MEAL_NAME = 40;

export const barcodeLabel = (barcode: string): string =>
  i18n.t('scan.lookup.barcode', { digits: printedDigits(barcode) });

/** What a scan is recognised by: its name, else how its list starts, else its barcode. */
export function scanTitle({ productName, ingredientsText, barcode }: Scan): string {
  if (productName) return productName;
  const list = tidyName(ingredientsText);
  return list === '' && barcode ? barcodeLabel(barcode) : shortened(list);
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

/** A scan without a name goes by the start of its list: one name for all of them would count as one dish. */
export function mealNameOfScan({ productName, ingredientsText }: Scan): string {
  return (
    productName ||
    i18n.t('diary.meal.unnamedScan', { ingredients: shortened(tidyName(ingredientsText), LIST_IN_MEAL_NAME) })
  );
}

export function wordScanTime(createdAt: number, today: Day, { t, time, date }: Voice): string {
  const recent = (['today', 'yesterday'] as const)[today - dayOf(momentOn(deviceClock, createdAt))];
  return recent ? t(`scan.history.${recent}`, { time: time(createdAt) }) : date(createdAt);
}
