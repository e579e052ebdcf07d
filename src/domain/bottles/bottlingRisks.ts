import { countCalendarDays } from '../dates';
import { calculateSgDrop } from '../gravity';
import { filterAdditions, type BatchHistory } from '../history/batchHistory';
import { SWEETENING_RISE } from '../history/stage';
import type { Reading } from '../records/reading';

export const BOTTLING_LIMITS = { stableDayCount: 7, maxSgMovement: 0.001, maxDrySg: 0.998 };

const STABILIZERS = ['sorbate', 'sulfite'] as const;
export type Stabilizer = (typeof STABILIZERS)[number];

/** A reason why the wine could ferment in the bottle. */
export type BottlingRisk =
  | { kind: 'noHydrometerReading' }
  | { kind: 'notStable' }
  | { kind: 'notDry' | 'laterSugar'; sg: number; missingStabilizers: Stabilizer[] };

/** Evaluates the entries up to and including the calendar day of `bottledAt`. */
export function findBottlingRisks(history: BatchHistory, bottledAt: string): BottlingRisk[] {
  const isBeforeBottling = (time: string): boolean => countCalendarDays(time, bottledAt) >= 0;
  const additions = history.additions.filter(addition => isBeforeBottling(addition.addedAt));
  const readings = history.readings.filter(
    reading => reading.instrument !== 'refractometer' && isBeforeBottling(reading.takenAt),
  );
  const latestReading = readings.at(-1);
  if (!latestReading) return [{ kind: 'noHydrometerReading' }];

  const risks: BottlingRisk[] = isSgStable(readings, latestReading) ? [] : [{ kind: 'notStable' }];
  const missingStabilizers = STABILIZERS.filter(
    category => filterAdditions(additions, category).length === 0,
  );
  if (missingStabilizers.length === 0) return risks;

  const { sg, takenAt } = latestReading;
  if (calculateSgDrop(sg, BOTTLING_LIMITS.maxDrySg) > 0) {
    risks.push({ kind: 'notDry', sg, missingStabilizers });
  } else if (filterAdditions(additions, 'sugar').some(sugar => sugar.addedAt >= takenAt)) {
    risks.push({ kind: 'laterSugar', sg, missingStabilizers });
  }
  return risks;
}

/**
 * True when `latestReading` agrees with a reading at least `stableDayCount` days earlier, and SG did
 * not move by more than measurement noise between them.
 */
function isSgStable(readings: Reading[], latestReading: Reading): boolean {
  for (const reading of [...readings].reverse()) {
    const sgMovement = Math.abs(calculateSgDrop(reading.sg, latestReading.sg));
    if (sgMovement >= SWEETENING_RISE) return false;
    const dayCount = countCalendarDays(reading.takenAt, latestReading.takenAt);
    if (dayCount >= BOTTLING_LIMITS.stableDayCount && sgMovement <= BOTTLING_LIMITS.maxSgMovement) {
      return true;
    }
  }
  return false;
}
