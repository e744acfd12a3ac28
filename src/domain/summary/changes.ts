import { LEAST_DAYS } from '../insights/progress';
import { isMostlyKept } from './keptDays';
import type { Part } from './parts';

/** What can differ between two parts. */
export const SYMPTOM_MEASURES = ['symptomDays', 'score'] as const;
export const STOOL_MEASURES = ['hard', 'loose', 'perWeek'] as const;
export type ChangeMeasure = (typeof SYMPTOM_MEASURES | typeof STOOL_MEASURES)[number];

/** A share of fewer stools than this is no figure to compare. */
const LEAST_STOOLS = 3;

const shareOfStools =
  (form: 'hard' | 'loose') =>
  ({ stools }: Part): number | null =>
    stools && stools.count >= LEAST_STOOLS ? stools[form] : null;

/** Each measure's value, null where a part has too little of it, and the least difference that a person notices. */
const MEASURES: Record<ChangeMeasure, { valueIn: (part: Part) => number | null; noticeable: number }> = {
  score: { valueIn: (part) => (part.ratedDays >= LEAST_DAYS ? part.means.symptoms : null), noticeable: 1 },
  symptomDays: {
    valueIn: (part) => (isMostlyKept(part, part.keptDays) ? part.daysWithSymptoms / part.keptDays : null),
    noticeable: 0.25,
  },
  hard: { valueIn: shareOfStools('hard'), noticeable: 0.25 },
  loose: { valueIn: shareOfStools('loose'), noticeable: 0.25 },
  perWeek: { valueIn: (part) => part.stoolRate?.perWeek ?? null, noticeable: 2 },
};

export interface Change {
  measure: ChangeMeasure;
  before: number;
  after: number;
  /** The difference as a share of the higher value, so that measures can be compared. 0 when it isn't noticeable. */
  size: number;
}

/** Those of the measures that both parts have. */
export function changesBetween(earlier: Part, later: Part, measures: readonly ChangeMeasure[]): Change[] {
  return measures.flatMap((measure) => {
    const { valueIn, noticeable } = MEASURES[measure];
    const [before, after] = [valueIn(earlier), valueIn(later)];
    if (before === null || after === null) return [];
    const difference = Math.abs(after - before);
    return {
      measure,
      before,
      after,
      size: difference < noticeable ? 0 : difference / Math.max(before, after),
    };
  });
}

/** The largest change in the stools, if it is larger than any in the symptoms. */
export function leadingStoolChange(earlier: Part, later: Part): Change | null {
  const largest = (measures: readonly ChangeMeasure[]): Change | undefined =>
    changesBetween(earlier, later, measures).sort((a, b) => b.size - a.size)[0];
  const stools = largest(STOOL_MEASURES);
  return stools && stools.size > (largest(SYMPTOM_MEASURES)?.size ?? 0) ? stools : null;
}
