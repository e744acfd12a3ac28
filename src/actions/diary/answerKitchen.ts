import { read } from '../../db/connection';
import { selectAllRows } from '../../db/rows';
import { withKitchenAnswer, type Kitchen, type KitchenAnswer } from '../../domain/diary/kitchen';
import { countKitchenDoubts } from '../../domain/diary/kitchenDoubts';
import { i18n } from '../../i18n/i18n';
import { refresh } from '../../stores/queryClient';
import { saveSettings, useSettings, type Settings } from '../../stores/settings';
import { offerUndo } from '../feedback';

export const readKitchenDoubts = async (kitchen: Kitchen | null): Promise<number> =>
  countKitchenDoubts(await read((db) => selectAllRows(db, 'dishes')), kitchen);

async function saveKitchen(settings: Pick<Settings, 'kitchen' | 'kitchenDoubtsSeen'>): Promise<void> {
  await saveSettings(settings);
  void refresh('diary');
}

export async function answerKitchen(answer: KitchenAnswer): Promise<void> {
  const { kitchen: before, kitchenDoubtsSeen } = useSettings.getState();
  const kitchen = withKitchenAnswer(before ?? [], answer);
  await saveKitchen({ kitchen, kitchenDoubtsSeen: await readKitchenDoubts(kitchen) });
  // A first answer replaces nothing.
  if (before) offerUndo(i18n.t('kitchen.changed'), () => saveKitchen({ kitchen: before, kitchenDoubtsSeen }));
}

export async function passKitchenQuestion(): Promise<void> {
  await saveSettings({ kitchenDoubtsSeen: await readKitchenDoubts(useSettings.getState().kitchen) });
}
