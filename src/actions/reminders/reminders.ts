import { DEFAULT_REMINDERS, type Reminders } from '../../domain/reminders/reminders';
import { i18n } from '../../i18n/i18n';
import { reminders } from '../../services/reminders/reminders';
import { useReminderProblem, type ReminderProblem } from '../../stores/reminders';
import { saveSettings, useSettings } from '../../stores/settings';
import { wordReminder } from '../../wording/reminders/wordReminders';
import { isTestUnderWay } from '../foodTests/readFoodTests';

const chosen = (): Reminders => useSettings.getState().reminders ?? DEFAULT_REMINDERS;

async function applyChoice(): Promise<ReminderProblem | null> {
  const { isOn, minutes } = chosen();
  if (!isOn) return reminders.cancel().then(() => null);
  const text = wordReminder(i18n.t, await isTestUnderWay());
  return (await reminders.schedule(minutes, text)) === 'blocked' ? 'blocked' : null;
}

let lastSync = Promise.resolve();

/** Makes the phone's reminders those of the setting. Runs follow each other, so the last choice wins. */
export function syncReminders(): Promise<void> {
  lastSync = lastSync
    .then(applyChoice)
    .catch(() => 'failed' as const)
    .then((problem) => useReminderProblem.setState(problem, true));
  return lastSync;
}

/** They turn on even when permission is refused: the screen then says how to unblock them. */
export async function switchReminders(isOn: boolean): Promise<void> {
  if (isOn) await reminders.askPermission(wordReminder(i18n.t)).catch(() => undefined);
  await saveSettings({ reminders: { ...chosen(), isOn } });
}

export function changeReminderTimes(change: (minutes: readonly number[]) => number[]): Promise<void> {
  return saveSettings({ reminders: { ...chosen(), minutes: change(chosen().minutes) } });
}

export const openReminderSettings = (): void => void reminders.openSettings().catch(() => undefined);
