import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { FoodTest } from '../../domain/foodTests/foodTest';
import { speaksFor } from '../../domain/foodTests/offer';
import type { ToleranceSubject } from '../../domain/tolerances/subjects';
import { useFoodTests, useTestOutcome } from '../../hooks/foodTests/foodTests';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { useSettings } from '../../stores/settings';
import { wordResultBriefly, wordTestDates, wordTestTitle } from '../../wording/foodTests/wordResult';
import { StartTestButton } from './StartTestButton';

interface SheetPartProps {
  /** Closes the sheet, before another screen opens. */
  onLeave: () => void;
}

function LastTest({ test, onLeave }: SheetPartProps & { test: FoodTest }): ReactElement {
  const voice = useVoice();
  const navigation = useAppNavigation();
  const { data: outcome } = useTestOutcome(test);
  const open = (): void => {
    onLeave();
    navigation.navigate('FoodTestResult', { testId: test.id });
  };
  return (
    <RowGroup>
      <ListRow
        icon="science"
        title={wordTestTitle(test, voice)}
        detail={
          outcome ? `${wordResultBriefly(outcome.result, voice)}\n${wordTestDates(outcome, voice)}` : ' \n '
        }
        onPress={open}
      />
    </RowGroup>
  );
}

/** The latest test of a tolerance's food or group, or else the way to one. Onboarding has no screens for either. */
export function TestBehindTolerance({
  subject,
  onLeave,
}: SheetPartProps & { subject: ToleranceSubject }): ReactElement | null {
  const isOnboarded = useSettings((settings) => settings.onboardedAt !== null);
  const test = useFoodTests().data?.find(
    ({ foodId, ending }) => ending !== null && speaksFor(foodId, subject),
  );
  if (!isOnboarded) return null;
  return test ? (
    <LastTest test={test} onLeave={onLeave} />
  ) : (
    <StartTestButton subject={subject} variant="plain" onLeave={onLeave} />
  );
}
