import { skipToken, useQuery, type UseQueryResult, useIsFetching } from '@tanstack/react-query';
import { lookupKey } from '../../actions/scan/lookups';
import { readOwnAlternatives } from '../../actions/scan/readOwnAlternatives';
import { readOwnProducts } from '../../actions/scan/readOwnProducts';
import { scanKey, taughtKey } from '../../actions/scan/scanCache';
import { read } from '../../db/connection';
import { selectScan } from '../../db/scans';
import { selectStarredKeys } from '../../db/stars';
import { selectTaughtProduct } from '../../db/taughtProducts';
import type { Food } from '../../domain/foods/catalogue';
import type { SuggestionIndex } from '../../domain/looseFood/suggestions';
import { productKeyOf } from '../../domain/scan/productKey';
import type { Scan, TaughtProduct } from '../../domain/scan/scan';
import { useTolerances } from '../../stores/tolerances';

/** Null once the scan is deleted, and for no id. */
export function useScan(id: string | null): UseQueryResult<Scan | null> {
  return useQuery({
    queryKey: scanKey(id),
    queryFn: () => (id === null ? null : read((db) => selectScan(db, id))),
  });
}

/** Null when the user has entered no list for this barcode. */
export function useTaughtProduct(barcode: string | null): UseQueryResult<TaughtProduct | null> {
  return useQuery({
    queryKey: taughtKey(barcode),
    queryFn: () => (barcode === null ? null : read((db) => selectTaughtProduct(db, barcode))),
  });
}

export function useIsLookingUp(barcode: string | null): boolean {
  return useIsFetching({ queryKey: lookupKey(barcode) }) > 0;
}

export function useIsStarred(scan: Scan): boolean {
  const { data } = useQuery({
    queryKey: ['scans', 'starred', 'keys'],
    queryFn: () => read(selectStarredKeys),
    placeholderData: [],
    select: (keys) => keys.includes(productKeyOf(scan)),
  });
  return data ?? false;
}

/** The user's suitable products that could replace this one. */
export function useOwnAlternatives(product: Food | null, ownKey: string | null): readonly Scan[] {
  const levels = useTolerances((state) => state.levels);
  const { data } = useQuery({
    queryKey: ['scans', 'alternatives', product?.id, ownKey, levels],
    queryFn: product ? ({ signal }) => readOwnAlternatives(product, ownKey, levels, signal) : skipToken,
  });
  return data ?? [];
}

/** The user's products to complete a name from. Undefined until they are wanted and read. */
export function useOwnProducts(isWanted: boolean): SuggestionIndex | undefined {
  return useQuery({
    queryKey: ['scans', 'ownProducts'],
    queryFn: ({ signal }) => readOwnProducts(signal),
    enabled: isWanted,
    structuralSharing: false,
  }).data;
}
