import { read } from '../../db/connection';
import { selectStarredProducts } from '../../db/scans';
import { shareText } from '../../services/sharing/shareText';
import { showMessage } from '../../stores/overlays';
import { useTolerances } from '../../stores/tolerances';
import { wordShoppingList, type ListExtent } from '../../wording/scan/wordShoppingList';
import type { Voice } from '../../wording/voice';

export async function shareShoppingList(extent: ListExtent, voice: Voice): Promise<void> {
  try {
    const starred = await read(selectStarredProducts);
    const text = wordShoppingList(extent, starred, useTolerances.getState().levels, voice);
    if ((await shareText(text)) === 'copied') showMessage({ text: voice.t('scan.fit.copied') });
  } catch {
    showMessage({ text: voice.t('scan.fit.notShared') });
  }
}
