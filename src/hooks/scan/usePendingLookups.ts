import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { settleAll, whenFreeToTell } from '../../actions/scan/lookups';
import { read } from '../../db/connection';
import { selectPendingScans } from '../../db/scans';
import { i18n } from '../../i18n/i18n';
import { watchAppState } from '../../services/device/appState';
import { watchConnection } from '../../services/network/network';
import { showMessage } from '../../stores/overlays';
import { useSettings } from '../../stores/settings';
import { settledText } from '../../wording/scan/wordScans';
import { useAppNavigation, type AppNavigation } from '../useAppNavigation';

/** A lookup can fail while the phone stays connected, and then no event says when to try again. */
const RETRY_EVERY_MS = 60_000;

async function settleAndTell(navigation: AppNavigation): Promise<void> {
  const ids = await settleAll();
  const scans = ids.length > 0 ? await whenFreeToTell(ids) : [];
  const [first] = scans;
  if (!first) return;

  const view = (): void =>
    scans.length === 1
      ? navigation.navigate('ScanResult', { scanId: first.id })
      : navigation.navigate('ScanHistory');
  const params = navigation.getState()?.routes.at(-1)?.params;
  const isInView = scans.length === 1 && params && 'scanId' in params && params.scanId === first.id;
  showMessage({
    text: settledText(scans),
    action: isInView ? undefined : { label: i18n.t('scan.lookup.settled.view'), run: view },
  });
}

/** Looks up the pending scans when one is added, at launch, on reconnection and on return to the app, and tells the user. */
export function usePendingLookups(): void {
  const navigation = useAppNavigation();
  const isOnboarded = useSettings((settings) => settings.onboardedAt !== null);
  // Changes with each scan that is queued, or read again, whichever way the clock has moved.
  const { data: queue } = useQuery({
    queryKey: ['scans', 'pending'],
    queryFn: async () => (await read(selectPendingScans)).map(({ createdAt }) => createdAt).join(),
  });

  const startRound = useEffectEvent(() => void settleAndTell(navigation).catch(() => undefined));

  useEffect(() => {
    if (!isOnboarded || !queue) return;
    startRound();
    const stopWatching = watchConnection((online) => online && startRound());
    const stopWatchingApp = watchAppState((state) => state === 'active' && startRound());
    const timer = setInterval(startRound, RETRY_EVERY_MS);
    return () => {
      stopWatching();
      stopWatchingApp();
      clearInterval(timer);
    };
  }, [isOnboarded, queue]);
}
