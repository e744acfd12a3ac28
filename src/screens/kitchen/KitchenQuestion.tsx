import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { answerKitchen, passKitchenQuestion } from '../../actions/diary/answerKitchen';
import { Button } from '../../components/Button';
import { useKitchenQuestion } from '../../hooks/diary/useKitchenQuestion';
import { useSettings } from '../../stores/settings';
import { PromptCard } from '../diary/timeline/PromptCard';
import { KitchenSheet } from './KitchenSheet';

/** Nothing, unless the question is due. */
export function KitchenQuestion(): ReactElement | null {
  const { t } = useTranslation();
  const reason = useKitchenQuestion();
  const last = useSettings(({ kitchen }) => kitchen?.at(-1));
  const [changeTo, setChangeTo] = useState<boolean | null>(null);
  if (!reason) return null;

  // Only an answer that changes the guesses needs a day.
  const answer = (cooksWithOnion: boolean): unknown => {
    if (cooksWithOnion !== (last?.cooksWithOnion ?? true)) return setChangeTo(cooksWithOnion);
    return answerKitchen(last ?? { cooksWithOnion, since: null });
  };

  return (
    <PromptCard
      title={t('kitchen.question')}
      text={t(`kitchen.reasons.${reason}`)}
      onDismiss={passKitchenQuestion}
      dismissLabel={t('kitchen.skip')}
    >
      <View className="flex-row gap-2">
        <Button variant="tonal" label={t('kitchen.yes')} onPress={() => answer(true)} className="grow" />
        <Button variant="tonal" label={t('kitchen.no')} onPress={() => answer(false)} className="grow" />
      </View>
      {changeTo !== null && <KitchenSheet cooksWithOnion={changeTo} onClose={() => setChangeTo(null)} />}
    </PromptCard>
  );
}
