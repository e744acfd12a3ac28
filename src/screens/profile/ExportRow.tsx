import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canSaveToFolder, saveExportToFolder, shareExport } from '../../actions/profile/exportAllData';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useVoice } from '../../hooks/useVoice';
import { useSettings } from '../../stores/settings';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const [isChoosing, setChoosing] = useState(false);
  const lastExportAt = useSettings((settings) => settings.lastExportAt);
  const detail =
    lastExportAt === null
      ? t('profile.export.never')
      : t('profile.export.last', { date: voice.date(lastExportAt) });
  const close = (): void => setChoosing(false);

  return (
    <>
      <ListRow
        icon="file-upload"
        title={t('profile.export.title')}
        detail={detail}
        onPress={canSaveToFolder() ? () => setChoosing(true) : shareExport}
      />
      {isChoosing && (
        <Sheet title={t('profile.export.title')} onClose={close}>
          <RowGroup>
            <ListRow
              icon="folder-open"
              title={t('profile.export.toFolder')}
              detail={t('profile.export.toFolderDetail')}
              onPress={() => saveExportToFolder().finally(close)}
            />
            <ListRow
              icon="ios-share"
              title={t('profile.export.share')}
              detail={t('profile.export.shareDetail')}
              onPress={() => shareExport().finally(close)}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
