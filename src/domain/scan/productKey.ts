import { kindOfKey } from '../barcodes/barcode';
import type { Scan } from './scan';

/** Two multiplicative hashes, 64 bits together. Stars are stored under the result: never change it. */
function digestOf(text: string): string {
  let [one, other] = [0x811c9dc5, 5381];
  for (let at = 0; at < text.length; at += 1) {
    one = Math.imul(one ^ text.charCodeAt(at), 0x01000193);
    other = Math.imul(other, 33) + text.charCodeAt(at);
  }
  return [one, other].map((hash) => (hash >>> 0).toString(16).padStart(8, '0')).join('');
}

/**
 * What the scans of one product share: its barcode, or else its name and list. A shop's own code doesn't
 * count, as it differs from pack to pack and is given to other products.
 */
export function productKeyOf({
  barcode,
  productName,
  ingredientsText,
}: Pick<Scan, 'barcode' | 'productName' | 'ingredientsText'>): string {
  if (barcode !== null && (kindOfKey(barcode) !== 'inShop' || ingredientsText === '')) return barcode;
  return digestOf(`${productName ?? ''}\n${ingredientsText}`);
}
