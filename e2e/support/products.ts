import { printedDigits } from '../../src/domain/barcodes/barcode';
import { readLabel } from '../../src/domain/labels/readLabel';
import { samplesAmong } from '../../src/domain/scan/productLookup';
import { assess } from '../../src/domain/scoring/assess';
import { levelsOf } from '../../src/domain/scoring/tolerances';
import { stringsIn } from '../../src/i18n/strings';
import { bundledProducts } from '../../src/services/products/bundledProducts';

/** Valid, under the example prefix, and in no product file. */
export const UNKNOWN_BARCODE = '9529999999993';

/** A product of the bundled file, whichever that is, with its verdict while no tolerance is set. */
export function knownProduct(place = 0): { barcode: string; name: string; verdict: string } {
  const samples = samplesAmong(bundledProducts(), 'en');
  const { barcode, productName = '', ingredientsText = '' } = samples[place % samples.length]!;
  const { verdict } = assess(readLabel(ingredientsText), levelsOf([]));
  return {
    barcode: printedDigits(barcode),
    name: productName,
    verdict: stringsIn('en').common.verdicts[verdict],
  };
}
