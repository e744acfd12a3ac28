import { read } from '../../db/connection';
import { selectHistoryPage, type HistoryCursor } from '../../db/scans';
import type { Scan } from '../../domain/scan/scan';
import { readingOf } from '../../domain/scan/scanLists';
import type { Search } from '../../domain/scan/search';
import { assess } from '../../domain/scoring/assess';
import type { Verdict } from '../../domain/scoring/assessment';
import { weightsThatMayGive, type Range } from '../../domain/scoring/listWeight';
import type { ToleranceLevels } from '../../domain/scoring/tolerances';
import { ifWeightsAreCurrent } from './listWeights';

/** Few enough to score between two frames, when they are narrowed to a verdict. */
const PAGE_SIZE = 40;
/** An empty page is handed over only now and then: each costs a render, and lets an abandoned search end. */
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

const verdictOf = (scan: Scan, levels: ToleranceLevels): Verdict | null =>
  scan.status === 'ready' ? assess(readingOf(scan), levels).verdict : null;

async function readScans(
  searches: readonly Search[],
  narrowing: Narrowing,
  weights: Range | undefined,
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
        weights,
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

/** No verdict is stored, so narrowing to one scores each product that its stored weight doesn't rule out. */
export async function readHistoryPage(
  searches: readonly Search[],
  narrowing: Narrowing,
  levels: ToleranceLevels,
  place: HistoryPlace,
): Promise<HistoryPage> {
  const { verdict } = narrowing;
  const weights = verdict ? await ifWeightsAreCurrent(weightsThatMayGive(verdict, levels)) : undefined;
  const until = performance.now() + LOOK_ON_FOR_MS;
  let page: HistoryPage = { scans: [], next: place };
  while (page.next) {
    const { scans, next } = await readScans(searches, narrowing, weights, page.next);
    page = { scans: verdict ? scans.filter((scan) => verdictOf(scan, levels) === verdict) : scans, next };
    if (page.scans.length > 0 || performance.now() > until) break;
  }
  return page;
}
