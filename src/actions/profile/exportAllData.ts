import { selectUserData } from '../../db/allData';
import { read } from '../../db/connection';
import { selectSettings } from '../../db/settings';
import { writeBackup } from '../../domain/backup/backupFile';
import { exportedSettingsOf } from '../../domain/settings';
import { FORMATS } from '../../i18n/formats';
import { i18n } from '../../i18n/i18n';
import { shareJsonFile } from '../../services/files/files';
import { showMessage } from '../../stores/overlays';
import { saveSettings } from '../../stores/settings';

export async function exportAllData(): Promise<void> {
  const exportedAt = Date.now();
  try {
    const json = writeBackup({
      exportedAt,
      ...exportedSettingsOf(await read(selectSettings)),
      ...(await read(selectUserData)),
    });
    await shareJsonFile(`fodmap-food-diary-${FORMATS.en.date(exportedAt, 'yyyy-MM-dd')}.json`, json);
  } catch {
    showMessage({ text: i18n.t('profile.export.failed') });
    return;
  }
  await saveSettings({ lastExportAt: exportedAt });
}
