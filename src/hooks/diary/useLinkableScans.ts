import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { read } from '../../db/connection';
import type { Database } from '../../db/database';
import { selectHistoryPage, selectScansById } from '../../db/scans';
import { scanIdsNamedLike } from '../../domain/looseFood/suggestions';
import type { Scan } from '../../domain/scan/scan';
import { useOwnProducts } from '../scan/storedScans';

export const MOST_LINKABLE_SCANS = 15;
/** Leaves room for products that have no list yet. */
const PRODUCTS_READ = 60;

async function selectInOrder(db: Database, ids: readonly string[]): Promise<Scan[]> {
  return (await selectScansById(db, ids)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

async function selectLinkable(db: Database, firstIds: readonly string[]): Promise<Scan[]> {
  const latest = await selectHistoryPage(db, {
    terms: [],
    after: null,
    size: PRODUCTS_READ,
    perProduct: true,
  });
  const others = latest.filter(({ id, status }) => status === 'ready' && !firstIds.includes(id));
  return [...(await selectInOrder(db, firstIds)), ...others].slice(0, MOST_LINKABLE_SCANS);
}

export function useScansById(ids: readonly string[]): Scan[] {
  const { data } = useQuery({
    queryKey: ['scans', 'named', ids],
    queryFn: () => read((db) => selectInOrder(db, ids)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? [];
}

/** Each scanned product once: those named like the meal, then the latest. */
export function useLinkableScans(mealName: string): UseQueryResult<Scan[]> {
  const ids = scanIdsNamedLike(mealName, useOwnProducts(mealName !== '') ?? [], MOST_LINKABLE_SCANS);
  return useQuery({
    queryKey: ['scans', 'linkable', ids],
    queryFn: () => read((db) => selectLinkable(db, ids)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
