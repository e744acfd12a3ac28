export interface ReminderText {
  /** What the phone's settings call these notifications. */
  kind: string;
  title: string;
  body: string;
}

/** Daily notifications that the phone itself keeps. Nothing is pushed. */
export interface ReminderService {
  isAvailable: boolean;
  /** The only call that may show the system's question. */
  askPermission: (text: ReminderText) => Promise<void>;
  /** Replaces all earlier reminders. Those that the phone blocks are set too, for when it stops blocking. */
  schedule: (minutes: readonly number[], text: ReminderText) => Promise<'set' | 'blocked'>;
  cancel: () => Promise<void>;
  /** Reports each tap once, also the one that started the app. Returns a function that stops the watching. */
  watchTaps: (onTap: () => void) => () => void;
  openSettings: () => Promise<unknown>;
}
