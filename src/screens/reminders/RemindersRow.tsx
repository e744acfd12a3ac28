import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { HAS_REMINDERS, useReminders } from '../../hooks/reminders/reminders';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { useReminderProblem } from '../../stores/reminders';
import { wordReminderState } from '../../wording/reminders/wordReminders';

export function RemindersRow(): ReactElement {
  const voice = useVoice();
  const { navigate } = useAppNavigation();
  const state = wordReminderState(useReminders(), useReminderProblem(), voice);
  return (
    <ListRow
      icon="notifications-none"
      title={voice.t('reminders.title')}
      detail={HAS_REMINDERS ? state : voice.t('reminders.unavailable.title')}
      onPress={() => navigate('Reminders')}
    />
  );
}
