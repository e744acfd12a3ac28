import { i18n } from '../i18n/i18n';
import { showMessage, useOverlays, type Message } from '../stores/overlays';

export type Undo = () => Promise<unknown>;

export function reportFailedSave(): void {
  showMessage({ text: i18n.t('common.saveFailed') });
}

/** What fails stays on offer: after a deletion, its undo holds the only copy. */
async function undoInTurn([undo, ...rest]: readonly Undo[]): Promise<void> {
  if (!undo) return;
  try {
    await undo();
  } catch {
    const retry = { label: i18n.t('common.retry'), run: () => undoInTurn([undo, ...rest]) };
    return showMessage({ text: i18n.t('common.saveFailed'), action: retry });
  }
  await undoInTurn(rest);
}

const offerOf = (text: string, undos: readonly Undo[]): Message => ({
  text,
  action: { label: i18n.t('common.undo'), run: () => undoInTurn(undos) },
});

export function offerUndo(text: string, undo: Undo): void {
  showMessage(offerOf(text, [undo]));
}

const deletionsOnOffer = new WeakMap<Message, readonly Undo[]>();

/** Joins the deletions that are still on offer, so that one Undo brings them all back. */
export function offerUndoOfDeletion(text: string, undo: Undo): void {
  const shown = useOverlays.getState().message;
  const undos = [undo, ...((shown && deletionsOnOffer.get(shown)) ?? [])];
  const offer = offerOf(
    undos.length > 1 ? i18n.t('common.severalDeleted', { total: undos.length }) : text,
    undos,
  );
  deletionsOnOffer.set(offer, undos);
  showMessage(offer);
}
