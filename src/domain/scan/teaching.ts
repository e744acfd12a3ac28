import { parseBarcode, type BarcodeKind } from '../barcodes/barcode';
import type { Scan, TaughtProduct } from './scan';
import { hasSameList, hasSameText, withList } from './scanLists';

/** The kind of a stored barcode. */
export function kindOfKey(key: string): BarcodeKind {
  const barcode = parseBarcode(key);
  return 'kind' in barcode ? barcode.kind : 'product';
}

/** A shop may give its code to something else, so that list is reused only after asking. */
export const isReusedUnasked = (product: TaughtProduct): boolean => kindOfKey(product.barcode) !== 'inShop';

/** What a saved scan teaches. A new name alone doesn't count as having checked the pack. */
export function productTaughtBy(
  saved: Scan & { barcode: string },
  known: TaughtProduct | null,
  now: number,
): TaughtProduct {
  const { barcode, productName, ingredientsText, textWasCut } = saved;
  if (known && hasSameText(known, saved)) return { ...known, productName };
  const source = saved.source === 'ocr' ? 'ocr' : 'manual';
  return { barcode, productName, ingredientsText, textWasCut, source, confirmedAt: now };
}

/**
 * The scans of a barcode that change when it is taught or corrected, so that none keeps a verdict for a
 * mistaken text. Under a shop's code, only scans of the list that was `replaced` are the same product.
 */
export function scansFollowing(product: TaughtProduct, scans: readonly Scan[], replaced?: Scan): Scan[] {
  const isSameProduct = (scan: Scan): boolean =>
    isReusedUnasked(product) || (replaced?.status === 'ready' && hasSameList(scan, replaced));
  return scans
    .filter((scan) => isSameProduct(scan) && (scan.status !== 'ready' || !hasSameList(scan, product)))
    .map((scan) => withList(scan, product));
}
