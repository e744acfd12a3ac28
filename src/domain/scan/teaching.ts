import { kindOfKey } from '../barcodes/barcode';
import type { Scan, TaughtProduct } from './scan';
import { hasSameList, hasSameText, readingOf, withList, type IngredientList } from './scanLists';

/** What is stored for one barcode. */
export interface BarcodeRecord {
  scans: readonly Scan[];
  taught: TaughtProduct | null;
}

/** A shop may give its code to something else. Any other code is one product for good. */
export const isOneProduct = (barcode: string | null): boolean =>
  barcode !== null && kindOfKey(barcode) !== 'inShop';

const isList = (list: IngredientList): boolean => readingOf(list).isList;

const holds = (scan: Scan, list: IngredientList): boolean =>
  scan.status === 'ready' && hasSameText(scan, list);

/** The wrong side of the pack, or a slip of the thumb, must not take the place of a good list. */
export const wouldLoseList = (scan: Scan, entered: IngredientList): boolean =>
  scan.status === 'ready' && !isList(entered) && isList(scan);

/** Whether entering this list for the scan makes it the one that is remembered for its barcode. */
export function teaches(scan: Scan, entered: IngredientList, taught: TaughtProduct | null): boolean {
  if (scan.barcode === null) return false;
  const isRemembered = taught !== null && holds(scan, taught);
  if (holds(scan, entered) && isRemembered) return true;
  const isLookedUp = holds(scan, entered) && scan.source === 'barcode';
  const isEarlierProduct = !isOneProduct(scan.barcode) && scan.status === 'ready' && taught && !isRemembered;
  return !isLookedUp && !isEarlierProduct && isList(entered);
}

/** The scans that don't have this list yet, with it. */
const scansGiven = (list: IngredientList, scans: readonly Scan[]): Scan[] =>
  scans
    .filter((scan) => scan.status !== 'ready' || !hasSameList(scan, list))
    .map((scan) => withList(scan, list));

/** Of the scans of a product's barcode, those that change now that it is remembered. */
export const scansFollowing = (product: TaughtProduct, scans: readonly Scan[]): Scan[] =>
  isOneProduct(product.barcode) ? scansGiven(product, scans) : [];

/** The name that the product had before it was forgotten. */
function earlierName(scan: Scan, { scans }: BarcodeRecord): string | null {
  if (scan.status === 'ready' || !isOneProduct(scan.barcode)) return null;
  const named = scans.filter((each) => each.productName !== null);
  return named.sort((a, b) => b.createdAt - a.createdAt)[0]?.productName ?? null;
}

function productOf(
  barcode: string,
  list: IngredientList,
  known: TaughtProduct | null,
  now: number,
): TaughtProduct {
  const { productName, ingredientsText, textWasCut } = list;
  // A new name alone doesn't count as having checked the pack.
  if (known && hasSameText(known, list)) return { ...known, productName };
  const source = list.source === 'ocr' ? 'ocr' : 'manual';
  return { barcode, productName, ingredientsText, textWasCut, source, confirmedAt: now };
}

/**
 * What changes when a list or a name is entered for a scan: that scan first, then the other scans of the
 * product, so that none keeps a verdict for a mistaken text.
 */
export function afterEntering(
  scan: Scan,
  entered: IngredientList,
  record: BarcodeRecord,
  now: number,
): BarcodeRecord {
  const isSameText = holds(scan, entered);
  const list = {
    ...entered,
    productName: entered.productName ?? earlierName(scan, record),
    source: isSameText ? scan.source : entered.source,
  };
  const { barcode } = scan;
  const isTaught = barcode !== null && teaches(scan, list, record.taught);
  const follows = (other: Scan): boolean =>
    (isTaught && isOneProduct(barcode)) || (holds(other, scan) && (isSameText || isList(list)));
  const others = record.scans.filter((other) => other.id !== scan.id && follows(other));
  return {
    scans: [withList(scan, list), ...scansGiven(list, others)],
    taught: isTaught ? productOf(barcode, list, record.taught, now) : record.taught,
  };
}

/** Takes back a replacement. A scan that was made since goes to the earlier list, and a deleted one stays away. */
export function afterUndoing(
  before: BarcodeRecord,
  replacement: IngredientList,
  scans: readonly Scan[],
): Scan[] {
  return scans
    .filter((scan) => holds(scan, replacement))
    .flatMap((scan) => {
      const earlier = before.scans.find(({ id }) => id === scan.id);
      if (!earlier) return before.taught ? scansFollowing(before.taught, [scan]) : [];
      return { ...withList(scan, earlier), status: earlier.status, aiResult: earlier.aiResult };
    });
}
