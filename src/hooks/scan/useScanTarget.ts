import { useEffect, useState } from 'react';
import type { ScanTarget } from '../../domain/camera/framing';
import type { Scan } from '../../domain/scan/scan';
import { awaitList, endScanSession, useScanSession } from '../../stores/scanSession';
import { useAppNavigation } from '../useAppNavigation';
import { useClock } from '../useClock';
import { useScan } from './storedScans';

/** Whoever comes back later is holding another pack, whose list must not go to this barcode. */
const AWAITED_FOR_MS = 10 * 60_000;

interface TargetChoice {
  target: ScanTarget;
  /** The scan that a list from Scan goes to. */
  awaited: Scan | undefined;
  choose: (target: ScanTarget) => void;
  /** Detaches the awaited scan, which stays in History. */
  letGo: () => void;
}

/** What Scan's camera looks for: the list of a new barcode until it has one, and else what the user chose. */
export function useScanTarget(): TargetChoice {
  const [chosen, setChosen] = useState<ScanTarget>('barcode');
  const { awaitedId, asksForList } = useScanSession();
  const scan = useScan(awaitedId).data;
  const isRecent = useClock(({ at }) => Number(Math.abs(at - (scan?.createdAt ?? 0)) < AWAITED_FOR_MS));
  const awaited = scan && scan.status !== 'ready' && isRecent ? scan : undefined;
  useEffect(() => endScanSession, []);

  const navigation = useAppNavigation();
  const answeredId = scan?.status === 'ready' && scan.source === 'barcode' ? scan.id : null;
  useEffect(() => {
    if (answeredId === null) return;
    // A slow lookup has answered while the camera was asking for the list.
    if (useScanSession.getState().asksForList && navigation.isFocused())
      navigation.navigate('ScanResult', { scanId: answeredId, keepsScanning: true });
    awaitList(null, false);
  }, [answeredId, navigation]);

  return {
    target: awaited ? (asksForList ? 'list' : 'barcode') : chosen,
    awaited,
    choose: (target) => {
      awaitList(awaited?.id ?? null, target === 'list');
      setChosen(awaited ? 'barcode' : target);
    },
    letGo: () => awaitList(null, false),
  };
}
