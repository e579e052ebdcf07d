export function useEntitlementSync(): void {}
