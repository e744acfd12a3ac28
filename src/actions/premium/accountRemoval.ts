import { backend } from '../../services/backend/backend';
import { clearToken } from '../../services/backend/tokenStore';
import { useEntitlement } from '../../stores/entitlement';
import { queryClient } from '../../stores/queryClient';
import { abandonSignIn, readAccount, storeSession } from './account';
import { ACCOUNT_KEY, callBackend } from './callBackend';

/** An answer can be lost after the server has acted, so only 'deleted' says what became of the account. */
export async function deleteServerAccount(): Promise<
  'deleted' | 'noAccount' | 'unconfirmed' | 'signInNeeded'
> {
  const account = await readAccount();
  if (!account) return 'noAccount';
  if (!account.signedIn) return 'signInNeeded';

  const { failure } = await callBackend(backend.deleteAccount, { repeatable: true });
  if (failure) return failure === 'signInNeeded' ? failure : 'unconfirmed';
  // The account is gone, whether or not a full disk lets the phone note that.
  await storeSession(null, account.email).catch(() => undefined);
  return 'deleted';
}

/** Clears what is kept outside the database. The rest goes with the settings table. */
export async function forgetAccountAndPremium(): Promise<void> {
  abandonSignIn();
  await clearToken();
  useEntitlement.setState(useEntitlement.getInitialState());
  await queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
}
