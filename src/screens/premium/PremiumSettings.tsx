import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useCurrentEntitlement, usePremiumGate } from '../../hooks/premium/subscription';
import { useAccount } from '../../hooks/premium/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { wordEntitlement } from '../../wording/premium/wordPremium';

export function PremiumSettings(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const entitlement = useCurrentEntitlement();
  const voice = useVoice();
  const passGate = usePremiumGate();
  const { data: account } = useAccount();
  const signedOutText = t(account ? 'premium.account.expired' : 'premium.account.optional');

  return (
    <Section title={t('premium.title')}>
      <RowGroup>
        <ListRow
          icon="star-outline"
          title={t('premium.subscription')}
          detail={entitlement ? wordEntitlement(entitlement, voice) : t('common.loading')}
          onPress={() => navigate('Paywall')}
        />
        <ListRow
          icon="air"
          title={t('premium.breathing.title')}
          detail={t('premium.breathing.detail')}
          onPress={async () => (await passGate()) && navigate('Breathing')}
        />
        <ListRow
          icon="person-outline"
          title={t('premium.account.title')}
          detail={account?.signedIn ? account.email : signedOutText}
          onPress={() => navigate('Account')}
        />
      </RowGroup>
    </Section>
  );
}
