import { isIPv4, isIPv6 } from 'node:net';
import { expandIPv6 } from 'hono/utils/ipaddr';

/** Some proxies add the caller's port: `192.0.2.1:4711`, `[2001:db8::1]:4711`. */
const addressIn = (hop: string): string =>
  hop
    .trim()
    .replace(/^\[(.+)\](:\d+)?$/, '$1')
    .replace(/^::ffff:/i, '')
    .replace(/^([\d.]+):\d+$/, '$1');

/**
 * The caller's IPv4 address, or the IPv6 /64 within which it can pick any address. Each proxy appends its
 * caller to `X-Forwarded-For`, and whatever stands before those entries is the caller's own claim.
 */
export function callerNetwork(
  peer: string,
  forwardedFor: string | undefined,
  trustedProxies: number,
): string {
  const nearestFirst = [peer, ...(forwardedFor ? forwardedFor.split(',').reverse() : [])];
  const address = addressIn(nearestFirst[trustedProxies] ?? peer);
  if (isIPv6(address)) return expandIPv6(address).toLowerCase().split(':', 4).join(':');
  return isIPv4(address) ? address : 'unknown';
}
