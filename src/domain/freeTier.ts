const FREE_ACTIVE_BATCH_LIMIT = 1;

export function canActivateBatch(activeBatchCount: number, proUnlocked: boolean): boolean {
  return proUnlocked || activeBatchCount < FREE_ACTIVE_BATCH_LIMIT;
}
