import { endTest } from '../../actions/foodTests/changeFoodTest';
import type { Ending } from '../../domain/foodTests/foodTest';
import type { Standing } from '../../domain/foodTests/standing';
import { useAppNavigation } from '../useAppNavigation';

/** Ends the running test, and opens its result if it has one. */
export function useEndTest({ test, portions }: Standing): (ending: Ending) => Promise<void> {
  const navigation = useAppNavigation();
  return async (ending) => {
    await endTest(ending);
    if (portions.length > 0) navigation.navigate('FoodTestResult', { testId: test.id });
  };
}
