import type { WordedChart } from '../insights/wordedChart';
import type { Language } from '../language';

export interface Row {
  cells: string[];
  /** Small print that goes with the first cell. */
  detail?: string;
  emphasised?: boolean;
}

export interface Table {
  title: string;
  /** Under the title: what the figures mean, or why there are no rows. */
  note?: string;
  /** Left out for a plain list of names and values. */
  columns?: { title: string; figures?: boolean }[];
  rows: Row[];
  /** When the first page has no room for all rows: how many it shows, and what it says of the rest. */
  overflow?: { shown: number; note: string };
}

export interface WordedRemedy {
  name: string;
  taken: string;
  changes: { measure: string; before: string; after: string }[];
}

/** The summary in the user's language. The preview and the PDF only lay this out. All of it is plain text. */
export interface WordedSummary {
  language: Language;
  title: string;
  period: string;
  /** Before the line to write it on. The app knows no name. */
  name: string;
  logged: string;
  /** What changed most, the symptoms or the stools. Null when there is nothing to say of either. */
  lead: string | null;
  /** The other findings, a line for each subject. */
  inShort: string[];
  parts: Table;
  /** Those of a plan, which take the place of `parts`. */
  phases: Table | null;
  /** Null when the range has none. */
  tests: Table | null;
  remedies: WordedRemedy[];
  /** The same for paper; null without any. */
  remedyTable: Table | null;
  chart: WordedChart;
  /** Stands in for a legend that is too long for the first page. */
  legendBehind: string;
  patterns: Table;
  peaks: Table;
  tolerances: Table;
  method: string;
  disclaimer: string;
  /** Null when there are none, or the user leaves them out. Their text is nowhere else. */
  notes: Table | null;
}
