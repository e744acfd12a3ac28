import type { Context } from 'hono';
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
