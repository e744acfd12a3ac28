import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openReminderSettings, switchReminders, syncReminders } from '../../actions/reminders/reminders';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { HAS_REMINDERS, useReminders } from '../../hooks/reminders/reminders';
import { useReminderProblem } from '../../stores/reminders';
import { ReminderTimes } from './ReminderTimes';

const REMEDIES = { blocked: openReminderSettings, failed: syncReminders };

function ReminderChoices(): ReactElement {
  const { t } = useTranslation();
  const { isOn, minutes } = useReminders();
  const problem = useReminderProblem();
  return (
    <>
      <AppText tone="muted">{t('reminders.intro')}</AppText>
      <ChoiceRow
        role="checkbox"
        title={t('reminders.turnOn')}
        detail={t('reminders.discreet')}
        checked={isOn}
        onPress={() => switchReminders(!isOn)}
      />
      {problem && (
        <Notice
          icon="notifications-off"
          title={t(`reminders.${problem}.title`)}
          text={t(`reminders.${problem}.text`)}
        >
          <Button label={t(`reminders.${problem}.remedy`)} onPress={REMEDIES[problem]} />
        </Notice>
      )}
      {isOn && <ReminderTimes minutes={minutes} />}
    </>
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('reminders.title')}>
      {HAS_REMINDERS ? (
        <ReminderChoices />
      ) : (
        <EmptyState
          icon="notifications-off"
          title={t('reminders.unavailable.title')}
          text={t('reminders.unavailable.text')}
        />
      )}
    </Screen>
  );
}
