import type { Entitlement } from '../api/schemas';
import { HOUR } from '../diary/days';
import type { Setting } from '../settings';

const HONOURED_FOR_MS = 72 * HOUR;

export const UNKNOWN_ENTITLEMENT: Entitlement = { premium: false, trialEndsAt: null, source: 'unknown' };

export type KnownEntitlement = Setting<'lastEntitlement'>;

/** What holds while the status can't be reached. A clock set back to before the check earns nothing. */
export function honouredEntitlement(last: KnownEntitlement | null, now: number): Entitlement {
  const honoured = last && now >= last.checkedAt && now - last.checkedAt <= HONOURED_FOR_MS;
  return honoured ? last.entitlement : UNKNOWN_ENTITLEMENT;
}
