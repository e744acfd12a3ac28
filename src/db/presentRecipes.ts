import type { MealEntry } from '../domain/diary/entries';
import { listedIn } from '../domain/diary/listedContents';
import { productKeyOf } from '../domain/scan/productKey';
import { hasSameText, readingOf } from '../domain/scan/scanLists';
import type { Database } from './database';
import { selectNewestScans, selectScansById } from './scans';

/** Earlier meals as they would be eaten today: with the newest list of a product whose recipe has changed. */
export async function withPresentRecipes(db: Database, meals: MealEntry[]): Promise<MealEntry[]> {
  const scanIds = meals.flatMap(({ scanId }) => scanId ?? []);
  if (scanIds.length === 0) return meals;
  const linked = await selectScansById(db, scanIds);
  const newest = await selectNewestScans(db, linked.map(productKeyOf));
  const byProduct = new Map(newest.map((scan) => [productKeyOf(scan), scan]));
  const successors = new Map(
    linked.flatMap((scan) => {
      const now = byProduct.get(productKeyOf(scan));
      return now && !hasSameText(now, scan) && readingOf(now).isList ? [[scan.id, now] as const] : [];
    }),
  );
  return meals.map((meal) => {
    const scan = successors.get(meal.scanId ?? '');
    return scan ? { ...meal, scanId: scan.id, ...listedIn(scan) } : meal;
  });
}
