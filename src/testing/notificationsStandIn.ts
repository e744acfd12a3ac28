import type { NotificationChannelInput, NotificationRequestInput } from 'expo-notifications';

export const { AndroidImportance } = jest.requireActual(
  'expo-notifications/build/NotificationChannelManager.types',
);
export const { SchedulableTriggerInputTypes } = jest.requireActual(
  'expo-notifications/build/Notifications.types',
);

const newPhone = () => ({
  scheduled: new Map<string, NotificationRequestInput>(),
  status: 'undetermined',
  /** What the user answers to the system's question. */
  answer: 'granted',
  questions: [] as unknown[],
  channel: null as NotificationChannelInput | null,
  isChannelOff: false,
  refusesToSchedule: false,
  lastTap: null as object | null,
});

/** What the phone keeps, which outlasts a restart of the app. */
export const phone = newPhone();
export const resetPhone = () => void Object.assign(phone, newPhone());

const listeners = new Set<() => void>();

export function tapNotification() {
  phone.lastTap = {};
  for (const listener of listeners) listener();
}

export const setNotificationHandler = () => {};
export const getPermissionsAsync = async () => ({ status: phone.status });
export async function requestPermissionsAsync(request: unknown) {
  phone.questions.push(request);
  if (phone.status === 'undetermined') phone.status = phone.answer;
}
export async function setNotificationChannelAsync(_id: string, channel: NotificationChannelInput) {
  phone.channel = channel;
  return phone.isChannelOff ? { ...channel, importance: AndroidImportance.NONE } : channel;
}
export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  if (phone.refusesToSchedule) throw new Error('Failed to schedule the notification.');
  phone.scheduled.set(request.identifier ?? `random-${phone.scheduled.size}`, request);
}
export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id: string) => void phone.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => phone.scheduled.clear();
export const dismissAllNotificationsAsync = async () => {};
export const getLastNotificationResponse = () => phone.lastTap;
export const clearLastNotificationResponse = () => void (phone.lastTap = null);
export function addNotificationResponseReceivedListener(listener: () => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
