import { countCalendarDays } from '../dates';
import type { BatchHistory } from '../history/batchHistory';
import { getCurrentVolumeL } from '../history/cellarState';
import type { BottleLot } from '../records/bottleLot';

/** Returns the current volume minus the volume in `lots`, or null when the volume is unknown. */
export function calculateUnbottledVolumeL(history: BatchHistory, lots: BottleLot[]): number | null {
  const currentVolumeL = getCurrentVolumeL(history);
  if (currentVolumeL === null) return null;

  // A volume that was recorded after a bottling day already excludes that lot.
  const measuredAt = history.operations
    .filter(operation => operation.volumeAfterL !== null)
    .at(-1)?.performedAt;
  const bottledVolumeMl = lots
    .filter(lot => measuredAt === undefined || countCalendarDays(measuredAt, lot.bottledAt) >= 0)
    .reduce((total, lot) => total + lot.countStart * lot.sizeMl, 0);
  return Math.max(0, currentVolumeL - bottledVolumeMl / 1000);
}
