import { read } from '../../db/connection';
import { selectHistoryPage, type HistoryCursor } from '../../db/scans';
import { mapInSlices } from '../../domain/patterns/slices';
import type { Scan } from '../../domain/scan/scan';
import { readingOf } from '../../domain/scan/scanLists';
import type { Search } from '../../domain/scan/search';
import { assess } from '../../domain/scoring/assess';
import type { Verdict } from '../../domain/scoring/assessment';
import type { ToleranceLevels } from '../../domain/scoring/tolerances';
import { runInSlices } from '../runInSlices';

const PAGE_SIZE = 40;
/** An empty page is handed over only now and then: each costs a render, and shows that the search goes on. */
const LOOK_ON_FOR_MS = 60;

/** With either of these, History has one row for each product. */
export interface Narrowing {
  verdict: Verdict | null;
  starred: boolean;
}

export const isNarrowed = ({ verdict, starred }: Narrowing): boolean => verdict !== null || starred;

/** A place in the results of several searches, which follow each other. */
export interface HistoryPlace {
  search: number;
  after: HistoryCursor | null;
}

export interface HistoryPage {
  /** May be empty while more is to come. */
  scans: Scan[];
  next: HistoryPlace | null;
}

async function withVerdict(
  scans: readonly Scan[],
  verdict: Verdict,
  levels: ToleranceLevels,
  signal?: AbortSignal,
): Promise<Scan[]> {
  const matches = (scan: Scan): boolean =>
    scan.status === 'ready' && assess(readingOf(scan), levels).verdict === verdict;
  const matched = await runInSlices(mapInSlices(scans, matches), signal);
  return scans.filter((_, at) => matched[at]);
}

async function readScans(
  searches: readonly Search[],
  narrowing: Narrowing,
  place: HistoryPlace,
): Promise<HistoryPage> {
  const select = (search: Search, after: HistoryCursor | null, size: number): Promise<Scan[]> =>
    read((db) =>
      selectHistoryPage(db, {
        ...search,
        after,
        size,
        starred: narrowing.starred,
        perProduct: isNarrowed(narrowing),
      }),
    );

  // Each search for a rare word reads every scan, and one result or none needs no ranking.
  if (searches.length > 1 && !place.after) {
    const any = await select({ terms: searches.at(-1)?.terms ?? [] }, null, 2);
    if (any.length < 2) return { scans: any, next: null };
  }

  const scans: Scan[] = [];
  for (const [search, each] of [...searches.entries()].slice(place.search)) {
    scans.push(
      ...(await select(each, search === place.search ? place.after : null, PAGE_SIZE - scans.length)),
    );
    const last = scans[PAGE_SIZE - 1];
    if (last) return { scans, next: { search, after: { createdAt: last.createdAt, id: last.id } } };
  }
  return { scans, next: null };
}

/** No verdict is stored, so narrowing to one scores each product. */
export async function readHistoryPage(
  searches: readonly Search[],
  narrowing: Narrowing,
  levels: ToleranceLevels,
  place: HistoryPlace,
  signal?: AbortSignal,
): Promise<HistoryPage> {
  const { verdict } = narrowing;
  const until = performance.now() + LOOK_ON_FOR_MS;
  let page: HistoryPage = { scans: [], next: place };
  while (page.next) {
    const { scans, next } = await readScans(searches, narrowing, page.next);
    page = { scans: verdict ? await withVerdict(scans, verdict, levels, signal) : scans, next };
    if (page.scans.length > 0 || performance.now() > until) break;
  }
  return page;
}
