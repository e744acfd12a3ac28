import { QueryClient } from '@tanstack/react-query';

/**
 * Most queries read the phone's own database: they work offline, gain nothing from a retry, and stay fresh
 * until a write says otherwise. Backend calls set their own policy.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: Infinity },
    mutations: { networkMode: 'always' },
  },
});

queryClient.setQueryDefaults(['kept'], { gcTime: Infinity, structuralSharing: false });

/** Holds what was costly to read or work out past a `refresh`, until the stored data is replaced or deleted. */
export function kept<Value>(...key: string[]): { get(): Value | undefined; set(value: Value): void } {
  return {
    get: () => queryClient.getQueryData<Value>(['kept', ...key]),
    set: (value) => queryClient.setQueryData(['kept', ...key], value),
  };
}

/** The first part of a query's key names what it reads, so that a write can refresh all its readers. */
export type StoredKind = 'scans' | 'diary';

export async function refresh(kind: StoredKind): Promise<void> {
  // Invalidating alone lets a first read that began before the write finish, and count as fresh.
  await queryClient.cancelQueries({ queryKey: [kind], predicate: (query) => query.state.data === undefined });
  await queryClient.invalidateQueries({ queryKey: [kind] });
}
