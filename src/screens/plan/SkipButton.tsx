import type { ReactElement } from 'react';
import { skipChallenge } from '../../actions/plan/changePlan';
import { Button } from '../../components/Button';
import type { Challenge } from '../../domain/plan/plan';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';

export function SkipButton({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useVoice();
  const navigation = useAppNavigation();
  const skip = async (): Promise<void> => {
    await skipChallenge(challenge);
    navigation.popTo('FoodTests');
  };
  return <Button variant="plain" label={t('plan.checklist.skip')} onPress={skip} />;
}
