import type { Language } from '../language';

export interface FoundProduct {
  productName?: string;
  ingredientsText?: string;
}

/** Where a barcode's product comes from, when the user has not entered its list. */
export interface ProductLookup {
  /** Takes the 14-digit key. Null is "not found"; to throw is "try again later". */
  find(barcode: string): Promise<FoundProduct | null>;
}

/** `unreachable` is offline, a failure or no answer in time. */
export type LookupAnswer = FoundProduct | 'notFound' | 'unreachable';

/** A row of the product file. */
export interface BundledProduct extends FoundProduct {
  barcode: string;
  /** Offers it as a sample to users of that language only. */
  language?: Language;
}

/** GS1 keeps the prefix 952 for examples, so no real product has it. */
export const isSampleBarcode = (barcode: string): boolean => barcode.startsWith('0952');

/** What "Try a sample" offers: products with a name and a list, in the user's language if the file has any. */
export function samplesAmong(products: readonly BundledProduct[], language: Language): BundledProduct[] {
  const complete = products.filter((product) => product.productName && product.ingredientsText);
  const inLanguage = complete.filter((product) => product.language === language);
  return inLanguage.length > 0 ? inLanguage : complete;
}
