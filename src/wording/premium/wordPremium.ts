import { BACKEND_URL } from '../../config/backend';
import { DAILY_ANALYSES, TRIAL_DAYS, type Entitlement } from '../../domain/api/schemas';
import { UNKNOWN_ENTITLEMENT } from '../../domain/premium/lastKnown';
import type { BackendFailure } from '../../services/backend/failures';
import type { Offer } from '../../services/billing/billingService';
import type { Voice } from '../voice';

/** Why a call to the server failed, and what the user can do. */
export function wordFailure(failure: BackendFailure, { t, time }: Voice, email: string = ''): string {
  // The server's day starts at midnight UTC.
  const renewal = new Date().setUTCHours(24, 0, 0, 0);
  return t(`premium.failures.${failure}`, { most: DAILY_ANALYSES, time: time(renewal), email });
}

/** What a purchase won't do, to be said before it. The server can't verify one that is simulated. */
export function wordOfferLimits({ simulated }: Offer, { t }: Voice): string {
  const limits = simulated ? [t('premium.paywall.noCharge')] : [];
  if (!BACKEND_URL) limits.push(t('premium.paywall.noAi'));
  else if (simulated) limits.push(t('premium.paywall.aiOnlyOnTrial', { days: TRIAL_DAYS }));
  return limits.join(' ');
}

/** An entitlement in a few words. */
export function wordEntitlement({ premium, trialEndsAt, source }: Entitlement, { t, date }: Voice): string {
  if (source === UNKNOWN_ENTITLEMENT.source) return t('premium.status.unknown');
  if (trialEndsAt === null) return t(premium ? 'premium.status.active' : 'premium.status.free');
  return t(premium ? 'premium.status.trial' : 'premium.status.trialEnded', { date: date(trialEndsAt) });
}
