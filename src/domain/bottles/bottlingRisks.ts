import { countCalendarDays } from '../dates';
import { calculateSgDrop } from '../gravity';
import { filterAdditions, type BatchHistory } from '../history/batchHistory';
import { REFERMENTATION_DROP } from '../history/stage';
import type { Reading } from '../records/reading';

export const BOTTLING_LIMITS = { stableDayCount: 7, maxSgMovement: 0.001, maxDrySg: 0.998 };

const STABILIZERS = ['sorbate', 'sulfite'] as const;
type Stabilizer = (typeof STABILIZERS)[number];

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

  const missingStabilizers = STABILIZERS.filter(
    category => filterAdditions(additions, category).length === 0,
  );
  const listStabilityRisks = (candidates: Reading[]): BottlingRisk[] =>
    hasStablePair(readings, candidates) ? [] : [{ kind: 'notStable' }];
  if (missingStabilizers.length === 0) {
    return listStabilityRisks(takeSinceLastFermentation(readings, latestReading));
  }

  const sugarAddedAt = filterAdditions(additions, 'sugar').at(-1)?.addedAt ?? '';
  const isDryAfterSugar = (reading: Reading): boolean =>
    isDry(reading) && reading.takenAt > sugarAddedAt;
  // Equal readings from before the wine was dry, such as a slow start, show nothing about its end.
  if (isDryAfterSugar(latestReading)) return listStabilityRisks(readings.filter(isDryAfterSugar));

  const kind = isDry(latestReading) ? 'laterSugar' : 'notDry';
  return [...listStabilityRisks(readings), { kind, sg: latestReading.sg, missingStabilizers }];
}

function isDry({ sg }: Reading): boolean {
  return calculateSgDrop(sg, BOTTLING_LIMITS.maxDrySg) <= 0;
}

/** Sorbate does not stop a fermentation, so a stable pair from before a later fall shows nothing. */
function takeSinceLastFermentation(readings: Reading[], latestReading: Reading): Reading[] {
  const hasFermentedFlags = readings.map(
    reading =>
      !isDry(reading) && calculateSgDrop(reading.sg, latestReading.sg) >= REFERMENTATION_DROP,
  );
  return readings.slice(hasFermentedFlags.lastIndexOf(true) + 1);
}

/**
 * True when one of `candidates` is within `maxSgMovement` of one of `readings` that was taken at
 * least `stableDayCount` days before it.
 */
function hasStablePair(readings: Reading[], candidates: Reading[]): boolean {
  const { maxSgMovement, stableDayCount } = BOTTLING_LIMITS;
  // Latest first, because a stable pair is usually at the end of the log.
  return [...candidates]
    .reverse()
    .some(later =>
      readings.some(
        earlier =>
          Math.abs(calculateSgDrop(earlier.sg, later.sg)) <= maxSgMovement &&
          countCalendarDays(earlier.takenAt, later.takenAt) >= stableDayCount,
      ),
    );
}
