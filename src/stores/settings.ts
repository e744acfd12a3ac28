import { create } from 'zustand';
import { read, write } from '../db/connection';
import { selectSettings, upsertSettings } from '../db/settings';
import type { StoredSettings } from '../domain/settings';

/** The settings that screens follow. The others are read where they are used. */
export type Settings = Pick<
  StoredSettings,
  | 'language'
  | 'disclaimerAcceptedAt'
  | 'onboardedAt'
  | 'lastExportAt'
  | 'summaryOmitsNotes'
  | 'reminders'
  | 'followUpDismissedDay'
  | 'reviewDismissedDay'
  | 'passedDishes'
  | 'hiddenTags'
  | 'kitchen'
  | 'kitchenDoubtsSeen'
>;

export const useSettings = create<Settings>(() => ({
  language: null,
  disclaimerAcceptedAt: null,
  onboardedAt: null,
  lastExportAt: null,
  summaryOmitsNotes: null,
  reminders: null,
  followUpDismissedDay: null,
  reviewDismissedDay: null,
  passedDishes: null,
  hiddenTags: null,
  kitchen: null,
  kitchenDoubtsSeen: null,
}));

export async function loadSettings(): Promise<void> {
  useSettings.setState({ ...useSettings.getInitialState(), ...(await read(selectSettings)) }, true);
}

export async function saveSettings(changes: Partial<Settings>): Promise<void> {
  await write((db) => upsertSettings(db, changes));
  useSettings.setState(changes);
}
