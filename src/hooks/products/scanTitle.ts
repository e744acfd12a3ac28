import { printedDigits } from '../../domain/barcodes/barcode';
import type { Scan } from '../../domain/scans/scan';
import { i18n } from '../../i18n/i18n';

const LIST_START_LENGTH = 60;

export const barcodeLabel = (barcode: string): string =>
  i18n.t('products.barcode', { digits: printedDigits(barcode) });

/** What a scan is recognised by: its name, else how its list starts, else its barcode. */
export function scanTitle({ productName, ingredientsText, barcode }: Scan): string {
  if (productName) return productName;
  const characters = [...ingredientsText.replace(/\s+/g, ' ').trim()];
  if (characters.length === 0 && barcode) return barcodeLabel(barcode);
  const start = characters.slice(0, LIST_START_LENGTH).join('');
  return characters.length > LIST_START_LENGTH ? `${start.trimEnd()}…` : start;
}
