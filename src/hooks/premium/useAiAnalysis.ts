import { useState } from 'react';
import { BACKEND_URL } from '../../config/backend';
import { read, write } from '../../db/connection';
import { selectSetting, upsertSettings } from '../../db/settings';
import type { AiAnalysis, AiResult, Entitlement } from '../../domain/api/schemas';
import type { Scan } from '../../domain/scans/scan';
import { i18n } from '../../i18n/i18n';
import { backend } from '../../services/backend/backend';
import { askToConfirm } from '../../stores/overlays';
import { saveAiResult } from '../products/scans';
import { useAppNavigation } from '../useAppNavigation';
import { readAccount } from './account';
import { callBackend, type BackendFailure, type Outcome } from './callBackend';
import { usePremiumGate } from './subscription';

interface Attempt {
  /** Stays in view even when it couldn't be saved. */
  result?: AiResult;
  failure?: BackendFailure;
}

async function agreesToSend(): Promise<boolean> {
  if (await read((db) => selectSetting(db, 'aiAgreedAt'))) return true;
  const agreed = await askToConfirm({
    title: i18n.t('premium.ai.consent.title'),
    body: i18n.t('premium.ai.consent.body'),
    confirmLabel: i18n.t('premium.ai.consent.confirm'),
  });
  if (agreed) await write((db) => upsertSettings(db, { aiAgreedAt: Date.now() }));
  return agreed;
}

async function askServer(text: string, entitlement: Entitlement): Promise<Outcome<AiAnalysis>> {
  const reported = await callBackend(() => backend.reportEntitlement(entitlement), { repeatable: true });
  if (reported.failure) return reported;
  return callBackend(() => backend.analyse(text, i18n.language), { repeatable: false });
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
