import { BlockList, isIPv4, isIPv6 } from 'node:net';
import { expandIPv6 } from 'hono/utils/ipaddr';
import type { Proxies } from '../config';

export interface Network {
  /** An IPv4 address, or the IPv6 /64 within which one caller can pick any address. */
  name: string;
  /** A proxy hid the caller, so this one name may stand for every user. */
  isShared: boolean;
}

const PRIVATE = new BlockList();
PRIVATE.addSubnet('127.0.0.0', 8);
PRIVATE.addSubnet('10.0.0.0', 8);
PRIVATE.addSubnet('100.64.0.0', 10);
PRIVATE.addSubnet('169.254.0.0', 16);
PRIVATE.addSubnet('172.16.0.0', 12);
PRIVATE.addSubnet('192.168.0.0', 16);
PRIVATE.addAddress('::1', 'ipv6');
PRIVATE.addSubnet('fc00::', 7, 'ipv6');
PRIVATE.addSubnet('fe80::', 10, 'ipv6');

const isPrivate = (address: string): boolean => PRIVATE.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');

/** Some proxies add the caller's port: `192.0.2.1:4711`, `[2001:db8::1]:4711`. */
const addressIn = (hop: string): string =>
  hop
    .trim()
    .replace(/^\[(.+)\](:\d+)?$/, '$1')
    .replace(/^::ffff:/i, '')
    .replace(/^([\d.]+):\d+$/, '$1');

/**
 * Each proxy appends its caller to `X-Forwarded-For`, and whatever stands before those entries is the
 * caller's own claim. A private address may be one more proxy, unless the operator has counted them.
 */
export function callerNetwork(
  peer: string,
  forwardedFor: string | undefined,
  { count, isAssumed }: Proxies,
): Network {
  const nearestFirst = [peer, ...(forwardedFor ? forwardedFor.split(',').reverse() : [])].map(addressIn);
  const caller = nearestFirst[count];
  const address = caller ?? nearestFirst.at(-1) ?? '';
  const isShared = caller === undefined || (isAssumed && isPrivate(caller));
  if (isIPv6(address)) return { name: expandIPv6(address).toLowerCase().split(':', 4).join(':'), isShared };
  return isIPv4(address) ? { name: address, isShared } : { name: 'unknown', isShared: true };
}
