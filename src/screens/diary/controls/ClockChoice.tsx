import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldLabel } from '../../../components/FieldLabel';
import { Segments } from '../../../components/Segments';
import { isOn } from '../../../domain/diary/clocks';
import { offsetText } from '../../../domain/diary/days';
import type { Moment } from '../../../domain/diary/entries';
import { deviceClock } from '../../../i18n/deviceClock';

interface ClockChoiceProps {
  /** One time, on each clock that it may be meant on. */
  readings: readonly Moment[];
  chosen: Moment;
  onChoose: (reading: Moment) => void;
}

/** Shows only around a journey, with the clocks from west to east. */
export function ClockChoice({ readings, chosen, onChoose }: ClockChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  if (readings.length < 2) return null;
  return (
    <View className="gap-1.5">
      <FieldLabel text={t('diary.form.clock.label')} />
      <Segments
        label={t('diary.form.clock.label')}
        options={[...readings]
          .sort((a, b) => a.utcOffsetMinutes - b.utcOffsetMinutes)
          .map((reading) => ({
            value: reading.utcOffsetMinutes,
            label: t(isOn(deviceClock, reading) ? 'diary.form.clock.here' : 'diary.form.clock.there', {
              offset: offsetText(reading),
            }),
          }))}
        value={chosen.utcOffsetMinutes}
        onChange={(offset) => onChoose(readings.find((each) => each.utcOffsetMinutes === offset)!)}
      />
    </View>
  );
}
