import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { ReminderService, ReminderText } from './reminderService';

const CHANNEL = 'check-in';

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Whether the user has left Android's channel on. Setting it again renames it, and keeps their choices. */
async function openChannel({ kind }: ReminderText): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: kind,
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

const identifierOf = (minute: number): string => `${CHANNEL}-${minute}`;

/** Android still lists a reminder whose alarm went with a forced stop, so each start sets them all. */
const setSinceStart = new Set<string>();

/** A reminder replaces the one with its identifier, so none is ever doubled or missing for a moment. */
async function replaceAll(minutes: readonly number[], { title, body }: ReminderText): Promise<void> {
  const listed = await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier } of listed) {
    if (!minutes.map(identifierOf).includes(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const minute of minutes) {
    const identifier = identifierOf(minute);
    const content = listed.find((each) => each.identifier === identifier)?.content;
    // Android may be holding today's back for up to an hour. Setting it again would move it to tomorrow.
    if (setSinceStart.has(identifier) && content?.title === title && content.body === body) continue;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour: Math.floor(minute / 60),
        minute: minute % 60,
        channelId: CHANNEL,
      },
    });
    setSinceStart.add(identifier);
  }
}

export const reminders: ReminderService = {
  isAvailable: true,

  async askPermission(text) {
    // Android asks only once there is a channel.
    await openChannel(text);
    await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
  },

  async schedule(minutes, text) {
    const isChannelOn = await openChannel(text);
    // On Android, `granted` stays true when the app's notifications are switched off. The status does not.
    const { status } = await Notifications.getPermissionsAsync();
    const isAllowed = isChannelOn && status === 'granted';
    await replaceAll(minutes, text).catch((error: unknown) => {
      // iOS may refuse to take what it won't show.
      if (isAllowed) throw error;
    });
    return isAllowed ? 'set' : 'blocked';
  },

  async cancel() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  watchTaps(onTap) {
    const takeTap = (): void => {
      if (!Notifications.getLastNotificationResponse()) return;
      Notifications.clearLastNotificationResponse();
      onTap();
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(takeTap);
    takeTap();
    return () => subscription.remove();
  },

  openSettings,
};
