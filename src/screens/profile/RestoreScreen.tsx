import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RestorePlan } from '../../actions/profile/restore';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/backupFile';
import { useRestore } from '../../hooks/profile/useRestore';
import { useLeave } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { i18n } from '../../i18n/i18n';
import { askToConfirm, showMessage } from '../../stores/overlays';
import { useSettings } from '../../stores/settings';
import { countsOf, wordReplacing } from '../../wording/profile/wordRestore';

function BackupContents({ plan }: { plan: RestorePlan }): ReactElement {
  const voice = useVoice();
  const { t, date } = voice;
  return (
    <Card>
      <AppText variant="title">
        {t('profile.restore.exportedOn', { date: date(plan.backup.exportedAt, 'd MMM yyyy, HH:mm') })}
      </AppText>
      {countsOf(plan.backup, plan.replaced, voice).map(({ label, inFile, onPhone }) => (
        <View key={label} accessible className="flex-row gap-3">
          <View className="flex-1">
            <AppText>{label}</AppText>
            {onPhone > 0 && (
              <AppText variant="caption" tone="muted">
                {t('profile.restore.replaces', { onPhone })}
              </AppText>
            )}
          </View>
          <AppText variant="strong" tabular>
            {inFile}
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
  const voice = useVoice();
  const leave = useLeave();
  const { plan, refusal, choose, restore } = useRestore();
  const isNewPhone = useSettings((settings) => settings.onboardedAt === null);

  const confirmAndRestore = async (chosen: RestorePlan): Promise<void> => {
    const question = {
      title: t('profile.restore.confirmTitle'),
      body: wordReplacing(countsOf(chosen.backup, chosen.replaced, voice), voice),
      confirmLabel: t('profile.restore.confirm'),
    };
    const confirmed = isNewPhone || (await askToConfirm(question));
    if (!confirmed || !(await restore(chosen))) return;
    showMessage({ text: t('profile.restore.done', { lng: chosen.backup.language ?? i18n.language }) });
    leave();
  };

  const footer = (
    <>
      {plan && <Button label={t('profile.restore.start')} onPress={() => confirmAndRestore(plan)} />}
      <Button
        variant={plan ? 'plain' : 'main'}
        label={t(plan ? 'profile.restore.chooseOther' : 'profile.restore.choose')}
        onPress={choose}
      />
    </>
  );
  const cause =
    refusal && t(`profile.restore.refusals.${refusal.cause}`, { ...refusal, limit: MAX_BACKUP_MEGABYTES });
  return (
    <Screen title={t('profile.restore.title')} footer={footer}>
      <AppText tone="muted">{t('profile.restore.intro')}</AppText>
      {plan && <BackupContents plan={plan} />}
      {cause && <FieldError message={`${cause} ${t('profile.restore.unchanged')}`} />}
    </Screen>
  );
}
