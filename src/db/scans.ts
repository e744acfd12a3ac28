import type { Scan } from '../domain/scans/scan';
import { foldText } from '../domain/text/foldText';
import { upsertRows, type Database } from './database';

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

export async function selectScan(db: Database, id: string): Promise<Scan | null> {
  const row = await db.getFirstAsync<ScanRow>(`${SELECT} WHERE id = ?`, [id]);
  return row && toScan(row);
}

export async function selectAllScans(db: Database): Promise<Scan[]> {
  return (await db.getAllAsync<ScanRow>(`${SELECT} ORDER BY createdAt, id`, [])).map(toScan);
}

export function upsertScans(db: Database, scans: readonly Scan[]): Promise<void> {
  const rows = scans.map((scan) => ({
    ...scan,
    searchText: foldText([scan.productName, scan.barcode, scan.ingredientsText].join(' ')),
  }));
  return upsertRows(db, 'scans', [...COLUMNS, 'searchText'], rows);
}

export async function deleteScan(db: Database, id: string): Promise<void> {
  await db.runAsync('DELETE FROM scans WHERE id = ?', [id]);
}
