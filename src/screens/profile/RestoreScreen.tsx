import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import type { Backup } from '../../domain/backup/backupFile';
import { useRestore } from '../../hooks/profile/useRestore';
import { useLeave } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { i18n } from '../../i18n/i18n';
import { askToConfirm, showMessage } from '../../stores/overlays';
import { useSettings } from '../../stores/settings';

const COUNTED = ['entries', 'scans', 'taughtProducts', 'tolerances'] as const;

function BackupContents({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation();
  const { date } = useVoice();
  return (
    <Card>
      <AppText variant="title">
        {t('profile.restore.exportedOn', { date: date(backup.exportedAt, 'd MMM yyyy, HH:mm') })}
      </AppText>
      {COUNTED.map((kind) => (
        <View key={kind} accessible className="flex-row gap-3">
          <AppText tone="muted" className="flex-1">
            {t(`profile.restore.counts.${kind}`)}
          </AppText>
          <AppText variant="strong" tabular>
            {backup[kind].length}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" tone="hint">
        {t('profile.restore.notRestored')}
      </AppText>
    </Card>
  );
}

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();
  const { backup, refusal, choose, restore } = useRestore();
  const isNewPhone = useSettings((settings) => settings.onboardedAt === null);

  const confirmAndRestore = async (checked: Backup): Promise<void> => {
    const question = {
      title: t('profile.restore.confirmTitle'),
      body: t('profile.restore.confirmBody'),
      confirmLabel: t('profile.restore.confirm'),
    };
    const confirmed = isNewPhone || (await askToConfirm(question));
    if (!confirmed || !(await restore(checked))) return;
    showMessage({ text: t('profile.restore.done', { lng: checked.language ?? i18n.language }) });
    leave();
  };

  const footer = (
    <>
      {backup && <Button label={t('profile.restore.start')} onPress={() => confirmAndRestore(backup)} />}
      <Button
        variant={backup ? 'plain' : 'main'}
        label={t(backup ? 'profile.restore.chooseOther' : 'profile.restore.choose')}
        onPress={choose}
      />
    </>
  );
  return (
    <Screen title={t('profile.restore.title')} footer={footer}>
      <AppText tone="muted">{t('profile.restore.intro')}</AppText>
      {backup && <BackupContents backup={backup} />}
      {refusal && (
        <FieldError
          message={`${t(`profile.restore.refusals.${refusal.cause}`, refusal)} ${t('profile.restore.unchanged')}`}
        />
      )}
    </Screen>
  );
}
