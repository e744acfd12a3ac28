import { randomBytes } from 'node:crypto';
import type { Session } from '../../../src/domain/api/schemas';
import type { Account, Database } from '../db/tables';
import { digest } from '../digest';
import { DAY } from '../time';

const SESSION_LIFETIME_MS = 90 * DAY;

export async function startSession(db: Database, { id, email }: Account, now: number): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: digest(token), account_id: id, expires_at: now + SESSION_LIFETIME_MS })
    .execute();
  return { token, userId: id, email };
}

export function accountOfSession(db: Database, token: string, now: number): Promise<Account | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.account_id')
    .selectAll('accounts')
    .where('token_hash', '=', digest(token))
    .where('expires_at', '>', now)
    .executeTakeFirst();
}

export async function endSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', digest(token)).execute();
}
