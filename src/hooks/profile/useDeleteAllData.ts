import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteServerAccount } from '../../actions/premium/accountRemoval';
import { wipePhone } from '../../actions/profile/wipePhone';
import { askToConfirm, showMessage } from '../../stores/overlays';
import { useCurrentEntitlement } from '../premium/subscription';
import { useAccount, useSignedOutEmails } from '../premium/useAccount';
import { useAppNavigation } from '../useAppNavigation';

type Obstacle = 'unconfirmed' | 'signInNeeded' | 'failed';

interface DeleteAllData {
  hasPremium: boolean;
  /** The account that is deleted too. */
  signedInEmail: string | null;
  /** Says which accounts stay for lack of a sign-in. Null when none does. */
  accountsLeft: string | null;
  obstacle: Obstacle | null;
  deleteAll: () => Promise<void>;
  wipePhoneOnly: () => Promise<void>;
}

export function useDeleteAllData(): DeleteAllData {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasPremium = useCurrentEntitlement()?.premium ?? false;
  const account = useAccount().data;
  const signedInEmail = account?.signedIn ? account.email : null;
  const signedOutEmails = useSignedOutEmails().data ?? [];
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);

  const wordLeft = (emails: readonly string[]): string | null =>
    emails.length > 0
      ? t('profile.delete.accountsLeft', { count: emails.length, emails: emails.join(', ') })
      : null;

  const confirm = (emailsLeft: readonly string[]): Promise<boolean> =>
    askToConfirm({
      title: t('profile.delete.confirmTitle'),
      body: [
        t('profile.delete.confirmBody'),
        hasPremium && t('profile.delete.premiumEnds'),
        wordLeft(emailsLeft),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('profile.delete.confirm'),
    });

  const report = (met: Obstacle): void => {
    if (navigation.isFocused()) setObstacle(met);
    else showMessage({ text: t(`profile.delete.${met}`) });
  };
  const wipe = (): Promise<void> => wipePhone().catch(() => report('failed'));

  const deleteAll = async (): Promise<void> => {
    if (!(await confirm(signedOutEmails))) return;
    setObstacle(null);
    const outcome = await deleteServerAccount();
    const wasAnnounced = outcome === 'signInNeeded' && account && signedOutEmails.includes(account.email);
    if (outcome === 'deleted' || outcome === 'noAccount' || wasAnnounced) await wipe();
    else report(outcome);
  };

  const wipePhoneOnly = async (): Promise<void> => {
    if (await confirm(signedOutEmails.concat(signedInEmail ?? []))) await wipe();
  };

  return {
    hasPremium,
    signedInEmail,
    accountsLeft: wordLeft(signedOutEmails),
    obstacle: obstacle === 'signInNeeded' && signedInEmail ? null : obstacle,
    deleteAll,
    wipePhoneOnly,
  };
}
