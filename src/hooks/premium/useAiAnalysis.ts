import { useState } from 'react';
import { readAccount } from '../../actions/premium/account';
import { agreesToSend, askServer } from '../../actions/premium/aiAnalysis';
import type { BackendFailure } from '../../actions/premium/callBackend';
import { saveAiResult } from '../../actions/scan/scans';
import { BACKEND_URL } from '../../config/backend';
import type { AiResult } from '../../domain/api/schemas';
import type { Scan } from '../../domain/scan/scan';
import { useAppNavigation } from '../useAppNavigation';
import { usePremiumGate } from './subscription';

interface Attempt {
  /** Stays in view even when it couldn't be saved. */
  result?: AiResult;
  failure?: BackendFailure;
}

export function useAiAnalysis(scan: Scan): Attempt & { analyse: () => Promise<void> } {
  const { navigate } = useAppNavigation();
  const passGate = usePremiumGate();
  const text = scan.ingredientsText;
  const [latest, setLatest] = useState<Attempt & { text: string }>();

  const analyse = async (): Promise<void> => {
    setLatest(undefined);
    const entitlement = await passGate();
    if (!entitlement) return;
    if (!BACKEND_URL) return setLatest({ text, failure: 'notConfigured' });
    if (!(await readAccount())?.signedIn) return navigate('Account');
    if (!(await agreesToSend())) return;

    const outcome = await askServer(text, entitlement);
    if (outcome.failure) return setLatest({ text, failure: outcome.failure });
    const result = { ...outcome.value, createdAt: Date.now() };
    // Shown only after the save, so that closing the app loses no advice that was on screen.
    await saveAiResult(scan.id, text, result).finally(() => setLatest({ text, result }));
  };

  const attempt = latest?.text === text ? latest : undefined;
  return { result: attempt?.result ?? scan.aiResult ?? undefined, failure: attempt?.failure, analyse };
}
