import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { exportAllData } from '../../actions/profile/exportAllData';
import { ListRow } from '../../components/ListRow';
import { useVoice } from '../../hooks/useVoice';
import { useSettings } from '../../stores/settings';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const lastExportAt = useSettings((settings) => settings.lastExportAt);
  const detail =
    lastExportAt === null
      ? t('profile.export.never')
      : t('profile.export.last', { date: voice.date(lastExportAt) });
  return (
    <ListRow icon="file-upload" title={t('profile.export.title')} detail={detail} onPress={exportAllData} />
  );
}
