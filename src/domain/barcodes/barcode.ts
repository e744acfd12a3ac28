import { productNumberIn } from './gs1';

export type BarcodeKind = 'product' | 'inShop' | 'book' | 'coupon';

export interface Barcode {
  /** Padded to 14 digits, so that every code on a pack agrees. */
  key: string;
  kind: BarcodeKind;
  /** Eight digits can be valid both as a UPC-E and as an EAN-8. This is the key of the less likely one. */
  twinKey?: string;
}

export type BarcodeFault =
  { fault: 'characters' } | { fault: 'length'; digitCount: number } | { fault: 'checkDigit' };

/** As much of a code's type as matters: platforms disagree on UPC-A and EAN-13. `square` is QR or DataMatrix. */
export type Symbology = 'bars' | 'ean8' | 'upcE' | 'square';

const KEY_LENGTH = 14;
/** EAN-8 or UPC-E, UPC-A, EAN-13, and any of them already padded to a key. */
const WHOLE_CODE = /^(\d{8}|\d{12,13}|0\d{13})$/;
/** Spaces, dots and dashes of any kind, the marks printed beside the digits, and what pasting adds unseen. */
const FILLER = /[\s.<>\-\p{Cf}\u2010-\u2015\u2212]/gu;

/** GS1's prefixes, as they start a key. An EAN-8 starts with six zeros, and so is always a product. */
const KINDS: readonly (readonly [RegExp, BarcodeKind])[] = [
  [/^0(2|0[24])/, 'inShop'],
  [/^097[789]/, 'book'],
  [/^0(05|98[0-4]|99)/, 'coupon'],
];

/** A UPC-E is a UPC-A without its zeros. Its seventh digit says where they go. */
const UPC_E_EXPANSIONS: readonly (readonly [RegExp, string])[] = [
  [/^(0\d\d)(\d{3})([0-2])(\d)$/, '$1$3____$2$4'],
  [/^(0\d{3})(\d\d)3(\d)$/, '$1_____$2$3'],
  [/^(0\d{4})(\d)4(\d)$/, '$1_____$2$3'],
  [/^(0\d{5})([5-9]\d)$/, '$1____$2'],
];

/** The digit that completes `digits` to a valid code. */
export function checkDigitOf(digits: string): number {
  const sum = [...digits].reverse().reduce((total, digit, place) => total + +digit * (place % 2 ? 1 : 3), 0);
  return (10 - (sum % 10)) % 10;
}

export const kindOfKey = (key: string): BarcodeKind =>
  KINDS.find(([prefix]) => prefix.test(key))?.[1] ?? 'product';

/** The first of these readings of one code whose check digit holds. */
function firstValid(readings: readonly string[]): Barcode | BarcodeFault {
  const [key, twinKey] = readings
    .filter((digits) => digits.endsWith(String(checkDigitOf(digits.slice(0, -1)))))
    .map((digits) => digits.padStart(KEY_LENGTH, '0'));
  return key ? { key, kind: kindOfKey(key), ...(twinKey && { twinKey }) } : { fault: 'checkDigit' };
}

/** The likeliest first. Shops' own EAN-8s often start with 00, which a maker's UPC-E hardly does. */
function readingsOf(digits: string, symbology: Symbology): string[] {
  const expansion = UPC_E_EXPANSIONS.find(([shape]) => shape.test(digits));
  if (!expansion) return [digits];
  const upcA = digits.replace(...expansion).replace(/_/g, '0');
  const isUpcE = symbology === 'upcE' || (symbology !== 'ean8' && !digits.startsWith('00'));
  return isUpcE ? [upcA, digits] : [digits, upcA];
}

export const withoutFiller = (typed: string): string => typed.normalize('NFKC').replace(FILLER, '');

/** Reads a code as it is typed, pasted or reported by a camera. A key is a code too. */
export function parseBarcode(text: string, symbology: Symbology = 'bars'): Barcode | BarcodeFault {
  const digits = withoutFiller(text);
  if (symbology === 'square' || /\D/.test(digits)) {
    const number = productNumberIn(text);
    return number ? firstValid([number]) : { fault: 'characters' };
  }
  if (!WHOLE_CODE.test(digits)) return { fault: 'length', digitCount: digits.length };
  return firstValid(readingsOf(digits, symbology));
}

/** The number as an EAN-8, UPC-A or EAN-13 prints it. */
export function printedDigits(key: string): string {
  return key.replace(/^(0{6}|00?)/, '');
}

/** False for the codes that are never on food. */
export const hasIngredients = (kind: BarcodeKind): kind is 'product' | 'inShop' =>
  kind === 'product' || kind === 'inShop';
