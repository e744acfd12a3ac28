import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entitlement } from '../../domain/api/schemas';
import { billing } from '../../services/billing/billing';
import type { Offer } from '../../services/billing/billingService';
import { checkEntitlement, useEntitlement } from '../../stores/entitlement';
import { useDetour } from '../useAppNavigation';

export type { Offer };

/** Checked whenever the screen comes into view, since a trial can end while the app stays open. */
export function useCurrentEntitlement(): Entitlement | null {
  useFocusEffect(useCallback(() => void checkEntitlement(), []));
  return useEntitlement((state) => state.entitlement);
}

/** Call it first in a gated action. Without premium it opens the paywall, and gives null if nothing was bought. */
export function usePremiumGate(): () => Promise<Entitlement | null> {
  const detour = useDetour();
  return async () => {
    const before = await checkEntitlement();
    if (before.premium) return before;
    await detour('Paywall');
    const after = await checkEntitlement();
    return after.premium ? after : null;
  };
}

export function useOffer(): UseQueryResult<Offer> {
  const { language } = useTranslation().i18n;
  return useQuery({ queryKey: ['offer', language], queryFn: () => billing.getOffer(), gcTime: 0 });
}

export function useEntitlementAtLaunch(): void {
  useEffect(() => void checkEntitlement(), []);
}
