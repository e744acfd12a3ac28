import { useMemo } from 'react';
import type { Scan } from '../../domain/scan/scan';
import { readingOf, type ListReading } from '../../domain/scan/scanLists';
import { assess } from '../../domain/scoring/assess';
import type { Assessment } from '../../domain/scoring/assessment';
import { useTolerances } from '../../stores/tolerances';

/** Scores a scan's text under today's lexicon and tolerances, and again when one changes. */
export function useAssessment(scan: Scan): { reading: ListReading; assessment: Assessment } {
  const levels = useTolerances((state) => state.levels);
  const reading = useMemo(() => readingOf(scan), [scan]);
  return useMemo(() => ({ reading, assessment: assess(reading, levels) }), [reading, levels]);
}
