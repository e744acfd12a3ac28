import type { ReactElement } from 'react';

export function PremiumSettings(): ReactElement | null {
  return null;
}
