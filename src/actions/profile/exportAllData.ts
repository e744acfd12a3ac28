import { selectUserData } from '../../db/allData';
import { read } from '../../db/connection';
import { selectSettings } from '../../db/settings';
import { fitsBackup, MAX_BACKUP_MEGABYTES, writeBackup } from '../../domain/backup/backupFile';
import { exportedSettingsOf } from '../../domain/settings';
import { FORMATS } from '../../i18n/formats';
import { i18n } from '../../i18n/i18n';
import { saveJsonToFolder, shareJsonFile } from '../../services/files/files';
import { askToConfirm, showMessage } from '../../stores/overlays';
import { saveSettings } from '../../stores/settings';

/** `deliver` gives true once the user has the file. Only then does it count as a copy. */
async function exportAllData(deliver: (name: string, json: string) => Promise<boolean>): Promise<void> {
  const exportedAt = Date.now();
  const name = `fodmap-food-diary-${FORMATS.en.date(exportedAt, 'yyyy-MM-dd-HHmmss')}.json`;
  try {
    const json = writeBackup({
      exportedAt,
      ...exportedSettingsOf(await read(selectSettings)),
      ...(await read(selectUserData)),
    });
    if (!fitsBackup(new TextEncoder().encode(json).length))
      return showMessage({ text: i18n.t('profile.export.tooLarge', { limit: MAX_BACKUP_MEGABYTES }) });
    if (!(await deliver(name, json))) return;
  } catch {
    return showMessage({ text: i18n.t('profile.export.failed') });
  }
  // The copy exists, also when a full disk can't note that.
  await saveSettings({ lastExportAt: exportedAt }).catch(() => undefined);
}

/** Where the app can't tell whether the file was sent, the user is asked. */
export function shareExport(): Promise<void> {
  return exportAllData(async (name, json) => {
    const outcome = await shareJsonFile(name, json);
    if (outcome !== 'unknown') return outcome === 'sent';
    return askToConfirm({
      title: i18n.t('profile.export.arrivedTitle'),
      body: i18n.t('profile.export.arrivedBody', { name }),
      confirmLabel: i18n.t('profile.export.arrived'),
      cancelLabel: i18n.t('profile.export.notArrived'),
    });
  });
}

export const canSaveToFolder = (): boolean => saveJsonToFolder !== null;

export function saveExportToFolder(): Promise<void> {
  return exportAllData(async (name, json) => {
    const isSaved = (await saveJsonToFolder?.(name, json)) ?? false;
    if (isSaved) showMessage({ text: i18n.t('profile.export.saved', { name }) });
    return isSaved;
  });
}
