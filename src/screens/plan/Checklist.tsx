import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { foodsFor, type ChecklistItem } from '../../domain/plan/checklist';
import { useOpenCard } from '../../hooks/foodTests/useOpenCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { wordChecklistItem } from '../../wording/plan/wordPlan';

export function Checklist({ checklist }: { checklist: readonly ChecklistItem[] }): ReactElement {
  const voice = useVoice();
  const navigation = useAppNavigation();
  const toDiary = useOpenCard();
  const open = ({ challenge, state, outcome }: ChecklistItem): void => {
    if (state === 'running') toDiary();
    else if (outcome) navigation.navigate('FoodTestResult', { testId: outcome.test.id });
    else navigation.navigate('StartFoodTest', { foodIds: foodsFor(challenge), challenge });
  };
  return (
    <>
      <RowGroup>
        {checklist.map((item) => {
          const { title, detail } = wordChecklistItem(item, voice);
          return (
            <ListRow
              key={item.challenge}
              title={title}
              detail={item.state === 'open' ? undefined : detail}
              onPress={() => open(item)}
            />
          );
        })}
      </RowGroup>
      <AppText tone="muted">{voice.t('plan.steps.rest')}</AppText>
    </>
  );
}
