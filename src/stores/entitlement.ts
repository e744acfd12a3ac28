import { create } from 'zustand';
import { read, write } from '../db/connection';
import { selectSetting, upsertSettings } from '../db/settings';
import type { Entitlement } from '../domain/api/schemas';
import { honouredEntitlement, type KnownEntitlement } from '../domain/premium/lastKnown';
import { billing } from '../services/billing/billing';

interface EntitlementState {
  /** For showing; null until the first check. A gated action calls `checkEntitlement` instead. */
  entitlement: Entitlement | null;
}

export const useEntitlement = create<EntitlementState>(() => ({ entitlement: null }));

const readLastKnown = (): Promise<KnownEntitlement | null> =>
  read((db) => selectSetting(db, 'lastEntitlement')).catch(() => null);

/** Takes what billing just answered. A full disk must not cost anyone their premium, so saving may fail. */
export async function adoptEntitlement(entitlement: Entitlement): Promise<Entitlement> {
  useEntitlement.setState({ entitlement });
  if (entitlement.premium || (await readLastKnown())) {
    const lastEntitlement = entitlement.premium ? { entitlement, checkedAt: Date.now() } : null;
    await write((db) => upsertSettings(db, { lastEntitlement })).catch(() => undefined);
  }
  return entitlement;
}

/** Asks billing, and falls back on its last answer. Never rejects. */
export function checkEntitlement(): Promise<Entitlement> {
  return billing.getEntitlement().then(adoptEntitlement, async () => {
    const last = await readLastKnown();
    const entitlement = honouredEntitlement(last, Date.now());
    // Once it has run out it is forgotten, so that putting the clock back doesn't revive it.
    if (last && !entitlement.premium && Date.now() > last.checkedAt) return adoptEntitlement(entitlement);
    useEntitlement.setState({ entitlement });
    return entitlement;
  });
}
