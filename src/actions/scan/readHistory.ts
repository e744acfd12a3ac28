import { read } from '../../db/connection';
import { selectHistoryPage, type HistoryCursor } from '../../db/scans';
import { readLabel } from '../../domain/labels/readLabel';
import type { Scan } from '../../domain/scan/scan';
import type { Search } from '../../domain/scan/search';
import { assess } from '../../domain/scoring/assess';
import type { Verdict } from '../../domain/scoring/assessment';
import type { ToleranceLevels } from '../../domain/scoring/tolerances';

/** Few enough to score between two frames, when they are narrowed to a verdict. */
const PAGE_SIZE = 40;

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

function verdictOf(
  { status, ingredientsText, textWasCut, productName }: Scan,
  levels: ToleranceLevels,
): Verdict | null {
  if (status !== 'ready') return null;
  return assess(readLabel(ingredientsText, { wasCut: textWasCut, productName }), levels).verdict;
}

/** No verdict is stored, so narrowing to one scores each product that it passes. */
export async function readHistoryPage(
  searches: readonly Search[],
  narrowing: Narrowing,
  levels: ToleranceLevels,
  place: HistoryPlace,
): Promise<HistoryPage> {
  const { verdict, starred } = narrowing;
  const found: Scan[] = [];
  let next: HistoryPlace | null = null;
  for (let { search, after } = place; search < searches.length && !next; search += 1, after = null) {
    const page = { ...(searches[search] as Search), after, size: PAGE_SIZE - found.length };
    found.push(
      ...(await read((db) => selectHistoryPage(db, { ...page, starred, perProduct: isNarrowed(narrowing) }))),
    );
    const last = found[PAGE_SIZE - 1];
    if (last) next = { search, after: { createdAt: last.createdAt, id: last.id } };
  }
  return { scans: verdict ? found.filter((scan) => verdictOf(scan, levels) === verdict) : found, next };
}
