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

/** A correction mends a mistake, and reaches back. A new recipe counts from now. */
export type Reason = 'correction' | 'newRecipe';

const MOST_ITEMS_ON_A_FRONT = 3;

/** A photo of a few foods without a heading is of a pack's front, until the user says otherwise. */
function isList(list: IngredientList): boolean {
  const { isList: readsAsList, isUnconfirmed, headingAt, text } = readingOf(list);
  const isShort = text.split(/[,;]/).length <= MOST_ITEMS_ON_A_FRONT;
  return readsAsList && !(isUnconfirmed && headingAt === null && isShort);
}

const hasList = (scan: Scan): boolean => scan.status === 'ready' && isList(scan);

const holds = (scan: Scan, list: IngredientList): boolean =>
  scan.status === 'ready' && hasSameText(scan, list);

const newest = (scans: readonly Scan[]): Scan | undefined =>
  [...scans].sort((a, b) => b.createdAt - a.createdAt)[0];

export type Loss = 'notAList' | 'mayBePart';

/** The wrong side of the pack, a part of its list or a slip of the thumb, must not take the place of a good list. */
export function lossOf(scan: Scan, entered: IngredientList): Loss | null {
  if (!hasList(scan)) return null;
  if (!readingOf(entered).isUnconfirmed) return isList(entered) ? null : 'notAList';
  return isList(entered) && readingOf(scan).isUnconfirmed ? null : 'mayBePart';
}

/** Whether the barcode has had another list since: a new recipe, or a shop's next product. */
export const isSuperseded = (scan: Scan, taught: TaughtProduct | null): boolean =>
  taught !== null && !holds(scan, taught) && hasList(scan);

/** Whether entering this list for the scan makes it the one that is remembered for its barcode. */
export function teaches(scan: Scan, entered: IngredientList, taught: TaughtProduct | null): boolean {
  if (scan.barcode === null || isSuperseded(scan, taught)) return false;
  if (holds(scan, entered) && taught !== null && holds(scan, taught)) return true;
  const isLookedUp = holds(scan, entered) && scan.source === 'barcode';
  return !isLookedUp && isList(entered);
}

/** The scans that have the list which this one takes the place of: the scan's own, or a forgotten product's last. */
export function scansReplaced(scan: Scan, entered: IngredientList, { scans }: BarcodeRecord): Scan[] {
  const old = hasList(scan) ? scan : newest(isOneProduct(scan.barcode) ? scans.filter(hasList) : []);
  if (!old || holds(old, entered) || lossOf(old, entered)) return [];
  return scans.filter((each) => holds(each, old));
}

/** The name that the product had before it was forgotten. */
function earlierName(scan: Scan, { scans }: BarcodeRecord): string | null {
  if (scan.status === 'ready' || !isOneProduct(scan.barcode)) return null;
  return newest(scans.filter((each) => each.productName !== null))?.productName ?? null;
}

function productOf(
  barcode: string,
  list: IngredientList,
  known: TaughtProduct | null,
  now: number,
): TaughtProduct {
  const { productName, ingredientsText, textWasCut, photoShows } = list;
  // A new name alone doesn't count as having checked the pack.
  if (known && hasSameText(known, list)) return { ...known, productName, photoShows };
  const source = list.source === 'ocr' ? 'ocr' : 'manual';
  return { barcode, productName, ingredientsText, textWasCut, photoShows, source, confirmedAt: now };
}

/**
 * What changes when a list or a name is entered for a scan: that scan first, then the product's scans that have
 * no list, and those in which a correction mends the same mistake.
 */
export function afterEntering(
  scan: Scan,
  entered: IngredientList,
  reason: Reason,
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
  const mistaken = reason === 'correction' ? scansReplaced(scan, list, record) : [];
  const follows = (other: Scan): boolean =>
    mistaken.includes(other) || holds(other, list) || (isTaught && isOneProduct(barcode) && !hasList(other));
  const others = record.scans.filter(
    (other) => other.id !== scan.id && follows(other) && !(holds(other, list) && hasSameList(other, list)),
  );
  return {
    scans: [scan, ...others].map((each) => withList(each, list)),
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
      if (!earlier) return before.taught && isOneProduct(scan.barcode) ? withList(scan, before.taught) : [];
      return { ...withList(scan, earlier), status: earlier.status, aiResult: earlier.aiResult };
    });
}
