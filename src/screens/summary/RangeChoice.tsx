import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClockPicker } from '../../components/clock/ClockPicker';
import { FieldLabel } from '../../components/FieldLabel';
import { Segments } from '../../components/Segments';
import { dateOfDay, type Day } from '../../domain/diary/days';
import {
  lengthOf,
  LONGEST_RANGE,
  rangeEnding,
  SHORTEST_RANGE,
  withEndMoved,
  type DayRange,
} from '../../domain/summary/dayRange';
import { useVoice } from '../../hooks/useVoice';
import { showMessage } from '../../stores/overlays';

const USUAL_LENGTHS = [SHORTEST_RANGE, 14, 30, LONGEST_RANGE];
const ENDS = ['first', 'last'] as const;

interface RangeChoiceProps {
  range: DayRange;
  today: Day;
  onChange: (range: DayRange) => void;
}

export function RangeChoice({ range, today, onChange }: RangeChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { date } = useVoice();

  const moveEnd = (end: keyof DayRange, day: Day): void => {
    const asked = { ...range, [end]: day };
    const allowed = withEndMoved(range, end, day, today);
    if (ENDS.some((each) => allowed[each] !== asked[each]))
      showMessage({ text: t('summary.range.adjusted') });
    onChange(allowed);
  };

  return (
    <>
      <View className="gap-1.5">
        <FieldLabel text={t('summary.range.label')} />
        <Segments
          label={t('summary.range.label')}
          options={USUAL_LENGTHS.map((length) => ({ value: length, label: String(length) }))}
          value={lengthOf(range)}
          onChange={(length) => onChange(rangeEnding(range.last, length))}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {ENDS.map((end) => (
          <View key={end} className="grow basis-40 gap-1.5">
            <FieldLabel text={t(`summary.range.${end}`)} />
            <ClockPicker
              mode="day"
              label={t(`summary.range.${end}`)}
              value={range[end]}
              text={date(dateOfDay(range[end]))}
              lastDay={today}
              onChange={(day) => moveEnd(end, day)}
            />
          </View>
        ))}
      </View>
    </>
  );
}
