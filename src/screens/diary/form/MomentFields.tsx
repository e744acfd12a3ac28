import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ClockPicker } from '../../../components/clock/ClockPicker';
import { FieldError } from '../../../components/FieldError';
import { FieldLabel } from '../../../components/FieldLabel';
import {
  clockText,
  dayOf,
  isOnDeviceClock,
  minuteOfDay,
  movedTo,
  offsetText,
  type Day,
} from '../../../domain/diary/days';
import type { Moment } from '../../../domain/diary/entries';
import { useDayName } from '../../../hooks/diary/useDayName';
import { useCurrentDay } from '../../../hooks/useClock';

interface MomentFieldsProps {
  moment: Moment;
  /** The moment that the form opened with. It decides the clock, and picking it again restores it exactly. */
  opening: Moment;
  problem: string | undefined;
  onChange: (moment: Moment) => void;
}

export function MomentFields({ moment, opening, problem, onChange }: MomentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const dayName = useDayName();
  const today = useCurrentDay();
  const day = dayOf(moment);
  const minute = minuteOfDay(moment);
  const move = (toDay: Day, toMinute: number): void => onChange(movedTo(opening, toDay, toMinute));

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
      {!isOnDeviceClock(moment) && (
        <AppText variant="caption" tone="hint">
          {t('diary.form.otherClock', { offset: offsetText(moment) })}
        </AppText>
      )}
    </View>
  );
}
