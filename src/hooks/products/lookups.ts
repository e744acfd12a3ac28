import { useIsFetching } from '@tanstack/react-query';
import { write } from '../../db/connection';
import { selectOpenScan, upsertScans } from '../../db/scans';
import type { LookupAnswer } from '../../domain/scans/productLookup';
import type { Scan } from '../../domain/scans/scan';
import { withAnswer } from '../../domain/scans/scanLists';
import { i18n } from '../../i18n/i18n';
import { askLookup } from '../../services/products/askLookup';
import { showMessage } from '../../stores/overlays';
import { queryClient } from '../../stores/queryClient';
import { showWritten } from './scanCache';

const lookupKey = (barcode: string | null): unknown[] => ['lookup', barcode];

/** Joins the lookup of this barcode that is under way, if any. No answer is kept. */
export function lookUp(barcode: string): Promise<LookupAnswer> {
  return queryClient
    .fetchQuery({ queryKey: lookupKey(barcode), queryFn: () => askLookup(barcode), staleTime: 0, gcTime: 0 })
    .catch(() => 'unreachable');
}

export function useIsLookingUp(barcode: string | null): boolean {
  return useIsFetching({ queryKey: lookupKey(barcode) }) > 0;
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
  if ((await lookup) === 'unreachable') showMessage({ text: i18n.t('products.needed.stillNoAnswer') });
}
