import { countCalendarDays } from '../dates';
import { calculateSgDrop } from '../gravity';
import type { Addition } from '../records/addition';
import type { Reading } from '../records/reading';
import { filterAdditions, type BatchHistory } from './batchHistory';
import { SWEETENING_RISE } from './stage';

export interface AbvTimeline {
  /** The reading that serves as the original gravity. */
  startReading: Reading;
  /** The sugar, water and spirit that `startReading` does not include, oldest first. */
  additions: Addition[];
}

/** Returns null for fewer than two readings. A reading at an addition's time counts as after it. */
export function createAbvTimeline(history: BatchHistory): AbvTimeline | null {
  const { readings } = history;
  const [firstReading] = readings;
  if (!firstReading || readings.length < 2) return null;

  const mixedAdditions = filterAdditions(history.additions, 'sugar', 'water', 'spirit');
  const initialAdditions = mixedAdditions.filter(addition => isInitial(addition, firstReading));
  const additions = mixedAdditions
    .filter(addition => !isInitial(addition, firstReading))
    .map(addition => backdateSugarToRise(addition, history))
    .sort((first, second) => Date.parse(first.addedAt) - Date.parse(second.addedAt));

  const initialReadings = filterReadings(readings, firstReading.takenAt, additions[0]?.addedAt);
  const startReading =
    findSweetenedReading(firstReading, initialReadings, initialAdditions) ??
    findDilutedReading(firstReading, initialReadings, initialAdditions) ??
    firstReading;
  return { startReading, additions };
}

/** Returns the readings from `startTime` up to, but not including, `endTime`. */
export function filterReadings(
  readings: Reading[],
  startTime: string,
  endTime: string | undefined,
): Reading[] {
  return readings.filter(
    ({ takenAt }) => takenAt >= startTime && (endTime === undefined || takenAt < endTime),
  );
}

/** Sugar and water are part of the original gravity until the end of the first reading's day. */
function isInitial({ category, addedAt }: Addition, firstReading: Reading): boolean {
  return category === 'spirit'
    ? addedAt < firstReading.takenAt
    : countCalendarDays(firstReading.takenAt, addedAt) <= 0;
}

/** Moves sugar to the preceding reading when that reading is of the same day and already shows it. */
function backdateSugarToRise(addition: Addition, { readings, additions }: BatchHistory): Addition {
  const [before, after] = readings.filter(({ takenAt }) => takenAt < addition.addedAt).slice(-2);
  if (addition.category !== 'sugar' || !before || !after) return addition;

  const hasRisenThatDay =
    countCalendarDays(after.takenAt, addition.addedAt) === 0 &&
    calculateSgDrop(after.sg, before.sg) >= SWEETENING_RISE;
  const isRiseExplained = filterAdditions(additions, 'sugar').some(
    ({ addedAt }) => addedAt > before.takenAt && addedAt <= after.takenAt,
  );
  return hasRisenThatDay && !isRiseExplained ? { ...addition, addedAt: after.takenAt } : addition;
}

/** Returns the highest of `readings` when initial sugar explains its rise above `firstReading`. */
function findSweetenedReading(
  firstReading: Reading,
  readings: Reading[],
  initialAdditions: Addition[],
): Reading | undefined {
  if (filterAdditions(initialAdditions, 'sugar').length === 0) return undefined;
  const peakReading = readings.reduce(
    (peak, reading) => (reading.sg > peak.sg ? reading : peak),
    firstReading,
  );
  const hasRisen = calculateSgDrop(peakReading.sg, firstReading.sg) >= SWEETENING_RISE;
  return hasRisen ? peakReading : undefined;
}

/** Returns the reading that follows the last initial water on `firstReading`'s day. */
function findDilutedReading(
  firstReading: Reading,
  readings: Reading[],
  initialAdditions: Addition[],
): Reading | undefined {
  const water = filterAdditions(initialAdditions, 'water').at(-1);
  if (!water) return undefined;
  return readings.find(
    ({ takenAt }) =>
      takenAt >= water.addedAt && countCalendarDays(firstReading.takenAt, takenAt) === 0,
  );
}
