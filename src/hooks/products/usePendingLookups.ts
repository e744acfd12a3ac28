import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { read } from '../../db/connection';
import { selectPendingScans } from '../../db/scans';
import { watchConnection } from '../../services/network/network';
import { useSettings } from '../../stores/settings';
import { useAppNavigation, type AppNavigation } from '../useAppNavigation';
import { watchAppState } from '../watchAppState';
import { settlePending } from './lookups';
import { tellSettled } from './tellSettled';

/** A lookup can fail while the phone stays connected, and then no event says when to try again. */
const RETRY_EVERY_MS = 60_000;

/** Rounds may overlap: they share each lookup, and a scan settles once. What fails stays pending. */
async function settleAll(navigation: AppNavigation): Promise<void> {
  const barcodes = (await read(selectPendingScans)).flatMap((scan) => scan.barcode ?? []);
  const outcomes = await Promise.all(barcodes.map((barcode) => settlePending(barcode).catch(() => null)));
  const settledIds = outcomes.flatMap((scan) => scan?.id ?? []);
  if (settledIds.length > 0) await tellSettled(settledIds, navigation);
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

  const startRound = useEffectEvent(() => void settleAll(navigation).catch(() => undefined));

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
