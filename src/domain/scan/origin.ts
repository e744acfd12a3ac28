import { isSampleBarcode } from './productLookup';
import type { Scan, TaughtProduct } from './scan';
import { hasSameText } from './scanLists';
import { isSuperseded } from './teaching';

export interface Origin {
  kind: TaughtProduct['source'] | 'sample' | 'lookup' | 'earlier' | 'notRemembered';
  at: number;
  /** The taught product, when its list is the one that the scan holds. */
  product: TaughtProduct | null;
}

/** Where the list of a barcode's scan came from, and when. */
export function originOf(scan: Scan, taught: TaughtProduct | null): Origin {
  if (taught && hasSameText(taught, scan))
    return { kind: taught.source, at: taught.confirmedAt, product: taught };
  if (isSuperseded(scan, taught)) return { kind: 'earlier', at: scan.createdAt, product: null };
  const lookedUp = isSampleBarcode(scan.barcode ?? '') ? 'sample' : 'lookup';
  return { kind: scan.source === 'barcode' ? lookedUp : 'notRemembered', at: scan.createdAt, product: null };
}
