import { i18n } from '../i18n/i18n';
import { showMessage } from '../stores/overlays';

export function reportFailedSave(): void {
  showMessage({ text: i18n.t('common.saveFailed') });
}

/** An undo that fails stays on offer: after a deletion it holds the only copy. */
export function offerUndo(text: string, undo: () => Promise<unknown>): void {
  const run = (): Promise<unknown> =>
    undo().catch(() =>
      showMessage({ text: i18n.t('common.saveFailed'), action: { label: i18n.t('common.retry'), run } }),
    );
  showMessage({ text, action: { label: i18n.t('common.undo'), run } });
}
