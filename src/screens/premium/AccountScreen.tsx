import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../actions/premium/account';
import { deleteServerAccount } from '../../actions/premium/accountRemoval';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { BACKEND_URL } from '../../config/backend';
import { useAccount, useSignedOutEmails } from '../../hooks/premium/useAccount';
import { askToConfirm, showMessage } from '../../stores/overlays';
import { SignInForm } from './SignInForm';

function SignedIn({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();

  const deleteAccount = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: t('premium.account.deleteTitle'),
      body: t('premium.account.deleteBody'),
      confirmLabel: t('common.delete'),
    });
    if (!confirmed) return;
    const outcome = await deleteServerAccount();
    if (outcome !== 'noAccount') showMessage({ text: t(`premium.account.deletion.${outcome}`) });
  };

  return (
    <>
      <Notice icon="person-outline" title={t('premium.account.signedIn')} text={email} />
      <AppText tone="muted">{t('premium.account.intro')}</AppText>
      <Button variant="tonal" label={t('premium.account.signOut')} onPress={signOut} />
      <Button variant="plain" label={t('premium.account.delete')} onPress={deleteAccount} />
    </>
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAccount();
  const signedOut = useSignedOutEmails();
  // The form starts anew when it learns of an address, which must not happen under the user's fingers.
  if (signedOut.isPending) return <Screen title={t('premium.account.title')}>{null}</Screen>;
  const knownEmail = query.data?.email ?? signedOut.data?.at(-1);
  if (BACKEND_URL && query.isSuccess && !query.data?.signedIn) {
    return <SignInForm key={knownEmail} knownEmail={knownEmail} hasExpired={query.data !== null} />;
  }

  return (
    <Screen title={t('premium.account.title')}>
      <Loaded query={query}>
        {(account) =>
          account?.signedIn ? (
            <SignedIn email={account.email} />
          ) : (
            <EmptyState
              icon="cloud-off"
              title={t('premium.account.unavailable')}
              text={t('premium.failures.notConfigured')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
