import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isTestUnderWay } from '../../actions/foodTests/readFoodTests';
import { syncReminders } from '../../actions/reminders/reminders';
import { DEFAULT_REMINDERS, type Reminders } from '../../domain/reminders/reminders';
import { watchAppState } from '../../services/device/appState';
import { reminders } from '../../services/reminders/reminders';
import { showToday } from '../../stores/diaryDay';
import { closeSheetsAndDialog } from '../../stores/overlays';
import { useSettings } from '../../stores/settings';
import { useAppNavigation } from '../useAppNavigation';

export const HAS_REMINDERS = reminders.isAvailable;

export const useReminders = (): Reminders =>
  useSettings((settings) => settings.reminders ?? DEFAULT_REMINDERS);

/**
 * The phone's reminders follow the setting, also when all data is deleted, and the language. On each return
 * to the app they are checked, since the user may have blocked or allowed them meanwhile.
 */
export function useReminderSchedule(): void {
  const chosen = useReminders();
  const { language } = useTranslation().i18n;
  useEffect(() => {
    void syncReminders();
    return watchAppState((state) => state === 'active' && void syncReminders());
  }, [chosen, language]);
}

/**
 * A tapped reminder leads to the card of a running test, or else to the check-in. That opens on top of
 * whatever is open, also during a test, so no half-filled form is lost.
 */
export function useReminderTaps(): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    const follow = async (): Promise<void> => {
      const isTesting = await isTestUnderWay().catch(() => false);
      closeSheetsAndDialog();
      const top = navigation.getState().routes.at(-1);
      if (isTesting && top?.name === 'Tabs') {
        showToday();
        return navigation.popTo('Tabs', { screen: 'Diary' });
      }
      const isOpen = top?.name === 'Entry' && (top.params as { type?: string }).type === 'symptom';
      if (!isOpen) navigation.push('Entry', { type: 'symptom' });
    };
    return reminders.watchTaps(() => void follow());
  }, [navigation]);
}
