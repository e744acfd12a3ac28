import type { Scan } from '../domain/scan/scan';
import { hasSameList } from '../domain/scan/scanLists';
import type { Search, Term } from '../domain/scan/search';
import { toSqlJson, type Database, type SqlValue } from './database';
import { relistMeals } from './entries';
import { deleteRowsByKey, selectRows, selectRowsByKey, upsertRows } from './rows';
import { moveStars } from './stars';

const selectScans = (db: Database, clauses: string, params?: SqlValue[]): Promise<Scan[]> =>
  selectRows(db, 'scans', clauses, params);

export async function selectScan(db: Database, id: string): Promise<Scan | null> {
  const [scan] = await selectScans(db, 'WHERE id = ?', [id]);
  return scan ?? null;
}

export function selectScansOfBarcode(db: Database, barcode: string): Promise<Scan[]> {
  return selectScans(db, 'WHERE barcode = ?', [barcode]);
}

export function selectScansOfProduct(db: Database, productKey: string): Promise<Scan[]> {
  return selectScans(db, 'WHERE productKey = ?', [productKey]);
}

/** The scan of this barcode that still has no list. */
export async function selectOpenScan(db: Database, barcode: string): Promise<Scan | null> {
  const [scan] = await selectScans(db, "WHERE barcode = ? AND status != 'ready' LIMIT 1", [barcode]);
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

interface HistoryRequest extends Search {
  after: HistoryCursor | null;
  size: number;
  starred?: boolean;
  /** Only the newest scan of each product. */
  perProduct?: boolean;
}

const IS_STARRED = 'productKey IN (SELECT productKey FROM stars)';
const IS_NEWEST = `id = (SELECT id FROM scans AS same
  WHERE same.productKey = scans.productKey ORDER BY createdAt DESC, id DESC LIMIT 1)`;

export const selectNewestScans = (db: Database, productKeys: readonly string[]): Promise<Scan[]> =>
  selectScans(db, `WHERE productKey IN (SELECT value FROM json_each(?)) AND ${IS_NEWEST}`, [
    toSqlJson(productKeys),
  ]);

/** The newest scan of each starred product. */
export const selectStarredProducts = (db: Database): Promise<Scan[]> =>
  selectScans(db, `WHERE ${IS_STARRED} AND ${IS_NEWEST} ORDER BY createdAt DESC`, []);

/** `instr` has no wildcards, so `%` and `_` are text. */
const holdsAll = (terms: readonly Term[]): string =>
  terms
    .map(
      (term) =>
        `(${[term]
          .flat()
          .map(() => 'instr(searchText, ?)')
          .join(' OR ')})`,
    )
    .join(' AND ');

/** Newest first, from just after the cursor. */
export function selectHistoryPage(
  db: Database,
  { terms, except = [], after, size, starred, perProduct }: HistoryRequest,
): Promise<Scan[]> {
  const conditions = [
    after ? '(createdAt, id) < (?, ?)' : '1',
    holdsAll(terms),
    except.length > 0 && `NOT (${holdsAll(except)})`,
    starred && IS_STARRED,
    perProduct && IS_NEWEST,
  ].filter(Boolean);
  return selectScans(db, `WHERE ${conditions.join(' AND ')} ORDER BY createdAt DESC, id DESC LIMIT ?`, [
    ...(after ? [after.createdAt, after.id] : []),
    ...terms.flat(),
    ...except.flat(),
    size,
  ]);
}

export async function hasLoggedMeals(db: Database, scans: readonly Scan[]): Promise<boolean> {
  const sql = 'SELECT 1 FROM entries WHERE scanId IN (SELECT value FROM json_each(?)) LIMIT 1';
  return (await db.getFirstAsync(sql, [toSqlJson(scans.map(({ id }) => id))])) !== null;
}

export const selectScansWithText = (db: Database, text: string): Promise<Scan[]> =>
  selectScans(db, 'WHERE ingredientsText = ?', [text]);

/** An AI analysis is of a text, and costs one of the day's: any scan of that text shares it. */
async function withKnownAdvice(db: Database, scans: readonly Scan[]): Promise<Scan[]> {
  const advised = await selectScans(
    db,
    'WHERE aiResult IS NOT NULL AND ingredientsText IN (SELECT value FROM json_each(?))',
    [toSqlJson(scans.map(({ ingredientsText }) => ingredientsText))],
  );
  const advice = new Map(advised.map(({ ingredientsText, aiResult }) => [ingredientsText, aiResult]));
  return scans.map((scan) => ({
    ...scan,
    aiResult: scan.aiResult ?? advice.get(scan.ingredientsText) ?? null,
  }));
}

/** Gives the scans as they were stored. Logged meals and stars follow a scan's new name, list or servings. */
export async function upsertScans(db: Database, given: readonly Scan[]): Promise<Scan[]> {
  const scans = await withKnownAdvice(db, given);
  const byId = new Map(scans.map((scan) => [scan.id, scan]));
  const changes = (await selectScansById(db, [...byId.keys()]))
    .map((before) => ({ before, after: byId.get(before.id)! }))
    .filter(({ before, after }) => !hasSameList(before, after) || before.servings !== after.servings);
  await upsertRows(db, 'scans', scans);
  if (changes.length > 0) {
    await relistMeals(db, changes);
    await moveStars(db, changes);
  }
  return scans;
}

export const deleteScans = (db: Database, ids: readonly string[]): Promise<void> =>
  deleteRowsByKey(db, 'scans', ids);
