import { parseBarcode, printedDigits } from '../../domain/barcodes/barcode';
import type { BundledProduct, ProductLookup } from '../../domain/scan/productLookup';

/** Loaded on first use, so that a full file costs nothing at start-up. */
export const bundledProducts = (): readonly BundledProduct[] => require('./products.json');

export const bundledLookup: ProductLookup = {
  find: async (key) => {
    // The file doesn't say whether eight digits are an EAN-8 or a UPC-E.
    const asInFile = parseBarcode(printedDigits(key));
    const keys = 'key' in asInFile ? [key, asInFile.key] : [key];
    return bundledProducts().find(({ barcode }) => keys.includes(barcode)) ?? null;
  },
};
