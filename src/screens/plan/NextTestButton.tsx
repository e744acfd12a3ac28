import type { ReactElement } from 'react';
import { resumePlan } from '../../actions/plan/changePlan';
import { Button } from '../../components/Button';
import { foodsFor, nextChallenge } from '../../domain/plan/checklist';
import { isPaused } from '../../domain/plan/plan';
import type { PlanReport } from '../../domain/plan/report';
import { useOpenCard } from '../../hooks/foodTests/useOpenCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { wordChallenge } from '../../wording/plan/wordPlan';

/** To the test that runs, else to the next one, and after the last to the user's own diet. */
export function NextTestButton({
  report: { plan, checklist, running },
}: {
  report: PlanReport;
}): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const navigation = useAppNavigation();
  const toDiary = useOpenCard();
  const challenge = nextChallenge(checklist);
  if (isPaused(plan)) return <Button label={t('plan.steps.resume')} onPress={resumePlan} />;
  if (running) return <Button variant="tonal" label={t('foodTests.start.toDiary')} onPress={toDiary} />;
  if (!challenge)
    return <Button label={t('plan.steps.finish')} onPress={() => navigation.navigate('OwnDiet')} />;
  return (
    <Button
      label={t('plan.steps.nextTest', { challenge: wordChallenge(challenge, voice) })}
      onPress={() => navigation.navigate('StartFoodTest', { foodIds: foodsFor(challenge), challenge })}
    />
  );
}
