import { read, write } from '../../db/connection';
import { selectOpenScan, upsertScans } from '../../db/scans';
import { selectTaughtProduct } from '../../db/taughtProducts';
import type { Barcode } from '../../domain/barcodes/barcode';
import type { LookupAnswer } from '../../domain/scan/productLookup';
import { openScan, withAnswer, withList } from '../../domain/scan/scanLists';
import { isReusedUnasked } from '../../domain/scan/teaching';
import { newId } from '../../services/ids';
import { orAfter } from '../../services/products/askLookup';
import { lookUp } from './lookups';
import { showWritten } from './scanCache';

/** The pending queue takes over a slower lookup, behind Scan Result, where the user can already enter the list. */
const WAIT_FOR_LOOKUP_MS = 250;

/** Stores a scan of this barcode and gives its id: the taught list, else pending, the lookup's or not found. */
export async function scanBarcode({ key, kind }: Barcode): Promise<string> {
  const isLookedUp = kind === 'product' && !(await read((db) => selectTaughtProduct(db, key)));
  const lookup = isLookedUp ? lookUp(key) : Promise.resolve<LookupAnswer>('notFound');
  const answer = await orAfter(lookup, WAIT_FOR_LOOKUP_MS, 'unreachable');

  const { scan, taught } = await write(async (db) => {
    const known = await selectTaughtProduct(db, key);
    const createdAt = Date.now();
    const open = { ...((await selectOpenScan(db, key)) ?? openScan(newId(), createdAt, key)), createdAt };
    const stored = known && isReusedUnasked(known) ? withList(open, known) : withAnswer(open, answer);
    await upsertScans(db, [stored]);
    return { scan: stored, taught: known };
  });
  showWritten({ scans: [scan], taught });
  return scan.id;
}
