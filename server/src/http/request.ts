import { isIPv4, isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';
import type { z } from 'zod';
import { accountOfSession } from '../accounts/sessions';
import type { Account } from '../db/tables';
import { Refusal } from '../refusal';
import type { Services } from '../services';

export async function readBody<Body>(c: Context, schema: z.ZodType<Body>): Promise<Body> {
  const json: unknown = await c.req.json().catch(() => {
    throw new Refusal('invalidInput', 'The body is not JSON.');
  });
  const parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
  throw new Refusal('invalidInput', faults.join('; '));
}

export const bearerToken = (c: Context): string =>
  /^Bearer (\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1] ?? '';

export const signInNeeded = (): Refusal => new Refusal('signInNeeded', 'Sign in first.');

export async function signedInAccount(c: Context, { db, now }: Services): Promise<Account> {
  const account = await accountOfSession(db, bearerToken(c), now());
  if (!account) throw signInNeeded();
  return account;
}

/** The caller's IPv4 address, or the IPv6 /64 within which one caller can pick any address. */
export function callerNetwork(c: Context, trustedProxies: number): string {
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const hops = [...forwarded, getConnInfo(c).remote.address ?? ''];
  // Each proxy appends its caller. Whatever stands before those entries is the caller's own claim.
  const hop = hops[Math.max(0, hops.length - 1 - trustedProxies)] ?? '';
  const address = hop.trim().replace(/^::ffff:/i, '');
  if (isIPv6(address)) return expandIPv6(address).toLowerCase().split(':', 4).join(':');
  return isIPv4(address) ? address : 'unknown';
}
