import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { read } from '../../db/connection';
import { selectHistoryPage } from '../../db/scans';
import type { Scan } from '../../domain/scan/scan';
import { foldText } from '../../domain/text/foldText';

export const MOST_LINKABLE_SCANS = 15;
/** Leaves room for scans that have no list yet, and for repeats of one product. */
const SCANS_READ = 60;
const SCANS_SUGGESTED = 3;
const MIN_TYPED_LENGTH = 2;

const readScans = (terms: string[]): Promise<Scan[]> =>
  read((db) => selectHistoryPage(db, { terms, after: null, size: SCANS_READ }));

async function readScansNamed(typed: string): Promise<Scan[]> {
  const found = typed ? await readScans([typed]) : [];
  return found.filter(({ productName }) => foldText(productName ?? '').includes(typed));
}

/** Each product with a list once, as its first scan among these. */
function productsAmong(scans: readonly Scan[]): Scan[] {
  const products = new Map<string, Scan>();
  for (const scan of scans) {
    const product = JSON.stringify([scan.productName, scan.ingredientsText]);
    if (scan.status === 'ready' && !products.has(product)) products.set(product, scan);
  }
  return [...products.values()];
}

async function readLinkableScans(typed: string): Promise<Scan[]> {
  const pages = await Promise.all([readScansNamed(typed), readScans([])]);
  return productsAmong(pages.flat()).slice(0, MOST_LINKABLE_SCANS);
}

/** The scanned products whose name holds what was typed. */
export function useScansNamed(mealName: string): Scan[] {
  const typed = foldText(mealName);
  const { data } = useQuery({
    queryKey: ['scans', 'named', typed],
    queryFn: async () =>
      typed.length < MIN_TYPED_LENGTH
        ? []
        : productsAmong(await readScansNamed(typed)).slice(0, SCANS_SUGGESTED),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? [];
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
