import { write, read } from '../../db/connection';
import { selectOpenScan, upsertScans, selectPendingScans, selectScan } from '../../db/scans';
import type { LookupAnswer } from '../../domain/scan/productLookup';
import type { Scan } from '../../domain/scan/scan';
import { withAnswer } from '../../domain/scan/scanLists';
import { i18n } from '../../i18n/i18n';
import { askLookup } from '../../services/products/askLookup';
import { showMessage, whenNoMessageShows } from '../../stores/overlays';
import { queryClient } from '../../stores/queryClient';
import { showWritten } from './scanCache';

export const lookupKey = (barcode: string | null): unknown[] => ['lookup', barcode];

/** Joins the lookup of this barcode that is under way, if any. No answer is kept. */
export function lookUp(barcode: string): Promise<LookupAnswer> {
  return queryClient
    .fetchQuery({ queryKey: lookupKey(barcode), queryFn: () => askLookup(barcode), staleTime: 0, gcTime: 0 })
    .catch(() => 'unreachable');
}

/**
 * Gives the answer to the barcode's pending scan, and returns that scan if it settled. It is read again after
 * the wait: by then the user may have entered its list, or deleted it.
 */
export async function settlePending(barcode: string, lookup = lookUp(barcode)): Promise<Scan | null> {
  const answer = await lookup;
  if (answer === 'unreachable') return null;
  const settled = await write(async (db) => {
    const open = await selectOpenScan(db, barcode);
    if (open?.status !== 'pending') return null;
    const scan = withAnswer(open, answer);
    await upsertScans(db, [scan]);
    return scan;
  });
  if (settled) showWritten({ scans: [settled] });
  return settled;
}

export async function lookUpAgain(barcode: string): Promise<void> {
  const lookup = lookUp(barcode);
  await settlePending(barcode, lookup);
  if ((await lookup) === 'unreachable') showMessage({ text: i18n.t('scan.lookup.needed.stillNoAnswer') });
}

/** Rounds may overlap: they share each lookup, and a scan settles once. What fails stays pending. Gives the ids of those that settled. */
export async function settleAll(): Promise<string[]> {
  const barcodes = (await read(selectPendingScans)).flatMap((scan) => scan.barcode ?? []);
  const outcomes = await Promise.all(barcodes.map((barcode) => settlePending(barcode).catch(() => null)));
  return outcomes.flatMap((scan) => scan?.id ?? []);
}

/** These scans as they are once a message about them can be shown, less any that are deleted by then. */
export async function whenFreeToTell(ids: readonly string[]): Promise<Scan[]> {
  await whenNoMessageShows();
  const stored = await Promise.all(ids.map((id) => read((db) => selectScan(db, id))));
  return stored.flatMap((scan) => scan ?? []);
}
