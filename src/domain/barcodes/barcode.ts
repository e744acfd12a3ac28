export type BarcodeKind = 'product' | 'inShop' | 'book' | 'coupon';

export interface Barcode {
  /** Padded to 14 digits, so that a UPC-A and its EAN-13 form agree. */
  key: string;
  kind: BarcodeKind;
}

export type BarcodeFault =
  { fault: 'characters' } | { fault: 'length'; digitCount: number } | { fault: 'checkDigit' };

const KEY_LENGTH = 14;
/** EAN-8, UPC-A, EAN-13, and any of them already padded to a key. */
const WHOLE_CODE = /^(\d{8}|\d{12,13}|0\d{13})$/;
/** Spaces, dots and dashes of any kind, the marks printed beside the digits, and what pasting adds unseen. */
const FILLER = /[\s.<>\-\u00ad\u200b-\u2015\u202a-\u202e\u2060\u2212]/g;

/** GS1's prefixes, as they start a key. An EAN-8 starts with six zeros, and so is always a product. */
const KINDS: readonly (readonly [RegExp, BarcodeKind])[] = [
  [/^00?2/, 'inShop'],
  [/^097[789]/, 'book'],
  [/^0(05|98[0-4]|99)/, 'coupon'],
];

/** The digit that completes `digits` to a valid code. */
export function checkDigitOf(digits: string): number {
  const sum = [...digits].reverse().reduce((total, digit, place) => total + +digit * (place % 2 ? 1 : 3), 0);
  return (10 - (sum % 10)) % 10;
}

/** Reads a code as it is typed, pasted or reported by a camera. A key is a code too. */
export function parseBarcode(typed: string): Barcode | BarcodeFault {
  const digits = typed.normalize('NFKC').replace(FILLER, '');
  if (/\D/.test(digits)) return { fault: 'characters' };
  if (!WHOLE_CODE.test(digits)) return { fault: 'length', digitCount: digits.length };
  if (!digits.endsWith(String(checkDigitOf(digits.slice(0, -1))))) return { fault: 'checkDigit' };

  const key = digits.padStart(KEY_LENGTH, '0');
  return { key, kind: KINDS.find(([prefix]) => prefix.test(key))?.[1] ?? 'product' };
}

/** The 8, 12 or 13 digits under the bars on the pack. */
export function printedDigits(key: string): string {
  return key.replace(/^(0{6}|00?)/, '');
}

/** False for the codes that are never on food. */
export const hasIngredients = (kind: BarcodeKind): kind is 'product' | 'inShop' =>
  kind === 'product' || kind === 'inShop';
