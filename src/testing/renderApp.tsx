import { notifyManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { deleteEverything, replaceUserData, type UserData } from '../db/allData';
import { read, write } from '../db/connection';
import { upsertSettings } from '../db/settings';
import type { Language } from '../domain/language';
import type { AppNavigation } from '../hooks/useAppNavigation';
import { navigationRef } from '../navigation/AppNavigation';
import { useOverlays } from '../stores/overlays';
import { queryClient } from '../stores/queryClient';
import { aBackup } from './builders';

// A screen's code is compiled when it first opens, which can outlast the usual second.
configure({ asyncUtilTimeout: 15_000 });

// Queries would otherwise leave a timer running after the last test.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

// While a test waits for the screen, a query's answer is drawn whole, deferred parts too. At any other time an
// `act` is under way, which a second one would end early.
notifyManager.setNotifyFunction((notify) =>
  Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT') ? notify() : void act(notify),
);

/** Makes every write fail, as on a full disk, or work again. */
export const setDiskFull = (full: boolean) => read((db) => db.execAsync(`PRAGMA query_only = ${full}`));

/** Starts the app on what the database holds now, as after a restart. */
export async function launchApp() {
  queryClient.clear();
  useOverlays.setState(useOverlays.getInitialState());
  render(<App />);
  await screen.findAllByRole('button');
}

interface Start {
  data?: Partial<UserData>;
  language?: Language;
  onboarded?: boolean;
}

/** Starts the whole app on real SQLite that holds only `data`. */
export async function renderApp({ data, language, onboarded = true }: Start = {}) {
  await setDiskFull(false);
  await write(async (db) => {
    await deleteEverything(db);
    await replaceUserData(db, aBackup(data));
    await upsertSettings(db, {
      language: language ?? null,
      ...(onboarded && { onboardedAt: 1, disclaimerAcceptedAt: 1 }),
    });
  });
  await launchApp();
}

export const tap = async (name: string | RegExp, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};

/** Goes straight to a screen, for a test that is not about getting there. */
export const openScreen = ((...args: Parameters<typeof navigationRef.navigate>) =>
  act(() => navigationRef.navigate(...args))) as AppNavigation['navigate'];
