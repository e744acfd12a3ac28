import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteServerAccount } from '../../actions/premium/accountRemoval';
import { wipePhone } from '../../actions/profile/wipePhone';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { askToConfirm } from '../../stores/overlays';
import { ExportRow } from './ExportRow';

export function DeleteDataScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [obstacle, setObstacle] = useState<'unreachable' | 'signInNeeded' | 'failed' | null>(null);

  const confirm = (): Promise<boolean> =>
    askToConfirm({
      title: t('profile.delete.confirmTitle'),
      body: t('profile.delete.confirmBody'),
      confirmLabel: t('profile.delete.confirm'),
    });
  const wipe = (): Promise<void> => wipePhone().catch(() => setObstacle('failed'));

  const deleteAll = async (): Promise<void> => {
    if (!(await confirm())) return;
    const outcome = await deleteServerAccount();
    if (outcome === 'deleted' || outcome === 'noAccount') await wipe();
    else setObstacle(outcome);
  };

  const footer = (
    <>
      {obstacle === 'signInNeeded' && (
        <Button
          variant="tonal"
          label={t('profile.delete.signIn')}
          onPress={() => navigation.navigate('Account')}
        />
      )}
      {obstacle && obstacle !== 'failed' && (
        <Button
          variant="tonal"
          label={t('profile.delete.phoneOnly')}
          onPress={async () => (await confirm()) && wipe()}
        />
      )}
      <Button
        icon="delete-outline"
        label={t(obstacle ? 'common.retry' : 'profile.delete.title')}
        onPress={deleteAll}
      />
    </>
  );
  return (
    <Screen title={t('profile.delete.title')} footer={footer}>
      <AppText variant="lead">{t('profile.delete.intro')}</AppText>
      {obstacle && <FieldError message={t(`profile.delete.${obstacle}`)} />}
      <AppText tone="muted">{t('profile.delete.exportFirst')}</AppText>
      <RowGroup>
        <ExportRow />
      </RowGroup>
    </Screen>
  );
}
