import { backend } from '../../services/backend/backend';
import { clearToken } from '../../services/backend/tokenStore';
import { useEntitlement } from '../../stores/entitlement';
import { queryClient } from '../../stores/queryClient';
import { abandonSignIn, readAccount, storeSession } from './account';
import { ACCOUNT_KEY, callBackend } from './callBackend';

export async function deleteServerAccount(): Promise<
  'deleted' | 'noAccount' | 'unreachable' | 'signInNeeded'
> {
  const account = await readAccount();
  if (!account) return 'noAccount';
  if (!account.signedIn) return 'signInNeeded';

  const { failure } = await callBackend(backend.deleteAccount, { repeatable: true });
  if (failure) return failure === 'signInNeeded' ? failure : 'unreachable';
  // The account is gone, whether or not a full disk lets the phone note that.
  await storeSession(null).catch(() => undefined);
  return 'deleted';
}

/** Clears what is kept outside the database. The rest goes with the settings table. */
export async function forgetAccountAndPremium(): Promise<void> {
  abandonSignIn();
  await clearToken();
  useEntitlement.setState(useEntitlement.getInitialState());
  await queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
}
