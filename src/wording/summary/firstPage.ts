import { sum } from '../../domain/statistics';
import type { Row, Table, WordedSummary } from '../../domain/summary/wordedSummary';
import type { Voice } from '../voice';
import { sentences, withRoomFor } from './phrases';
import { linesOfPeak } from './wordPeaks';
import { linesOfPlanTest } from './wordPlanSummary';
import { linesOfRemedy } from './wordRemedies';

/** Heights in lines of a table. e2e/summary.spec.ts measures a crowded page against them. */
const LINES = {
  /** What A4 has besides the header, the charts, the method and the headings that are always there. */
  page: 35,
  /** The tests or the tolerances, beside the table of averages. */
  besideAverages: 11,
  /** The tolerances, once tests have taken their place. */
  tolerancesBelow: 5,
  /** A table's title, its column heads and the space above them. */
  heading: 3,
  /** A phase of the plan, whose dates may wrap. */
  phase: 2,
};
const CHARACTERS_IN_OPENING_LINE = 110;

function freeLines({ lead, inShort, parts, phases, tests, patterns }: WordedSummary): number {
  const opening = sentences(lead, ...inShort).map(({ length }) =>
    Math.ceil(length / CHARACTERS_IN_OPENING_LINE),
  );
  if (phases) return LINES.page - sum([...opening, LINES.phase * phases.rows.length, LINES.tolerancesBelow]);
  const averages = Math.max(parts.rows.length, LINES.besideAverages);
  return LINES.page - sum([...opening, averages, patterns.rows.length, tests ? LINES.tolerancesBelow : 0]);
}

/** Hands the free lines of the first page to the tables that can go on overleaf, the most needed first. */
export function fittedToFirstPage(summary: WordedSummary, voice: Voice): WordedSummary {
  let left = freeLines(summary);
  function fitted(table: Table, linesOf: (row: Row) => number, borrowed: number = 0): Table {
    const start = withRoomFor(left + borrowed - LINES.heading, table, voice, linesOf);
    const shown = table.rows.slice(0, start.overflow?.shown);
    if (shown.length > 0) left -= LINES.heading + sum(shown.map(linesOf));
    return start;
  }
  return {
    ...summary,
    ...(summary.phases && {
      // The tests of a plan come first, and may take the lines that are kept for the patterns' heading.
      tests: summary.tests && fitted(summary.tests, linesOfPlanTest, LINES.heading),
      patterns: fitted(summary.patterns, () => 1),
    }),
    remedyTable: summary.remedyTable && fitted(summary.remedyTable, linesOfRemedy),
    peaks: fitted(summary.peaks, linesOfPeak),
  };
}
