import { useRef, useState } from 'react';
import { i18n } from '../i18n/i18n';
import { showMessage, useOverlays } from '../stores/overlays';

export type Action = () => unknown;

/** A save is often done before the second half of a double tap lands. */
const DOUBLE_TAP_MS = 500;
/** A spinner for anything quicker would only flicker. */
const BUSY_AFTER_MS = 150;

export function reportFailedSave(): void {
  showMessage({ text: i18n.t('common.saveFailed') });
}

/** An action that returns a promise runs once per double tap, and its failure is shown. Others just run. */
export function useGuardedAction(action: Action): { run: () => void; busy: boolean } {
  const blockedUntil = useRef(0);
  const [slow, setSlow] = useState(false);
  // While the dialog waits for an answer, it is not the app that is busy.
  const busy = useOverlays((state) => slow && state.question === null);

  const run = (): void => {
    const start = performance.now();
    if (start < blockedUntil.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;

    blockedUntil.current = Infinity;
    const timer = setTimeout(() => setSlow(true), BUSY_AFTER_MS);
    void result.catch(reportFailedSave).finally(() => {
      clearTimeout(timer);
      blockedUntil.current = start + DOUBLE_TAP_MS;
      setSlow(false);
    });
  };

  return { run, busy };
}
