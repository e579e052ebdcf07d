export function useChangeTracking(): void {}
