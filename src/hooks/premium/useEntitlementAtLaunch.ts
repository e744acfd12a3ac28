export function useEntitlementAtLaunch(): void {}
