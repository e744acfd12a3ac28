import { read } from '../../db/connection';
import { selectHistoryPage, selectStarredProducts } from '../../db/scans';
import { canStandIn, productNamed, productOf } from '../../domain/alternatives/productOf';
import type { Food } from '../../domain/foods/catalogue';
import { mapInSlices } from '../../domain/patterns/slices';
import { productKeyOf } from '../../domain/scan/productKey';
import type { Scan } from '../../domain/scan/scan';
import { readingOf } from '../../domain/scan/scanLists';
import { assess } from '../../domain/scoring/assess';
import type { ToleranceLevels } from '../../domain/scoring/tolerances';
import { runInSlices } from '../runInSlices';

/** Besides the starred ones. Each verdict repeats this search, so it must not grow with History. */
const LATEST_PRODUCTS = 200;
const MOST_OFFERED = 2;

/** The user's other products of this kind that are suitable beyond real doubt, starred ones first. */
export async function readOwnAlternatives(
  wanted: Food,
  ownKey: string | null,
  levels: ToleranceLevels,
  signal: AbortSignal,
): Promise<Scan[]> {
  const request = { terms: [], after: null, size: LATEST_PRODUCTS, perProduct: true };
  const scans = await read(async (db) => [
    ...(await selectStarredProducts(db)),
    ...(await selectHistoryPage(db, request)),
  ]);
  const products = new Map(scans.map((scan) => [productKeyOf(scan), scan]));
  products.delete(ownKey ?? '');

  const fits = (scan: Scan): boolean => {
    // A name spares the reading of a list.
    const product = productNamed(scan.productName ?? '') ?? productOf(scan.productName, readingOf(scan));
    if (!product || !canStandIn(wanted, product)) return false;
    const { verdict, banner } = assess(readingOf(scan), levels);
    return verdict === 'suitable' && !banner;
  };
  const fitting = await runInSlices(
    mapInSlices([...products.values()], (scan) => (fits(scan) ? [scan] : [])),
    signal,
  );
  return fitting.flat().slice(0, MOST_OFFERED);
}
