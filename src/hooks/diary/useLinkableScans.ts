import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { read } from '../../db/connection';
import { selectHistoryPage } from '../../db/scans';
import type { Scan } from '../../domain/scan/scan';
import { foldText } from '../../domain/text/foldText';

export const MOST_LINKABLE_SCANS = 15;
/** Leaves room for scans that have no list yet, and for repeats of one product. */
const SCANS_READ = 60;

async function readLinkableScans(typed: string): Promise<Scan[]> {
  const searches = typed ? [[typed], []] : [[]];
  const pages = await Promise.all(
    searches.map((terms) => read((db) => selectHistoryPage(db, { terms, after: null, size: SCANS_READ }))),
  );
  const [found = [], latest = []] = pages;
  const named = found.filter(({ productName }) => foldText(productName ?? '').includes(typed));
  const products = new Map<string, Scan>();
  for (const scan of [...named, ...latest]) {
    const product = JSON.stringify([scan.productName, scan.ingredientsText]);
    if (scan.status === 'ready' && !products.has(product)) products.set(product, scan);
  }
  return [...products.values()].slice(0, MOST_LINKABLE_SCANS);
}

/** Each scanned product once: those named like the meal, then the latest. */
export function useLinkableScans(mealName: string): UseQueryResult<Scan[]> {
  const typed = foldText(mealName);
  return useQuery({
    queryKey: ['scans', 'linkable', typed],
    queryFn: () => readLinkableScans(typed),
    gcTime: 0,
  });
}
