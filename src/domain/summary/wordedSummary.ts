import type { WordedChart } from '../insights/wordedChart';
import type { Language } from '../language';

export interface Row {
  cells: string[];
  /** A second line under the first cell. */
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
}

/** The summary in the user's language. The preview and the PDF only lay this out. All of it is plain text. */
export interface WordedSummary {
  language: Language;
  title: string;
  period: string;
  logged: string;
  /** The findings in a few sentences. */
  inShort: string[];
  chart: WordedChart;
  patterns: Table;
  tolerances: Table;
  symptoms: Table;
  stoolForms: Table;
  highestMeals: Table;
  method: string;
  disclaimer: string;
  /** Null when there are none, or the user leaves them out. Their text is nowhere else. */
  notes: Table | null;
}
