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

/** The last press of any control, if it started a save. A press elsewhere in between is no double tap. */
let lastSave: { control: object; at: number } | null = null;

function isSecondTap(control: object): boolean {
  return lastSave?.control === control && performance.now() - lastSave.at < DOUBLE_TAP_MS;
}

function notePress(control: object | null): void {
  lastSave = control && { control, at: performance.now() };
}

/** An action that returns a promise runs once per double tap, and its failure is shown. Others just run. */
export function useGuardedAction(action: Action): { run: () => void; busy: boolean } {
  const running = useRef(false);
  const [slow, setSlow] = useState(false);
  // While the dialog waits for an answer, it is not the app that is busy.
  const busy = useOverlays((state) => slow && state.question === null);

  const run = (): void => {
    if (running.current || isSecondTap(running)) return;
    const result = action();
    notePress(result instanceof Promise ? running : null);
    if (!(result instanceof Promise)) return;

    running.current = true;
    const timer = setTimeout(() => setSlow(true), BUSY_AFTER_MS);
    void result.catch(reportFailedSave).finally(() => {
      clearTimeout(timer);
      running.current = false;
      setSlow(false);
    });
  };

  return { run, busy };
}
