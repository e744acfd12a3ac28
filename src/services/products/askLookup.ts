import type { LookupAnswer, ProductLookup } from '../../domain/scans/productLookup';
import { isOnline } from '../network/network';
import { bundledLookup } from './bundledProducts';
import { orAfter } from './orAfter';

const LOOKUP_TIMEOUT_MS = 5000;

const productLookup: ProductLookup = bundledLookup;

async function ask(barcode: string): Promise<LookupAnswer> {
  // Offline comes first for every lookup, also for one that needs no connection.
  if (!(await isOnline())) return 'unreachable';
  return (await productLookup.find(barcode)) ?? 'notFound';
}

/** Never throws, and never takes longer than the timeout. */
export function askLookup(barcode: string): Promise<LookupAnswer> {
  return orAfter(ask(barcode), LOOKUP_TIMEOUT_MS, 'unreachable').catch(() => 'unreachable');
}
