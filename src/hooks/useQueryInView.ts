import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue } from 'react';

export type QueryInView<Data> = Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch: () => unknown };

/**
 * A heavy query. It runs only while its screen is in view: leaving cancels it, and a write elsewhere only
 * marks it as stale. React draws the result in steps that a touch can interrupt.
 */
export function useQueryInView<Data>(options: UseQueryOptions<Data>): QueryInView<Data> {
  const { data, isError, refetch } = useQuery({
    ...options,
    subscribed: useIsFocused(),
    // Comparing the old result with the new would cost more than drawing it.
    structuralSharing: false,
  });
  // Starting from null lets a screen open first, also when its data is cached.
  const deferred = useDeferredValue<Data | null>(data ?? null, null);
  return { data: deferred ?? undefined, isError, refetch };
}
