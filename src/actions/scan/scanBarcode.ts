import { read, write } from '../../db/connection';
import type { Database } from '../../db/database';
import { selectScansOfBarcode, upsertScans } from '../../db/scans';
import { selectTaughtProduct } from '../../db/taughtProducts';
import type { Barcode } from '../../domain/barcodes/barcode';
import type { LookupAnswer } from '../../domain/scan/productLookup';
import { scanForReading, withAnswer, withList } from '../../domain/scan/scanLists';
import { isOneProduct } from '../../domain/scan/teaching';
import { newId } from '../../services/ids';
import { orAfter } from '../../services/products/askLookup';
import { lookUp } from './lookups';
import { showWritten } from './scanCache';

/** The pending queue takes over a slower lookup, behind Scan Result, where the user can already enter the list. */
const WAIT_FOR_LOOKUP_MS = 250;

/** Of the two keys that eight digits may stand for, the one that was scanned before. */
async function keyInUse(db: Database, { key, twinKey }: Barcode): Promise<string> {
  const isKnown = async (each: string): Promise<boolean> =>
    (await selectTaughtProduct(db, each)) !== null || (await selectScansOfBarcode(db, each)).length > 0;
  return twinKey && !(await isKnown(key)) && (await isKnown(twinKey)) ? twinKey : key;
}

/** Stores a scan of this barcode and gives its id: the taught list, else pending, the lookup's or not found. */
export async function scanBarcode(barcode: Barcode): Promise<string> {
  const { key, isTaught } = await read(async (db) => {
    const inUse = await keyInUse(db, barcode);
    return { key: inUse, isTaught: (await selectTaughtProduct(db, inUse)) !== null };
  });
  const lookup =
    barcode.kind === 'product' && !isTaught ? lookUp(key) : Promise.resolve<LookupAnswer>('notFound');
  const answer = await orAfter(lookup, WAIT_FOR_LOOKUP_MS, 'unreachable');

  const written = await write(async (db) => {
    const taught = await selectTaughtProduct(db, key);
    const open = scanForReading(newId(), Date.now(), key, await selectScansOfBarcode(db, key));
    const scan = taught && isOneProduct(key) ? withList(open, taught) : withAnswer(open, answer);
    return { id: scan.id, scans: await upsertScans(db, [scan]), taught };
  });
  showWritten(written);
  return written.id;
}
