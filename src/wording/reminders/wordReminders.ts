import type { TFunction } from 'i18next';
import { clockText } from '../../domain/diary/days';
import type { Reminders } from '../../domain/reminders/reminders';
import type { ReminderText } from '../../services/reminders/reminderService';
import type { ReminderProblem } from '../../stores/reminders';
import type { Voice } from '../voice';

/** What every reminder says. It shows on the lock screen, so it names no food and no symptom. */
export const wordReminder = (t: TFunction, isTesting: boolean = false): ReminderText => ({
  kind: t('reminders.title'),
  title: t('reminders.notification.title'),
  body: t(isTesting ? 'foodTests.reminder' : 'reminders.notification.body'),
});

/** The state of the reminders in a few words. */
export function wordReminderState(
  { isOn, minutes }: Reminders,
  problem: ReminderProblem | null,
  { t, list }: Voice,
): string {
  if (!isOn) return t('reminders.off');
  return problem
    ? t(`reminders.${problem}.title`)
    : t('reminders.daily', { times: list(minutes.map(clockText)) });
}
