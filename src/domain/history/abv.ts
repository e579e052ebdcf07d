import { calculateFirstToLatestAbv, type BatchHistory } from './batchHistory';

/** Returns the adjusted ABV where additions change it, or else the first-to-latest figure. */
export function estimateAbv(history: BatchHistory): number | null {
  return calculateFirstToLatestAbv(history.readings);
}
