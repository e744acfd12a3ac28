import { kindOfKey } from '../../domain/barcodes/barcode';
import type { Scan } from '../../domain/scan/scan';
import { useIsLookingUp } from './storedScans';
import { useIsOnline } from './useIsOnline';

export type ListNeed = 'notFound' | 'nameOnly' | 'inShop' | 'offline' | 'lookingUp' | 'noAnswer';

/** Why a scan has no ingredient list yet. */
export function useListNeed({ status, barcode, productName }: Scan): ListNeed {
  const online = useIsOnline();
  const lookingUp = useIsLookingUp(barcode);
  if (status === 'pending') {
    if (!online) return 'offline';
    return lookingUp ? 'lookingUp' : 'noAnswer';
  }
  if (barcode && kindOfKey(barcode) === 'inShop') return 'inShop';
  return productName ? 'nameOnly' : 'notFound';
}
