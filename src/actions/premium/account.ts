import { read, write } from '../../db/connection';
import type { Database } from '../../db/database';
import { selectSetting, upsertSettings } from '../../db/settings';
import type { Credentials, Session } from '../../domain/api/schemas';
import { backend } from '../../services/backend/backend';
import { clearToken, readToken, saveToken } from '../../services/backend/tokenStore';
import { queryClient } from '../../stores/queryClient';
import { ACCOUNT_KEY, callBackend, type BackendFailure } from './callBackend';

type Identity = Omit<Session, 'token'>;

/** `signedIn` is false once the server has refused the token: the account is known, the session over. */
export type KnownAccount = Identity & { signedIn: boolean };

/** The database decides: iOS keeps a token through a reinstall, and that must sign nobody in. */
export async function readAccount(): Promise<KnownAccount | null> {
  const identity = await read((db) => selectSetting(db, 'account'));
  return identity && { ...identity, signedIn: Boolean(await readToken()) };
}

/** The accounts that were used on this phone and not deleted from it, the latest last. */
async function selectUsedEmails(db: Database): Promise<string[]> {
  const earlier = (await selectSetting(db, 'signedOutEmails')) ?? [];
  const present = await selectSetting(db, 'account');
  return present ? [...earlier, present.email] : earlier;
}

/** The accounts that the app knows of but can't delete, for lack of a sign-in. */
export async function readSignedOutEmails(): Promise<string[]> {
  const account = await readAccount();
  return (await read(selectUsedEmails)).filter((email) => !(account?.signedIn && email === account.email));
}

let sessionChanges = 0;

/** A sign-in that the server has yet to answer is dropped when it does. */
export function abandonSignIn(): void {
  sessionChanges += 1;
}

/** In this order, a failure halfway never leaves one account's token under another's name. */
export async function storeSession(session: Session | null, deletedEmail?: string): Promise<void> {
  abandonSignIn();
  try {
    await clearToken();
    const account = session && { userId: session.userId, email: session.email };
    await write(async (db) => {
      const used = await selectUsedEmails(db);
      const signedOutEmails = used.filter((email) => email !== account?.email && email !== deletedEmail);
      await upsertSettings(db, { account, signedOutEmails });
    });
    if (session) await saveToken(session.token);
  } finally {
    await queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
  }
}

/** Gives the reason when it didn't work. */
export async function signIn(
  how: 'login' | 'register',
  credentials: Credentials,
): Promise<BackendFailure | undefined> {
  const changesBefore = sessionChanges;
  const outcome = await callBackend(() => backend[how](credentials), { repeatable: how === 'login' });
  if (!outcome.failure && sessionChanges === changesBefore) await storeSession(outcome.value);
  return outcome.failure;
}

/** Works offline too. A session that the server never hears about ending expires by itself. */
export async function signOut(): Promise<void> {
  const token = await readToken();
  if (token) void callBackend(() => backend.logout(token), { repeatable: true });
  await storeSession(null);
}
