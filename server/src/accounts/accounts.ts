import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { Credentials } from '../../../src/domain/api/schemas';
import type { Account, Database } from '../db/tables';
import { Refusal } from '../refusal';
import { resetCount, signInsAs, spend } from './limits';

/** Keyboards differ in how they encode an accented letter. */
const normalised = (password: string): string => password.normalize('NFKC');

export async function createAccount(
  db: Database,
  { email, password }: Credentials,
  now: number,
): Promise<Account> {
  const account = await db
    .insertInto('accounts')
    .values({ id: randomUUID(), email, password_hash: await hash(normalised(password)), created_at: now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!account) throw new Refusal('emailTaken', 'This email address already has an account.');
  return account;
}

export async function checkCredentials(
  db: Database,
  { email, password }: Credentials,
  now: number,
): Promise<Account> {
  await spend(db, signInsAs(email), now);
  const account = await db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
  if (account && (await verify(account.password_hash, normalised(password)))) {
    await resetCount(db, signInsAs(email));
    return account;
  }
  // An unknown address takes as long to refuse as a wrong password.
  if (!account) await hash(password);
  throw new Refusal('wrongCredentials', 'The email address or the password is wrong.');
}

/** Its sessions and counters go with it, through their foreign keys. */
export async function deleteAccount(db: Database, { id, email }: Account): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('accounts').where('id', '=', id).execute();
    await resetCount(transaction, signInsAs(email));
  });
}
