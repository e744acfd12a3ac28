import { read, write } from '../../db/connection';
import { selectSetting, upsertSettings } from '../../db/settings';
import type { Credentials, Session } from '../../domain/api/schemas';
import { backend } from '../../services/backend/backend';
import { clearToken, readToken, saveToken } from '../../services/backend/tokenStore';
import { queryClient } from '../../stores/queryClient';
import { ACCOUNT_KEY, callBackend, type BackendFailure } from './callBackend';

type Identity = Omit<Session, 'token'>;

/** `signedIn` is false once the server has refused the token: the account is known, the session over. */
export type Account = Identity & { signedIn: boolean };

/** The database decides: iOS keeps a token through a reinstall, and that must sign nobody in. */
export async function readAccount(): Promise<Account | null> {
  const identity = await read((db) => selectSetting(db, 'account'));
  return identity && { ...identity, signedIn: Boolean(await readToken()) };
}

let sessionChanges = 0;

/** A sign-in that the server has yet to answer is dropped when it does. */
export function abandonSignIn(): void {
  sessionChanges += 1;
}

/** In this order, a failure halfway never leaves one account's token under another's name. */
export async function storeSession(session: Session | null): Promise<void> {
  abandonSignIn();
  try {
    await clearToken();
    const account = session && { userId: session.userId, email: session.email };
    await write((db) => upsertSettings(db, { account }));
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
