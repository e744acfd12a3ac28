import { read, write } from '../../db/connection';
import { selectSetting, upsertSettings } from '../../db/settings';
import type { AiAnalysis, AiResult, Entitlement } from '../../domain/api/schemas';
import type { Scan } from '../../domain/scan/scan';
import { i18n } from '../../i18n/i18n';
import { backend } from '../../services/backend/backend';
import { askToConfirm } from '../../stores/overlays';
import { reportFailedSave } from '../feedback';
import { saveAiResult } from '../scan/scans';
import { callBackend, type BackendFailure, type Outcome } from './callBackend';

export interface Attempt {
  /** Given even when it couldn't be saved. */
  result?: AiResult;
  failure?: BackendFailure;
}

export async function agreesToSend(): Promise<boolean> {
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

async function askAndSave(ingredientsText: string, entitlement: Entitlement): Promise<Attempt> {
  const outcome = await askServer(ingredientsText, entitlement);
  if (outcome.failure) return outcome;
  const result = { ...outcome.value, createdAt: Date.now() };
  // Given only after the save, so that closing the app loses no advice that was on screen.
  await saveAiResult(ingredientsText, result).catch(reportFailedSave);
  return { result };
}

const underWay = new Map<string, Promise<Attempt>>();

export const analysisUnderWay = (scan: Scan): Promise<Attempt> | undefined =>
  underWay.get(scan.ingredientsText);

/** Each analysis costs one of the day's, so a text that is being analysed is not sent again. */
export function analyseScan({ ingredientsText: text }: Scan, entitlement: Entitlement): Promise<Attempt> {
  const attempt = underWay.get(text) ?? askAndSave(text, entitlement).finally(() => underWay.delete(text));
  underWay.set(text, attempt);
  return attempt;
}
