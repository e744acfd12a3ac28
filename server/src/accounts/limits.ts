import { DAILY_ANALYSES, type RefusalCode } from '../../../src/domain/api/schemas';
import type { Database } from '../db/tables';
import { digest } from '../digest';
import { Refusal } from '../refusal';
import { DAY, HOUR, MINUTE } from '../time';

export interface Limit {
  key: string;
  most: number;
  /** Windows are counted from the epoch, so a day is a UTC day. */
  windowMs: number;
  /** The account with which the count is deleted. */
  accountId?: string;
  refusal?: RefusalCode;
}

/** So short that thousands of addresses share each one: the row points at no person. */
const networkKey = (network: string): string => digest(network).slice(0, 5);

export const signInsFrom = (network: string): Limit => ({
  key: `sign-ins-from:${networkKey(network)}`,
  most: 100,
  windowMs: 15 * MINUTE,
});

export const signInsAs = (email: string): Limit => ({
  key: `sign-ins-as:${digest(email)}`,
  most: 10,
  windowMs: 15 * MINUTE,
});

/** Outlives the accounts it counts, so deleting and registering again gives no endless fresh allowance. */
export const registrationsFrom = (network: string, most: number): Limit => ({
  key: `registrations-from:${networkKey(network)}`,
  most,
  windowMs: DAY,
});

export const analysesBy = (accountId: string): Limit => ({
  key: `analyses-by:${accountId}`,
  most: DAILY_ANALYSES,
  windowMs: DAY,
  accountId,
  refusal: 'dailyLimit',
});

/** A failed analysis is free, so this keeps one account from occupying the model with failures. */
export const analysisAttemptsBy = (accountId: string): Limit => ({
  key: `analysis-attempts-by:${accountId}`,
  most: 60,
  windowMs: HOUR,
  accountId,
});

const windowEnd = ({ windowMs }: Limit, now: number): number => (Math.floor(now / windowMs) + 1) * windowMs;

/** Counts one use or refuses it, in a single statement, so that it holds across requests and instances. */
export async function spend(db: Database, limit: Limit, now: number): Promise<void> {
  const expiresAt = windowEnd(limit, now);
  const counted = await db
    .insertInto('counters')
    .values({ key: limit.key, expires_at: expiresAt, used: 1, account_id: limit.accountId ?? null })
    .onConflict((conflict) =>
      conflict
        .columns(['key', 'expires_at'])
        .doUpdateSet((value) => ({ used: value('counters.used', '+', 1) }))
        .where('counters.used', '<', limit.most),
    )
    .returning('used')
    .executeTakeFirst();
  if (counted) return;
  const message = `The limit of ${limit.most} is reached until ${new Date(expiresAt).toISOString()}.`;
  throw new Refusal(limit.refusal ?? 'tooManyAttempts', message, expiresAt - now);
}

/** Counts the use before the work starts, and gives it back when the work fails. */
export async function spendOnSuccess<Result>(
  db: Database,
  limit: Limit,
  now: number,
  work: () => Promise<Result>,
): Promise<Result> {
  await spend(db, limit, now);
  try {
    return await work();
  } catch (error) {
    await db
      .updateTable('counters')
      .set((value) => ({ used: value('used', '-', 1) }))
      .where('key', '=', limit.key)
      .where('expires_at', '=', windowEnd(limit, now))
      .execute();
    throw error;
  }
}

export async function resetCount(db: Database, { key }: Limit): Promise<void> {
  await db.deleteFrom('counters').where('key', '=', key).execute();
}
