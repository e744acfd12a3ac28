import { write, read } from '../../db/connection';
import { selectPendingScans, selectPendingScansOf, selectScansById, upsertScans } from '../../db/scans';
import type { LookupAnswer } from '../../domain/scan/productLookup';
import type { Scan } from '../../domain/scan/scan';
import { withAnswer } from '../../domain/scan/scanLists';
import { i18n } from '../../i18n/i18n';
import { isOnline } from '../../services/network/network';
import { askLookup } from '../../services/products/askLookup';
import { showMessage, whenNoMessageShows } from '../../stores/overlays';
import { queryClient } from '../../stores/queryClient';
import { showWritten } from './scanCache';

/** Few enough that a new scan gets its turn at the database at once. */
const BATCH_SIZE = 20;

export const lookupKey = (barcode: string | null): unknown[] => ['lookup', barcode];

/** Joins the lookup of this barcode that is under way, if any. No answer is kept. */
export function lookUp(barcode: string): Promise<LookupAnswer> {
  return queryClient
    .fetchQuery({ queryKey: lookupKey(barcode), queryFn: () => askLookup(barcode), staleTime: 0, gcTime: 0 })
    .catch(() => 'unreachable');
}

/**
 * Looks these barcodes up, and gives the pending scans that settled by it. They are read after the wait: by
 * then the user may have entered a list, or deleted one.
 */
async function settle(barcodes: readonly string[]): Promise<Scan[]> {
  const answers = new Map(
    await Promise.all(barcodes.map(async (code) => [code, await lookUp(code)] as const)),
  );
  const answered = barcodes.filter((code) => answers.get(code) !== 'unreachable');
  if (answered.length === 0) return [];
  const settled = await write(async (db) => {
    const pending = await selectPendingScansOf(db, answered);
    const scans = pending.map((scan) => withAnswer(scan, answers.get(scan.barcode ?? '') ?? 'unreachable'));
    return upsertScans(db, scans);
  });
  if (settled.length > 0) showWritten({ scans: settled });
  return settled;
}

export async function lookUpAgain(barcode: string): Promise<void> {
  const [answer] = await Promise.all([lookUp(barcode), settle([barcode])]);
  if (answer === 'unreachable') showMessage({ text: i18n.t('scan.lookup.needed.stillNoAnswer') });
}

/** What the rounds under way share: the barcodes that they have yet to get to, and the scans that settled. */
const rounds = { running: 0, waiting: new Set<string>(), settledIds: [] as string[] };

/**
 * Looks up the pending scans, newest first. What fails stays pending. A round leaves alone what an earlier one
 * is still getting to, so a new scan never waits behind a long queue. The last round to end gives the ids of
 * all that settled.
 */
export async function settleAll(): Promise<string[]> {
  const { waiting, settledIds } = rounds;
  const pending = (await isOnline()) ? await read(selectPendingScans) : [];
  const barcodes = pending.flatMap(({ barcode }) => (barcode && !waiting.has(barcode) ? barcode : []));
  barcodes.forEach((barcode) => waiting.add(barcode));
  rounds.running += 1;
  while (barcodes.length > 0) {
    const batch = barcodes.splice(-BATCH_SIZE);
    batch.forEach((barcode) => waiting.delete(barcode));
    settledIds.push(...(await settle(batch).catch(() => [])).map(({ id }) => id));
    await new Promise((resolve) => setTimeout(resolve));
  }
  rounds.running -= 1;
  return rounds.running === 0 ? settledIds.splice(0) : [];
}

/** These scans as they are once a message about them can be shown, less any that are deleted by then. */
export async function whenFreeToTell(ids: readonly string[]): Promise<Scan[]> {
  await whenNoMessageShows();
  return read((db) => selectScansById(db, ids));
}
