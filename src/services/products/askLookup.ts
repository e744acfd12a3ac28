import type { LookupAnswer, ProductLookup } from '../../domain/scan/productLookup';
import { isOnline } from '../network/network';
import { bundledLookup } from './bundledProducts';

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

/** The promise's value, or `fallback` when that takes longer than `milliseconds`. */
export function orAfter<Value>(
  promise: Promise<Value>,
  milliseconds: number,
  fallback: Value,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(fallback), milliseconds);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
