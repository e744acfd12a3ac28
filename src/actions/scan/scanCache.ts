import type { Scan, TaughtProduct } from '../../domain/scan/scan';
import { queryClient, refresh } from '../../stores/queryClient';

export const HISTORY_KEY = ['scans', 'history'];

export const scanKey = (id: string | null): unknown[] => ['scans', id];
export const taughtKey = (barcode: string | null): unknown[] => ['scans', 'taught', barcode];

/** Lets Scan Result open on this scan without reading it. */
export function cacheScan(scan: Scan): void {
  queryClient.setQueryData(scanKey(scan.id), scan);
}

/** Whether a scan that was just stored has no list, and no remembered one to ask about either. */
export function needsItsList(id: string): boolean {
  const scan = queryClient.getQueryData<Scan>(scanKey(id));
  return scan !== undefined && scan.status !== 'ready' && !queryClient.getQueryData(taughtKey(scan.barcode));
}

export interface Written {
  scans: readonly Scan[];
  /** The product of the scans' barcode; null when none is taught. */
  taught?: TaughtProduct | null;
}

/** Shows what a write stored at once. Other readers catch up by themselves, and nobody waits for them. */
export function showWritten({ scans, taught }: Written, barcode = scans[0]?.barcode ?? null): void {
  void refresh('scans');
  scans.forEach(cacheScan);
  if (taught !== undefined) queryClient.setQueryData(taughtKey(barcode), taught);
}
