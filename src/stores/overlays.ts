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
  /** The sheets and forms that keep it out of sight until they close. */
  messageHolders: readonly object[];
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  openSheets: number;
  /** How far each of the front screen's main controls reaches above the bottom inset. */
  controlTops: readonly { height: number }[];
}

/** What lies over the screens: the snackbar, the dialog and sheets. */
export const useOverlays = create<OverlayState>(() => ({
  message: null,
  messageHolders: [],
  question: null,
  openSheets: 0,
  controlTops: [],
}));

export function showMessage(message: Message): void {
  useOverlays.setState({ message, messageHolders: [] });
}

export function dismissMessage(): void {
  useOverlays.setState({ message: null });
}

/**
 * Puts the present message aside, because it would lie over a sheet or undo what a form shows. Gives the function
 * that brings it back, if it has an action and no newer message has come.
 */
export function holdMessage(): () => void {
  const holder = {};
  useOverlays.setState(({ message, messageHolders }) => ({
    message: message?.action ? message : null,
    messageHolders: [...messageHolders, holder],
  }));
  return () =>
    useOverlays.setState(({ messageHolders }) => ({
      messageHolders: messageHolders.filter((each) => each !== holder),
    }));
}

const sheetClosers = new Set<() => void>();

/** Counts a sheet as open, until the function that this gives is called. */
export function registerSheet(close: () => void): () => void {
  sheetClosers.add(close);
  useOverlays.setState({ openSheets: sheetClosers.size });
  return () => {
    sheetClosers.delete(close);
    useOverlays.setState({ openSheets: sheetClosers.size });
  };
}

/** Clears the way for a screen that something outside the app asks for. Neither holds anything that was typed. */
export function closeSheetsAndDialog(): void {
  for (const close of sheetClosers) close();
  useOverlays.getState().question?.answer(false);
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
