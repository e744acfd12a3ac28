import { useEffect, useState } from 'react';
import { readAccount } from '../../actions/premium/account';
import { agreesToSend, analyseScan, analysisUnderWay, type Attempt } from '../../actions/premium/aiAnalysis';
import { BACKEND_URL } from '../../config/backend';
import type { Scan } from '../../domain/scan/scan';
import { useDetour } from '../useAppNavigation';
import { usePremiumGate } from './subscription';

interface AiAnalysisState extends Attempt {
  isWaiting: boolean;
  /** One tap leads through whatever is still needed: the paywall, signing in and consent. */
  analyse: () => Promise<void>;
}

const isSignedIn = async (): Promise<boolean> => Boolean((await readAccount())?.signedIn);

export function useAiAnalysis(scan: Scan): AiAnalysisState {
  const detour = useDetour();
  const passGate = usePremiumGate();
  const text = scan.ingredientsText;
  // An analysis outlasts its screen, so one that is opened again waits for the same answer.
  const [latest, setLatest] = useState(() => ({ text, request: analysisUnderWay(scan) }));
  const [answered, setAnswered] = useState<Attempt & { request: Promise<Attempt> }>();
  const request = latest.text === text ? latest.request : undefined;

  useEffect(() => void request?.then((attempt) => setAnswered({ ...attempt, request })), [request]);

  const analyse = async (): Promise<void> => {
    setLatest({ text, request: undefined });
    const entitlement = await passGate();
    if (!entitlement) return;
    if (!BACKEND_URL) return setLatest({ text, request: Promise.resolve({ failure: 'notConfigured' }) });
    if (!(await isSignedIn())) await detour('Account');
    if (!(await isSignedIn()) || !(await agreesToSend())) return;
    setLatest({ text, request: analyseScan(scan, entitlement) });
  };

  const attempt = answered?.request === request ? answered : undefined;
  return {
    result: attempt?.result ?? scan.aiResult ?? undefined,
    failure: attempt?.failure,
    isWaiting: request !== undefined && attempt === undefined,
    analyse,
  };
}
