import { useRef, useState } from 'react';
import { reportFailedSave } from '../actions/feedback';
import { completesDoubleTap } from '../services/device/doubleTap';
import { useOverlays } from '../stores/overlays';

export type Action = () => unknown;

/** A save is often done before its control is pressed again, by a key or a screen reader too. */
const SAVE_AGAIN_AFTER_MS = 500;
/** A spinner for anything quicker would only flicker. */
const BUSY_AFTER_MS = 150;

type PressEvent = { nativeEvent?: object };

/** The last press of any control, and whether it started a save. */
let last = { control: {}, at: -Infinity, saved: false };

/** The second half of a double tap counts only on a control that stayed and saves nothing, such as a stepper. */
function isUnintended(control: object, { nativeEvent }: PressEvent): boolean {
  const isSame = last.control === control;
  if (nativeEvent && completesDoubleTap(nativeEvent)) return !isSame || last.saved;
  return isSame && last.saved && performance.now() - last.at < SAVE_AGAIN_AFTER_MS;
}

/**
 * An action that returns a promise runs once per double tap, and its failure is shown. No action runs for a
 * double tap that began on something else, such as the screen before.
 */
export function useGuardedAction(action: Action): { run: (event?: PressEvent) => void; busy: boolean } {
  const running = useRef(false);
  const [slow, setSlow] = useState(false);
  // While the dialog waits for an answer, it is not the app that is busy.
  const busy = useOverlays((state) => slow && state.question === null);

  const run = (event: PressEvent = {}): void => {
    if (isUnintended(running, event) || running.current) return;
    const press = { control: running, at: performance.now(), saved: false };
    last = press;
    const result = action();
    if (!(result instanceof Promise)) return;

    press.saved = true;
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
