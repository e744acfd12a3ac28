import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useDeleteAllData } from '../../hooks/profile/useDeleteAllData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ExportRow } from './ExportRow';

export function DeleteDataScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { hasPremium, signedInEmail, accountsLeft, obstacle, deleteAll, wipePhoneOnly } = useDeleteAllData();
  const consequences = [
    t('profile.delete.intro'),
    signedInEmail && t('profile.delete.accountGoes', { email: signedInEmail }),
    hasPremium && t('profile.delete.premiumEnds'),
  ];
  const canRetry = obstacle === 'unconfirmed' || obstacle === 'failed';

  const footer = (
    <>
      {obstacle === 'unconfirmed' && (
        <Button variant="tonal" label={t('profile.delete.phoneOnly')} onPress={wipePhoneOnly} />
      )}
      <Button
        icon="delete-outline"
        label={t(canRetry ? 'common.retry' : 'profile.delete.title')}
        onPress={deleteAll}
      />
    </>
  );
  return (
    <Screen title={t('profile.delete.title')} footer={footer}>
      <AppText variant="lead">{consequences.filter(Boolean).join(' ')}</AppText>
      {obstacle && <FieldError message={t(`profile.delete.${obstacle}`)} />}
      {accountsLeft && (
        <Notice icon="person-outline" text={`${accountsLeft} ${t('profile.delete.signInFirst')}`}>
          <Button variant="tonal" label={t('profile.delete.signIn')} onPress={() => navigate('Account')} />
        </Notice>
      )}
      <AppText tone="muted">{t('profile.delete.exportFirst')}</AppText>
      <RowGroup>
        <ExportRow />
      </RowGroup>
    </Screen>
  );
}
