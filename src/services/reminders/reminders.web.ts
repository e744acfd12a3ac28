import type { ReminderService } from './reminderService';

/** A page that is closed can't notify without a push server. */
export const reminders: ReminderService = {
  isAvailable: false,
  askPermission: async () => {},
  schedule: async () => 'blocked',
  cancel: async () => {},
  watchTaps: () => () => {},
  openSettings: async () => {},
};
