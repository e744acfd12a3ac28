import { useMemo } from 'react';
import type { LabelReading } from '../../domain/labels/labelReading';
import type { Scan } from '../../domain/scan/scan';
import { readingOf } from '../../domain/scan/scanLists';
import { assess } from '../../domain/scoring/assess';
import type { Assessment } from '../../domain/scoring/assessment';
import { useTolerances } from '../../stores/tolerances';

/** Scores a scan's text under today's lexicon and tolerances, and again when one changes. */
export function useAssessment({
  ingredientsText,
  textWasCut,
  productName,
}: Pick<Scan, 'ingredientsText' | 'textWasCut' | 'productName'>): {
  reading: LabelReading;
  assessment: Assessment;
} {
  const levels = useTolerances((state) => state.levels);
  const reading = useMemo(
    () => readingOf({ ingredientsText, textWasCut, productName }),
    [ingredientsText, textWasCut, productName],
  );
  return useMemo(() => ({ reading, assessment: assess(reading, levels) }), [reading, levels]);
}
