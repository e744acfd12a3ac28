import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../components/Segments';
import {
  lengthOf,
  LONGEST_RANGE,
  rangeEnding,
  SHORTEST_RANGE,
  type DayRange,
} from '../../domain/summary/dayRange';

const USUAL_LENGTHS = [SHORTEST_RANGE, 14, 30, LONGEST_RANGE];

interface RangeChoiceProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

export function RangeChoice({ range, onChange }: RangeChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('summary.range.label')}
      options={USUAL_LENGTHS.map((count) => ({ value: count, label: t('insights.chart.days', { count }) }))}
      value={lengthOf(range)}
      onChange={(length) => onChange(rangeEnding(range.last, length))}
    />
  );
}
