import type { Scan } from '../domain/scan/scan';
import { searchTextOf } from '../domain/scan/search';
import { upsertRows, type Database, type SqlValue } from './database';

const COLUMNS = [
  'id',
  'createdAt',
  'source',
  'status',
  'barcode',
  'productName',
  'ingredientsText',
  'textWasCut',
  'aiResult',
];
const SELECT = `SELECT ${COLUMNS.join(', ')} FROM scans`;

type ScanRow = Omit<Scan, 'textWasCut' | 'aiResult'> & { textWasCut: number; aiResult: string | null };

function toScan(row: ScanRow): Scan {
  return { ...row, textWasCut: row.textWasCut === 1, aiResult: JSON.parse(row.aiResult ?? 'null') };
}

async function selectScans(db: Database, clauses: string, params: SqlValue[] = []): Promise<Scan[]> {
  return (await db.getAllAsync<ScanRow>(`${SELECT} ${clauses}`, params)).map(toScan);
}

export async function selectScan(db: Database, id: string): Promise<Scan | null> {
  const [scan] = await selectScans(db, 'WHERE id = ?', [id]);
  return scan ?? null;
}

export function selectAllScans(db: Database): Promise<Scan[]> {
  return selectScans(db, 'ORDER BY createdAt, id');
}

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

export function upsertScans(db: Database, scans: readonly Scan[]): Promise<void> {
  const rows = scans.map((scan) => ({
    ...scan,
    searchText: searchTextOf(scan),
  }));
  return upsertRows(db, 'scans', [...COLUMNS, 'searchText'], rows);
}

export async function deleteScan(db: Database, id: string): Promise<void> {
  await db.runAsync('DELETE FROM scans WHERE id = ?', [id]);
}
