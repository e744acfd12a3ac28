import type { BundledProduct, ProductLookup } from '../../domain/scan/productLookup';

/** Loaded on first use, so that a full file costs nothing at start-up. */
export const bundledProducts = (): readonly BundledProduct[] => require('./products.json');

export const bundledLookup: ProductLookup = {
  find: async (barcode) => bundledProducts().find((product) => product.barcode === barcode) ?? null,
};
