import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { testFoodsFor } from '../../domain/foodTests/testFoods';
import type { PatternSubject } from '../../domain/patterns/subjects';
import type { ToleranceSubject } from '../../domain/tolerances/subjects';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';

interface StartTestButtonProps {
  subject: PatternSubject | ToleranceSubject;
  variant?: 'tonal' | 'plain';
  /** Lets a sheet close first. */
  onLeave?: () => void;
}

/** Nothing for a subject that is no food of the lexicon, such as a dish or coffee. */
export function StartTestButton({
  subject,
  variant = 'tonal',
  onLeave,
}: StartTestButtonProps): ReactElement | null {
  const { t } = useVoice();
  const navigation = useAppNavigation();
  const foodIds = testFoodsFor(subject);
  if (foodIds.length === 0) return null;

  const start = (): void => {
    onLeave?.();
    navigation.navigate('StartFoodTest', { foodIds });
  };
  return <Button variant={variant} icon="science" label={t('foodTests.start.this')} onPress={start} />;
}
