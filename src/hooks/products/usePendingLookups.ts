export function usePendingLookups(): void {}
