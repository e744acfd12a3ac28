import { useEffect } from 'react';
import { checkEntitlement } from '../../stores/entitlement';

export function useEntitlementAtLaunch(): void {
  useEffect(() => void checkEntitlement(), []);
}
