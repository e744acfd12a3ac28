import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Disclaimer } from '../../components/Disclaimer';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { APP_VERSION } from '../../config/version';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { useTolerances } from '../../stores/tolerances';
import { wordTolerancesSet } from '../../wording/tolerances/wordTolerances';
import { KitchenRow } from '../kitchen/KitchenRow';
import { PremiumSettings } from '../premium/PremiumSettings';
import { RemindersRow } from '../reminders/RemindersRow';
import { ExportRow } from './ExportRow';
import { LanguageChoice } from './LanguageChoice';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const voice = useVoice();
  const levels = useTolerances((state) => state.levels);

  return (
    <Screen title={t('common.tabs.Profile')}>
      <RowGroup>
        <ListRow
          icon="tune"
          title={t('tolerances.title')}
          detail={wordTolerancesSet(levels, voice)}
          onPress={() => navigate('Tolerances')}
        />
        <KitchenRow />
        <RemindersRow />
        <ListRow
          icon="description"
          title={t('profile.summary')}
          detail={t('profile.summaryDetail')}
          onPress={() => navigate('Summary')}
        />
      </RowGroup>
      <Section title={t('profile.language')}>
        <LanguageChoice />
      </Section>
      <PremiumSettings />
      <Section title={t('profile.data')}>
        <RowGroup>
          <ExportRow />
          <ListRow
            icon="restore"
            title={t('profile.restore.title')}
            detail={t('profile.restore.detail')}
            onPress={() => navigate('Restore')}
          />
          <ListRow
            icon="delete-outline"
            title={t('profile.delete.title')}
            detail={t('profile.delete.detail')}
            onPress={() => navigate('DeleteData')}
          />
        </RowGroup>
      </Section>
      <Section title={t('profile.about')}>
        <RowGroup>
          <ListRow
            icon="medical-services"
            title={t('profile.medical.title')}
            detail={t('profile.medical.detail')}
            onPress={() => navigate('Medical')}
          />
          <ListRow
            icon="lock-outline"
            title={t('profile.privacy.title')}
            detail={t('profile.privacy.detail')}
            onPress={() => navigate('Privacy')}
          />
        </RowGroup>
      </Section>
      <Disclaimer />
      <AppText variant="caption" tone="hint" className="text-center">
        {t('profile.version', { version: APP_VERSION })}
      </AppText>
    </Screen>
  );
}
