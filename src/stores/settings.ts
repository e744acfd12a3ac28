import { create } from 'zustand';
import { read, write } from '../db/connection';
import { selectSettings, upsertSettings } from '../db/settings';
import type { Language } from '../domain/language';

/** Times are milliseconds since the epoch. */
export interface Settings {
  /** Null follows the phone. */
  language: Language | null;
  disclaimerAcceptedAt: number | null;
  onboardedAt: number | null;
  lastExportAt: number | null;
}

export const useSettings = create<Settings>(() => ({
  language: null,
  disclaimerAcceptedAt: null,
  onboardedAt: null,
  lastExportAt: null,
}));

export async function loadSettings(): Promise<void> {
  useSettings.setState({ ...useSettings.getInitialState(), ...(await read(selectSettings)) }, true);
}

export async function saveSettings(changes: Partial<Settings>): Promise<void> {
  await write((db) => upsertSettings(db, changes));
  useSettings.setState(changes);
}
