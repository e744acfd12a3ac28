import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ClockPicker } from '../../../components/clock/ClockPicker';
import { FieldError } from '../../../components/FieldError';
import { FieldLabel } from '../../../components/FieldLabel';
import { Segments } from '../../../components/Segments';
import { clockText, dateOfDay, dayOf, minuteOfDay, type Day } from '../../../domain/diary/days';
import { useDayName } from '../../../hooks/diary/useDayName';
import { useMomentChoice, type MomentField } from '../../../hooks/diary/useMomentChoice';
import { useCurrentDay } from '../../../hooks/useClock';
import { useVoice } from '../../../hooks/useVoice';
import { capitalised } from '../../../i18n/formats';
import { ClockChoice } from '../controls/ClockChoice';

export function MomentFields({
  problem,
  ...field
}: MomentField & { problem: string | undefined }): ReactElement {
  const { moment, opening } = field;
  const voice = useVoice();
  const { t } = voice;
  const dayName = useDayName();
  const today = useCurrentDay();
  const day = dayOf(moment);
  const minute = minuteOfDay(moment);
  const { setDay, setMinute, nights, setNight, readings, switchTo } = useMomentChoice(field);

  const nightEndingOn = (date: Day): string => {
    const [first, second] = [date - 1, date].map((each) => voice.date(dateOfDay(each), 'EEE'));
    return capitalised(t('diary.form.night.between', { first, second }));
  };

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
            onChange={setDay}
          />
        </View>
        <View className="flex-[3] gap-1.5">
          <FieldLabel text={t('diary.form.time')} />
          <ClockPicker
            mode="minute"
            label={t('diary.form.time')}
            value={minute}
            text={clockText(minute)}
            onChange={setMinute}
          />
        </View>
      </View>
      {problem ? <FieldError message={problem} /> : null}
      {nights.length > 0 && (
        <>
          <FieldLabel text={t('diary.form.night.label')} />
          <Segments
            label={t('diary.form.night.label')}
            options={nights.map((date) => ({ value: date, label: nightEndingOn(date) }))}
            value={day}
            onChange={setNight}
          />
        </>
      )}
      <ClockChoice readings={readings} chosen={moment} onChoose={switchTo} />
    </View>
  );
}
