import { DAILY_ANALYSES, type Entitlement } from '../../domain/api/schemas';
import { UNKNOWN_ENTITLEMENT } from '../../domain/premium/lastKnown';
import type { BackendFailure } from '../../services/backend/failures';
import type { Voice } from '../voice';

/** Why a call to the server failed, and what the user can do. */
export function wordFailure(failure: BackendFailure, { t, time }: Voice, email: string = ''): string {
  // The server's day starts at midnight UTC.
  const renewal = new Date().setUTCHours(24, 0, 0, 0);
  return t(`premium.failures.${failure}`, { most: DAILY_ANALYSES, time: time(renewal), email });
}

/** An entitlement in a few words. */
export function wordEntitlement({ premium, trialEndsAt, source }: Entitlement, { t, date }: Voice): string {
  if (source === UNKNOWN_ENTITLEMENT.source) return t('premium.status.unknown');
  if (trialEndsAt === null) return t(premium ? 'premium.status.active' : 'premium.status.free');
  return t(premium ? 'premium.status.trial' : 'premium.status.trialEnded', { date: date(trialEndsAt) });
}
