import { read, write } from '../../db/connection';
import { selectSetting, upsertSettings } from '../../db/settings';
import type { AiAnalysis, Entitlement } from '../../domain/api/schemas';
import { i18n } from '../../i18n/i18n';
import { backend } from '../../services/backend/backend';
import { askToConfirm } from '../../stores/overlays';
import { callBackend, type Outcome } from './callBackend';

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

export async function askServer(text: string, entitlement: Entitlement): Promise<Outcome<AiAnalysis>> {
  const reported = await callBackend(() => backend.reportEntitlement(entitlement), { repeatable: true });
  if (reported.failure) return reported;
  return callBackend(() => backend.analyse(text, i18n.language), { repeatable: false });
}
