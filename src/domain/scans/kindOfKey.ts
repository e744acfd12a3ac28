import { parseBarcode, type BarcodeKind } from '../barcodes/barcode';

/** The kind of a stored barcode. */
export function kindOfKey(key: string): BarcodeKind {
  const barcode = parseBarcode(key);
  return 'kind' in barcode ? barcode.kind : 'product';
}
