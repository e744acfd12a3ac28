import { endTest } from '../../actions/foodTests/changeFoodTest';
import type { Ending } from '../../domain/foodTests/foodTest';
import type { Standing } from '../../domain/foodTests/standing';
import { useAppNavigation } from '../useAppNavigation';
import { useFoodTests, useTestOutcome } from './foodTests';

/** Ends the running test, and opens its result if it has one. That of the `likely` ending is ready before the tap. */
export function useEndTest(
  { test, portions }: Standing,
  likely: Ending | null,
): (ending: Ending) => Promise<void> {
  const navigation = useAppNavigation();
  const hasResult = portions.length > 0;
  useFoodTests();
  useTestOutcome({ ...test, ending: likely }, hasResult && likely !== null);
  return (ending) => {
    const ended = endTest(ending);
    if (hasResult) navigation.navigate('FoodTestResult', { testId: test.id });
    return ended;
  };
}
