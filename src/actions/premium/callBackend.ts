import { MutationObserver } from '@tanstack/react-query';
import { failureOf, type BackendFailure } from '../../services/backend/failures';
import { queryClient } from '../../stores/queryClient';

export type { BackendFailure };

export type Outcome<Value> = { value: Value; failure?: undefined } | { failure: BackendFailure };

export const ACCOUNT_KEY = ['account'];

/** No 4xx changes on a second try, and a timeout has taken long enough already. */
const WORTH_A_RETRY: readonly BackendFailure[] = ['unreachable', 'serverError'];

/** Runs a backend call through react-query. Only a `repeatable` one is tried a second time. */
export async function callBackend<Value>(
  call: () => Promise<Value>,
  { repeatable }: { repeatable: boolean },
): Promise<Outcome<Value>> {
  const mutation = new MutationObserver(queryClient, {
    mutationFn: call,
    retry: (retries, error) => repeatable && retries === 0 && WORTH_A_RETRY.includes(failureOf(error)),
    retryDelay: 500,
    // The call holds a password or a label, which must not linger in the cache.
    gcTime: 0,
  });
  try {
    return { value: await mutation.mutate() };
  } catch (error) {
    const failure = failureOf(error);
    if (failure === 'signInNeeded') await queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
    return { failure };
  } finally {
    mutation.reset();
  }
}
