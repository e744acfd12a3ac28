import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { read, write } from '../../db/connection';
import { deleteScan, selectScan, upsertScans } from '../../db/scans';
import { cutLabel } from '../../domain/labels/cutLabel';
import type { Scan } from '../../domain/scans/scan';
import { i18n } from '../../i18n/i18n';
import { newId } from '../../services/ids';
import { showMessage } from '../../stores/overlays';
import { refresh } from '../../stores/queryClient';

/** Null once the scan is deleted. */
export function useScan(id: string): UseQueryResult<Scan | null> {
  return useQuery({ queryKey: ['scans', id], queryFn: () => read((db) => selectScan(db, id)) });
}

async function saveScan(scan: Scan): Promise<void> {
  await write((db) => upsertScans(db, [scan]));
  await refresh('scans');
}

export interface EnteredList {
  text: string;
  /** Whether the text was cut before it got here. */
  wasCut: boolean;
  productName: string;
  source: 'ocr' | 'manual';
  /** The scan that this list completes or corrects. Without one, it is a new scan. */
  scan?: Scan;
}

/** Stores a list that the user photographed or typed, and gives the id of its scan. */
export async function saveEnteredList({
  text,
  wasCut,
  productName,
  source,
  scan,
}: EnteredList): Promise<string> {
  const cut = cutLabel(text);
  const saved: Scan = {
    id: newId(),
    createdAt: Date.now(),
    barcode: null,
    ...scan,
    source,
    status: 'ready',
    productName: productName.trim() || null,
    ingredientsText: cut.text,
    textWasCut: wasCut || cut.wasCut,
    aiResult: scan?.ingredientsText === cut.text ? scan.aiResult : null,
  };
  await saveScan(saved);
  return saved.id;
}

export async function removeScan(scan: Scan): Promise<void> {
  await write((db) => deleteScan(db, scan.id));
  showMessage({
    text: i18n.t('result.deleted'),
    action: { label: i18n.t('common.undo'), run: () => saveScan(scan) },
  });
  void refresh('scans');
}
