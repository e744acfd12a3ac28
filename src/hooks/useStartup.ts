import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState } from 'react';
import { DatabaseRefusal } from '../db/database';
import { retryOpening } from '../db/retryOpening';
import { LANGUAGES } from '../domain/language';
import { i18n } from '../i18n/i18n';
import { deleteTemporaryFiles } from '../services/files/files';
import { loadSettings, useSettings } from '../stores/settings';
import { loadTolerances } from '../stores/tolerances';
import { fontFiles } from '../theme/fontFiles';

/** A part that never loads, such as the browser's database worker, must not leave the screen blank. */
const LONGEST_START_MS = 15_000;

export type Startup =
  | { status: 'loading' | 'ready' }
  | { status: 'failed'; reason: DatabaseRefusal['reason'] | 'failed'; retry: () => Promise<unknown> };

/** The user's choice, or else the first of the phone's languages that the app speaks. */
function useLanguage(): void {
  const chosen = useSettings((settings) => settings.language);
  const [ofPhone] = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  const language = chosen ?? ofPhone ?? 'en';
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    globalThis.document?.documentElement.setAttribute('lang', language);
  }, [language]);
}

export function useStartup(): Startup {
  useLanguage();
  // Without its fonts the app still works, in the system's.
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const stored = useQuery({
    queryKey: ['startup'],
    queryFn: () => Promise.all([loadSettings(), loadTolerances()]),
  });
  const [isOverdue, setOverdue] = useState(false);
  const loading = !isOverdue && (!stored.isFetched || !(fontsLoaded || fontError));

  useEffect(() => {
    if (!loading) return void hideAsync();
    const timer = setTimeout(() => setOverdue(true), LONGEST_START_MS);
    return () => clearTimeout(timer);
  }, [loading]);

  // Clears what sharing, or a crash in the middle of a photo, left behind. A failure waits for the next launch.
  useEffect(
    () =>
      void Promise.resolve()
        .then(deleteTemporaryFiles)
        .catch(() => undefined),
    [],
  );

  if (loading) return { status: 'loading' };
  if (stored.isSuccess) return { status: 'ready' };
  const reason = stored.error instanceof DatabaseRefusal ? stored.error.reason : 'failed';
  return { status: 'failed', reason, retry: () => retryOpening(stored.refetch) };
}
