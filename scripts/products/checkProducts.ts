import { parseBarcode } from '../../src/domain/barcodes/barcode';
import { LANGUAGES, type Language } from '../../src/domain/language';
import type { BundledProduct } from '../../src/domain/scan/productLookup';
import { MAX_PRODUCT_NAME_LENGTH } from '../../src/domain/scan/scanLists';
import type { Fields, Row } from './readRows';

const FAULTS = {
  characters: 'holds more than digits',
  length: 'does not have 8, 12 or 13 digits',
  checkDigit: 'has a wrong check digit',
  inShop: "is a shop's own code, which is never looked up",
  book: "is a book's or magazine's",
  coupon: "is a coupon's",
};

const LANGUAGE_NAMES: Record<Language, RegExp> = {
  nl: /^(nl([-_][a-z]{2})?|nld|dutch|nederlands)$/i,
  en: /^(en([-_][a-z]{2})?|eng|english|engels)$/i,
};

/** Undoes what a spreadsheet does to a number, short of rounding it: ="…", '…, 1,234, 1234.0 and lost zeros. */
function asPrinted(cell: string): string {
  const digits = cell.replace(/^(\d+)[.,]0+$/, '$1').replace(/^=|["'’,]/g, '');
  return /^\d{10,11}$/.test(digits) ? digits.padStart(12, '0') : digits;
}

const unlessPlaceholder = (cell: string): string | undefined =>
  /^(|-|#?n\/?a|null|none|nan)$/i.test(cell) ? undefined : cell.normalize();

/** The product, or why the row is refused. */
function productOf({ barcode, name, text, language }: Fields): BundledProduct | string {
  if (barcode === '') return 'it has no barcode';
  if (/\de\+?\d+$/i.test(barcode))
    return `the spreadsheet rounded its barcode to ${barcode}. Format that column as text`;
  const parsed = parseBarcode(asPrinted(barcode));
  if ('fault' in parsed) return `barcode "${barcode.slice(0, 40)}" ${FAULTS[parsed.fault]}`;
  if (parsed.kind !== 'product') return `barcode "${barcode}" ${FAULTS[parsed.kind]}`;
  if (name.length > MAX_PRODUCT_NAME_LENGTH) return `its name is over ${MAX_PRODUCT_NAME_LENGTH} characters`;

  const product = {
    barcode: parsed.key,
    productName: unlessPlaceholder(name.replace(/\s+/g, ' ')),
    ingredientsText: unlessPlaceholder(text),
    language: LANGUAGES.find((each) => LANGUAGE_NAMES[each].test(language)),
  };
  if (!product.language && unlessPlaceholder(language))
    return `its language "${language.slice(0, 40)}" is not Dutch or English. If that is an ingredient, put the whole list in quotes`;
  return product.productName || product.ingredientsText ? product : 'it has neither a name nor ingredients';
}

/** The usable products, and a sentence for every row that is refused. */
export function checkProducts(rows: readonly Row[]): { products: BundledProduct[]; refusals: string[] } {
  const checked = rows.map((row) => ({
    place: row.place,
    outcome: 'fault' in row ? row.fault : productOf(row.fields),
  }));
  const products = new Map<string, BundledProduct>();
  const disputed = new Set<string>();
  for (const { outcome } of checked) {
    if (typeof outcome === 'string') continue;
    const earlier = products.get(outcome.barcode);
    if (!earlier) products.set(outcome.barcode, outcome);
    else if (earlier.ingredientsText !== outcome.ingredientsText) disputed.add(outcome.barcode);
  }

  const refusals = checked.flatMap(({ place, outcome }) => {
    if (typeof outcome === 'string') return `${place} is refused: ${outcome}.`;
    // There is no telling which of the lists is right.
    return disputed.has(outcome.barcode)
      ? `${place} is refused: another row gives its barcode other ingredients.`
      : [];
  });
  return { products: [...products.values()].filter(({ barcode }) => !disputed.has(barcode)), refusals };
}
