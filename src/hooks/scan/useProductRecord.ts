import { readWholeDiary } from '../../actions/insights/readWholeDiary';
import { runInSlices } from '../../actions/runInSlices';
import { read } from '../../db/connection';
import { selectMealIdsOfProduct } from '../../db/ownProducts';
import {
  LEAST_FOLLOWED_MEALS,
  productRecordOf,
  type ProductRecord,
} from '../../domain/patterns/productRecord';
import type { Scan } from '../../domain/scan/scan';
import { useCurrentDay } from '../useClock';
import { useQueryInView } from '../useQueryInView';

/** The diary is read only for a product that was eaten often enough, so a first scan never waits for it. */
export function useProductRecord(scan: Scan): ProductRecord | null {
  const today = useCurrentDay();
  const { data } = useQueryInView<{ record: ProductRecord | null }>({
    queryKey: ['diary', 'productRecord', scan.id, scan.productName],
    queryFn: async ({ signal }) => {
      const mealIds = new Set(await read((db) => selectMealIdsOfProduct(db, scan)));
      if (mealIds.size < LEAST_FOLLOWED_MEALS) return { record: null };
      return {
        record: await runInSlices(productRecordOf(mealIds, await readWholeDiary(today + 1, signal)), signal),
      };
    },
  });
  return data?.record ?? null;
}
