import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reportFailedSave } from '../../actions/feedback';
import { changeReminderTimes } from '../../actions/reminders/reminders';
import { Button } from '../../components/Button';
import { ClockPicker } from '../../components/clock/ClockPicker';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { clockText } from '../../domain/diary/days';
import {
  MAX_REMINDERS,
  withTimeAdded,
  withTimeMoved,
  withTimeRemoved,
} from '../../domain/reminders/reminders';

export function ReminderTimes({ minutes }: { minutes: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const move = (from: number, to: number): void =>
    void changeReminderTimes((times) => withTimeMoved(times, from, to)).catch(reportFailedSave);

  return (
    <Section title={t('reminders.times')}>
      {minutes.map((minute, index) => (
        <View key={minute} className="flex-row items-center gap-2">
          <View className="flex-1">
            <ClockPicker
              mode="minute"
              label={t('reminders.numbered', { number: index + 1 })}
              value={minute}
              text={clockText(minute)}
              onChange={(picked) => move(minute, picked)}
            />
          </View>
          {minutes.length > 1 && (
            <IconButton
              icon="close"
              label={t('reminders.remove', { time: clockText(minute) })}
              onPress={() => changeReminderTimes((times) => withTimeRemoved(times, minute))}
            />
          )}
        </View>
      ))}
      {minutes.length < MAX_REMINDERS && (
        <Button
          variant="tonal"
          icon="add"
          label={t('reminders.add')}
          onPress={() => changeReminderTimes(withTimeAdded)}
        />
      )}
    </Section>
  );
}
