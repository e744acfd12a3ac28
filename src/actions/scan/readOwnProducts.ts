import { read } from '../../db/connection';
import { selectOwnProducts } from '../../db/ownProducts';
import { readList } from '../../domain/recipes/readList';
import { indexProducts, type SuggestionIndex } from '../../domain/looseFood/suggestions';
import { mapInSlices } from '../../domain/patterns/slices';
import { nameFromList } from '../../wording/scan/wordScans';
import { runInSlices } from '../runInSlices';

/** Naming a product from its list takes a reading of that list. */
const MOST_UNNAMED = 500;

/** The user's products by the names that History shows, ready to complete from. */
export async function readOwnProducts(signal: AbortSignal): Promise<SuggestionIndex> {
  const rows = await read(selectOwnProducts);
  let unnamed = 0;
  const products = await runInSlices(
    mapInSlices(rows, ({ productName, ingredientsText, scanId, barcode }) => {
      const name = productName ?? (++unnamed > MOST_UNNAMED ? null : nameFromList(readList(ingredientsText)));
      return name ? [{ name, scanId, barcode }] : [];
    }),
    signal,
  );
  return runInSlices(indexProducts(products.flat()), signal);
}
