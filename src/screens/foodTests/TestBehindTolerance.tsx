import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { canBeTested, foodById } from '../../domain/foods/catalogue';
import type { ToleranceSubject } from '../../domain/tolerances/subjects';
import { useTestBehind } from '../../hooks/foodTests/foodTests';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { useSettings } from '../../stores/settings';
import { wordResultBriefly, wordTestDates, wordTestTitle } from '../../wording/foodTests/wordResult';
import { StartTestButton } from './StartTestButton';

interface TestBehindToleranceProps {
  subject: ToleranceSubject;
  /** Whether to offer a test where there is none yet. */
  offersTest: boolean;
  /** Closes the sheet, before another screen opens. */
  onLeave: () => void;
}

/** The test of a tolerance's food or group, or else the way to one. Onboarding has no screens for either. */
export function TestBehindTolerance({
  subject,
  offersTest,
  onLeave,
}: TestBehindToleranceProps): ReactElement | null {
  const voice = useVoice();
  const navigation = useAppNavigation();
  const isOnboarded = useSettings((settings) => settings.onboardedAt !== null);
  const { data: outcome } = useTestBehind(subject);
  if (!isOnboarded) return null;
  const food = subject.kind === 'food' && foodById(subject.key);
  if (!outcome)
    return offersTest && (!food || canBeTested(food)) ? (
      <StartTestButton subject={subject} variant="plain" onLeave={onLeave} />
    ) : null;

  const open = (): void => {
    onLeave();
    navigation.navigate('FoodTestResult', { testId: outcome.test.id });
  };
  return (
    <RowGroup>
      <ListRow
        icon="science"
        title={wordTestTitle(outcome.test, voice)}
        detail={`${wordResultBriefly(outcome, voice)}\n${wordTestDates(outcome, voice)}`}
        onPress={open}
      />
    </RowGroup>
  );
}
