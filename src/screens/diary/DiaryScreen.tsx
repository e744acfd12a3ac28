import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ClockPicker } from '../../components/clock/ClockPicker';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { weekStartOf } from '../../domain/diary/days';
import { useLastLoggedDay, useWeek } from '../../hooks/diary/useWeek';
import { useClock, useCurrentDay } from '../../hooks/useClock';
import { dayLeftOpen, showDiaryDay, showToday, useDiaryDay } from '../../stores/diaryDay';
import { DayStepper } from './timeline/DayStepper';
import { Timeline } from './timeline/Timeline';
import { WeekDays } from './timeline/WeekDays';

export function DiaryScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useCurrentDay();
  // A later day than today can have been logged on a clock further east.
  const lastDay = Math.max(today, useLastLoggedDay() ?? today);
  const shown = useDiaryDay();
  const day = useClock(() => dayLeftOpen(shown) ?? today);
  const week = useWeek(day);

  const actions = (
    <>
      {day !== today && <Button variant="plain" label={t('diary.days.today')} onPress={showToday} />}
      <ClockPicker
        mode="day"
        label={t('diary.days.choose')}
        value={day}
        lastDay={lastDay}
        onChange={(chosen) => showDiaryDay(Math.min(chosen, lastDay))}
      />
    </>
  );

  return (
    <Screen title={t('common.tabs.Diary')} actions={actions} scroll={false}>
      <View className="-mx-3 -mt-2">
        <DayStepper day={day} lastDay={lastDay} />
        <WeekDays day={day} today={today} lastDay={lastDay} week={week.data} />
      </View>
      <Loaded query={week}>
        {(days) => (
          <Timeline day={day} isToday={day === today} entries={days[day - weekStartOf(day)] ?? []} />
        )}
      </Loaded>
    </Screen>
  );
}
