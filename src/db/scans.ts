import type { Scan } from '../domain/scan/scan';
import { toSqlJson, type Database, type SqlValue } from './database';
import { relistMeals } from './entries';
import { deleteRowsByKey, selectAllRows, selectRows, selectRowsByKey, upsertRows } from './rows';

const selectScans = (db: Database, clauses: string, params?: SqlValue[]): Promise<Scan[]> =>
  selectRows(db, 'scans', clauses, params);

export async function selectScan(db: Database, id: string): Promise<Scan | null> {
  const [scan] = await selectScans(db, 'WHERE id = ?', [id]);
  return scan ?? null;
}

export const selectAllScans = (db: Database): Promise<Scan[]> => selectAllRows(db, 'scans');

export function selectScansOfBarcode(db: Database, barcode: string): Promise<Scan[]> {
  return selectScans(db, 'WHERE barcode = ?', [barcode]);
}

/** The scan of this barcode that still has no list. Reading the code again reuses it. */
export async function selectOpenScan(db: Database, barcode: string): Promise<Scan | null> {
  const clauses = "WHERE barcode = ? AND status != 'ready' ORDER BY status = 'pending' DESC LIMIT 1";
  const [scan] = await selectScans(db, clauses, [barcode]);
  return scan ?? null;
}

export function selectPendingScans(db: Database): Promise<Scan[]> {
  return selectScans(db, "WHERE status = 'pending' ORDER BY createdAt");
}

export function selectPendingScansOf(db: Database, barcodes: readonly string[]): Promise<Scan[]> {
  return selectScans(db, `WHERE status = 'pending' AND barcode IN (SELECT value FROM json_each(?))`, [
    toSqlJson(barcodes),
  ]);
}

export function selectScansById(db: Database, ids: readonly string[]): Promise<Scan[]> {
  return selectRowsByKey(db, 'scans', ids);
}

export type HistoryCursor = Pick<Scan, 'createdAt' | 'id'>;

/** Newest first, from just after the cursor. `instr` has no wildcards, so `%` and `_` are text. */
export function selectHistoryPage(
  db: Database,
  { terms, after, size }: { terms: readonly string[]; after: HistoryCursor | null; size: number },
): Promise<Scan[]> {
  const conditions = [after ? '(createdAt, id) < (?, ?)' : '1', ...terms.map(() => 'instr(searchText, ?)')];
  return selectScans(db, `WHERE ${conditions.join(' AND ')} ORDER BY createdAt DESC, id DESC LIMIT ?`, [
    ...(after ? [after.createdAt, after.id] : []),
    ...terms,
    size,
  ]);
}

/** Brings all that a search reads into SQLite's cache. */
export function warmUpSearch(db: Database): Promise<void> {
  return db.execAsync("SELECT count(*) FROM scans INDEXED BY scansByTime WHERE searchText = ''");
}

/** A meal never claims a list that its scan no longer has. */
export async function upsertScans(db: Database, scans: readonly Scan[]): Promise<void> {
  await relistMeals(db, scans);
  await upsertRows(db, 'scans', scans);
}

export const deleteScan = (db: Database, id: string): Promise<void> => deleteRowsByKey(db, 'scans', [id]);
