import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClockPicker } from '../../../components/clock/ClockPicker';
import { FieldError } from '../../../components/FieldError';
import { FieldLabel } from '../../../components/FieldLabel';
import { Segments } from '../../../components/Segments';
import { isOn } from '../../../domain/diary/clocks';
import { clockText, dayOf, minuteOfDay, offsetText } from '../../../domain/diary/days';
import { useDayName } from '../../../hooks/diary/useDayName';
import { useMomentChoice, type MomentField } from '../../../hooks/diary/useMomentChoice';
import { useCurrentDay } from '../../../hooks/useClock';
import { deviceClock } from '../../../i18n/deviceClock';

export function MomentFields({
  problem,
  ...field
}: MomentField & { problem: string | undefined }): ReactElement {
  const { moment, opening } = field;
  const { t } = useTranslation();
  const dayName = useDayName();
  const today = useCurrentDay();
  const day = dayOf(moment);
  const minute = minuteOfDay(moment);
  const { move, readings, switchTo } = useMomentChoice(field);

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        <View className="flex-[4] gap-1.5">
          <FieldLabel text={t('diary.form.date')} />
          <ClockPicker
            mode="day"
            label={t('diary.form.date')}
            value={day}
            text={dayName(day, 'EEE d MMM')}
            lastDay={Math.max(today, dayOf(opening))}
            onChange={(chosen) => move(chosen, minute)}
          />
        </View>
        <View className="flex-[3] gap-1.5">
          <FieldLabel text={t('diary.form.time')} />
          <ClockPicker
            mode="minute"
            label={t('diary.form.time')}
            value={minute}
            text={clockText(minute)}
            onChange={(chosen) => move(day, chosen)}
          />
        </View>
      </View>
      {problem ? <FieldError message={problem} /> : null}
      {readings.length > 1 && (
        <>
          <FieldLabel text={t('diary.form.clock.label')} />
          <Segments
            label={t('diary.form.clock.label')}
            options={readings.map((reading) => ({
              value: reading.utcOffsetMinutes,
              label: t(isOn(deviceClock, reading) ? 'diary.form.clock.here' : 'diary.form.clock.there', {
                offset: offsetText(reading),
              }),
            }))}
            value={moment.utcOffsetMinutes}
            onChange={(offset) => switchTo(readings.find((each) => each.utcOffsetMinutes === offset)!)}
          />
        </>
      )}
    </View>
  );
}
