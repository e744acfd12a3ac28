import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { exportAllData } from '../../hooks/data/exportAllData';
import { useFormats } from '../../i18n/useFormats';
import { useSettings } from '../../stores/settings';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const lastExportAt = useSettings((settings) => settings.lastExportAt);
  const detail =
    lastExportAt === null
      ? t('profile.export.never')
      : t('profile.export.last', { date: formats.date(lastExportAt) });
  return (
    <ListRow icon="file-upload" title={t('profile.export.title')} detail={detail} onPress={exportAllData} />
  );
}
