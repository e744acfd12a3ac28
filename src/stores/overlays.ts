import { create } from 'zustand';

export interface Message {
  text: string;
  action?: { label: string; run: () => unknown };
}

export interface Question {
  title: string;
  body: string;
  confirmLabel: string;
  /** "Cancel" when left out. */
  cancelLabel?: string;
}

interface OverlayState {
  message: Message | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  openSheets: number;
  /** How far each of the front screen's main controls reaches above the bottom inset. */
  controlTops: readonly { height: number }[];
}

/** What lies over the screens: the snackbar, the dialog and sheets. */
export const useOverlays = create<OverlayState>(() => ({
  message: null,
  question: null,
  openSheets: 0,
  controlTops: [],
}));

export function showMessage(message: Message): void {
  useOverlays.setState({ message });
}

export function dismissMessage(): void {
  useOverlays.setState({ message: null });
}

/** The app's one dialog, since `Alert` does nothing in a browser. */
export function askToConfirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

/** A new message would take away the one on screen, and with it the chance to undo. */
export function whenNoMessageShows(): Promise<void> {
  return new Promise((resolve) => {
    if (!useOverlays.getState().message) return resolve();
    const stop = useOverlays.subscribe(({ message }) => {
      if (message) return;
      stop();
      resolve();
    });
  });
}
