import type { Entitlement } from '../../domain/api/schemas';
import { billing } from '../../services/billing/billing';
import { adoptEntitlement } from '../../stores/entitlement';

/** Null when the store refused, or couldn't be reached. */
export function obtainPremium(how: 'purchase' | 'restore'): Promise<Entitlement | null> {
  return billing[how]().then(adoptEntitlement, () => null);
}
